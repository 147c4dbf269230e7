.rows {
  display: block;
  padding: 0;
  border-top: 1px solid var(--hairline);
  list-style: none;
}

/* Goes on from the rows above it. */
.rows.continued {
  border-top: 0;
}

.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 4px 12px;
  width: 100%;
  min-height: 56px;
  padding: 8px var(--margin);
  border-bottom: 1px solid var(--hairline);
  background: var(--surface);
  color: var(--text);
  text-align: start;
  text-decoration: none;
  outline-offset: -2px;
}

.row > app-icon {
  color: var(--quiet);
}

/* The arrow on a link that leaves the app. */
.leaves {
  --icon-size: 18px;
}

.row-main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
  color: inherit;
  text-decoration: none;
}

.row-title {
  font-weight: 500;
}

.row-sub {
  color: var(--quiet);
  font-size: 0.875rem;
}

.row-end {
  display: flex;
  flex-direction: column;
  align-items: flex-end;
  gap: 4px;
  text-align: end;
}

/* In a row that also has a button, `a.row-main` is the link and covers the rest of the row. */
a.row-main::before {
  content: '';
  position: absolute;
  inset: 0;
}

.row > :is(button, ion-button) {
  position: relative;
}

.row > .icon-btn:last-child {
  margin-inline-end: -10px;
}

a.row:not([target], .plain)::after {
  content: '';
  flex: none;
  width: 8px;
  height: 8px;
  margin-inline: -2px 3px;
  border: solid var(--quiet);
  border-width: 1.75px 1.75px 0 0;
  rotate: 45deg;
}

:is(a, button, label, summary).row {
  cursor: pointer;
  transition: background var(--fade);
}

:is(a, button, label, summary).row:active,
.row:has(> a.row-main:active) {
  background: var(--raised);
}

@media (hover: hover) {
  :is(a, button, label, summary).row:hover,
  .row:has(> a.row-main:hover) {
    background: color-mix(in srgb, var(--raised) 50%, var(--surface));
  }
}

/* A list of messages leaves room for the dot of an unread one. */
.row.message {
  padding-inline-start: calc(var(--margin) + 16px);
}

.row.unread::before {
  content: '';
  position: absolute;
  left: calc(var(--margin) - 2px);
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--accent);
}

.row.unread .row-title {
  font-weight: 700;
}

.row.danger,
.row.danger > app-icon {
  color: var(--bad);
}

@container page (min-width: 44rem) {
  .rows {
    margin-inline: var(--margin);
  }

  .row {
    border-inline: 1px solid var(--hairline);
  }
}

/* With large text on a narrow phone, a row's end moves under its words. */
@container page (max-width: 16rem) {
  .row:has(> .row-end) {
    flex-wrap: wrap;
  }

  .row-end {
    flex-flow: row wrap;
    align-items: center;
    order: 1;
    width: 100%;
    text-align: start;
  }

  .row > app-icon:first-child {
    display: none;
  }
}

/* The first two lines of a text that opens whole. */
.excerpt {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
