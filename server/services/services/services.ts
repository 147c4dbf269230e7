import { z } from 'zod';
import type { List, PageQuery } from '../../../src/shared/contract/common';
import type { Service, ServiceDetail, ServiceState } from '../../../src/shared/contract/services';
import { toDecimal } from '../../../src/utils/money';
import { may } from '../../../src/utils/permissions';
import type { ConnectionScope } from '../../storage/connections/connections.queries';
import type { Db } from '../../storage/database';
import { selectServices, type ServiceKey, type ServiceRow } from '../../storage/services/services.queries';
import { rowId } from '../../utils/ids';
import { readCursor, toPage } from '../../utils/paging';
import { found, notFound } from '../../utils/refusal';
import type { Caller } from '../accounts/caller';
import type { Context } from '../plumbing/context';
import { chargedUntil, quoteFor } from './quote';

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

/** A later change to the catalogue does not change what was agreed. */
export function priceOf(row: ServiceRow): number {
  if (row.subscription === 'active') return row.agreedPrice ?? row.monthlyPrice;
  if (row.orderState === 'pending') return row.orderPrice ?? row.monthlyPrice;
  return (row.subscription === 'pending' ? row.agreedPrice : null) ?? row.monthlyPrice;
}

export function toService({ operator: { currency } }: Context, row: ServiceRow): Service {
  const state = stateOf(row);
  return {
    id: `${row.connectionId}-${row.id}`,
    connectionId: String(row.connectionId),
    code: row.code,
    name: row.name,
    description: row.description,
    monthlyPrice: toDecimal(priceOf(row), currency),
    currency,
    onSale: row.onSale,
    state,
    ...orderOf(row, state),
  };
}

export async function readService(
  db: Db,
  scope: ConnectionScope,
  key: ServiceKey,
  types?: readonly ServiceRow['type'][],
): Promise<ServiceRow> {
  return found((await selectServices(db, scope, { only: key }, types))[0]);
}

export async function getService(context: Context, caller: Caller, id: string): Promise<ServiceDetail> {
  const row = await readService(context.db, caller, serviceKey(id));
  const service = toService(context, row);
  if (service.state === 'active') return { ...service, chargedUntil: chargedUntil(context) };
  if (service.state === 'pending' || !row.onSale) return service;
  const quote = await quoteFor(context, caller.accountId, row);
  return { ...service, quote: may('read-bills', caller) ? quote : { ...quote, nextBill: undefined } };
}

export async function listServices(
  context: Context,
  scope: ConnectionScope,
  { cursor, limit }: PageQuery,
): Promise<List<Service>> {
  const after = readCursor(cursor, z.tuple([z.int(), z.int()])) ?? [0, 0];
  const rows = await selectServices(context.db, scope, { after, limit: limit + 1 });
  return toPage(
    rows,
    limit,
    (row) => [row.connectionId, row.id],
    (row) => toService(context, row),
  );
}
