/* Content between the side margins. */
.pad {
  padding: 12px var(--margin);
}

/* On a screen that is one short form. */
.narrow {
  --content-width: 28rem;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--gap, 16px);
}

/* Side by side, and wrapping when the text is large. */
.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--gap, 8px);
}

.cluster.spread {
  justify-content: space-between;
}

/* Buttons that share the width. */
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.actions > * {
  flex: 1 1 7rem;
  /* A button moves to a line of its own before its words break. */
  min-width: fit-content;
}

.section-label,
.console-label {
  color: var(--quiet);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.section-label {
  padding: 24px var(--margin) 8px;
}

.content > .section-label:first-child {
  padding-top: 8px;
}

.footnote {
  padding: 8px var(--margin);
  color: var(--quiet);
  font-size: 0.875rem;
}

.console {
  position: relative;
  isolation: isolate;
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin: 4px var(--margin) 8px;
  padding: 20px;
  overflow: hidden;
  border: 1px solid var(--hairline);
  border-radius: 14px;
  background: var(--console);
  color: var(--text);
  container-type: inline-size;
}

.console::before {
  content: '';
  position: absolute;
  inset: 0;
  z-index: -1;
  background: repeating-radial-gradient(
    circle at 100% 0,
    transparent 0 26px,
    var(--accent) 26.75px 27.25px,
    transparent 28px
  );
  opacity: 0.45;
  mask-image: radial-gradient(circle at 100% 0, #000, transparent 180px);
}

.console > :is(ion-button, .actions) {
  margin-top: 8px;
}

/* The console's rings pass behind these. */
.console :where(ion-button, app-ring) {
  border-radius: 8px;
  background: var(--console);
}

@container page (max-width: 16rem) {
  .content {
    hyphens: auto;
  }

  .console {
    padding: 14px;
  }
}

@container page (min-width: 44rem) {
  .console > ion-button {
    align-self: flex-start;
    min-width: 14rem;
  }
}

.console-figure {
  font: 500 min(2.5rem, 15cqi) / 1.15 var(--mono);
  letter-spacing: -0.02em;
  word-spacing: -0.3em;
}

/* An answer in words, where there is no figure. */
.console-title {
  font-size: min(1.5rem, 14cqi);
  font-weight: 700;
  line-height: 1.2;
}

.lamp {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  width: fit-content;
  padding: 2px 8px;
  border-radius: 4px;
  background: color-mix(in srgb, var(--tone, var(--quiet)) 10%, transparent);
  color: var(--tone, var(--quiet));
  font-size: 0.75rem;
  font-weight: 600;
}

.lamp::before {
  content: '';
  flex: none;
  width: 0.5em;
  height: 0.5em;
  border-radius: 50%;
  background: currentColor;
}

.badge {
  min-width: 1.5em;
  padding: 0 0.4em;
  border-radius: 1em;
  background: var(--accent);
  color: var(--on-accent);
  font: 500 var(--badge-size, 0.75rem) / 1.5 var(--mono);
  text-align: center;
  white-space: nowrap;
}

/* A 3 px line, filled to `--value` between 0 and 1. */
.progress {
  display: block;
  height: 3px;
  border-radius: 2px;
  background: linear-gradient(var(--tone, var(--accent)) 0 0) 0 / calc(var(--value) * 100%) no-repeat
    var(--hairline);
}

.skeleton {
  display: block;
  height: 0.875rem;
  border-radius: 4px;
  background: var(--hairline);
  animation: fade-in 900ms infinite alternate-reverse;
}
