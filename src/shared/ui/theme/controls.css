.btn {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  color: var(--text);
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  transition: opacity var(--fade);
  --icon-size: 20px;
}

.btn.primary {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}

.btn.danger {
  border-color: var(--bad);
  color: var(--bad);
}

.btn.link {
  border-color: transparent;
  color: var(--accent);
}

.actions > .btn.link {
  flex-basis: auto;
}

.btn.compact {
  min-height: 44px;
  padding: 4px 12px;
  font-size: 0.875rem;
}

@media (hover: hover) {
  .btn:hover,
  .chip:hover {
    opacity: 0.92;
  }

  .icon-btn:hover,
  .btn.link:hover {
    background: var(--raised);
  }
}

.btn:active,
.chip:active {
  opacity: 0.7;
}

.btn:is(:disabled, [aria-disabled='true']) {
  border-color: transparent;
  background: var(--raised);
  color: var(--quiet);
  cursor: default;
}

.btn[aria-busy='true']::before {
  content: '';
  flex: none;
  width: 1em;
  height: 1em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 800ms linear infinite;
}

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

.icon-btn:active {
  background: var(--raised);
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

.input,
app-field :is(input, textarea, select) {
  width: 100%;
  min-height: 48px;
  padding: 11px 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--surface);
  outline-offset: -1px;
  resize: vertical;
  scroll-margin: 40px;
}

/* The browser's own arrow touches the border. This one is drawn from two strokes. */
app-field select {
  --stroke:
    transparent calc(50% - 1.25px), var(--quiet) calc(50% - 0.6px) calc(50% + 0.6px),
    transparent calc(50% + 1.25px);
  padding-inline-end: 40px;
  background:
    linear-gradient(45deg, var(--stroke)) right 22px center / 6px 6px no-repeat,
    linear-gradient(-45deg, var(--stroke)) right 16px center / 6px 6px no-repeat,
    var(--surface);
  text-overflow: ellipsis;
  appearance: none;
}

app-field [aria-invalid='true'] {
  border-color: var(--bad);
  outline-color: var(--bad);
}

::placeholder {
  color: var(--quiet);
  opacity: 1;
}

input:is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--accent);
}
