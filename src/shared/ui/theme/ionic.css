/*
 * Ionic's components in the look of LOOK.md. Its fields and alerts have scoped styles, which outrank a
 * plain selector, so those rules start from `#app`, the id of `<ion-app>`.
 */
:root,
.console,
.graphite {
  --ion-font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, 'Helvetica Neue', Arial, sans-serif;
  --ion-background-color: var(--ground);
  --ion-text-color: var(--text);
  --ion-color-primary: var(--accent);
  --ion-color-primary-contrast: var(--on-accent);
  --ion-color-danger: var(--bad);
  --ion-toolbar-background: var(--ground);
  --ion-item-background: var(--surface);
  --ion-item-border-color: var(--hairline);
  --ion-overlay-background-color: var(--surface);
  --ion-placeholder-color: var(--quiet);
  --ion-placeholder-opacity: 1;
}

:is(ion-button, ion-back-button, ion-segment-button, ion-tab-button)::part(native):focus-visible,
ion-toast::part(button):focus-visible,
:is(ion-toggle, ion-checkbox, ion-radio):focus-visible,
ion-select:focus-within,
#app :is(ion-input, ion-textarea, ion-searchbar) :is(input, textarea):focus-visible,
#app .alert-button:focus-visible {
  outline: 2px solid var(--field-border, var(--accent));
}

ion-button {
  min-height: 48px;
  margin: 0;
  font-size: 1rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
  --border-radius: 8px;
  --border-width: 1px;
  --border-style: solid;
  --border-color: transparent;
  --box-shadow: none;
  --padding-start: 16px;
  --padding-end: 16px;
  --padding-top: 8px;
  --padding-bottom: 8px;
  --background-activated: currentColor;
  --background-activated-opacity: 0.15;
  --background-focused-opacity: 0;
  --background-hover: currentColor;
  --background-hover-opacity: 0.08;
  --color-activated: var(--color);
  --icon-size: 20px;
}

ion-button::part(native) {
  display: grid;
  grid-auto-flow: column;
  grid-auto-columns: minmax(0, auto);
  justify-content: center;
  gap: 8px;
  line-height: 1.25;
  outline-offset: 2px;
}

ion-button:not(.icon-btn) > app-icon {
  margin-inline-end: 8px;
}

ion-button[fill='outline'] {
  --color: var(--text);
  --border-color: var(--outline);
}

ion-button[size='small'] {
  min-height: 44px;
  font-size: 0.875rem;
  --padding-start: 12px;
  --padding-end: 12px;
  --padding-top: 4px;
  --padding-bottom: 4px;
}

.actions > ion-button[fill='clear'] {
  flex-basis: auto;
}

ion-button[aria-disabled='true']:not(.icon-btn) {
  opacity: 1;
  --background: var(--raised);
  --color: var(--quiet);
  --border-color: transparent;
}

ion-button[aria-busy='true']::part(native)::before {
  content: '';
  width: 1em;
  height: 1em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 800ms linear infinite;
}

ion-button.icon-btn {
  display: inline-block;
  min-height: 0;
  --color: currentColor;
  --padding-start: 0;
  --padding-end: 0;
  --icon-size: inherit;
}

ion-button.icon-btn::part(native) {
  outline-offset: -2px;
}

/* Fields. `<app-field>` draws the label and the error. */
#app :is(ion-input, ion-textarea, ion-select) {
  min-height: 48px;
  font-size: 1rem;
  --highlight-height: 0;
}

#app :is(ion-input, ion-textarea, ion-searchbar) :is(input, textarea),
ion-select {
  min-height: 48px;
  margin: 0;
  padding: 11px 12px;
  border: 1px solid var(--field-border, var(--outline));
  border-radius: 8px;
  background: var(--surface);
  outline-offset: -1px;
  scroll-margin: 40px;
}

#app app-field.password ion-input input {
  padding-inline-end: 48px;
}

#app ion-textarea div {
  padding-block: 0;
}

#app ion-textarea textarea {
  resize: vertical;
}

#app ion-select {
  padding-block: 0;
  min-height: 46px;
  --placeholder-opacity: 1;
}

ion-select::part(label) {
  display: none;
}

