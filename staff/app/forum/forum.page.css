.panes {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 16px;
}

.queue {
  flex: 1 1 17rem;
  max-height: calc(100dvh - 12.5rem);
  overflow-y: auto;
}

.discussion {
  flex: 3 1 30rem;
}

.discussion > header {
  padding-block: 6px;
}

.discussion > header h2 {
  color: var(--text);
  font-size: 1rem;
  letter-spacing: 0;
  text-transform: none;
}

.queue li:has(button) {
  padding: 0;
}

.queue button {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 2px;
  width: 100%;
  padding: 8px 12px;
  border: 0;
  background: none;
  text-align: start;
  outline-offset: -2px;
}

.queue button:hover,
.queue [aria-current='true'] {
  background: var(--ground);
}

.queue [aria-current='true'],
.chosen {
  box-shadow: inset 3px 0 var(--accent);
}

.cut {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
