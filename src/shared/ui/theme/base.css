@font-face {
  font-family: 'IBM Plex Mono';
  font-weight: 500;
  font-display: swap;
  src: url('@fontsource/ibm-plex-mono/files/ibm-plex-mono-latin-500-normal.woff2') format('woff2');
}

/* Makes 1rem follow the text size that an iPhone's owner chose. */
@supports (-webkit-touch-callout: none) {
  html {
    font: -apple-system-body;
  }
}

body {
  background: var(--ground);
  color: var(--text);
  font: 1rem/1.4 var(--ion-font-family);
  overflow-wrap: anywhere;
}

*::before,
*::after {
  box-sizing: border-box;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
figure {
  margin: 0;
}

h2,
h3 {
  font-size: 1.125rem;
  line-height: 1.3;
}

a {
  color: var(--accent);
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

:where(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

:is(h1, h2, [role='main'])[tabindex='-1']:focus {
  outline: none;
}

[hidden] {
  display: none !important;
}

.figure {
  font-family: var(--mono);
  font-weight: 500;
  white-space: nowrap;
  /* A monospaced space would pull a figure and its unit apart. */
  word-spacing: -0.25em;
}

.quiet {
  color: var(--quiet);
}

.small {
  font-size: 0.875rem;
}

.toned {
  color: var(--tone);
}

/* Text that people wrote, with its line breaks. */
.prose {
  line-height: 1.55;
  white-space: pre-line;
}

mark {
  border-radius: 2px;
  background: color-mix(in srgb, var(--accent) 22%, transparent);
  color: var(--text);
}

/* Doubled, to outrank whatever else sizes the element. */
.sr-only.sr-only {
  position: absolute;
  width: 1px;
  height: 1px;
  padding: 0;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

app-icon {
  display: inline-flex;
  flex: none;
  width: var(--icon-size, 24px);
  height: var(--icon-size, 24px);
}

app-icon svg {
  width: 100%;
  height: 100%;
  fill: var(--icon-fill, none);
  stroke-width: 1.75;
}

#splash {
  position: absolute;
  inset: 0;
  z-index: 30;
  display: grid;
  place-content: center;
  place-items: center;
  gap: 32px;
  background: var(--ground);
}

/* If the app's script never arrives, this is the way out. */
#splash a {
  padding: 12px;
}

#splash:not(.failed) a {
  animation: withheld 12s step-end !important;
}

@keyframes withheld {
  from,
  to {
    visibility: hidden;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  *::before,
  *::after {
    animation: none !important;
    transition: none !important;
  }
}
