ion-tabs {
  flex-direction: column-reverse;
  --page-bottom: 0px;
}

nav {
  /* Above a screen that is sliding in. */
  z-index: 1;
  padding: 0 var(--safe-right) var(--safe-bottom) var(--safe-left);
  border-top: 1px solid var(--hairline);
  background: var(--tab-bar);
}

:host-context(.keyboard-open) nav,
.brand {
  display: none;
}

ion-tab-bar {
  height: 60px;
  padding: 0;
  --background: transparent;
  --border: 0;
}

ion-tab-button {
  min-width: 0;
  --background: transparent;
  --background-focused: var(--raised);
  --color: var(--quiet);
  --color-selected: var(--accent);
  --padding-start: 0;
  --padding-end: 0;
}

ion-tab-button::part(native) {
  outline-offset: -2px;
}

.tab {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px;
  width: 100%;
  height: 100%;
  /* As in the systems' own tab bars, the names grow only as far as five of them fit. */
  font-size: min(0.75rem, 4.4vw, 16px);
  font-weight: 600;
  letter-spacing: 0;
  white-space: nowrap;
}

/* The current tab is marked by a line as well as by its colour. */
.tab-selected .tab::before {
  content: '';
  position: absolute;
  top: 0;
  width: 28px;
  height: 2px;
  border-radius: 0 0 2px 2px;
  background: var(--accent);
}

app-badge {
  position: absolute;
  top: 4px;
  left: calc(50% + 8px);
  border-radius: 1em;
  outline: 2px solid var(--tab-bar);
  --badge-size: 11px;
}

@media (min-width: 60rem) {
  ion-tabs {
    flex-direction: row;
    --page-left: 0px;
    --page-bottom: var(--safe-bottom);
  }

  nav {
    width: 14rem;
    padding: calc(var(--safe-top) + 16px) 12px 0 calc(var(--safe-left) + 12px);
    border-top: 0;
    border-right: 1px solid var(--hairline);
  }

  .brand {
    display: flex;
    align-items: center;
    gap: 10px;
    min-height: 56px;
    margin-bottom: 16px;
    padding-inline: 12px;
    color: var(--text);
    font-size: 1.125rem;
    font-weight: 700;
  }

  ion-tab-bar {
    flex-direction: column;
    align-items: stretch;
    justify-content: flex-start;
    gap: 4px;
    height: 17rem;
  }

  ion-tab-button {
    flex: none;
    max-width: none;
    height: 3rem;
    border-radius: 8px;
  }

  .tab-selected {
    --background: var(--raised);
  }

  .tab {
    flex-direction: row;
    justify-content: flex-start;
    gap: 14px;
    padding-inline: 16px;
    font-size: 1rem;
  }

  .tab-selected .tab::before {
    inset: auto auto auto 0;
    width: 2px;
    height: 24px;
  }

  app-badge {
    position: static;
    outline: 0;
    margin-inline-start: auto;
  }
}
