import { sql, type Insertable, type Selectable } from 'kysely';
import type { ServiceAction, OrderState } from '../../../src/shared/contract/orders';
import type { ConnectionScope } from '../connections/connections.queries';
import type { Db } from '../database';
import type { Schema } from '../schema';
import type { ServiceType, SubscriptionState } from './services.tables';

export type ServiceKey = readonly [connectionId: number, serviceId: number];

/** A catalogue item on a connection, with the subscription and the latest order if there are any. */
export interface ServiceRow extends Selectable<Schema['services']> {
  connectionId: number;
  number: string;
  subscription: SubscriptionState | null;
  agreedPrice: number | null;
  orderId: number | null;
  orderPrice: number | null;
  orderAction: ServiceAction | null;
  orderState: OrderState | null;
  orderReason: string | null;
  orderPlacedAt: Date | null;
}

/** One statement, so that an order and the subscription that its result wrote are always seen together. */
export function selectServices(
  db: Db,
  { accountId, onlyConnectionId }: ConnectionScope,
  which: { only: ServiceKey } | { after: ServiceKey; limit: number },
  types: readonly ServiceType[] = ['add-on'],
): Promise<ServiceRow[]> {
  const query = db
    .selectFrom('connections as c')
    .innerJoin('services as s', 's.kind', 'c.kind')
    .leftJoin('subscriptions as held', (join) =>
      join
        .onRef('held.connectionId', '=', 'c.id')
        .onRef('held.serviceId', '=', 's.id')
        // What the number's last holder had is not the next one's.
        .on(sql<boolean>`coalesce(held.account_id = c.account_id, true)`),
    )
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('orders')
          .select(['id', 'action', 'state', 'monthlyPrice', 'reason', 'placedAt'])
          .where('orders.topic', 'is', null)
          .$narrowType<{ action: ServiceAction }>()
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
      'held.monthlyPrice as agreedPrice',
      'o.id as orderId',
      'o.monthlyPrice as orderPrice',
      'o.action as orderAction',
      'o.state as orderState',
      'o.reason as orderReason',
      'o.placedAt as orderPlacedAt',
    ])
    .where('c.accountId', '=', accountId)
    .where('s.type', 'in', types)
    .$if(onlyConnectionId !== undefined, (all) => all.where('c.id', '=', onlyConnectionId ?? 0));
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

export type CatalogueRow = Selectable<Schema['services']>;

/** The plans and packs for one kind of connection, cheapest first, also those no longer on sale. */
export function selectPlansAndPacks(db: Db, kind: CatalogueRow['kind']): Promise<CatalogueRow[]> {
  return db
    .selectFrom('services')
    .selectAll()
    .where('kind', '=', kind)
    .where('type', '!=', 'add-on')
    .orderBy('monthlyPrice')
    .orderBy('id')
    .execute();
}

export async function saveSubscription(
  db: Db,
  subscription: Insertable<Schema['subscriptions']>,
): Promise<void> {
  await db
    .insertInto('subscriptions')
    .values(subscription)
    .onConflict((conflict) => conflict.columns(['connectionId', 'serviceId']).doUpdateSet(subscription))
    .execute();
}
