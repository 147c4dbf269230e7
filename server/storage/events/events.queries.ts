import type { Selectable } from 'kysely';
import { jsonb, type Db } from '../database';
import type { Schema } from '../schema';

export type EventRow = Selectable<Schema['events']>;

export async function insertEvent(
  db: Db,
  event: Pick<EventRow, 'messageId' | 'type' | 'data' | 'createdAt'>,
): Promise<number> {
  const row = await db
    .insertInto('events')
    .values({ ...event, data: jsonb(event.data) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return row.id;
}

export function findEvent(db: Db, id: number): Promise<EventRow | undefined> {
  return db.selectFrom('events').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function recordDelivery(
  db: Db,
  id: number,
  outcome: Partial<Pick<EventRow, 'deliveredAt' | 'lastError'>>,
): Promise<void> {
  await db.updateTable('events').set(outcome).where('id', '=', id).execute();
}

export function selectEvents(
  db: Db,
  filter: { beforeId: number | undefined; undelivered: boolean; limit: number },
): Promise<EventRow[]> {
  let query = db.selectFrom('events').selectAll().orderBy('id', 'desc').limit(filter.limit);
  if (filter.beforeId !== undefined) query = query.where('id', '<', filter.beforeId);
  if (filter.undelivered) query = query.where('deliveredAt', 'is', null);
  return query.execute();
}
