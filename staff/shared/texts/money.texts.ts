import type { Order } from '../../../src/shared/contract/orders';
import { texts, type Text } from '../language';

export const MONEY = texts({
  money: { en: 'Money and orders', de: 'Geld und Aufträge' },
  reviews: { en: 'Bills for review', de: 'Rechnungen zur Prüfung' },
  reconciliation: { en: 'Reconciliation', de: 'Abgleich' },
  orders: { en: 'Stuck orders', de: 'Hängende Aufträge' },
  events: { en: 'Undelivered events', de: 'Nicht zugestellte Ereignisse' },
  exports: { en: 'Exports', de: 'Exporte' },
  bill: { en: 'Bill', de: 'Rechnung' },
  customer: { en: 'Customer', de: 'Kunde' },
  finding: { en: 'Finding', de: 'Befund' },
  details: { en: 'Details', de: 'Details' },
  amount: { en: 'Amount', de: 'Betrag' },
  owed: { en: 'Asked for', de: 'Gefordert' },
  dismiss: { en: 'Dismiss', de: 'Abhaken' },
  dismissHeading: (bill: string): Text => ({ en: `Dismiss ${bill}?`, de: `${bill} abhaken?` }),
  dismissEffect: {
    en: 'The bill leaves this list until its finding or its amounts change.',
    de: 'Die Rechnung verlässt diese Liste, bis sich Befund oder Beträge ändern.',
  },
  stillAsked: (amount: string): Text => ({
    en: `What the customer is asked for stays at ${amount}.`,
    de: `Die Forderung bleibt bei ${amount}.`,
  }),
  noReviews: { en: 'No bill needs a look.', de: 'Keine Rechnung muss geprüft werden.' },

  from: { en: 'First day', de: 'Erster Tag' },
  to: { en: 'Last day', de: 'Letzter Tag' },
  endsBeforeStart: { en: 'This is before the first day.', de: 'Das liegt vor dem ersten Tag.' },
  compare: { en: 'Compare with Mollie', de: 'Mit Mollie abgleichen' },
  comparing: { en: 'Comparing with Mollie', de: 'Abgleich mit Mollie läuft' },
  notCompared: {
    en: 'Choose the days, and compare our payments with Mollie’s. Comparing changes nothing.',
    de: 'Wählen Sie die Tage und gleichen Sie unsere Zahlungen mit Mollie ab. Das ändert nichts.',
  },
  agree: {
    en: 'Our records and Mollie’s agree, and no bill needs a look.',
    de: 'Unsere Daten stimmen mit Mollie überein, und keine Rechnung muss geprüft werden.',
  },
  payment: { en: 'Payment', de: 'Zahlung' },
  fixed: { en: 'Fixed', de: 'Behoben' },
  fix: { en: 'Follow Mollie', de: 'Von Mollie übernehmen' },
  fixEffect: (from: string, to: string): Text => ({
    en: `Our payments from ${from} to ${to} take the state that they have at Mollie.`,
    de: `Unsere Zahlungen von ${from} bis ${to} erhalten den Stand, den sie bei Mollie haben.`,
  }),
  fixConsequence: {
    en: 'What those customers owe may change. No money moves.',
    de: 'Was diese Kunden schulden, kann sich ändern. Es fließt kein Geld.',
  },

  waitingFor: { en: 'Waiting for at least', de: 'Wartet seit mindestens' },
  anyTime: { en: 'Any time', de: 'Beliebig' },
  placed: { en: 'Placed', de: 'Erteilt' },
  order: { en: 'Order', de: 'Auftrag' },
  line: { en: 'Line', de: 'Anschluss' },
  reminders: { en: 'Reminders', de: 'Erinnerungen' },
  resend: { en: 'Send again', de: 'Erneut senden' },
  resent: { en: 'It is on its way again.', de: 'Es ist erneut unterwegs.' },
  confirm: { en: 'Mark done', de: 'Als erledigt melden' },
  effectiveOn: { en: 'Takes effect on', de: 'Wirksam zum' },
  wantedOn: (day?: string): Text => ({
    en: `Asked for: ${day ?? 'the earliest day'}`,
    de: `Gewünscht: ${day ?? 'nächstmöglicher Termin'}`,
  }),
  confirmEffect: (number: string): Text => ({
    en: `The customer is told that it is done on ${number}.`,
    de: `Der Kunde erfährt, dass es auf ${number} erledigt ist.`,
  }),
  networkUnchanged: {
    en: 'This switches nothing in the network, so check there first.',
    de: 'Im Netz wird dadurch nichts geschaltet. Prüfen Sie es dort zuerst.',
  },
  fail: { en: 'Mark failed', de: 'Als gescheitert melden' },
  failEffect: {
    en: 'The service stays as it was, and the customer is told why.',
    de: 'Der Dienst bleibt, wie er war, und der Kunde erfährt den Grund.',
  },
  failReason: { en: 'What the customer reads', de: 'Was der Kunde liest' },
  noOrders: { en: 'No order has waited this long.', de: 'Kein Auftrag wartet so lange.' },

  when: { en: 'When', de: 'Wann' },
  event: { en: 'Event', de: 'Ereignis' },
  lastError: { en: 'Last error', de: 'Letzter Fehler' },
  notTried: { en: 'Not tried yet', de: 'Noch nicht versucht' },
  noEvents: {
    en: 'Your systems have taken every event.',
    de: 'Ihre Systeme haben jedes Ereignis angenommen.',
  },

  payments: { en: 'Payments, refunds and chargebacks', de: 'Zahlungen, Erstattungen und Rückbuchungen' },
  format: { en: 'Format', de: 'Format' },
  unpaidToo: { en: 'Unpaid checkouts too', de: 'Auch unbezahlte Vorgänge' },
  download: { en: 'Download', de: 'Herunterladen' },
  downloadCsv: { en: 'Download as CSV', de: 'Als CSV herunterladen' },
  exporting: { en: 'Collecting the rows', de: 'Zeilen werden gesammelt' },
  exported: (rows: string): Text => ({ en: `Rows exported: ${rows}`, de: `Exportierte Zeilen: ${rows}` }),
  exportAdvice: {
    en: 'A text that starts like a formula gets an apostrophe in CSV, so that no spreadsheet runs it. The same file comes from',
    de: 'Ein Text, der wie eine Formel beginnt, erhält in CSV ein Hochkomma, damit keine Tabelle ihn ausführt. Dieselbe Datei liefert',
  },
});

