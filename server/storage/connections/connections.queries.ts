import { sql, type Selectable, type Updateable } from 'kysely';
import type { Db } from '../database';
import { asCorrected } from '../imports/corrections';
import { stagedColumn } from '../imports/table-shape';
import type { Causes } from '../notifications/writing.queries';
import type { Schema } from '../schema';

export type ConnectionRow = Selectable<Schema['connections']>;

/** An account's connections, or only one of them. */
export interface ConnectionScope {
  readonly accountId: number;
  readonly onlyConnectionId?: number | undefined;
}

export function selectConnections(
  db: Db,
  { accountId, onlyConnectionId }: ConnectionScope,
  afterId: number,
  limit: number,
): Promise<ConnectionRow[]> {
  const query = db
    .selectFrom('connections')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(limit);
  return (onlyConnectionId === undefined ? query : query.where('id', '=', onlyConnectionId)).execute();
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

export type ConnectionChange = Pick<
  Updateable<Schema['connections']>,
  'plan' | 'monthlyPrice' | 'blocked' | 'roaming' | 'spendingCap'
>;

/** The change stands until the billing system's export changes that column. */
export async function changeConnection(db: Db, id: number, change: ConnectionChange): Promise<void> {
  const exported = asCorrected(...Object.keys(change).map(stagedColumn));
  await db
    .updateTable('connections')
    .set({ ...change, exported })
    .where('id', '=', id)
    .execute();
}

/** The connections whose contract or discount ends within so many days. Each became news when it entered them. */
export function endingWithin(column: 'contract_end' | 'discount_end', today: string, days: number): Causes {
  const end = sql.id(column);
  return sql`
    select account_id, id || '/' || ${end} as key, (${end} - ${days}::int)::timestamptz + interval '1 day' as at,
      jsonb_build_object('connectionId', id, 'number', number, 'day', ${end}) as data
    from connections where ${end} > ${today}::date and ${end} <= ${today}::date + ${days}::int`;
}
