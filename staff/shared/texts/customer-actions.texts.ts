import { texts, type Text } from '../language';

export const ACTIONS = texts({
  correct: { en: 'Correct details', de: 'Angaben korrigieren' },
  becomes: (label: string, before: string, after: string): Text => ({
    en: `${label}: ${before || 'nothing'} → ${after || 'nothing'}`,
    de: `${label}: ${before || 'nichts'} → ${after || 'nichts'}`,
  }),
  unchanged: { en: 'Nothing is changed yet.', de: 'Noch ist nichts geändert.' },
  stands: {
    en: 'The billing system is told. The change stands until its export changes that field.',
    de: 'Das Abrechnungssystem wird informiert. Die Änderung gilt, bis sein Export das Feld ändert.',
  },
  oldAddressTold: {
    en: 'The old e-mail address is told too.',
    de: 'Auch die alte E-Mail-Adresse wird benachrichtigt.',
  },
  verifyFirst: {
    en: 'Verify the caller first, or ask an admin.',
    de: 'Prüfen Sie zuerst den Anrufer, oder bitten Sie einen Admin.',
  },
  takeTheirs: {
    en: 'The form now has the other change too. Check it, and save again.',
    de: 'Die andere Änderung steht jetzt neben Ihrer im Formular. Prüfen Sie alles und speichern Sie erneut.',
  },
  invite: { en: 'Send an invitation', de: 'Einladung senden' },
  inviteEffect: (email: string): Text => ({
    en: `${email} gets an e-mail that says how to sign in.`,
    de: `${email} erhält eine E-Mail mit der Anleitung zur Anmeldung.`,
  }),
  endSessions: { en: 'End sessions', de: 'Sitzungen beenden' },
  signsOut: (name: string): Text => ({
    en: `${name} is signed out of every device, and gets no more personal pushes there.`,
    de: `${name} wird auf allen Geräten abgemeldet und erhält dort keine persönlichen Mitteilungen mehr.`,
  }),
  passwordStays: { en: 'Their password stays as it is.', de: 'Das Passwort bleibt unverändert.' },
  clearSecondStep: { en: 'Clear the second step', de: 'Zweiten Schritt löschen' },
  passwordAlone: {
    en: 'Their password alone then signs in, and they are told of this.',
    de: 'Danach genügt das Passwort zur Anmeldung. Der Kunde wird benachrichtigt.',
  },
  suspend: { en: 'Suspend', de: 'Sperren' },
  suspendEffect: {
    en: 'They can still sign in, read bills and pay, but can order nothing.',
    de: 'Anmelden, Rechnungen lesen und bezahlen bleibt möglich, Bestellen nicht.',
  },
  resume: { en: 'End the suspension', de: 'Sperre aufheben' },
  resumeEffect: { en: 'They can order again.', de: 'Bestellen ist wieder möglich.' },
  export: { en: 'Export', de: 'Exportieren' },
  exportEffect: (name: string): Text => ({
    en: `A file with all that is held about ${name} is saved on this computer.`,
    de: `Eine Datei mit allen Daten zu ${name} wird auf diesem Computer gespeichert.`,
  }),
  exportCare: {
    en: 'Give it only to them, and delete your copy.',
    de: 'Geben Sie sie nur dem Kunden, und löschen Sie Ihre Kopie.',
  },
  erase: { en: 'Erase', de: 'Löschen' },
  eraseEffect: (name: string): Text => ({
    en: `The name, contact details, sign-in, lines, conversations and forum posts of ${name} are erased.`,
    de: `Name, Kontaktdaten, Anmeldung, Anschlüsse, Anfragen und Forenbeiträge von ${name} werden gelöscht.`,
  }),
  eraseKeeps: {
    en: 'Bills, payments and orders stay, under a name that identifies nobody.',
    de: 'Rechnungen, Zahlungen und Aufträge bleiben unter einem Namen, der niemanden erkennen lässt.',
  },
  final: { en: 'This cannot be undone.', de: 'Das lässt sich nicht rückgängig machen.' },
  erased: (keptAs: string): Text => ({
    en: `Erased. The bills are kept as ${keptAs}.`,
    de: `Gelöscht. Die Rechnungen stehen unter ${keptAs}.`,
  }),
  done: { en: 'Done', de: 'Erledigt' },
});
