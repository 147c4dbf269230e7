import type { Language } from '../../../src/shared/contract/common';
import type { Catalogue } from './text';

export const BILL_TEXTS = {
  linkExpired: {
    en: 'This link has expired. Please open the PDF from the app again.',
    de: 'Dieser Link ist abgelaufen. Bitte öffnen Sie das PDF erneut in der App.',
  },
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