ion-select::part(container),
ion-select::part(inner) {
  flex: 1;
  width: 100%;
}

ion-select::part(icon) {
  color: var(--quiet);
}

ion-select::part(text),
ion-select::part(placeholder),
:is(ion-toggle, ion-checkbox, ion-radio)::part(label) {
  overflow: visible;
  white-space: normal;
}

#app ion-searchbar {
  padding: 0;
  --box-shadow: none;
  --color: var(--text);
  --icon-color: var(--quiet);
  --placeholder-color: var(--quiet);
}

#app ion-searchbar .searchbar-input-container input {
  min-height: 44px;
  padding: 6px 44px 6px 40px;
  border-color: var(--hairline);
  text-overflow: ellipsis;
}

#app ion-searchbar .searchbar-input-container input:placeholder-shown {
  padding-inline-end: 8px;
}

ion-searchbar input::-webkit-search-cancel-button {
  display: none;
}

#app ion-searchbar .searchbar-search-icon {
  inset: calc(50% - 10px) auto auto 12px;
  width: 20px;
  height: 20px;
}

ion-toggle {
  --track-background: var(--outline);
  --handle-background: var(--text);
  --track-background-checked: color-mix(in srgb, var(--accent) 50%, transparent);
  --handle-background-checked: var(--accent);
}

.ios ion-toggle,
:root[data-theme='light'] ion-toggle {
  --handle-background: #fff;
}

.ios ion-toggle {
  --track-background-checked: var(--accent);
  --handle-background-checked: var(--on-accent);
}

ion-checkbox,
ion-radio {
  display: flex;
  min-height: 44px;
  --size: 24px;
  --border-color: var(--outline);
  --checkbox-background: var(--surface);
  --color: var(--outline);
}

/* Overlays. */
ion-modal {
  bottom: var(--keyboard, 0px);
  --width: 100%;
  --max-width: 28rem;
  --height: auto;
  --max-height: calc(100% - var(--safe-top) - 16px);
  --background: var(--surface);
  --border-radius: 14px;
  --border-width: 1px;
  --border-style: solid;
  --border-color: var(--hairline);
  --box-shadow: none;
}

ion-modal.modal-sheet {
  --border-radius: 14px 14px 0 0;
}

ion-modal::part(handle) {
  background: var(--outline);
}

#app :is(ion-modal, ion-alert) {
  --backdrop-opacity: 0.6;
}

ion-popover {
  --background: var(--surface);
}

#app ion-alert {
  --max-width: min(24rem, 100% - 2 * var(--margin));
  --width: 100%;
  --background: var(--surface);
}

#app ion-alert .alert-wrapper {
  overflow-y: auto;
  border: 1px solid var(--hairline);
  border-radius: 14px;
  box-shadow: none;
}

#app ion-alert .alert-message {
  flex: none;
  max-height: none;
  color: var(--quiet);
}

#app ion-alert .alert-button {
  height: auto;
  min-height: 48px;
  border-color: var(--hairline);
  font-size: 1rem;
  font-weight: 600;
  text-transform: none;
  outline-offset: -2px;
}

#app ion-alert .destructive {
  color: var(--bad);
}

ion-toast {
  /* Clear of the tab bar, and of the buttons at a screen's foot. */
  height: calc(100% - max(64px + var(--foot, 0px), var(--keyboard, 0px)));
  font-size: 1rem;
  --max-width: 28rem;
  --start: var(--margin);
  --end: var(--margin);
  --background: var(--raised);
  --color: var(--text);
  --button-color: var(--accent);
  --border-radius: 8px;
  --border-width: 1px;
  --border-style: solid;
  --border-color: var(--outline);
  --box-shadow: none;
}

ion-app:has(:not(.ion-page-hidden) > app-page > footer:not(:empty)) ion-toast {
  --foot: 64px;
}

ion-toast::part(container) {
  flex-wrap: wrap;
  pointer-events: none;
}

ion-toast::part(button) {
  min-height: 44px;
  font-size: 0.875rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
  pointer-events: auto;
}

/* The page's own rule for reduced motion does not reach inside Ionic's buttons. */
@media (prefers-reduced-motion: reduce) {
  ion-button::part(native) {
    transition: none;
  }
}
