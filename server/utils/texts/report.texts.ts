import type { Catalogue } from './text';

export const REPORT_TEXTS = {
  answeredTitle: { en: 'We have answered you', de: 'Wir haben Ihnen geantwortet' },
  answeredBody: {
    en: 'There is a new answer to your report.',
    de: 'Zu Ihrer Meldung gibt es eine neue Antwort.',
  },
  billChanged: {
    en: 'The bill has been corrected since, and no longer has this line.',
    de: 'Die Rechnung wurde inzwischen korrigiert und enthält diesen Posten nicht mehr.',
  },
  otherAccount: {
    en: 'This report was written under another account.',
    de: 'Diese Meldung wurde unter einem anderen Konto verfasst.',
  },
} satisfies Catalogue;
