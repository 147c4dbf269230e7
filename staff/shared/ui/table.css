:host {
  display: block;
  min-width: 0;
}

.scroller {
  position: relative;
  overflow-x: auto;
  border: var(--table-border, 1px) solid var(--hairline);
  background: var(--surface);
  outline-offset: -2px;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  height: 2.25rem;
  padding: 4px 12px;
  text-align: start;
}

th {
  height: 2rem;
  color: var(--quiet);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
  white-space: nowrap;
}

td {
  border-top: 1px solid var(--hairline);
}

.end {
  text-align: end;
  white-space: nowrap;
}

tbody tr:hover {
  background: color-mix(in srgb, var(--raised) 35%, var(--surface));
}

th button {
  all: unset;
  min-height: 24px;
  cursor: pointer;
}

th button:focus-visible {
  outline: 2px solid var(--accent);
}

[aria-sort] {
  color: var(--text);
}

[aria-sort='ascending'] button::after {
  content: ' ↑' / '';
}

[aria-sort='descending'] button::after {
  content: ' ↓' / '';
}
