import type { Language } from '../../../src/shared/contract/common';
import type { Catalogue, Text } from './text';

export const BILL_TEXTS = {
  linkExpired: {
    en: 'This link has expired. Please open the PDF from the app again.',
    de: 'Dieser Link ist abgelaufen. Bitte öffnen Sie das PDF erneut in der App.',
  },
  readyTitle: { en: 'Your bill is ready', de: 'Ihre Rechnung ist da' },
  ready: (month: string, amount: string): Text => ({
    en: `Your bill for ${month} comes to ${amount}.`,
    de: `Ihre Rechnung für ${month} beträgt ${amount}.`,
  }),
  readyAndHigher: (month: string, amount: string, reason: Text): Text => ({
    en: `Your bill for ${month} comes to ${amount}, which is more than usual. The main reason: ${reason.en}`,
    de: `Ihre Rechnung für ${month} beträgt ${amount} und ist höher als sonst. Der Hauptgrund: ${reason.de}`,
  }),
  reasonAdded: (line: string, amount: string): Text => ({
    en: `“${line}” adds ${amount}.`,
    de: `„${line}“ kostet ${amount} mehr.`,
  }),
  reasonEnded: (line: string, amount: string): Text => ({
    en: `“${line}” has ended, which adds ${amount}.`,
    de: `„${line}“ ist entfallen, das macht ${amount} aus.`,
  }),
  dueTitle: { en: 'A bill is due soon', de: 'Eine Rechnung ist bald fällig' },
  due: (amount: string, day: string): Text => ({
    en: `${amount} is due on ${day}.`,
    de: `${amount} sind am ${day} fällig.`,
  }),
  overdueTitle: { en: 'A bill is overdue', de: 'Eine Rechnung ist überfällig' },
  overdue: (amount: string, day: string): Text => ({
    en: `${amount} was due on ${day}. If you have just paid by bank, there is nothing more to do.`,
    de: `${amount} waren am ${day} fällig. Falls Sie gerade überwiesen haben, ist nichts weiter zu tun.`,
  }),
} satisfies Catalogue;

/** The lines that an import makes from a bill's figures, in the operator's first language. */
const LINE_NAMES = {
  charges: { en: 'Charges', de: 'Leistungen' },
  credit: { en: 'Credit', de: 'Gutschrift' },
  tax: { en: 'Tax', de: 'Umsatzsteuer' },
  adjustment: { en: 'Adjustment', de: 'Korrektur' },
  shipping: { en: 'Shipping', de: 'Versand' },
  discount: { en: 'Discount', de: 'Rabatt' },
  surcharge: { en: 'Surcharge', de: 'Zuschlag' },
  rounding: { en: 'Rounding', de: 'Rundung' },
  carried: { en: 'Balance brought forward', de: 'Saldovortrag' },
  payments: { en: 'Payments received', de: 'Zahlungseingang' },
} satisfies Catalogue;

export type LineNames = Record<keyof typeof LINE_NAMES, string>;

export function lineNamesIn(language: Language): LineNames {
  return Object.fromEntries(
    Object.entries(LINE_NAMES).map(([name, text]) => [name, text[language]]),
  ) as LineNames;
}
