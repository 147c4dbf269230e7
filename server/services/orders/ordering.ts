import type { OrderAction, Service } from '../../../src/shared/contract/services';
import { parseMinor, toDecimal } from '../../../src/utils/money';
import { partMonthCharge } from '../../../src/utils/service-price';
import type { Db } from '../../storage/database';
import { countOrders, findOrder, hasOrderFromWrite, insertOrder } from '../../storage/orders/orders.queries';
import { lockConnection, type ServiceRow } from '../../storage/orders/services.queries';
import { after, DAY } from '../../utils/durations';
import { found, Refusal } from '../../utils/refusal';
import type { Context } from '../context';
import { emitEvent } from '../staff/events';
import { nextReminder, toOrder } from './orders';
import { operatorDay } from './quote';
import { readService, serviceKey, stateOf, toService } from './services';

const MAX_DAILY_ORDERS_OF_A_SERVICE = 20;

const CONFLICTS = {
  'already-active': { en: 'This service is already active.', de: 'Dieser Dienst ist bereits aktiv.' },
  'not-on-sale': { en: 'This service is no longer offered.', de: 'Dieser Dienst wird nicht mehr angeboten.' },
  'not-active': { en: 'This service is not active.', de: 'Dieser Dienst ist nicht aktiv.' },
  'order-in-progress': {
    en: 'Another order for this service is still being carried out.',
    de: 'Ein anderer Auftrag für diesen Dienst wird noch ausgeführt.',
  },
  'price-changed': {
    en: 'The price has changed. Please check it and confirm again.',
    de: 'Der Preis hat sich geändert. Bitte prüfen und erneut bestätigen.',
  },
};

function conflict(code: keyof typeof CONFLICTS, extra?: Record<string, unknown>): Refusal {
  return new Refusal('conflict', code, CONFLICTS[code], { extra });
}

export type OrderRequest = { customerId: number; serviceId: string; writeId: string } & (
  { action: 'activate'; monthlyPrice: string } | { action: 'deactivate' }
);

/** False when what is asked for is already under way, as after a double tap. Throws when it cannot be done. */
function needsOrder({ operator: { currency } }: Context, row: ServiceRow, request: OrderRequest): boolean {
  const state = stateOf(row);
  if (request.action === 'activate') {
    if (state === 'active') throw conflict('already-active');
    if (!row.onSale) throw conflict('not-on-sale');
    if (parseMinor(request.monthlyPrice, currency) !== row.monthlyPrice) {
      throw conflict('price-changed', { monthlyPrice: toDecimal(row.monthlyPrice, currency) });
    }
  } else if (state === 'available' || state === 'failed') {
    throw conflict('not-active');
  }
  if (state !== 'pending') return true;
  const underWay: OrderAction = (row.orderState === 'pending' && row.orderAction) || 'activate';
  if (underWay !== request.action) throw conflict('order-in-progress');
  return false;
}

async function record(context: Context, trx: Db, row: ServiceRow, request: OrderRequest): Promise<void> {
  const now = context.now();
  const { connectionId, id: serviceId, number, code, name, monthlyPrice } = row;
  const { writeId, customerId, action } = request;
  if (
    (await countOrders(trx, [connectionId, serviceId], after(now, -DAY))) >= MAX_DAILY_ORDERS_OF_A_SERVICE
  ) {
    throw new Refusal('too-many', 'too-many-orders', {
      en: 'This service was changed too often today. Please try again tomorrow.',
      de: 'Dieser Dienst wurde heute zu oft geändert. Bitte versuchen Sie es morgen erneut.',
    });
  }
  const id = await insertOrder(trx, {
    ...{ writeId, customerId, connectionId, serviceId, action, number, code, name, monthlyPrice },
    partMonth: action === 'activate' ? partMonthCharge(monthlyPrice, operatorDay(context, now)) : 0,
    currency: context.operator.currency,
    placedAt: now,
    remindAt: nextReminder(now, 0),
  });
  if (id === undefined) throw conflict('order-in-progress');
  await emitEvent(context, trx, 'order.placed', toOrder(found(await findOrder(trx, id))));
}

/** The order, its webhook and the mark of this write commit together, so a retry never makes a second. */
export function placeOrder(context: Context, request: OrderRequest): Promise<Service> {
  const { customerId, writeId } = request;
  const key = serviceKey(request.serviceId);
  return context.db.transaction().execute(async (trx) => {
    found(await lockConnection(trx, customerId, key[0]));
    const row = await readService(trx, customerId, key);
    if ((await hasOrderFromWrite(trx, writeId)) || !needsOrder(context, row, request)) {
      return toService(context, row);
    }
    await record(context, trx, row, request);
    return toService(context, await readService(trx, customerId, key));
  });
}
