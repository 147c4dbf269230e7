import type { Catalogue, Text } from './text';

export const VERIFICATION_TEXTS = {
  promptTitle: { en: 'Is that you on the phone?', de: 'Sind Sie das am Telefon?' },
  promptBody: {
    en: 'Someone is talking to our customer care about your account. Open this in the app to say whether it is you.',
    de: 'Jemand spricht mit unserem Kundenservice über Ihr Konto. Sagen Sie uns in der App, ob Sie das sind.',
  },
  codeSubject: (operator: string): Text => ({
    en: `Your code for your call to ${operator}`,
    de: `Ihr Code für Ihren Anruf bei ${operator}`,
  }),
  codeMail: (operator: string, code: string, minutes: number): Text => ({
    en: `Read this code to our agent, to show that the account is yours:\n\n${code}\n\nIt works for ${minutes} minutes. Say it only if you called ${operator} yourself, and never to someone who called you.\n`,
    de: `Lesen Sie unserem Kundenservice diesen Code vor, um zu zeigen, dass das Konto Ihnen gehört:\n\n${code}\n\nEr gilt ${minutes} Minuten lang. Nennen Sie ihn nur, wenn Sie ${operator} selbst angerufen haben, und nie jemandem, der Sie anruft.\n`,
  }),
  wrongNumber: {
    en: 'That is not the number. Ask for it again.',
    de: 'Das ist nicht die Zahl. Fragen Sie noch einmal nach.',
  },
  wrongCode: { en: 'That is not the code.', de: 'Das ist nicht der Code.' },
  ended: {
    en: 'This check has ended. A new one can be sent.',
    de: 'Diese Prüfung ist beendet. Es kann eine neue gesendet werden.',
  },
  noAddress: { en: 'This customer has no e-mail address.', de: 'Dieser Kunde hat keine E-Mail-Adresse.' },
  needed: {
    en: 'Verify the caller first, or ask an admin.',
    de: 'Prüfen Sie zuerst den Anrufer, oder bitten Sie einen Admin.',
  },
} satisfies Catalogue;
