import type { Insertable, Selectable, SelectQueryBuilder, Updateable } from 'kysely';
import type { ChangeTopic, ContractAction, OrderState } from '../../../src/shared/contract/orders';
import type { Db } from '../database';
import type { Schema } from '../schema';
import type { ServiceKey } from '../services/services.queries';

export type OrderRow = Selectable<Schema['orders']> & { username: string };

function orders(db: Db): SelectQueryBuilder<Schema, 'orders' | 'accounts', OrderRow> {
  return db
    .selectFrom('orders')
    .innerJoin('accounts', 'accounts.id', 'orders.accountId')
    .selectAll('orders')
    .select('accounts.username');
}

/** Undefined when the service already has a pending order, or this write has already made one. */
export async function insertOrder(db: Db, order: Insertable<Schema['orders']>): Promise<number | undefined> {
  const row = await db
    .insertInto('orders')
    .values(order)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

export function findOrder(db: Db, id: number): Promise<OrderRow | undefined> {
  return orders(db).where('orders.id', '=', id).executeTakeFirst();
}

export function lockOrder(db: Db, id: number): Promise<OrderRow | undefined> {
  return orders(db).where('orders.id', '=', id).forNoKeyUpdate('orders').executeTakeFirst();
}

export async function hasOrderFromWrite(db: Db, writeId: string): Promise<boolean> {
  const row = await db.selectFrom('orders').select('id').where('writeId', '=', writeId).executeTakeFirst();
  return row !== undefined;
}

export async function countOrders(
  db: Db,
  of:
    | { connectionId: number; serviceId: number }
    | { connectionId: number; topic: ChangeTopic | ContractAction },
  since: Date,
): Promise<number> {
  const { count } = await db
    .selectFrom('orders')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) => eb.and(of))
    .where('placedAt', '>', since)
    .executeTakeFirstOrThrow();
  return count;
}

export async function hasEndedSince(
  db: Db,
  accountId: number,
  [connectionId, serviceId]: ServiceKey,
  since: Date,
): Promise<boolean> {
  const row = await db
    .selectFrom('orders')
    .select('id')
    .where((eb) => eb.and({ accountId, connectionId, serviceId, state: 'ended' }))
    .where('placedAt', '>=', since)
    .executeTakeFirst();
  return row !== undefined;
}

/** The holder's latest order on each topic of a connection. */
export function selectLatestChanges(
  db: Db,
  accountId: number,
  connectionId: number,
): Promise<Selectable<Schema['orders']>[]> {
  return db
    .selectFrom('orders')
    .distinctOn('topic')
    .selectAll()
    .where((eb) => eb.and({ accountId, connectionId }))
    .where('topic', 'is not', null)
    .orderBy('topic')
    .orderBy('id', 'desc')
    .execute();
}

export function selectContractOrders(
  db: Db,
  accountId: number,
  actions: readonly ContractAction[],
  beforeId: number | undefined,
  limit: number,
): Promise<OrderRow[]> {
  const query = orders(db)
    .where('accountId', '=', accountId)
    .where('action', 'in', actions)
    .orderBy('orders.id', 'desc')
    .limit(limit);
  return (beforeId === undefined ? query : query.where('orders.id', '<', beforeId)).execute();
}

export async function updateOrder(db: Db, id: number, change: Updateable<Schema['orders']>): Promise<void> {
  await db.updateTable('orders').set(change).where('id', '=', id).execute();
}

export function selectOrders(
  db: Db,
  filter: { beforeId?: number; state?: OrderState; placedBefore?: Date; limit: number },
): Promise<OrderRow[]> {
  let query = orders(db).orderBy('orders.id', 'desc').limit(filter.limit);
  if (filter.beforeId !== undefined) query = query.where('orders.id', '<', filter.beforeId);
  if (filter.state) query = query.where('orders.state', '=', filter.state);
  if (filter.placedBefore) query = query.where('placedAt', '<=', filter.placedBefore);
  return query.execute();
}

/** A customer's orders that have changed, or will change, what they pay. */
export function selectEffectiveOrders(db: Db, accountId: number, since: Date): Promise<OrderRow[]> {
  return orders(db)
    .where('accountId', '=', accountId)
    .where('placedAt', '>=', since)
    .where('orders.state', '!=', 'failed')
    .execute();
}

export function lockOrdersToRemind(db: Db, now: Date, limit: number): Promise<OrderRow[]> {
  return orders(db)
    .where('orders.state', '=', 'pending')
    .where('remindAt', '<=', now)
    .orderBy('remindAt')
    .limit(limit)
    .forNoKeyUpdate('orders')
    .skipLocked()
    .execute();
}
