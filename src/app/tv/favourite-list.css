.hint {
  padding: 0 4px 4px var(--margin);
}

.hint p {
  flex: 1 1 9rem;
}

ion-item {
  font: inherit;
  --padding-start: 0;
  --inner-padding-end: 0;
  --min-height: 0;
}

ion-item > * {
  flex: 1;
  min-width: 0;
}

ion-item-option {
  background: var(--bad);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  text-transform: none;
}

ion-reorder {
  position: relative;
  flex: none;
  width: 44px;
  padding: 14px 11px;
  color: var(--quiet);
  line-height: 0;
  --icon-size: 22px;
}

.editing {
  flex-wrap: wrap;
}

.editing .row-main {
  flex-basis: 7rem;
}

.buttons {
  display: flex;
  --icon-size: 22px;
}

[aria-disabled='true'] {
  opacity: 0.4;
}

.remove {
  color: var(--bad);
}
