import { texts, type Text } from '../language';

export const SEARCH = texts({
  customers: { en: 'Customers', de: 'Kunden' },
  label: { en: 'Find a customer', de: 'Kunden suchen' },
  placeholder: {
    en: 'Name, phone number, e-mail, username, bill or payment',
    de: 'Name, Rufnummer, E-Mail, Benutzername, Rechnung oder Zahlung',
  },
  shortcut: { en: 'Ctrl K', de: 'Strg K' },
  searching: { en: 'Searching…', de: 'Suche läuft …' },
  nobody: {
    en: 'Nobody found. Try a phone number or a bill number.',
    de: 'Niemand gefunden. Versuchen Sie eine Ruf- oder Rechnungsnummer.',
  },
  found: (count: number): Text => ({ en: `${count} found`, de: `${count} gefunden` }),
  many: {
    en: 'There may be more. Add the rest of the name, then a town or postcode.',
    de: 'Es kann mehr geben. Ergänzen Sie den Namen, dann Ort oder Postleitzahl.',
  },
  intro: {
    en: 'Type what the caller tells you into the box above. Spelling, accents and word order need not be right.',
    de: 'Tippen Sie oben ein, was Ihnen der Anrufer sagt. Schreibweise, Akzente und Reihenfolge müssen nicht stimmen.',
  },
  recent: { en: 'Opened in this session', de: 'In dieser Sitzung geöffnet' },
});

export const FOUND_BY = texts({
  username: { en: 'Username', de: 'Benutzername' },
  email: { en: 'E-mail', de: 'E-Mail' },
  number: { en: 'Line', de: 'Anschluss' },
  bill: { en: 'Bill', de: 'Rechnung' },
  payment: { en: 'Payment', de: 'Zahlung' },
  name: { en: 'Household', de: 'Haushalt' },
  'similar-name': { en: 'Similar name', de: 'Ähnlicher Name' },
});

export const ACCOUNT_STATES = texts({
  active: { en: 'Active', de: 'Aktiv' },
  suspended: { en: 'Suspended', de: 'Gesperrt' },
  closed: { en: 'Closed', de: 'Beendet' },
});
