/* The controls that are plain elements: those in the rows of long lists, and those that stay pressed. */
.icon-btn {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 8px;
  color: var(--quiet);
  outline-offset: -2px;
}

button.icon-btn:active {
  background: var(--raised);
}

.chip:active {
  opacity: 0.7;
}

@media (hover: hover) {
  button.icon-btn:hover {
    background: var(--raised);
  }
}

.icon-btn[aria-pressed='true'] {
  color: var(--accent);
}

.icon-btn:disabled {
  opacity: 0.4;
}

/* A filter or a day, switched with `aria-pressed`. `.chips` is a strip of them that scrolls. */
.chips {
  display: flex;
  gap: 8px;
  padding: 4px var(--margin);
  overflow-x: auto;
  scrollbar-width: none;
}

.chip {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 4px 12px;
  border: 1px solid var(--hairline);
  border-radius: 8px;
  background: var(--surface);
  color: var(--quiet);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
  --icon-size: 18px;
}

.chip[aria-pressed='true'] {
  border-color: var(--accent);
  background: color-mix(in srgb, var(--accent) 8%, var(--surface));
  box-shadow: inset 0 0 0 0.5px var(--accent);
  color: var(--text);
}
