import { sql, type Selectable } from 'kysely';
import type { OrderAction, OrderState } from '../../../src/shared/contract/services';
import type { Db } from '../database';
import type { Schema } from '../schema';
import type { SubscriptionState } from './orders.tables';

export type ConnectionRow = Selectable<Schema['connections']>;
export type ServiceKey = readonly [connectionId: number, serviceId: number];

/** A catalogue item on a connection, with the subscription and the latest order if there are any. */
export interface ServiceRow extends Selectable<Schema['services']> {
  connectionId: number;
  number: string;
  subscription: SubscriptionState | null;
  orderId: number | null;
  orderAction: OrderAction | null;
  orderState: OrderState | null;
  orderReason: string | null;
  orderPlacedAt: Date | null;
}

export function selectConnections(
  db: Db,
  accountId: number,
  afterId: number,
  limit: number,
): Promise<ConnectionRow[]> {
  return db
    .selectFrom('connections')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(limit)
    .execute();
}

/** In a transaction, it also makes other writers about this connection wait their turn. */
export function lockConnection(db: Db, accountId: number, id: number): Promise<ConnectionRow | undefined> {
  return db
    .selectFrom('connections')
    .selectAll()
    .where('id', '=', id)
    .where('accountId', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** One statement, so that an order and the subscription that its result wrote are always seen together. */
export function selectServices(
  db: Db,
  accountId: number,
  which: { only: ServiceKey } | { after: ServiceKey; limit: number },
): Promise<ServiceRow[]> {
  const query = db
    .selectFrom('connections as c')
    .innerJoin('services as s', 's.kind', 'c.kind')
    .leftJoin('subscriptions as held', (join) =>
      join.onRef('held.connectionId', '=', 'c.id').onRef('held.serviceId', '=', 's.id'),
    )
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('orders')
          .select(['id', 'action', 'state', 'reason', 'placedAt'])
          .whereRef('orders.connectionId', '=', 'c.id')
          .whereRef('orders.serviceId', '=', 's.id')
          .whereRef('orders.accountId', '=', 'c.accountId')
          .orderBy('orders.id', 'desc')
          .limit(1)
          .as('o'),
      (join) => join.onTrue(),
    )
    .selectAll('s')
    .select([
      'c.id as connectionId',
      'c.number',
      'held.state as subscription',
      'o.id as orderId',
      'o.action as orderAction',
      'o.state as orderState',
      'o.reason as orderReason',
      'o.placedAt as orderPlacedAt',
    ])
    .where('c.accountId', '=', accountId);
  if ('only' in which) {
    return query
      .where(sql<boolean>`(s.on_sale or held.state is not null or o.id is not null)`)
      .where('c.id', '=', which.only[0])
      .where('s.id', '=', which.only[1])
      .execute();
  }
  return query
    .where(sql<boolean>`(s.on_sale or held.state <> 'ended' or o.state = 'pending')`)
    .where(sql<boolean>`(c.id, s.id) > (${which.after[0]}, ${which.after[1]})`)
    .orderBy('c.id')
    .orderBy('s.id')
    .limit(which.limit)
    .execute();
}

export async function saveSubscription(
  db: Db,
  [connectionId, serviceId]: ServiceKey,
  state: SubscriptionState,
): Promise<void> {
  await db
    .insertInto('subscriptions')
    .values({ connectionId, serviceId, state })
    .onConflict((conflict) => conflict.columns(['connectionId', 'serviceId']).doUpdateSet({ state }))
    .execute();
}
