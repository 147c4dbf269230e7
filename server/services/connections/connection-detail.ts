import type { ChangeOrder, ConnectionDetail } from '../../../src/shared/contract/connections';
import { clampMb } from '../../../src/utils/data-usage';
import { toDecimal } from '../../../src/utils/money';
import { may } from '../../../src/utils/permissions';
import { advisePlan, type Priced } from '../../../src/utils/plan-advice';
import { usageByDay } from '../../../src/utils/usage-days';
import { selectConnections, type ConnectionRow } from '../../storage/connections/connections.queries';
import { selectLatestChanges } from '../../storage/orders/orders.queries';
import type { CatalogueRow } from '../../storage/services/services.queries';
import { selectPeriods, type PeriodRow } from '../../storage/usage/periods.queries';
import { after, DAY } from '../../utils/durations';
import { found } from '../../utils/refusal';
import { seesConnection, type Caller } from '../accounts/caller';
import type { Context } from '../plumbing/context';
import { nextBillEstimator, operatorDay } from '../services/quote';
import { offersFor, type Offers } from './offers';
import { ChangeTopic } from '../../../src/shared/contract/orders';

const PERIODS_SHOWN = 12;
const PERIODS_ADVISED_ON = 6;
const RESULT_SHOWN_MS = 3 * DAY;

function priced(row: CatalogueRow): Priced & { code: string } {
  return { code: row.code, price: row.monthlyPrice, allowanceMb: row.allowanceMb ?? undefined };
}

function adviceOf(
  context: Context,
  offers: Offers,
  periods: readonly PeriodRow[],
): ConnectionDetail['advice'] {
  const today = operatorDay(context, context.now());
  const whole = periods.filter(({ resetDate }) => resetDate <= today).slice(0, PERIODS_ADVISED_ON);
  if (offers.price === undefined || offers.plans.length === 0) return undefined;
  // The network's allowance may include packs, so the catalogue's goes first.
  const present = {
    price: offers.price,
    allowanceMb: (offers.present ?? periods[0])?.allowanceMb ?? undefined,
  };
  const used = whole.map(({ usedMb }) => usedMb);
  const advice = advisePlan(present, used, offers.plans.map(priced), offers.packs.map(priced));
  return (
    advice && {
      periods: used.length,
      code: advice.plan?.code,
      saving: toDecimal(advice.saving, context.operator.currency),
    }
  );
}

async function ordersOn(
  context: Context,
  { accountId, id }: ConnectionRow,
): Promise<ConnectionDetail['orders']> {
  const since = after(context.now(), -RESULT_SHOWN_MS);
  const latest = await selectLatestChanges(context.db, accountId, id);
  return Object.fromEntries(
    latest
      .filter(({ topic }) => ChangeTopic.safeParse(topic).success)
      .filter(({ settledAt }) => settledAt === null || settledAt > since)
      .map(({ topic, id: orderId, action, state, name, placedAt, reason }) => [
        String(topic),
        {
          id: String(orderId),
          action,
          state,
          name,
          placedAt: placedAt.toISOString(),
          reason: reason ?? undefined,
        } as ChangeOrder,
      ]),
  );
}

/** A connection's settings and history, and what can be ordered for it. Prices of the plan are for those who see bills. */
export async function readConnection(
  context: Context,
  caller: Caller,
  id: number,
): Promise<ConnectionDetail> {
  const { db, operator } = context;
  const { accountId } = caller;
  const [row] = seesConnection(caller, id)
    ? await selectConnections(db, { accountId, onlyConnectionId: id }, 0, 1)
    : [];
  const connection = found(row);
  const [offers, orders, periods] = await Promise.all([
    offersFor(context, db, connection),
    ordersOn(context, connection),
    operator.features.usageHistory ? selectPeriods(db, accountId, id, PERIODS_SHOWN) : [],
  ]);
  const money = (minor: number): string => toDecimal(minor, operator.currency);
  const offerOf = ({
    id: itemId,
    code,
    name,
    description,
    monthlyPrice,
  }: CatalogueRow): ConnectionDetail['packs'][number] => ({
    serviceId: `${id}-${itemId}`,
    code,
    name,
    description,
    price: money(monthlyPrice),
  });
  const detail = {
    id: String(id),
    currency: operator.currency,
    blocked: connection.blocked ?? false,
    roaming: connection.roaming ?? true,
    spendingCap: connection.spendingCap === null ? undefined : money(connection.spendingCap),
    orders,
    packs: offers.packs.map(offerOf),
    plans: [],
    periods: periods.map(({ resetDate, usedMb }) => ({ resetDate, usedMb: clampMb(usedMb) })).reverse(),
    days: periods[0] ? usageByDay(periods[0].resetDate, periods[0].days) : [],
  };
  if (!may('read-bills', caller)) return detail;
  const estimate = offers.plans.length > 0 ? await nextBillEstimator(context, accountId) : undefined;
  return {
    ...detail,
    monthlyPrice: offers.price === undefined ? undefined : money(offers.price),
    contractEnd: connection.contractEnd ?? undefined,
    discountEnd: connection.discountEnd ?? undefined,
    plans: offers.plans.map((plan) => ({
      ...offerOf(plan),
      partMonth: money(plan.partMonth),
      nextBill: estimate?.(plan.difference, plan.partMonth),
    })),
    advice: adviceOf(context, offers, periods),
  };
}
