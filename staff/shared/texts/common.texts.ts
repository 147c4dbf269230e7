import { texts, type Text } from '../language';

export const COMMON = texts({
  staff: { en: 'Staff', de: 'Team' },
  cancel: { en: 'Cancel', de: 'Abbrechen' },
  close: { en: 'Close', de: 'Schließen' },
  save: { en: 'Save', de: 'Speichern' },
  saved: { en: 'Saved', de: 'Gespeichert' },
  edit: { en: 'Edit', de: 'Bearbeiten' },
  remove: { en: 'Remove', de: 'Entfernen' },
  actions: { en: 'Actions', de: 'Aktionen' },
  copy: { en: 'Copy', de: 'Kopieren' },
  copied: { en: 'Copied', de: 'Kopiert' },
  retry: { en: 'Try again', de: 'Erneut versuchen' },
  more: { en: 'Show more', de: 'Mehr anzeigen' },
  loading: { en: 'Loading', de: 'Wird geladen' },
  reason: { en: 'Reason', de: 'Grund' },
  reasonHint: {
    en: 'It goes into the audit log under your name.',
    de: 'Er steht unter Ihrem Namen im Protokoll.',
  },
  noConnection: { en: 'The server did not answer.', de: 'Der Server hat nicht geantwortet.' },
  failed: { en: 'Something went wrong.', de: 'Etwas ist schiefgegangen.' },
  outdated: { en: 'What you see may be out of date.', de: 'Die Anzeige ist vielleicht veraltet.' },
  required: { en: 'Fill this in.', de: 'Bitte ausfüllen.' },
  invalid: { en: 'Check this entry.', de: 'Bitte prüfen Sie diese Eingabe.' },
  tooShort: (min: number): Text => ({
    en: `Use at least ${min} characters.`,
    de: `Mindestens ${min} Zeichen.`,
  }),
  tooLong: (max: number): Text => ({ en: `Use at most ${max} characters.`, de: `Höchstens ${max} Zeichen.` }),
  discardHeading: { en: 'Discard what you typed?', de: 'Eingaben verwerfen?' },
  discard: { en: 'Discard', de: 'Verwerfen' },
  keepEditing: { en: 'Keep editing', de: 'Weiter bearbeiten' },
});

export const ROLES = texts({
  agent: { en: 'Agent', de: 'Kundenservice' },
  billing: { en: 'Billing', de: 'Abrechnung' },
  editor: { en: 'Editor', de: 'Redaktion' },
  moderator: { en: 'Moderator', de: 'Moderation' },
  admin: { en: 'Admin', de: 'Admin' },
});
