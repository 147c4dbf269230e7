import type { Language } from '../shared/contract/common';

type Direction = 'up' | 'down';
export type ChangeName =
  | `${'new' | 'ended'}-${'charge' | 'discount' | 'usage' | 'one-off' | 'credit'}`
  | `${'price' | 'discount' | 'usage'}-${Direction}`;

interface BillWords {
  summaries(amount: string, month: string): Record<'more' | 'less' | 'same', string>;
  changes(name: string, before: string, after: string): Record<ChangeName, string>;
  rest(count: number): string;
}

/** They are here, and not with the app's texts, so that an agent reads exactly what the customer does. */
export const BILL_WORDS: Record<Language, BillWords> = {
  en: {
    summaries: (amount, month) => ({
      more: `${amount} more than in ${month}`,
      less: `${amount} less than in ${month}`,
      same: `The same total as in ${month}`,
    }),
    changes: (name, before, after) => ({
      'new-charge': `“${name}” is new on this bill.`,
      'ended-charge': `“${name}” is no longer charged.`,
      'price-up': `“${name}” went up from ${before} to ${after}.`,
      'price-down': `“${name}” went down from ${before} to ${after}.`,
      'new-discount': `“${name}” now lowers your bill.`,
      'ended-discount': `“${name}” has ended.`,
      'discount-up': `“${name}” fell from ${before} to ${after} off.`,
      'discount-down': `“${name}” rose from ${before} to ${after} off.`,
      'usage-up': `More usage: “${name}” cost ${after}, up from ${before}.`,
      'usage-down': `Less usage: “${name}” cost ${after}, down from ${before}.`,
      'new-usage': `Usage that the last bill did not have: “${name}”.`,
      'ended-usage': `Usage that only the last bill had: “${name}”.`,
      'new-one-off': `“${name}” is a one-off charge.`,
      'ended-one-off': `“${name}” was a one-off charge on the last bill.`,
      'new-credit': `“${name}” is a one-off credit.`,
      'ended-credit': `“${name}” was a one-off credit on the last bill.`,
    }),
    rest: (count) => (count === 1 ? 'One smaller change.' : `${count} smaller changes.`),
  },
  de: {
    summaries: (amount, month) => ({
      more: `${amount} mehr als im ${month}`,
      less: `${amount} weniger als im ${month}`,
      same: `Derselbe Betrag wie im ${month}`,
    }),
    changes: (name, before, after) => ({
      'new-charge': `„${name}“ ist neu auf dieser Rechnung.`,
      'ended-charge': `„${name}“ wird nicht mehr berechnet.`,
      'price-up': `„${name}“ ist von ${before} auf ${after} gestiegen.`,
      'price-down': `„${name}“ ist von ${before} auf ${after} gesunken.`,
      'new-discount': `„${name}“ senkt jetzt Ihre Rechnung.`,
      'ended-discount': `„${name}“ ist ausgelaufen.`,
      'discount-up': `„${name}“ ist von ${before} auf ${after} gesunken.`,
      'discount-down': `„${name}“ ist von ${before} auf ${after} gestiegen.`,
      'usage-up': `Mehr Verbrauch: „${name}“ kostete ${after} statt ${before}.`,
      'usage-down': `Weniger Verbrauch: „${name}“ kostete ${after} statt ${before}.`,
      'new-usage': `Verbrauch, den die letzte Rechnung nicht hatte: „${name}“.`,
      'ended-usage': `Verbrauch, den nur die letzte Rechnung hatte: „${name}“.`,
      'new-one-off': `„${name}“ wird einmalig berechnet.`,
      'ended-one-off': `„${name}“ wurde auf der letzten Rechnung einmalig berechnet.`,
      'new-credit': `„${name}“ ist eine einmalige Gutschrift.`,
      'ended-credit': `„${name}“ war eine einmalige Gutschrift auf der letzten Rechnung.`,
    }),
    rest: (count) => (count === 1 ? 'Eine kleinere Änderung.' : `${count} kleinere Änderungen.`),
  },
};
