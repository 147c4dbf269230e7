import { currencyDecimals } from './money';

/** How many earlier bills make up what is usual. */
export const USUAL_BILLS = 6;

function usualOf(earlier: readonly number[]): number | undefined {
  return [...earlier].sort((one, other) => one - other)[Math.floor((earlier.length - 1) / 2)];
}

/** Over half, and at least ten whole units of money, above the middle one of the earlier charges. */
export function isFarAboveUsual(charge: number, earlier: readonly number[], currency: string): boolean {
  const usual = usualOf(earlier);
  return (
    usual !== undefined &&
    charge - usual > usual / 2 &&
    charge - usual >= 10 * 10 ** currencyDecimals(currency)
  );
}

/** Over a tenth, and at least one whole unit of money, above the middle one of the earlier charges. */
export function isHigherThanUsual(charge: number, earlier: readonly number[], currency: string): boolean {
  const usual = usualOf(earlier);
  return (
    usual !== undefined && charge - usual > usual / 10 && charge - usual >= 10 ** currencyDecimals(currency)
  );
}
