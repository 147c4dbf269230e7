import type { Language } from '../../../src/shared/contract/common';

const en = {
  title: 'Bill',
  number: 'Bill number',
  period: 'Period',
  dueDate: 'Due date',
  billedTo: 'Billed to',
  owed: 'Still to pay',
  settled: 'Nothing to pay',
  void: 'Cancelled, nothing to pay',
  credit: 'In your favour',
  asOf: 'As of',
  account: 'Account',
  subtotal: 'Subtotal',
  total: 'Total',
  onEarlierBills: 'Belongs to earlier bills',
  paidElsewhere: 'Paid by other means',
  paidInApp: 'Paid in the app',
  page: (page: number, pages: number): string => `Page ${page} of ${pages}`,
};

export type PdfWords = typeof en;

export const PDF_WORDS: Record<Language, PdfWords> = {
  en,
  de: {
    title: 'Rechnung',
    number: 'Rechnungsnummer',
    period: 'Zeitraum',
    dueDate: 'Fällig am',
    billedTo: 'Rechnung an',
    owed: 'Noch zu zahlen',
    settled: 'Nichts zu zahlen',
    void: 'Storniert, nichts zu zahlen',
    credit: 'Ihr Guthaben',
    asOf: 'Stand',
    account: 'Kundenkonto',
    subtotal: 'Zwischensumme',
    total: 'Gesamt',
    onEarlierBills: 'Gehört zu früheren Rechnungen',
    paidElsewhere: 'Anderweitig bezahlt',
    paidInApp: 'In der App bezahlt',
    page: (page, pages) => `Seite ${page} von ${pages}`,
  },
};
