import { texts, type Text } from '../language';

export const OVERVIEW = texts({
  overview: { en: 'Overview', de: 'Überblick' },
  onlySums: { en: 'Only sums. Nobody is tracked.', de: 'Nur Summen. Niemand wird verfolgt.' },
  period: { en: 'Period', de: 'Zeitraum' },
  lastDays: (days: string): Text => ({ en: `${days} days`, de: `${days} Tage` }),
  accounts: { en: 'Accounts in use', de: 'Genutzte Konten' },
  accountsNote: (share: string, total: string): Text => ({
    en: `${share} of ${total}, within 30 days`,
    de: `${share} von ${total}, binnen 30 Tagen`,
  }),
  money: { en: 'Money collected', de: 'Eingenommen' },
  moneyNote: (payments: string, returned: string): Text => ({
    en: `Payments in the app: ${payments}. Paid back: ${returned}`,
    de: `Zahlungen in der App: ${payments}. Zurückgezahlt: ${returned}`,
  }),
  collected: { en: 'Collected', de: 'Eingenommen' },
  returned: { en: 'Paid back', de: 'Zurückgezahlt' },
  firstAnswer: { en: 'Time to first answer', de: 'Zeit bis zur ersten Antwort' },
  median: { en: 'Median', de: 'Median' },
  firstAnswerNote: (answered: string, begun: string): Text => ({
    en: `Median. Answered: ${answered} of ${begun}`,
    de: `Median. Beantwortet: ${answered} von ${begun}`,
  }),
  satisfaction: { en: 'Satisfaction', de: 'Zufriedenheit' },
  satisfactionNote: (helped: string, rated: string): Text => ({
    en: `Ratings that say we helped: ${helped} of ${rated}`,
    de: `Als hilfreich bewertet: ${helped} von ${rated}`,
  }),
  helped: { en: 'Helped', de: 'Hilfreich' },
  notHelped: { en: 'Did not help', de: 'Nicht hilfreich' },
  faqs: { en: 'FAQs that did not help', de: 'FAQs, die nicht geholfen haben' },
  question: { en: 'Question', de: 'Frage' },
  noFaqs: {
    en: 'Nobody voted against an answer in this period.',
    de: 'In diesem Zeitraum hat niemand eine Antwort abgelehnt.',
  },
  searches: { en: 'Searches that found nothing', de: 'Suchen ohne Treffer' },
  search: { en: 'Search', de: 'Suche' },
  where: { en: 'Where', de: 'Wo' },
  times: { en: 'Times', de: 'Anzahl' },
  noSearches: {
    en: 'No search came up empty in this period.',
    de: 'In diesem Zeitraum blieb keine Suche ohne Treffer.',
  },
});

export const SEARCH_AREAS = texts({
  faqs: { en: 'FAQs', de: 'FAQs' },
  forum: { en: 'Forum', de: 'Forum' },
  tv: { en: 'TV', de: 'TV' },
  places: { en: 'Shops and hotspots', de: 'Shops und Hotspots' },
});