/** The reasons of a review, and the kinds of a reconciliation's finding. */
export const FINDINGS = texts({
  'unclear-payment': { en: 'Unclear payment', de: 'Unklare Zahlung' },
  'repeated-payment': { en: 'Repeated payment', de: 'Wiederholte Zahlung' },
  'paid-after-return': { en: 'Paid after a return', de: 'Bezahlt trotz Rückbuchung' },
  'credit-applied': { en: 'Credit applied', de: 'Guthaben verrechnet' },
  'carried-balance': { en: 'Carried balance', de: 'Saldovortrag' },
  overpaid: { en: 'Overpaid', de: 'Überzahlt' },
  'outdated-checkout': { en: 'Outdated checkout', de: 'Veralteter Bezahlvorgang' },
  differs: { en: 'Differs', de: 'Weicht ab' },
  'wrong-amount': { en: 'Wrong amount', de: 'Falscher Betrag' },
  'missing-here': { en: 'Missing here', de: 'Fehlt bei uns' },
  'missing-at-mollie': { en: 'Missing at Mollie', de: 'Fehlt bei Mollie' },
  review: { en: 'For review', de: 'Zu prüfen' },
});

const ORDERS = texts({
  activate: (service: string): Text => ({ en: `Add ${service}`, de: `${service} buchen` }),
  deactivate: (service: string): Text => ({ en: `End ${service}`, de: `${service} beenden` }),
  block: (): Text => ({ en: 'Block the SIM', de: 'SIM sperren' }),
  unblock: (): Text => ({ en: 'Unblock the SIM', de: 'SIM entsperren' }),
  'buy-pack': (pack: string): Text => ({ en: `Add the pack ${pack}`, de: `Paket ${pack} buchen` }),
  'change-plan': (plan: string): Text => ({ en: `Change to ${plan}`, de: `Zu ${plan} wechseln` }),
  'set-cap': (): Text => ({ en: 'Change the spending cap', de: 'Kostenlimit ändern' }),
  'line-test': (): Text => ({ en: 'Test the line', de: 'Leitung prüfen' }),
  'restart-router': (): Text => ({ en: 'Restart the router', de: 'Router neu starten' }),
  move: (): Text => ({ en: 'Move to a new address', de: 'Umzug' }),
  cancel: (): Text => ({ en: 'Cancel the contract', de: 'Vertrag kündigen' }),
  'roaming-on': (): Text => ({ en: 'Turn roaming on', de: 'Roaming einschalten' }),
  'roaming-off': (): Text => ({ en: 'Turn roaming off', de: 'Roaming ausschalten' }),
});

export function orderLabel({ action, name }: Order): string {
  return ORDERS[action](name);
}
