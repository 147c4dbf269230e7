.chips {
  margin-inline: calc(-1 * var(--margin));
  padding-block: 2px;
}

.chip {
  flex: 1 0 auto;
  flex-direction: column;
  justify-content: center;
  gap: 0;
  line-height: 1.3;
}

.date {
  font: 500 0.75rem/1.3 var(--mono);
}

a.console {
  gap: 12px;
  text-decoration: none;
}

a.console:active {
  opacity: 0.85;
}

.earlier {
  padding-inline: var(--margin) 4px;
}
