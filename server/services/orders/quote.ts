import type { Quote } from '../../../src/shared/contract/services';
import { chargeKind, sumOf, type ChargeKind } from '../../../src/utils/charges';
import { addDays, addMonths, dayOf, monthOf, startOfDay } from '../../../src/utils/dates';
import { toDecimal } from '../../../src/utils/money';
import {
  estimateNextBill,
  partMonthCharge,
  type LastBill,
  type ServiceChange,
} from '../../../src/utils/service-price';
import { findLatestBill, selectPrecedingBills } from '../../storage/bills/bills.queries';
import { selectEffectiveOrders } from '../../storage/orders/orders.queries';
import type { Context } from '../plumbing/context';

/** An older bill says too little about the next one. */
const OLDEST_BILL_MONTHS = 3;
const MAX_BILLS_A_MONTH = 500;
const REGULAR: readonly ChargeKind[] = ['recurring', 'discount', 'tax'];

export function operatorDay(context: Context, instant: Date): string {
  return dayOf(instant.getTime(), context.operator.timeZone);
}

/** A customer may get several bills for one month. */
async function lastBilledMonth(
  context: Context,
  accountId: number,
  oldest: string,
): Promise<LastBill | undefined> {
  const latest = await findLatestBill(context.db, accountId);
  if (latest?.currency !== context.operator.currency || latest.period < oldest) return undefined;
  const { period } = latest;
  const bills = await selectPrecedingBills(
    context.db,
    { ...latest, period: addMonths(period, 1) },
    MAX_BILLS_A_MONTH,
  );
  const lines = bills.flatMap((bill) => bill.lines);
  return { period, regularMinor: sumOf(lines.filter((line) => REGULAR.includes(chargeKind(line)))) };
}

/** What activating a service at this price today would cost. */
export async function quoteFor(context: Context, accountId: number, monthlyMinor: number): Promise<Quote> {
  const { currency, timeZone } = context.operator;
  const today = operatorDay(context, context.now());
  const oldest = addMonths(monthOf(today), -OLDEST_BILL_MONTHS);
  const [last, orders] = await Promise.all([
    lastBilledMonth(context, accountId, oldest),
    selectEffectiveOrders(context.db, accountId, new Date(startOfDay(`${oldest}-01`, timeZone))),
  ]);
  const changes: ServiceChange[] = [
    ...orders.map(({ action, monthlyPrice, placedAt }) => ({
      action,
      monthlyMinor: monthlyPrice,
      day: operatorDay(context, placedAt),
    })),
    { action: 'activate', monthlyMinor, day: today },
  ];
  return {
    partMonth: toDecimal(partMonthCharge(monthlyMinor, today), currency),
    from: today,
    until: addDays(`${addMonths(today, 1)}-01`, -1),
    nextBill: last && toDecimal(estimateNextBill(last, changes, today), currency),
  };
}
