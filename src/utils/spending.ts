import type { Bill } from '../shared/contract/bills';
import { addMonths } from './dates';
import { groupBy } from './group-by';
import { toDecimal, toMinor } from './money';

const MONTHS = 12;

export interface SpendingMonth {
  period: string;
  /** New charges less credit notes, so negative in a credit month. */
  amount: string | undefined;
  /** Its largest bill or credit note. */
  billId: string | undefined;
  isCredit: boolean;
}

export interface Spending {
  currency: string;
  /** Oldest first. A month without a bill has no amount. */
  months: SpendingMonth[];
  total: string;
  /** Over the months that have a bill. */
  average: string;
}

/** A carried balance was spent in an earlier month. */
function chargeOf({ amount, carried = '0', currency }: Bill): number {
  return toMinor(amount, currency) - toMinor(carried, currency);
}

const sumOf = (bills: readonly Bill[]): number => bills.reduce((sum, bill) => sum + chargeOf(bill), 0);

/** The twelve months up to the latest bill, in that bill's currency. `bills` are newest first. */
export function spendingOf(bills: readonly Bill[]): Spending | undefined {
  const valid = bills.filter((bill) => !bill.void);
  const [latest] = valid;
  if (!latest) return undefined;
  const { currency } = latest;
  const periods = Array.from({ length: MONTHS }, (_, at) => addMonths(latest.period, at + 1 - MONTHS));
  const shown = valid.filter((each) => each.currency === currency && periods.includes(each.period));
  const byMonth = groupBy(shown, ({ period }) => period);
  return {
    currency,
    months: periods.map((period) => {
      const own = [...(byMonth.get(period) ?? [])].sort(
        (one, other) => Math.abs(chargeOf(other)) - Math.abs(chargeOf(one)),
      );
      const amount = own.length > 0 ? toDecimal(sumOf(own), currency) : undefined;
      return { period, amount, billId: own[0]?.id, isCredit: sumOf(own) < 0 };
    }),
    total: toDecimal(sumOf(shown), currency),
    average: toDecimal(Math.round(sumOf(shown) / byMonth.size), currency),
  };
}
