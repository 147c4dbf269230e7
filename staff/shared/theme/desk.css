@font-face {
  font-family: 'IBM Plex Mono';
  font-weight: 500;
  src: url('@fontsource/ibm-plex-mono/files/ibm-plex-mono-latin-500-normal.woff2');
}

:root {
  --ion-font-family: system-ui, 'Segoe UI', Roboto, 'Helvetica Neue', Arial, sans-serif;
  /* The colour that an element stands on. */
  --behind: var(--ground);
}

body {
  font: 0.875rem/1.45 var(--ion-font-family);
  overflow-wrap: break-word;
}

:where(h1, h2, h3, p, ul, ol, dl, dd) {
  margin: 0;
  padding: 0;
}

h1 {
  font-size: 1.375rem;
  line-height: 1.25;
}

h2 {
  font-size: 1.0625rem;
}

h3 {
  font-size: inherit;
}

a {
  color: var(--accent);
  text-underline-offset: 2px;
}

td a:not(:hover) {
  text-decoration: none;
}

button {
  color: inherit;
  font: inherit;
  cursor: pointer;
}

:where(a, button, summary, [tabindex='0']):focus-visible {
  outline: 2px solid var(--accent);
}

code,
kbd,
.figure {
  font: 500 0.93em var(--mono);
}

.figure {
  white-space: nowrap;
  word-spacing: -0.25em;
}

progress {
  width: 100%;
  accent-color: var(--accent);
}

kbd {
  padding: 1px 6px;
  border: 1px solid var(--hairline);
  border-radius: 4px;
  color: var(--quiet);
}

.quiet {
  color: var(--quiet);
}

.small {
  font-size: 0.8125rem;
}

.toned {
  color: var(--tone);
}

/* What someone wrote, with its line breaks. */
.prose {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.sr-only {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--gap, 8px);
}

:is(.cluster, .stack, staff-screen) > .end {
  margin-inline-start: auto;
}

.pad {
  padding: 12px;
}

/* As many equal columns as fit. */
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, var(--column, 24rem)), 1fr));
  align-items: start;
  gap: 16px;
}

/* Fields and buttons above a list. */
.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 8px 12px;
}

.filters > staff-field {
  flex: 0 1 16rem;
}

.filters > ion-checkbox {
  align-content: center;
  min-height: 2.25rem;
}

/* A ruled region under a small label. Its first child is an h2, or a header that holds one. */
.panel {
  display: block;
  min-width: 0;
  border: 1px solid var(--hairline);
  background: var(--surface);
  --behind: var(--surface);
  --table-border: 0;
}

.panel > :is(h2, header) {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 8px;
  min-height: 2.25rem;
  padding: 2px 12px;
  border-bottom: 1px solid var(--hairline);
}

.label,
.panel > h2,
.panel > header h2 {
  color: var(--quiet);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.rows {
  list-style: none;
}

.rows > * {
  padding: 8px 12px;
}

.rows > * + * {
  border-top: 1px solid var(--hairline);
}

/* A dl of names and values. */
.facts {
  display: grid;
  grid-template-columns: fit-content(45%) minmax(0, 1fr);
  gap: 4px 16px;
}

.facts dt {
  color: var(--quiet);
}

/* What an action will do. */
.effects {
  display: grid;
  gap: 4px;
  padding: 10px 12px 10px 28px;
  border-radius: 8px;
  background: var(--ground);
}

.effects ::marker {
  color: var(--accent);
}

.secret {
  padding: 10px 12px;
  border: 1px dashed var(--outline);
  border-radius: 8px;
  font-family: var(--mono);
  overflow-wrap: anywhere;
  user-select: all;
}

.lamp {
  padding: 2px 8px;
  border-radius: 4px;
  background: color-mix(in srgb, var(--tone, var(--quiet)) 10%, transparent);
  color: var(--tone, var(--quiet));
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.lamp::before {
  content: '';
  display: inline-block;
  margin: 0 6px 1px 0;
  border: 3px solid;
  border-radius: 50%;
}

/* A screen's answer, on graphite in both themes, under rings that spread from the corner. */
.console {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding: 16px 20px;
  overflow: hidden;
  isolation: isolate;
  border: 1px solid var(--hairline);
  border-radius: 14px;
  background: var(--console);
  color: var(--text);
}

.console::before {
  content: '';
  position: absolute;
  z-index: -1;
  inset: 0;
  opacity: 0.45;
  background: repeating-radial-gradient(circle at 100% 0, #0000 0 26px, var(--accent) 27px, #0000 28px);
  mask-image: radial-gradient(circle at 100% 0, #000, #0000 var(--reach, 180px));
}

.console-figure {
  font: 500 2rem/1.2 var(--mono);
  letter-spacing: -0.02em;
  word-spacing: -0.3em;
}
