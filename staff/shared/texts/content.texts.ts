import { texts, type Text } from '../language';

export const CONTENT = texts({
  content: { en: 'Content', de: 'Inhalte' },
  news: { en: 'News', de: 'Neuigkeiten' },
  faqs: { en: 'FAQs', de: 'FAQ' },
  shops: { en: 'Shops', de: 'Shops' },
  hotspots: { en: 'Hotspots', de: 'Hotspots' },
  services: { en: 'Catalogue', de: 'Katalog' },
  movies: { en: 'Films', de: 'Filme' },
  contests: { en: 'Contests', de: 'Gewinnspiele' },
  search: { en: 'Search this list', de: 'Liste durchsuchen' },
  nothingYet: {
    en: 'There is nothing here yet. Add the first.',
    de: 'Hier gibt es noch nichts. Legen Sie den ersten Eintrag an.',
  },
  nothingFound: {
    en: 'Nothing matches. Try fewer words.',
    de: 'Nichts gefunden. Versuchen Sie weniger Wörter.',
  },
  preview: { en: 'Preview', de: 'Vorschau' },
  state: { en: 'State', de: 'Status' },
  removeHeading: (name: string): Text => ({ en: `Remove “${name}”?`, de: `„${name}“ entfernen?` }),
  removeEffect: {
    en: 'It leaves the customers’ app. The list of imports can undo this.',
    de: 'Der Eintrag verschwindet aus der App. In der Liste der Importe lässt sich das rückgängig machen.',
  },
  allLanguages: { en: 'Every language', de: 'Alle Sprachen' },
  translate: { en: 'Add the translation', de: 'Übersetzung ergänzen' },
  untranslated: (count: number): Text => ({
    en: `Lacking a translation: ${count}`,
    de: `Ohne Übersetzung: ${count}`,
  }),
  map: { en: 'Map', de: 'Karte' },
  zoomIn: { en: 'Zoom in', de: 'Vergrößern' },
  zoomOut: { en: 'Zoom out', de: 'Verkleinern' },
  pickHint: { en: 'Click the map to set the position.', de: 'Ein Klick in die Karte setzt die Position.' },
  inView: (listed: number, all: number): Text => ({
    en: `${listed} of ${all} listed. The list follows the map.`,
    de: `${listed} von ${all} aufgelistet. Die Liste folgt der Karte.`,
  }),
  yes: { en: 'On sale', de: 'Buchbar' },
  no: { en: 'Off sale', de: 'Nicht buchbar' },
  badUrl: {
    en: 'Write the address in full, from https://',
    de: 'Schreiben Sie die ganze Adresse, ab https://',
  },
  badAmount: { en: 'Write an amount such as 4.99.', de: 'Schreiben Sie einen Betrag wie 4,99.' },
  badNumber: (min: number, max: number): Text => ({
    en: `Write a number from ${min} to ${max}.`,
    de: `Schreiben Sie eine Zahl von ${min} bis ${max}.`,
  }),
});

export const ADD = texts({
  faqs: { en: 'Add a question', de: 'Frage hinzufügen' },
  shops: { en: 'Add a shop', de: 'Shop hinzufügen' },
  hotspots: { en: 'Add a hotspot', de: 'Hotspot hinzufügen' },
  services: { en: 'Add a service', de: 'Dienst hinzufügen' },
  movies: { en: 'Add a film', de: 'Film hinzufügen' },
  contests: { en: 'Add a contest', de: 'Gewinnspiel hinzufügen' },
});

