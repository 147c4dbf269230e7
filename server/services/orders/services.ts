import { z } from 'zod';
import type { List, PageQuery } from '../../../src/shared/contract/common';
import type { Connection, Service, ServiceDetail, ServiceState } from '../../../src/shared/contract/services';
import { toDecimal } from '../../../src/utils/money';
import type { Db } from '../../storage/database';
import {
  selectConnections,
  selectServices,
  type ServiceKey,
  type ServiceRow,
} from '../../storage/orders/services.queries';
import { rowId } from '../../utils/ids';
import { readCursor, toPage } from '../../utils/paging';
import { found, notFound } from '../../utils/refusal';
import type { Context } from '../plumbing/context';
import { usageByNumber } from '../usage/usage';
import { quoteFor } from './quote';
import { displayLineNumber } from '../../utils/line-number';

/** A service's id joins those of its connection and its catalogue item. */
export function serviceKey(id: string): ServiceKey {
  const [connectionId = '', serviceId = '', ...rest] = id.split('-');
  if (rest.length > 0) throw notFound();
  return [rowId(connectionId), rowId(serviceId)];
}

export function stateOf({ subscription, orderAction, orderState }: ServiceRow): ServiceState {
  const ending = orderAction === 'deactivate' && orderState === 'pending';
  // The operator's own records win over an activation whose result never came, or came as a failure.
  if (subscription === 'active') return ending ? 'pending' : 'active';
  if (subscription === 'pending' || orderState === 'pending') return 'pending';
  return orderState === 'failed' && orderAction === 'activate' ? 'failed' : 'available';
}

/** The latest order, while it is what explains the state. */
function orderOf(row: ServiceRow, state: ServiceState): Pick<Service, 'order' | 'reason'> {
  const { orderId, orderAction: action, orderState, orderPlacedAt, orderReason } = row;
  if (!orderId || !action || !orderPlacedAt) return {};
  const order = { id: String(orderId), action, placedAt: orderPlacedAt.toISOString() };
  if (state === 'pending') return orderState === 'pending' ? { order } : {};
  const failed = orderState === 'failed' && state === (action === 'activate' ? 'failed' : 'active');
  return failed ? { order, reason: orderReason ?? undefined } : {};
}

export function toService({ operator: { currency } }: Context, row: ServiceRow): Service {
  const state = stateOf(row);
  return {
    id: `${row.connectionId}-${row.id}`,
    connectionId: String(row.connectionId),
    code: row.code,
    name: row.name,
    description: row.description,
    monthlyPrice: toDecimal(row.monthlyPrice, currency),
    currency,
    onSale: row.onSale,
    state,
    ...orderOf(row, state),
  };
}

export async function readService(db: Db, accountId: number, key: ServiceKey): Promise<ServiceRow> {
  return found((await selectServices(db, accountId, { only: key }))[0]);
}

export async function getService(context: Context, accountId: number, id: string): Promise<ServiceDetail> {
  const row = await readService(context.db, accountId, serviceKey(id));
  const service = toService(context, row);
  if (service.state === 'active' || service.state === 'pending' || !row.onSale) return service;
  return { ...service, quote: await quoteFor(context, accountId, row.monthlyPrice) };
}

export async function listServices(
  context: Context,
  accountId: number,
  { cursor, limit }: PageQuery,
): Promise<List<Service>> {
  const after = readCursor(cursor, z.tuple([z.int(), z.int()])) ?? [0, 0];
  const rows = await selectServices(context.db, accountId, { after, limit: limit + 1 });
  return toPage(
    rows,
    limit,
    (row) => [row.connectionId, row.id],
    (row) => toService(context, row),
  );
}

export async function listConnections(
  context: Context,
  accountId: number,
  { cursor, limit }: PageQuery,
): Promise<List<Connection>> {
  const rows = await selectConnections(context.db, accountId, readCursor(cursor, z.int()) ?? 0, limit + 1);
  const usage = await usageByNumber(
    context,
    rows.map(({ number }) => number),
  );
  return toPage(
    rows,
    limit,
    (row) => row.id,
    ({ id, number, kind, plan }) => ({
      id: String(id),
      number,
      displayNumber: displayLineNumber(number),
      kind,
      plan,
      usage: usage.get(number),
    }),
  );
}
