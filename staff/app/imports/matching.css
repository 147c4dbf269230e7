th {
  min-width: 8.5rem;
  padding-inline: 12px 4px;
  padding-block: 8px;
  border-bottom: 2px solid var(--hairline);
  color: var(--text);
  font-size: 0.8125rem;
  letter-spacing: 0;
  text-transform: none;
}

th.matched {
  border-bottom-color: var(--accent);
}

ion-select {
  color: var(--quiet);
  font-weight: 400;
}

.matched ion-select {
  color: var(--accent);
  font-weight: 600;
}

td {
  max-width: 20rem;
  height: 1.625rem;
  padding-block: 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

th span {
  display: block;
  margin-bottom: 4px;
}