/** By the names of the records' fields. */
export const FIELDS = texts({
  language: { en: 'Language', de: 'Sprache' },
  category: { en: 'Category', de: 'Kategorie' },
  question: { en: 'Question', de: 'Frage' },
  answer: { en: 'Answer', de: 'Antwort' },
  link: { en: 'Screen in the app', de: 'Seite in der App' },
  linkLabel: { en: 'Text of its button', de: 'Text der Schaltfläche' },
  position: { en: 'Position', de: 'Position' },
  name: { en: 'Name', de: 'Name' },
  address: { en: 'Address', de: 'Adresse' },
  city: { en: 'Town', de: 'Ort' },
  lat: { en: 'Latitude', de: 'Breitengrad' },
  lng: { en: 'Longitude', de: 'Längengrad' },
  phone: { en: 'Phone', de: 'Telefon' },
  region: { en: 'Region for holidays', de: 'Region für Feiertage' },
  hours: { en: 'Opening hours', de: 'Öffnungszeiten' },
  exceptions: { en: 'Exceptions', de: 'Ausnahmen' },
  ssid: { en: 'Network name', de: 'Netzwerkname' },
  loginUrl: { en: 'Login page', de: 'Anmeldeseite' },
  code: { en: 'Code', de: 'Code' },
  kind: { en: 'For', de: 'Für' },
  description: { en: 'Description', de: 'Beschreibung' },
  monthlyPrice: { en: 'Monthly price', de: 'Monatspreis' },
  onSale: { en: 'State', de: 'Status' },
  title: { en: 'Title', de: 'Titel' },
  synopsis: { en: 'Synopsis', de: 'Handlung' },
  availableFrom: { en: 'Available from', de: 'Verfügbar ab' },
  price: { en: 'Rental price', de: 'Leihpreis' },
  posterUrl: { en: 'Address of the poster', de: 'Adresse des Plakats' },
  watchUrl: { en: 'Where to watch it', de: 'Adresse zum Ansehen' },
  prize: { en: 'Prize', de: 'Gewinn' },
  rules: { en: 'Rules', de: 'Teilnahmebedingungen' },
  endsAt: { en: 'End', de: 'Ende' },
  winners: { en: 'Winners', de: 'Gewinner' },
});

export const HINTS = texts({
  richText: {
    en: 'Begin a line with “1.” for a step or “-” for a bullet. A link is [text](https://…).',
    de: '„1.“ am Zeilenanfang ergibt einen Schritt, „-“ einen Punkt. Ein Link ist [Text](https://…).',
  },
  screen: { en: 'Such as /account/bills', de: 'Etwa /account/bills' },
  hours: { en: 'Such as Mo-Fr 09:00-18:00; Sa 10:00-14:00', de: 'Etwa Mo-Fr 09:00-18:00; Sa 10:00-14:00' },
  exceptions: {
    en: 'Such as Dec 24 09:00-13:00; PH off',
    de: 'Etwa Dec 24 09:00-13:00; PH off (Feiertage zu)',
  },
  usual: { en: 'Empty means the usual one.', de: 'Leer heißt: wie üblich.' },
});

export const FAQ_CATEGORIES = texts({
  internet: { en: 'Internet', de: 'Internet' },
  tv: { en: 'TV', de: 'TV' },
  mobile: { en: 'Mobile', de: 'Mobilfunk' },
  telephony: { en: 'Landline', de: 'Festnetz' },
  billing: { en: 'Bills', de: 'Rechnungen' },
  account: { en: 'Account', de: 'Konto' },
});

export const CONTESTS = texts({
  open: { en: 'Open', de: 'Läuft' },
  closed: { en: 'To be drawn', de: 'Auszulosen' },
  drawn: { en: 'Drawn', de: 'Ausgelost' },
  entries: { en: 'Entries', de: 'Teilnahmen' },
  exportEntries: { en: 'Export the entries', de: 'Teilnahmen exportieren' },
  draw: { en: 'Draw', de: 'Auslosen' },
  drawHeading: (title: string): Text => ({ en: `Draw “${title}”?`, de: `„${title}“ auslosen?` }),
  drawsFrom: (winners: number, entries: number): Text => ({
    en: `Winners: ${winners}. Entries: ${entries}.`,
    de: `Gewinner: ${winners}. Teilnahmen: ${entries}.`,
  }),
  drawsOnce: {
    en: 'There is only one draw. The winners are told, and the contest can no longer be changed.',
    de: 'Es gibt nur eine Auslosung. Die Gewinner werden benachrichtigt, und das Gewinnspiel ist danach unveränderlich.',
  },
  winnersOf: (title: string): Text => ({ en: `Winners of “${title}”`, de: `Gewinner von „${title}“` }),
  place: { en: 'Place', de: 'Platz' },
  ticket: { en: 'Ticket', de: 'Los' },
  email: { en: 'E-mail address', de: 'E-Mail-Adresse' },
  erased: { en: 'Account deleted', de: 'Konto gelöscht' },
  namesWithheld: {
    en: 'The winners have been told. An admin can see who they are.',
    de: 'Die Gewinner sind benachrichtigt. Ein Admin kann sehen, wer sie sind.',
  },
  nobody: { en: 'Nobody entered.', de: 'Niemand hat teilgenommen.' },
  drawRecord: { en: 'Download the record of the draw', de: 'Protokoll der Auslosung laden' },
});
