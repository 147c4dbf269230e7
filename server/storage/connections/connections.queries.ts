import type { Selectable } from 'kysely';
import type { Db } from '../database';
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
