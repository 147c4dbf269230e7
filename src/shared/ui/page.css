:host {
  padding: var(--safe-top) var(--safe-right) var(--keyboard, 0px) var(--page-left, var(--safe-left));
  background: var(--ground);
  container: page / inline-size;
}

.column {
  max-width: var(--content-width);
  margin-inline: auto;
}

/* With large text, the header must leave room for the screen. */
ion-header {
  flex: none;
  max-height: 50%;
  overflow-y: auto;
}

ion-toolbar {
  /* The page is clear of a notch already. */
  padding-inline: 0;
  --min-height: 56px;
  --padding-top: 4px;
  --padding-bottom: 4px;
  --padding-start: var(--margin);
  --padding-end: 6px;
}

ion-header ion-toolbar:first-of-type {
  padding-top: 0;
}

[slot='end'] {
  display: flex;
  align-items: center;
}

h1 {
  font-size: min(1.375rem, 9cqi);
  line-height: 1.2;
  letter-spacing: -0.01em;
}

h1.long {
  font-size: min(1.125rem, 8cqi);
}

ion-back-button {
  width: 44px;
  height: 44px;
  margin-inline: -10px 2px;
  --min-width: 44px;
  --min-height: 44px;
  --padding-start: 0;
  --padding-end: 0;
  --icon-font-size: 24px;
  --icon-margin-start: 0;
  --icon-margin-end: 0;
  --border-radius: 8px;
  --color: var(--text);
}

ion-back-button::part(native) {
  outline-offset: -2px;
}

/* It names the button for screen readers. */
ion-back-button::part(text) {
  display: none;
}

.refresh {
  --icon-size: 20px;
}

.turning app-icon {
  animation: spin 800ms linear infinite;
}

.toolbar {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 0 var(--margin) 8px;
}

.toolbar:empty,
footer:empty {
  display: none;
}

ion-content {
  flex: 1;
  min-height: 0;
}

.scroller {
  position: relative;
  height: 100%;
  overflow: hidden auto;
  overscroll-behavior-y: contain;
  outline-offset: -2px;
}

/* A hairline under the header. The second covers it until the content scrolls. */
.scroller:not(.fill)::before,
.scroller:not(.fill)::after {
  content: '';
  position: sticky;
  top: 0;
  z-index: 2;
  display: block;
  height: 1px;
  background: var(--hairline);
}

.scroller:not(.fill)::after {
  position: absolute;
  width: 100%;
  background: var(--ground);
}

.scroller[tabindex='-1'] {
  outline: none;
}

.content {
  padding-bottom: calc(24px + var(--page-bottom, var(--safe-bottom)));
}

.fill .content {
  display: flex;
  flex-direction: column;
  max-width: none;
  height: 100%;
  padding: 0;
}

footer {
  display: grid;
  flex: none;
  max-height: 50%;
  padding: 8px max(var(--margin), (100% - var(--content-width)) / 2 + var(--margin))
    calc(8px + var(--page-bottom, var(--safe-bottom)));
  overflow-y: auto;
  border-top: 1px solid var(--hairline);
}

@media (min-width: 60rem) {
  ion-toolbar {
    margin-top: 16px;
  }
}
