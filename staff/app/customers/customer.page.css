.page,
.top {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.console {
  justify-content: center;
}

@container desk (min-width: 40rem) {
  .top {
    grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  }
}

@container desk (min-width: 64rem) {
  .page {
    grid-template-columns: minmax(0, 2fr) minmax(21rem, 1fr);
    align-items: start;
  }
}
