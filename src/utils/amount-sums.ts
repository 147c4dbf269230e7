import { toDecimal, toMinor } from './money';

/** The exact sum of amounts as they come from the API. */
export function sumAmounts(items: readonly { amount: string }[], currency: string): string {
  return toDecimal(
    items.reduce((sum, { amount }) => sum + toMinor(amount, currency), 0),
    currency,
  );
}

export function unsigned(amount: string): string {
  return amount.replace('-', '');
}
