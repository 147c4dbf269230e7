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
import { selectLastBilledMonth } from '../../storage/bills/bills.queries';
import type { Db } from '../../storage/database';
import { hasEndedSince, selectEffectiveOrders, type OrderRow } from '../../storage/orders/orders.queries';
import type { ServiceRow } from '../../storage/services/services.queries';
import type { Context } from '../plumbing/context';

/** An older bill says too little about the next one. */
const OLDEST_BILL_MONTHS = 3;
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
  const bills = await selectLastBilledMonth(context.db, { accountId, currency: context.operator.currency });
  const period = bills[0]?.period;
  if (period === undefined || period < oldest) return undefined;
  const lines = bills.flatMap((bill) => bill.lines);
  return { period, regularMinor: sumOf(lines.filter((line) => REGULAR.includes(chargeKind(line)))) };
}

/** A service that is ended today is charged to the end of the month. */
export function chargedUntil(context: Context): string {
  return addDays(`${addMonths(operatorDay(context, context.now()), 1)}-01`, -1);
}

/** What activating the service today costs for this month: nothing, if it was ended in it and so is charged already. */
export async function partMonthOf(
  context: Context,
  db: Db,
  accountId: number,
  service: ServiceRow,
): Promise<number> {
  const today = operatorDay(context, context.now());
  const monthStart = new Date(startOfDay(`${monthOf(today)}-01`, context.operator.timeZone));
  const wasEnded = await hasEndedSince(db, accountId, [service.connectionId, service.id], monthStart);
  return wasEnded ? 0 : partMonthCharge(service.monthlyPrice, today);
}

/** A change of plan counts as a service that costs the difference. */
function changesBy(
  context: Context,
  { action, monthlyPrice, amount, partMonth, placedAt }: OrderRow,
): ServiceChange[] {
  const change = { partMinor: partMonth, day: operatorDay(context, placedAt) };
  if (action === 'change-plan')
    return [{ ...change, action: 'activate', monthlyMinor: monthlyPrice - (amount ?? 0) }];
  return action === 'activate' || action === 'deactivate'
    ? [{ ...change, action, monthlyMinor: monthlyPrice }]
    : [];
}

/** Estimates the next bill if so much more a month were ordered today. It gives nothing without a recent bill. */
export async function nextBillEstimator(
  context: Context,
  accountId: number,
): Promise<(monthlyMinor: number, partMinor: number) => string | undefined> {
  const { currency, timeZone } = context.operator;
  const day = operatorDay(context, context.now());
  const oldest = addMonths(monthOf(day), -OLDEST_BILL_MONTHS);
  const [last, orders] = await Promise.all([
    lastBilledMonth(context, accountId, oldest),
    selectEffectiveOrders(context.db, accountId, new Date(startOfDay(`${oldest}-01`, timeZone))),
  ]);
  const changes = orders.flatMap((order) => changesBy(context, order));
  return (monthlyMinor, partMinor) =>
    last &&
    toDecimal(
      estimateNextBill(last, [...changes, { action: 'activate', monthlyMinor, partMinor, day }], day),
      currency,
    );
}

/** What activating a service today would cost. */
export async function quoteFor(context: Context, accountId: number, service: ServiceRow): Promise<Quote> {
  const [estimate, partMinor] = await Promise.all([
    nextBillEstimator(context, accountId),
    partMonthOf(context, context.db, accountId, service),
  ]);
  return {
    partMonth: toDecimal(partMinor, context.operator.currency),
    from: operatorDay(context, context.now()),
    until: chargedUntil(context),
    nextBill: estimate(service.monthlyPrice, partMinor),
  };
}
