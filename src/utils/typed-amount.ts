import { currencyDecimals, parseMinor } from './money';

/**
 * The minor units of an amount above zero, typed with a point or a comma. "1,000" is refused in a currency
 * with cents, since it is one euro to some and a thousand to others.
 */
export function readTypedAmount(typed: string, currency: string): number | undefined {
  const [, whole, fraction = ''] = /^(\d{1,9})(?:[.,](\d+))?$/.exec(typed.trim()) ?? [];
  if (!whole || fraction.length > currencyDecimals(currency)) return undefined;
  return parseMinor(fraction ? `${whole}.${fraction}` : whole, currency) || undefined;
}
