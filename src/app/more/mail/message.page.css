h2.subject {
  font-size: 1.25rem;
  line-height: 1.25;
}

.head {
  overflow-wrap: anywhere;
  --gap: 12px;
}

.sender {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 12px;
}

time {
  font-size: 0.75rem;
}

dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 2px 8px;
  margin: 2px 0 0;
}

dd {
  margin: 0;
}

dt {
  white-space: nowrap;
}

.under-header {
  margin: 0 -12px -12px;
}

.under-header:not(:last-child) {
  margin-inline-end: 12px;
}

.body {
  border-block: 1px solid var(--hairline);
  background: var(--surface);
}

.text {
  padding: 16px var(--margin);
  line-height: 1.55;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  user-select: text;
}

.row-title {
  overflow-wrap: anywhere;
}

.actions > ion-button {
  flex: 1 1 auto;
  --padding-start: 12px;
  --padding-end: 12px;
}

@container page (min-width: 44rem) {
  .body {
    margin-inline: var(--margin);
    border-inline: 1px solid var(--hairline);
  }
}
