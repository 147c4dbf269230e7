:host {
  display: block;
}

.row > :last-child:not(.row-main) {
  margin-inline-end: -10px;
}

/* Whole on the screen that the row opens. */
[data-truncates] {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.progress {
  margin-block: 3px;
}

/* With large text on a narrow phone, the words need the room. */
@container page (max-width: 16rem) {
  app-picture {
    display: none;
  }
}
