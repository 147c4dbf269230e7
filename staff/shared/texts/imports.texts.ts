import { texts, type Text } from '../language';

export const IMPORTS = texts({
  imports: { en: 'Imports', de: 'Importe' },
  drop: { en: 'Drop a file here', de: 'Datei hier ablegen' },
  formats: {
    en: 'CSV, Excel, JSON, XML or ZIP. Nothing changes until you publish it.',
    de: 'CSV, Excel, JSON, XML oder ZIP. Erst das Veröffentlichen ändert etwas.',
  },
  oneFile: { en: 'Drop one file at a time.', de: 'Bitte legen Sie nur eine Datei ab.' },
  choose: { en: 'Choose a file', de: 'Datei wählen' },
  chooseAnother: { en: 'Another file', de: 'Andere Datei' },
  file: { en: 'File', de: 'Datei' },
  kind: { en: 'Content', de: 'Inhalt' },
  chooseKind: { en: 'Say what the file holds.', de: 'Wählen Sie, was die Datei enthält.' },
  preset: { en: 'Preset', de: 'Vorlage' },
  noPreset: { en: 'None', de: 'Keine' },
  savePreset: { en: 'Save as a preset', de: 'Als Vorlage speichern' },
  presetName: { en: 'Name', de: 'Name' },
  presetHint: {
    en: 'The command takes it too, as --preset NAME.',
    de: 'Auch der Befehl nimmt sie an, als --preset NAME.',
  },
  presetTaken: {
    en: 'A preset has this name. Choose that one first if you mean to change it.',
    de: 'Eine Vorlage heißt schon so. Wählen Sie diese zuerst, wenn Sie sie ändern möchten.',
  },
  removePreset: { en: 'Remove the preset', de: 'Vorlage entfernen' },
  removePresetEffect: (name: string): Text => ({
    en: `“${name}” goes for everyone, and commands that name it will fail.`,
    de: `„${name}“ entfällt für alle, und Befehle, die sie nennen, schlagen fehl.`,
  }),

  columns: { en: 'Columns', de: 'Spalten' },
  firstRows: { en: 'The first rows of the file', de: 'Die ersten Zeilen der Datei' },
  useOf: (column: string): Text => ({ en: `Read ${column} as`, de: `${column} lesen als` }),
  unmatched: { en: 'Not matched', de: 'Nicht zugeordnet' },
  ignored: { en: 'Ignore', de: 'Ignorieren' },
  missing: (field: string): Text => ({ en: `${field} is missing`, de: `${field} fehlt` }),
  matched: (matched: number, all: number): Text => ({
    en: `${matched} of ${all} matched`,
    de: `${matched} von ${all} zugeordnet`,
  }),
  howToRead: { en: 'Formats, fixed values and meanings', de: 'Formate, feste Werte und Bedeutungen' },
  automatic: { en: 'As the file shows', de: 'Wie in der Datei' },
  sheet: { en: 'Sheet', de: 'Blatt' },
  dateOrder: { en: 'Date order', de: 'Datumsfolge' },
  dayFirst: { en: 'Day first', de: 'Tag zuerst' },
  monthFirst: { en: 'Month first', de: 'Monat zuerst' },
  decimalMark: { en: 'Decimal mark', de: 'Dezimalzeichen' },
  encoding: { en: 'Encoding', de: 'Zeichensatz' },
  timeZone: { en: 'Time zone', de: 'Zeitzone' },
  set: { en: 'Values for rows that lack one', de: 'Werte für Zeilen ohne Angabe' },
  means: { en: 'Meanings of words', de: 'Bedeutung von Wörtern' },
  pairs: (flag: string, example: string): Text => ({
    en: `${flag}: one on each line, such as ${example}`,
    de: `${flag}: je einer pro Zeile, etwa ${example}`,
  }),

  check: { en: 'Check and publish', de: 'Prüfen und veröffentlichen' },
  skipInvalid: { en: 'Skip rejected rows', de: 'Abgelehnte Zeilen auslassen' },
  replace: { en: 'Remove what the file lacks', de: 'Entfernen, was der Datei fehlt' },
  force: { en: 'Even if that is a large share', de: 'Auch wenn das ein großer Teil ist' },
  silent: { en: 'Notify nobody', de: 'Niemanden benachrichtigen' },
  dryRun: { en: 'Dry run', de: 'Probelauf' },
  publish: { en: 'Publish', de: 'Veröffentlichen' },
  stop: { en: 'Stop', de: 'Abbrechen' },
  sending: { en: 'Sending the file', de: 'Datei wird gesendet' },
  reading: { en: 'Reading', de: 'Wird gelesen' },
  comparing: { en: 'Comparing', de: 'Wird verglichen' },
  publishing: { en: 'Publishing', de: 'Wird veröffentlicht' },
  dryRunFirst: {
    en: 'A dry run shows what would change, and lets you publish.',
    de: 'Ein Probelauf zeigt, was sich ändern würde. Danach können Sie veröffentlichen.',
  },
  wouldPass: {
    en: 'The file would be taken. Nothing has changed yet.',
    de: 'Die Datei würde angenommen. Noch ist nichts geändert.',
  },
  published: { en: 'The file is published.', de: 'Die Datei ist veröffentlicht.' },
  notSent: {
    en: 'The file did not get through. If you have changed it since, choose it again.',
    de: 'Die Datei kam nicht an. Wenn Sie sie inzwischen geändert haben, wählen Sie sie erneut.',
  },
  brokeOff: {
    en: 'The import broke off. All of it was published or none: the history below tells which.',
    de: 'Der Import brach ab. Es wurde alles oder nichts veröffentlicht: Der Verlauf unten zeigt es.',
  },
  added: { en: 'Added', de: 'Neu' },
  changed: { en: 'Changed', de: 'Geändert' },
  unchanged: { en: 'Unchanged', de: 'Unverändert' },
  removed: { en: 'Removed', de: 'Entfernt' },
  rejectedCount: { en: 'Rejected', de: 'Abgelehnt' },
  notices: { en: 'What customers notice', de: 'Was Kunden bemerken' },
  peopleToTell: (people: string): Text => ({
    en: `People to be notified: ${people}`,
    de: `Zu benachrichtigende Personen: ${people}`,
  }),
  notes: { en: 'How the file was read', de: 'So wurde die Datei gelesen' },
  rowNotes: { en: 'Rejected rows and warnings', de: 'Abgelehnte Zeilen und Warnungen' },
  firstOf: (shown: string, all: string): Text => ({
    en: `The first ${shown} of ${all} rejected rows`,
    de: `Die ersten ${shown} von ${all} abgelehnten Zeilen`,
  }),
  row: { en: 'Row', de: 'Zeile' },
  warning: { en: 'Warning', de: 'Warnung' },
  download: { en: 'Download as CSV', de: 'Als CSV herunterladen' },

  history: { en: 'History', de: 'Verlauf' },
  when: { en: 'When', de: 'Wann' },
  who: { en: 'Who', de: 'Wer' },
  state: { en: 'State', de: 'Status' },
  undo: { en: 'Undo', de: 'Zurücknehmen' },
  undone: { en: 'Undone', de: 'Zurückgenommen' },
  undoHeading: (name: string): Text => ({ en: `Undo ${name}?`, de: `${name} zurücknehmen?` }),
  undoEffect: (added: string, restored: string): Text => ({
    en: `Records to be removed: ${added}. Records to be restored: ${restored}.`,
    de: `Zu entfernende Einträge: ${added}. Wiederherzustellende Einträge: ${restored}.`,
  }),
  undoLimit: {
    en: 'If one of them has changed since, nothing is undone. Notifications that were sent stay sent.',
    de: 'Wurde einer davon seither geändert, wird nichts zurückgenommen. Versandte Mitteilungen bleiben versandt.',
  },
  noImports: { en: 'Nothing has been imported lately.', de: 'In letzter Zeit wurde nichts importiert.' },
});

const KINDS = texts({
  customers: { en: 'Customers', de: 'Kunden' },
  connections: { en: 'Connections', de: 'Anschlüsse' },
  subscriptions: { en: 'Subscriptions', de: 'Gebuchte Dienste' },
  usage: { en: 'Usage', de: 'Verbrauch' },
  bills: { en: 'Bills', de: 'Rechnungen' },
  invoices: { en: 'Electronic invoices', de: 'E-Rechnungen' },
  payments: { en: 'Payments', de: 'Zahlungen' },
  services: { en: 'Service catalogue', de: 'Dienstekatalog' },
  shops: { en: 'Shops', de: 'Shops' },
  hotspots: { en: 'Hotspots', de: 'Hotspots' },
  channels: { en: 'TV channels', de: 'TV-Sender' },
  listings: { en: 'TV listings', de: 'TV-Programm' },
  movies: { en: 'Films', de: 'Filme' },
  faqs: { en: 'FAQs', de: 'FAQs' },
  contests: { en: 'Contests', de: 'Gewinnspiele' },
});

/** A kind that has no words here goes by its name in the API. */
export function kindLabel(name: string): string {
  return (KINDS as Partial<Record<string, string>>)[name] ?? name;
}
