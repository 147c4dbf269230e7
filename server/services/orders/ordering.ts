import type { ServiceAction } from '../../../src/shared/contract/orders';
import type { Service } from '../../../src/shared/contract/services';
import { parseMinor, toDecimal } from '../../../src/utils/money';
import { lockConnection } from '../../storage/connections/connections.queries';
import type { Db } from '../../storage/database';
import {
  countOrders,
  findOrder,
  hasOrderFromWrite,
  insertOrder,
  type OrderRow,
} from '../../storage/orders/orders.queries';
import type { ServiceRow } from '../../storage/services/services.queries';
import { after, DAY } from '../../utils/durations';
import { found, Refusal } from '../../utils/refusal';
import { SERVICE_TEXTS } from '../../utils/texts/service.texts';
import type { Context } from '../plumbing/context';
import { emitEvent } from '../events/events';
import { nextReminder, toOrder } from './orders';
import { partMonthOf } from '../services/quote';
import { priceOf, readService, serviceKey, stateOf, toService } from '../services/services';

const MAX_DAILY_ORDERS_OF_A_SERVICE = 20;

const CONFLICTS = {
  'already-active': SERVICE_TEXTS.alreadyActive,
  'not-on-sale': SERVICE_TEXTS.notOnSale,
  'not-active': SERVICE_TEXTS.notActive,
  'order-in-progress': SERVICE_TEXTS.orderInProgress,
  'price-changed': SERVICE_TEXTS.priceChanged,
};

export function conflict(code: keyof typeof CONFLICTS, extra?: Record<string, unknown>): Refusal {
  return new Refusal('conflict', code, CONFLICTS[code], { extra });
}

export type OrderRequest = { accountId: number; serviceId: string; writeId: string } & (
  { action: 'activate'; monthlyPrice: string } | { action: 'deactivate' }
);

/** False when what is asked for is already under way, as after a double tap. Throws when it cannot be done. */
function needsOrder({ operator: { currency } }: Context, row: ServiceRow, request: OrderRequest): boolean {
  const state = stateOf(row);
  if (request.action === 'activate') {
    if (state === 'active') throw conflict('already-active');
    if (!row.onSale) throw conflict('not-on-sale');
    if (parseMinor(request.monthlyPrice, currency) !== priceOf(row)) {
      throw conflict('price-changed', { monthlyPrice: toDecimal(priceOf(row), currency) });
    }
  } else if (state === 'available' || state === 'failed') {
    throw conflict('not-active');
  }
  if (state !== 'pending') return true;
  const underWay: ServiceAction = (row.orderState === 'pending' && row.orderAction) || 'activate';
  if (underWay !== request.action) throw conflict('order-in-progress');
  return false;
}

export type NewOrder = Omit<Parameters<typeof insertOrder>[1], 'currency' | 'placedAt' | 'remindAt'>;

/** The terms of an order that names nothing from the catalogue. */
export const FREE = { serviceId: null, code: '', name: '', monthlyPrice: 0, partMonth: 0, amount: null };

/** Stores an order with the event that tells the operator's systems. Its connection must be locked. */
export async function recordOrder(
  context: Context,
  trx: Db,
  order: NewOrder,
  like?: Parameters<typeof countOrders>[1],
): Promise<OrderRow> {
  const now = context.now();
  if (like && (await countOrders(trx, like, after(now, -DAY))) >= MAX_DAILY_ORDERS_OF_A_SERVICE)
    throw new Refusal('too-many', 'too-many-orders', SERVICE_TEXTS.tooManyOrders);
  const id = await insertOrder(trx, {
    ...order,
    currency: context.operator.currency,
    placedAt: now,
    remindAt: nextReminder(now, 0),
  });
  if (id === undefined) throw conflict('order-in-progress');
  const placed = found(await findOrder(trx, id));
  await emitEvent(context, trx, 'order.placed', toOrder(placed));
  return placed;
}

async function record(context: Context, trx: Db, row: ServiceRow, request: OrderRequest): Promise<void> {
  const { connectionId, id: serviceId, number, code, name } = row;
  const { writeId, accountId, action } = request;
  const order = {
    ...{ writeId, accountId, connectionId, serviceId, action, number, code, name },
    monthlyPrice: priceOf(row),
    partMonth: action === 'activate' ? await partMonthOf(context, trx, accountId, row) : 0,
  };
  await recordOrder(context, trx, order, { connectionId, serviceId });
}

/** The order, its webhook and the mark of this write commit together, so a retry never makes a second. */
export function placeOrder(context: Context, request: OrderRequest): Promise<Service> {
  const { accountId, writeId } = request;
  const key = serviceKey(request.serviceId);
  return context.db.transaction().execute(async (trx) => {
    found(await lockConnection(trx, accountId, key[0]));
    const row = await readService(trx, { accountId }, key);
    if ((await hasOrderFromWrite(trx, writeId)) || !needsOrder(context, row, request)) {
      return toService(context, row);
    }
    await record(context, trx, row, request);
    return toService(context, await readService(trx, { accountId }, key));
  });
}
