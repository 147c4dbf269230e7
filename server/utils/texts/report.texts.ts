import type { Catalogue } from './text';

export const REPORT_TEXTS = {
  answeredTitle: { en: 'We have answered you', de: 'Wir haben Ihnen geantwortet' },
  answeredBody: (id: number, excerpt: string) => ({
    en: `About your report no. ${id}: “${excerpt}”`,
    de: `Zu Ihrer Meldung Nr. ${id}: „${excerpt}“`,
  }),
  resolvedTitle: { en: 'Your report is finished', de: 'Ihre Meldung ist erledigt' },
  resolvedBody: (id: number) => ({
    en: `We have finished with your report no. ${id}. Please tell us whether that helped.`,
    de: `Wir haben Ihre Meldung Nr. ${id} abgeschlossen. Bitte sagen Sie uns, ob das geholfen hat.`,
  }),
  outageIsOver: (title: string) => ({
    en: `What you reported was part of “${title}”, which is now over. If it still does not work, reply here and we will look again.`,
    de: `Ihre Meldung hing mit „${title}“ zusammen. Das ist jetzt behoben. Falls es weiterhin nicht funktioniert, antworten Sie hier, und wir sehen noch einmal nach.`,
  }),
  closed: {
    en: 'This conversation has been closed. Please write to us in a new one.',
    de: 'Diese Unterhaltung wurde geschlossen. Bitte schreiben Sie uns in einer neuen.',
  },
  tooManyMessages: {
    en: 'This conversation is full. Please begin a new one.',
    de: 'Diese Unterhaltung ist voll. Bitte beginnen Sie eine neue.',
  },
  withdrawn: { en: 'You have deleted this.', de: 'Sie haben das gelöscht.' },
  alreadyRead: {
    en: 'It had already reached us and been read, so it could not be deleted.',
    de: 'Das war schon bei uns angekommen und gelesen und ließ sich daher nicht mehr löschen.',
  },
  notFinished: { en: 'This report is not finished yet.', de: 'Diese Meldung ist noch nicht erledigt.' },
  unreadableFile: (name: string) => ({
    en: `“${name}” cannot be attached. Choose a photo (JPEG, PNG or WebP), or a PDF without a password.`,
    de: `„${name}“ lässt sich nicht anhängen. Wählen Sie ein Foto (JPEG, PNG oder WebP) oder ein PDF ohne Passwort.`,
  }),
  filesTooLarge: (megabytes: number) => ({
    en: `The files of one message may have ${megabytes} MB together.`,
    de: `Die Dateien einer Nachricht dürfen zusammen ${megabytes} MB groß sein.`,
  }),
  tooManyFiles: (count: number) => ({
    en: `A conversation takes at most ${count} files.`,
    de: `Eine Unterhaltung nimmt höchstens ${count} Dateien auf.`,
  }),
  billChanged: {
    en: 'The bill has been corrected since, and no longer has this line.',
    de: 'Die Rechnung wurde inzwischen korrigiert und enthält diesen Posten nicht mehr.',
  },
  otherAccount: {
    en: 'This report was written under another account.',
    de: 'Diese Meldung wurde unter einem anderen Konto verfasst.',
  },
} satisfies Catalogue;
