/* Ionic's components at a desk's density, through their documented properties and parts. */
:root {
  --ion-background-color: var(--ground);
  --ion-text-color: var(--text);
  --ion-item-background: var(--surface);
  --ion-item-border-color: var(--hairline);
  --ion-color-primary: var(--accent);
  --ion-color-primary-contrast: var(--on-accent);
  --ion-color-danger: var(--bad);
  --ion-color-danger-contrast: var(--on-accent);
  --ion-color-danger-shade: var(--bad);
  --ion-color-danger-tint: var(--bad);
  --ion-text-color-rgb: 128, 140, 153;
}

ion-button {
  min-height: 2.25rem;
  margin: 0;
  font-size: 0.875rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
  --border-radius: 8px;
  --border-width: 1px;
  --box-shadow: none;
  --padding-top: 4px;
  --padding-bottom: 4px;
  --padding-start: 14px;
  --padding-end: 14px;
  --background-focused-opacity: 0;
}

/* A desk is used at speed, and a change of theme would fade each control by itself. */
:is(ion-button, ion-segment-button)::part(native),
:is(ion-checkbox, ion-select)::part(container),
ion-segment-button ion-label {
  transition: none;
  --transition: none;
}

ion-button[size='small'] {
  min-height: 1.75rem;
  font-size: 0.8125rem;
  --padding-start: 8px;
  --padding-end: 8px;
}

ion-button[fill='outline'] {
  --border-color: var(--outline);
  --color: var(--text);
}

ion-button::part(native):focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

ion-button staff-icon {
  margin-inline-end: 6px;
  --icon-size: 1rem;
}

ion-button.busy {
  cursor: progress;
  opacity: 0.75;
}

/* These two have no shadow root, so their native field can be drawn directly. */
#desk :is(ion-input, ion-textarea, ion-select) {
  min-height: 2.25rem;
  font-size: inherit;
  --border-width: 0;
  --highlight-height: 0;
  --highlight-color-invalid: var(--bad);
  --placeholder-color: var(--quiet);
  --placeholder-opacity: 1;
  --ion-text-color-step-300: var(--quiet);
}

#desk :is(ion-input input, ion-textarea textarea, ion-select) {
  min-height: 2.25rem;
  margin: 0;
  padding: 6px 10px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--surface);
}

#desk staff-field ion-select {
  min-height: 2.125rem;
  padding-block: 0;
  --highlight-color-focused: var(--text);
}

#desk :is(ion-input input:focus, ion-textarea textarea:focus, ion-select:focus-within) {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

/* Ionic fades the hint too, which is what says why the field is off. */
#desk ion-input:has(input:disabled) {
  opacity: 1;
  --color: var(--quiet);
}

#desk .ion-invalid.ion-touched :is(input, textarea) {
  border-color: var(--bad);
  outline-color: var(--bad);
}

ion-select::part(label) {
  display: none;
}

#desk ion-textarea div {
  padding-block: 0;
}

ion-select::part(control),
ion-select::part(container) {
  flex: 1;
  padding-block: 0;
}

ion-segment {
  justify-content: start;
  grid-auto-columns: max-content;
}

ion-segment-button {
  min-width: 0;
  min-height: 2.25rem;
  font-size: 0.875rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
  --color: var(--quiet);
  --color-checked: var(--text);
  --indicator-color: var(--accent);
  --padding-start: 12px;
  --padding-end: 12px;
}

ion-segment-button ion-label {
  margin-block: 0;
}

ion-segment-button::part(native):focus-visible,
:is(ion-checkbox, ion-radio):focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

ion-checkbox,
ion-radio {
  font-size: inherit;
  --border-color: var(--outline);
  --color: var(--outline);
}

:is(ion-checkbox, ion-radio)::part(label) {
  margin-inline: 10px 0;
  white-space: normal;
}

ion-modal {
  --width: min(32rem, 100vw - 16px);
  --height: auto;
  --border-radius: 14px;
  --background: var(--surface);
  --backdrop-opacity: 0.55 !important;
  --behind: var(--surface);
}

ion-modal::part(content) {
  border: 1px solid var(--hairline);
}

ion-modal.wide {
  --width: min(56rem, 100vw - 16px);
}

ion-modal.cover {
  --width: 100%;
  --height: 100%;
  --border-radius: 0;
}

/* Lets a dialog be as tall as its content. */
ion-modal > .ion-page {
  position: relative;
  contain: layout style;
}

ion-popover {
  --background: var(--surface);
  --width: max-content;
  --min-width: 14rem;
}

ion-popover::part(content) {
  border: 1px solid var(--outline);
}

ion-popover ion-item {
  font-size: 0.875rem;
  --min-height: 2.25rem;
}

ion-toast {
  --background: var(--text);
  --color: var(--ground);
  --border-radius: 8px;
  --max-width: 32rem;
}
