import { texts, type Text } from '../language';

export const LEDGER = texts({
  money: { en: 'Bills and payments', de: 'Rechnungen und Zahlungen' },
  bills: { en: 'Bills', de: 'Rechnungen' },
  payments: { en: 'Payments in the app', de: 'Zahlungen in der App' },
  statement: { en: 'Statement', de: 'Kontoauszug' },
  month: { en: 'Month', de: 'Monat' },
  date: { en: 'Date', de: 'Datum' },
  amount: { en: 'Amount', de: 'Betrag' },
  state: { en: 'State', de: 'Status' },
  entry: { en: 'Entry', de: 'Buchung' },
  balance: { en: 'Balance', de: 'Saldo' },
  reference: { en: 'Reference', de: 'Referenz' },
  refunded: { en: 'Refunded', de: 'Erstattet' },
  noBills: { en: 'No bills yet.', de: 'Noch keine Rechnungen.' },
  noPayments: { en: 'They have not paid in the app.', de: 'Bisher keine Zahlung in der App.' },
  noEntries: { en: 'Nothing has been charged or paid.', de: 'Bisher keine Buchungen.' },
  dueOn: (day: string): Text => ({ en: `Due ${day}`, de: `Fällig am ${day}` }),
  pdf: { en: 'PDF', de: 'PDF' },
  explanation: { en: 'As their app explains it', de: 'So erklärt es die App' },
  firstBill: {
    en: 'There is no earlier bill to compare with.',
    de: 'Es gibt keine frühere Rechnung zum Vergleich.',
  },
  charges: { en: 'Charges', de: 'Posten' },
  total: { en: 'Total', de: 'Gesamt' },
  owed: { en: 'Still owed', de: 'Noch offen' },
  refund: { en: 'Refund', de: 'Erstatten' },
  refundHeading: { en: 'Refund a payment', de: 'Zahlung erstatten' },
  refundable: (most: string): Text => ({
    en: `Up to ${most} of this payment can be refunded.`,
    de: `Von dieser Zahlung sind bis zu ${most} erstattbar.`,
  }),
  ceiling: (most: string): Text => ({
    en: `Your role may refund ${most} of one payment.`,
    de: `Ihre Rolle darf je Zahlung ${most} erstatten.`,
  }),
  badAmount: {
    en: 'Give an amount above zero, such as 5 or 12.50.',
    de: 'Geben Sie einen Betrag über null an, etwa 5 oder 12,50.',
  },
  goesBack: (amount: string, name: string): Text => ({
    en: `${amount} goes back to ${name}, the way that it was paid. This cannot be undone.`,
    de: `${amount} gehen auf dem ursprünglichen Zahlweg an ${name} zurück. Das lässt sich nicht rückgängig machen.`,
  }),
  usesCredit: (credit: string): Text => ({
    en: `It uses up their credit of ${credit} first.`,
    de: `Zuerst wird das Guthaben von ${credit} verbraucht.`,
  }),
  billStaysPaid: {
    en: 'No bill is opened again, and they are told of the refund.',
    de: 'Keine Rechnung wird wieder offen, und der Kunde wird benachrichtigt.',
  },
  refundMade: (amount: string): Text => ({
    en: `${amount} is on its way back.`,
    de: `${amount} sind auf dem Rückweg.`,
  }),
  record: { en: 'Record a payment', de: 'Zahlung buchen' },
  referenceHint: {
    en: "The billing system's own, so that its export does not count this payment again.",
    de: 'Die des Abrechnungssystems, damit dessen Export die Zahlung nicht noch einmal zählt.',
  },
  paidOn: { en: 'Paid on', de: 'Bezahlt am' },
  method: { en: 'Method, such as cash or transfer', de: 'Zahlweg, etwa bar oder Überweisung' },
  dueAfter: (before: string, after: string): Text => ({
    en: `What is due goes from ${before} to ${after}.`,
    de: `Der offene Betrag geht von ${before} auf ${after}.`,
  }),
  restIsCredit: (credit: string): Text => ({
    en: `${credit} becomes credit.`,
    de: `${credit} werden Guthaben.`,
  }),
});

export const BILL_STATES = texts({
  unpaid: { en: 'Unpaid', de: 'Offen' },
  processing: { en: 'Processing', de: 'In Arbeit' },
  paid: { en: 'Paid', de: 'Bezahlt' },
  overdue: { en: 'Overdue', de: 'Überfällig' },
  void: { en: 'Cancelled', de: 'Storniert' },
});

export const PAYMENT_STATES = texts({
  open: { en: 'Under way', de: 'Läuft' },
  paid: { en: 'Paid', de: 'Bezahlt' },
  failed: { en: 'Failed', de: 'Fehlgeschlagen' },
  canceled: { en: 'Cancelled', de: 'Abgebrochen' },
  expired: { en: 'Expired', de: 'Abgelaufen' },
});

export const STATEMENT_KINDS = texts({
  'opening-balance': { en: 'Opening balance', de: 'Anfangssaldo' },
  bill: { en: 'Bill', de: 'Rechnung' },
  'credit-note': { en: 'Credit note', de: 'Gutschrift' },
  payment: { en: 'Payment', de: 'Zahlung' },
  'direct-debit': { en: 'Direct debit', de: 'Lastschrift' },
  'other-payment': { en: 'Paid elsewhere', de: 'Anderweitig bezahlt' },
  refund: { en: 'Refund', de: 'Erstattung' },
  'refund-failed': { en: 'Refund failed', de: 'Erstattung fehlgeschlagen' },
  goodwill: { en: 'Goodwill', de: 'Kulanz' },
  chargeback: { en: 'Chargeback', de: 'Rückbuchung' },
  'chargeback-reversed': { en: 'Chargeback reversed', de: 'Rückbuchung aufgehoben' },
  return: { en: 'Payment returned', de: 'Rücklastschrift' },
  adjustment: { en: 'Adjustment', de: 'Korrektur' },
});
