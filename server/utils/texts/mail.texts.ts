import type { Catalogue, Text } from './text';

export const MAIL_TEXTS = {
  notAnAddress: (wrong: string): Text => ({
    en: `“${wrong}” is not an e-mail address.`,
    de: `„${wrong}“ ist keine E-Mail-Adresse.`,
  }),
  recipientCount: (limit: number): Text => ({
    en: `Enter 1 to ${limit} recipients.`,
    de: `Geben Sie 1 bis ${limit} Empfänger an.`,
  }),
  attachmentLimit: (files: number, megabytes: number): Text => ({
    en: `A message can carry ${files} files and ${megabytes} MB in all.`,
    de: `Eine Nachricht kann ${files} Dateien und insgesamt ${megabytes} MB enthalten.`,
  }),
  folderChanged: {
    en: 'This folder has changed. Please load it again.',
    de: 'Dieser Ordner hat sich geändert. Bitte laden Sie ihn neu.',
  },
  sessionEnded: {
    en: 'Please sign in to your mailbox again.',
    de: 'Bitte melden Sie sich erneut bei Ihrem Postfach an.',
  },
  unavailable: {
    en: 'The mail server is not available right now. Please try again in a moment.',
    de: 'Der Mailserver ist gerade nicht verfügbar. Bitte versuchen Sie es gleich noch einmal.',
  },
  messageGone: {
    en: 'This message is no longer in the mailbox.',
    de: 'Diese Nachricht ist nicht mehr im Postfach.',
  },
  unconfirmed: {
    en: 'The mail server did not confirm this message. It may have been sent.',
    de: 'Der Mailserver hat diese Nachricht nicht bestätigt. Möglicherweise wurde sie gesendet.',
  },
  recipientsRefused: (names: string): Text => ({
    en: `The mail server refused: ${names}`,
    de: `Der Mailserver hat abgelehnt: ${names}`,
  }),
  messageRefused: (reason: string): Text => ({
    en: `The mail server refused this message (${reason}).`,
    de: `Der Mailserver hat diese Nachricht abgelehnt (${reason}).`,
  }),
} satisfies Catalogue;
