import { texts } from '../language';

export const FRAME = texts({
  skip: { en: 'Skip to the content', de: 'Zum Inhalt springen' },
  sections: { en: 'Sections', de: 'Bereiche' },
  signOut: { en: 'Sign out', de: 'Abmelden' },
  notAvailable: { en: 'Not available', de: 'Nicht verfügbar' },
  nothingHere: {
    en: 'There is no such screen, or your role does not open it.',
    de: 'Diese Seite gibt es nicht, oder Ihre Rolle öffnet sie nicht.',
  },
  toStart: { en: 'Go to the start', de: 'Zum Anfang' },
  preferences: { en: 'Preferences', de: 'Einstellungen' },
  thisBrowser: { en: 'In this browser', de: 'In diesem Browser' },
  language: { en: 'Language', de: 'Sprache' },
  theme: { en: 'Appearance', de: 'Darstellung' },
  system: { en: 'As the system', de: 'Wie das System' },
  light: { en: 'Light', de: 'Hell' },
  dark: { en: 'Dark', de: 'Dunkel' },
  slashSearches: {
    en: 'The / key goes to the search box, as Ctrl+K does',
    de: 'Die Taste / springt wie Strg+K ins Suchfeld',
  },
  changePassword: { en: 'Change password', de: 'Passwort ändern' },
  currentPassword: { en: 'Current password', de: 'Aktuelles Passwort' },
  passwordChanged: {
    en: 'Your password is changed, and your other sessions have ended.',
    de: 'Ihr Passwort ist geändert, und Ihre anderen Sitzungen sind beendet.',
  },
});
