import { texts, type Text } from '../language';

export const CUSTOMER = texts({
  customer: { en: 'Customer', de: 'Kunde' },
  due: { en: 'Due', de: 'Offen' },
  overdue: { en: 'Overdue', de: 'Überfällig' },
  credit: { en: 'Credit', de: 'Guthaben' },
  collecting: { en: 'To be collected', de: 'Wird eingezogen' },
  checkoutOpen: { en: 'Payment under way', de: 'Zahlung läuft' },
  details: { en: 'Details', de: 'Angaben' },
  name: { en: 'Name', de: 'Name' },
  email: { en: 'E-mail address', de: 'E-Mail-Adresse' },
  address: { en: 'Address', de: 'Anschrift' },
  postcode: { en: 'Postcode', de: 'Postleitzahl' },
  city: { en: 'Town', de: 'Ort' },
  language: { en: 'Language', de: 'Sprache' },
  usualLanguage: { en: 'Not chosen', de: 'Nicht gewählt' },
  none: { en: 'None', de: 'Keine' },
  app: { en: 'App', de: 'App' },
  neverSignedIn: { en: 'Never signed in', de: 'Nie angemeldet' },
  invitedOn: (day: string): Text => ({ en: `Invited on ${day}`, de: `Eingeladen am ${day}` }),
  withPassword: { en: 'Password only', de: 'Nur Passwort' },
  withSecondStep: { en: 'Password and second step', de: 'Passwort und zweiter Schritt' },
  household: { en: 'Household', de: 'Haushalt' },
  corrected: {
    en: 'Changed here. The billing system still says otherwise.',
    de: 'Hier geändert. Das Abrechnungssystem hat noch den alten Stand.',
  },
  devices: { en: 'Devices', de: 'Geräte' },
  noDevices: { en: 'Not signed in anywhere.', de: 'Nirgends angemeldet.' },
  unknownDevice: { en: 'Unnamed device', de: 'Gerät ohne Namen' },
  lines: { en: 'Lines', de: 'Anschlüsse' },
  noLines: { en: 'No lines.', de: 'Keine Anschlüsse.' },
  usedOf: (used: string, allowance: string): Text => ({
    en: `${used} of ${allowance}`,
    de: `${used} von ${allowance}`,
  }),
  usedUnlimited: (used: string): Text => ({ en: `${used}, unlimited`, de: `${used}, unbegrenzt` }),
  resets: (day: string): Text => ({ en: `Resets ${day}`, de: `Neu ab ${day}` }),
  pending: { en: 'Ordered', de: 'Bestellt' },
  failed: { en: 'Failed', de: 'Fehlgeschlagen' },
  outage: { en: 'Outage', de: 'Störung' },
  planned: { en: 'Planned work', de: 'Geplante Arbeiten' },
  until: (time: string): Text => ({ en: `Expected to end ${time}`, de: `Voraussichtlich bis ${time}` }),
  conversations: { en: 'Conversations', de: 'Anfragen' },
  noConversations: { en: 'They have not written to us.', de: 'Bisher keine Anfragen.' },
  all: { en: 'All', de: 'Alle' },
  auditLog: { en: 'Audit log', de: 'Protokoll' },
});

export const LANGUAGES = { en: 'English', de: 'Deutsch' };

export const LINE_KINDS = texts({
  mobile: { en: 'Mobile', de: 'Mobilfunk' },
  fixed: { en: 'Landline', de: 'Festnetz' },
  internet: { en: 'Internet', de: 'Internet' },
  tv: { en: 'TV', de: 'TV' },
});

export const VERIFY = texts({
  verify: { en: 'Verify the caller', de: 'Anrufer prüfen' },
  why: {
    en: 'Needed to change the e-mail address or clear the second step.',
    de: 'Nötig, um die E-Mail-Adresse zu ändern oder den zweiten Schritt zu löschen.',
  },
  byApp: { en: 'Prompt in their app', de: 'Anfrage in der App' },
  byEmail: { en: 'Code by e-mail', de: 'Code per E-Mail' },
  sayNumber: {
    en: 'Ask them to open the notification, or More › Contact › Confirm your call, and type:',
    de: 'Bitte die Mitteilung oder Mehr › Kontakt › Anruf bestätigen öffnen und eingeben lassen:',
  },
  code: { en: 'The code that they read out', de: 'Der vorgelesene Code' },
  check: { en: 'Check', de: 'Prüfen' },
  countsUntil: (time: string): Text => ({
    en: `It counts for you until ${time}.`,
    de: `Das gilt für Sie bis ${time}.`,
  }),
  declinedAdvice: {
    en: 'The customer says that they are not the caller. Tell the caller nothing.',
    de: 'Der Kunde sagt, dass er nicht anruft. Geben Sie keine Auskunft.',
  },
});

export const VERIFICATION_STATES = texts({
  none: { en: 'Not verified', de: 'Nicht geprüft' },
  waiting: { en: 'Waiting', de: 'Wartet' },
  confirmed: { en: 'Verified', de: 'Bestätigt' },
  declined: { en: 'Declined', de: 'Abgelehnt' },
  failed: { en: 'Wrong three times', de: 'Dreimal falsch' },
  expired: { en: 'Not verified', de: 'Nicht geprüft' },
});
