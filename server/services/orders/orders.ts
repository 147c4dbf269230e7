import { z } from 'zod';
import type { List } from '../../../src/shared/contract/common';
import {
  ContractAction,
  type Order,
  type OrderQuery,
  type OrderResult,
} from '../../../src/shared/contract/orders';
import { toDecimal } from '../../../src/utils/money';
import {
  changeConnection,
  lockConnection,
  type ConnectionChange,
} from '../../storage/connections/connections.queries';
import { confirmationOf } from '../../../src/utils/orders';
import type { Db } from '../../storage/database';
import {
  findOrder,
  lockOrder,
  lockOrdersToRemind,
  selectOrders,
  updateOrder,
  type OrderRow,
} from '../../storage/orders/orders.queries';
import { saveSubscription } from '../../storage/services/services.queries';
import { after, DAY, MINUTE } from '../../utils/durations';
import { readCursor, toPage } from '../../utils/paging';
import { found, notConfigured, Refusal } from '../../utils/refusal';
import type { Context } from '../plumbing/context';
import { emitEvent } from '../events/events';
import { notify } from '../notifications/notify';
import { orderFailed, orderFinished } from './orders.notifications';
import { tellOfRequest } from './contract-confirmations';

const FIRST_REMINDER_MS = 2 * MINUTE;
const REMINDER_BATCH = 100;

export function toOrder(row: OrderRow): Order {
  const { action, state, username, number, code, name, currency, reminders } = row;
  return {
    id: String(row.id),
    ...{ action, state, username, number, code, name, currency, reminders },
    monthlyPrice: toDecimal(row.monthlyPrice, currency),
    partMonth: toDecimal(row.partMonth, currency),
    amount: row.amount === null ? undefined : toDecimal(row.amount, currency),
    placedAt: row.placedAt.toISOString(),
    settledAt: row.settledAt?.toISOString(),
    reason: row.reason ?? undefined,
    wantedOn: row.wantedOn ?? undefined,
    effectiveOn: row.effectiveOn ?? undefined,
    newAddress: row.newAddress ?? undefined,
  };
}

export function nextReminder(now: Date, sentSoFar: number): Date {
  return after(now, Math.min(DAY, FIRST_REMINDER_MS * 2 ** sentSoFar));
}

export async function getOrder(context: Context, id: number): Promise<Order> {
  return toOrder(found(await findOrder(context.db, id)));
}

export async function listOrders(context: Context, query: OrderQuery): Promise<List<Order>> {
  const { cursor, limit, state, olderThanMinutes } = query;
  const rows = await selectOrders(context.db, {
    beforeId: readCursor(cursor, z.int()),
    state,
    placedBefore: olderThanMinutes ? after(context.now(), -olderThanMinutes * MINUTE) : undefined,
    limit: limit + 1,
  });
  return toPage(rows, limit, (row) => row.id, toOrder);
}

function requirePending({ id, state }: OrderRow): void {
  if (state === 'pending') return;
  throw new Refusal('conflict', 'order-settled', `Order ${id} is already settled as ${state}.`);
}

/** Makes our records say what the operator's systems have confirmed. A pack shows in the next usage figures. */
async function carryOut(trx: Db, order: OrderRow, connectionId: number): Promise<void> {
  const { action, accountId, serviceId, name, monthlyPrice, amount } = order;
  const changes: Partial<Record<OrderRow['action'], ConnectionChange>> = {
    block: { blocked: true },
    unblock: { blocked: false },
    'roaming-on': { roaming: true },
    'roaming-off': { roaming: false },
    'set-cap': { spendingCap: amount },
    'change-plan': { plan: name, monthlyPrice },
  };
  const change = changes[action];
  if (change) return changeConnection(trx, connectionId, change);
  if (order.topic !== null || serviceId === null) return;
  const held =
    action === 'activate'
      ? ({ state: 'active', monthlyPrice } as const)
      : ({ state: 'ended', monthlyPrice: null } as const);
  await saveSubscription(trx, { connectionId, serviceId, accountId, ...held });
}

/** An order is settled once. The same result again changes nothing, even after later orders. */
export function settleOrder(
  context: Context,
  id: number,
  { state, reason, effectiveOn }: OrderResult,
): Promise<Order> {
  return context.db.transaction().execute(async (trx) => {
    const { accountId, connectionId } = found(await findOrder(trx, id));
    // The connection before the order, as in placing one. It may have gone to another customer since.
    const connection = connectionId && (await lockConnection(trx, accountId, connectionId));
    const order = found(await lockOrder(trx, id));
    if (order.state === state) return toOrder(order);
    requirePending(order);
    const confirmed = confirmationOf(order.action);
    if (state !== 'failed' && state !== confirmed) {
      const text = `Order ${id} is to ${order.action}${order.topic ? '' : ' a service'}, so its result is ${confirmed} or failed.`;
      throw new Refusal('invalid', 'wrong-result', text, { field: 'state' });
    }
    const isAboutContract = ContractAction.safeParse(order.action).success;
    const needsDay = isAboutContract && state === 'done';
    if (needsDay && !effectiveOn)
      throw new Refusal('invalid', 'day-needed', `Say on which day order ${id} takes effect.`, {
        field: 'effectiveOn',
      });
    const showsReason = state === 'failed' || isAboutContract || order.action === 'line-test';
    const outcome = {
      state,
      reason: (showsReason && reason) || null,
      effectiveOn: (needsDay && effectiveOn) || null,
      settledAt: context.now(),
    };
    await updateOrder(trx, id, outcome);
    // Also when the connection has gone, as a cancelled one may have.
    if (isAboutContract) await tellOfRequest(context, trx, { ...order, ...outcome });
    else if (connection) {
      if (state !== 'failed') await carryOut(trx, order, connection.id);
      const { action, name, number, serviceId } = order;
      await notify(context, trx, state === 'failed' ? orderFailed : orderFinished, {
        to: { accountId, connectionId: connection.id },
        key: id,
        data: { connectionId: connection.id, serviceId, action, name, number, reason: outcome.reason },
      });
    }
    return toOrder({ ...order, ...outcome });
  });
}

async function remind(context: Context, trx: Db, order: OrderRow): Promise<void> {
  const reminders = order.reminders + 1;
  await updateOrder(trx, order.id, { reminders, remindAt: nextReminder(context.now(), reminders) });
  await emitEvent(context, trx, 'order.reminder', toOrder({ ...order, reminders }));
}

export function remindOfOrder(context: Context, id: number): Promise<void> {
  if (!context.settings.TELECARE_WEBHOOK_URL) throw notConfigured('TELECARE_WEBHOOK_URL');
  return context.db.transaction().execute(async (trx) => {
    const order = found(await lockOrder(trx, id));
    requirePending(order);
    await remind(context, trx, order);
  });
}

/** A webhook that was accepted and then mislaid, or a result that got lost, would leave an order pending for ever. */
export async function remindOfOverdueOrders(context: Context): Promise<void> {
  if (!context.settings.TELECARE_WEBHOOK_URL) return;
  let reminded: number;
  do {
    reminded = await context.db.transaction().execute(async (trx) => {
      const orders = await lockOrdersToRemind(trx, context.now(), REMINDER_BATCH);
      for (const order of orders) await remind(context, trx, order);
      return orders.length;
    });
  } while (reminded === REMINDER_BATCH);
}
