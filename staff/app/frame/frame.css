:host {
  display: grid;
  grid-template-columns: 13.5rem minmax(0, 1fr);
  height: 100%;
  background: var(--ground);
}

nav {
  display: flex;
  flex-direction: column;
  gap: 2px;
  padding: 0 8px 12px;
  overflow-y: auto;
  border-right: 1px solid var(--hairline);
  background: var(--tab-bar);
  color: var(--text);
}

nav > * {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  min-height: 2.25rem;
  padding: 4px 12px;
}

nav > :is(a, button) {
  border: 0;
  border-radius: 8px;
  background: none;
  color: var(--quiet);
  font-weight: 500;
  text-align: start;
  text-decoration: none;
  outline-offset: -2px;
}

nav > :is(a, button):hover {
  background: var(--surface);
  color: var(--text);
}

nav > a[aria-current] {
  background: var(--raised);
  color: var(--text);
}

[aria-current] staff-icon {
  color: var(--accent);
}

nav > .brand {
  min-height: 3.5rem;
  margin-bottom: 8px;
  padding-left: 8px;
  font-size: 1rem;
  font-weight: 700;
}

nav > .me {
  flex-direction: column;
  align-items: flex-start;
  gap: 0;
  margin: auto 0 4px;
  padding-top: 12px;
  border-top: 1px solid var(--hairline);
  font-weight: 600;
}

.me span {
  font-weight: 400;
}

.desk {
  display: flex;
  flex-direction: column;
  min-height: 0;
}

main {
  position: relative;
  flex: 1;
  overflow-y: auto;
  outline: none;
  container: desk / inline-size;
}

.skip {
  position: absolute;
  z-index: 20;
  margin: 8px;
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--surface);
}

.skip:not(:focus) {
  clip-path: inset(50%);
  pointer-events: none;
}

@media (max-width: 48rem) {
  :host {
    grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
  }

  nav {
    flex-direction: row;
    padding: 6px;
  }

  nav > .brand,
  nav > .me {
    display: none;
  }
}
