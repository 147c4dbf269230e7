/** The rates of value-added tax in Europe, in percent. */
const RATES = [
  ...[2.1, 2.6, 3, 3.8, 4, 5, 5.5, 6, 7, 7.7, 8, 8.1, 9, 10, 12, 13, 13.5, 14, 15, 16, 17, 18, 19, 20, 21],
  ...[22, 23, 24, 25, 25.5, 27],
];
const HIGHEST_SHARE = 0.3;

export function couldBeTaxOn(net: number, tax: number): boolean {
  return (
    tax === 0 || (Math.sign(tax) === Math.sign(net) && Math.abs(tax) <= Math.abs(net) * HIGHEST_SHARE + 1)
  );
}

/** Whether a figure in a tax column looks like tax that the amount already includes, or like a rate. */
export function isDoubtfulTax(amount: number, tax: number): boolean {
  const isNear = (expected: number): boolean => Math.abs(expected - tax) < 1;
  if (tax === 0 || RATES.some((rate) => isNear((amount * rate) / 100))) return false;
  const isIncludedOrRate = (rate: number): boolean =>
    isNear((amount * rate) / (100 + rate)) || isNear(rate * 100);
  return !couldBeTaxOn(amount, tax) || RATES.some(isIncludedOrRate);
}
