import type { Bill, BillDetail } from '../shared/contract/bills';
import type { Payment } from '../shared/contract/payments';
import { toDecimal, toMinor } from './money';

export interface AmountDue {
  /** The bill to see to first: the earliest due of those that can be paid, else of those being paid. */
  first: Bill;
  count: number;
  /** One for each currency, the first bill's first. */
  totals: { amount: string; currency: string }[];
}

export function amountDue(bills: readonly Bill[]): AmountDue | undefined {
  const rank = ({ status, dueDate }: Bill): string => `${Number(status === 'processing')} ${dueDate}`;
  const outstanding = bills
    .filter(({ status }) => status !== 'paid')
    .sort((one, other) => rank(one).localeCompare(rank(other)));
  const sums = new Map<string, number>();
  for (const { owed, currency } of outstanding)
    sums.set(currency, (sums.get(currency) ?? 0) + toMinor(owed, currency));
  const totals = [...sums].map(([currency, sum]) => ({ amount: toDecimal(sum, currency), currency }));
  return outstanding[0] && { first: outstanding[0], count: outstanding.length, totals };
}

export function openPaymentOf({ payments }: BillDetail): Payment | undefined {
  return payments.find(({ status }) => status === 'open');
}
