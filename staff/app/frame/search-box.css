:host {
  z-index: 10;
  padding: 10px 24px;
  border-bottom: 1px solid var(--hairline);
  background: var(--surface);
}

.box {
  position: relative;
  display: flex;
  align-items: center;
  max-width: 40rem;
}

staff-icon,
kbd {
  position: absolute;
  color: var(--quiet);
  pointer-events: none;
}

staff-icon {
  left: 10px;
}

kbd {
  right: 8px;
  font-size: 0.75rem;
}

input {
  width: 100%;
  min-height: 2.25rem;
  padding: 0 4.5rem 0 2.25rem;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--ground);
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
}

input:focus {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

::placeholder {
  color: var(--quiet);
}

.results {
  position: absolute;
  inset: calc(100% + 4px) 0 auto;
  overflow: hidden;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--surface);
}

ul {
  max-height: 65dvh;
  overflow-y: auto;
}

li {
  cursor: pointer;
  --gap: 0 12px;
}

li:hover,
li[aria-selected='true'] {
  background: color-mix(in srgb, var(--raised) 70%, var(--surface));
}

li[aria-selected='true'] {
  box-shadow: inset 3px 0 var(--accent);
}

.results p {
  padding: 6px 12px;
  background: var(--ground);
}

@media (max-width: 48rem) {
  :host {
    padding-inline: 12px;
  }
}
