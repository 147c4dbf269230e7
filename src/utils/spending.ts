import type { Bill } from '../shared/contract/bills';
import { addMonths } from './dates';
import { toDecimal, toMinor } from './money';

const MONTHS = 12;

export interface Spending {
  currency: string;
  /** Oldest first. A month without a bill has no amount. */
  months: { period: string; amount: string | undefined }[];
  total: string;
  /** Over the months that have a bill. */
  average: string;
}

/** The twelve months up to the latest bill, in that bill's currency. `bills` are newest first. */
export function spendingOf(bills: readonly Bill[]): Spending | undefined {
  const [latest] = bills;
  if (!latest) return undefined;
  const { currency } = latest;
  const periods = Array.from({ length: MONTHS }, (_, at) => addMonths(latest.period, at + 1 - MONTHS));
  const sums = new Map<string, number>();
  for (const bill of bills.filter((each) => each.currency === currency && periods.includes(each.period))) {
    sums.set(bill.period, (sums.get(bill.period) ?? 0) + toMinor(bill.amount, currency));
  }
  const total = [...sums.values()].reduce((sum, amount) => sum + amount, 0);
  return {
    currency,
    months: periods.map((period) => {
      const sum = sums.get(period);
      return { period, amount: sum === undefined ? undefined : toDecimal(sum, currency) };
    }),
    total: toDecimal(total, currency),
    average: toDecimal(Math.round(total / sums.size), currency),
  };
}
