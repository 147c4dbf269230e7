import { fold } from './fold';
import { groupBy } from './group-by';

/** One line of a bill, in minor units. */
export interface Charge {
  description: string;
  amount: number;
  /** The number of the connection that it belongs to. */
  connection?: string | undefined;
  category?: string | undefined;
  /** A carried balance, or a payment received on it: no charge of this bill. */
  carried?: true | undefined;
}

export type ChargeKind = 'recurring' | 'usage' | 'discount' | 'one-off' | 'tax';

/** The first match wins, so "roaming discount" is a discount and "monthly data" recurs. */
const CATEGORY_WORDS: [ChargeKind, RegExp][] = [
  ['one-off', /\b(one.?(off|time)|once|non.?recurring|einmal|credit|gutschrift|refund|adjust|purchase)/],
  ['discount', /\b(discount|promo|rebate|rabatt|nachlass)/],
  ['tax', /\b(tax|taxes|vat|mwst|ust)\b|steuer/],
  ['recurring', /\b(recurring|monthly|subscription|plan|monat|grund)/],
  ['usage', /\b(usage|overage|roaming|calls?\b|sms|data\b|verbrauch|nutzung|verbindung)/],
];

/** Without a category that says otherwise, a charge recurs, and a negative one is a discount. */
export function chargeKind({ category, amount, carried }: Omit<Charge, 'description'>): ChargeKind {
  if (carried) return 'one-off';
  const words = fold(category ?? '');
  const kind = CATEGORY_WORDS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'recurring';
  return kind === 'recurring' && amount < 0 ? 'discount' : kind;
}

export function sumOf(charges: readonly { amount: number }[]): number {
  return charges.reduce((sum, { amount }) => sum + amount, 0);
}

/** In order of first appearance, with what belongs to no connection last. */
export function byConnection<T extends { connection?: string | undefined }>(
  items: readonly T[],
): { connection: string | undefined; items: T[] }[] {
  return [...groupBy(items, ({ connection }) => connection)]
    .map(([connection, group]) => ({ connection, items: group }))
    .sort((one, other) => Number(one.connection === undefined) - Number(other.connection === undefined));
}
