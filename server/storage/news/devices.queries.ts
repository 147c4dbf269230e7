import { sql, type Selectable } from 'kysely';
import type { NewsTopic } from '../../../src/shared/contract/news';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type DeviceRow = Selectable<Schema['devices']>;

const outOfStep = sql<boolean>`subscribed_topics is distinct from topics`;

/** `changed` is false when the device was known with these same topics. */
export async function saveDevice(
  trx: Db,
  device: Pick<DeviceRow, 'token' | 'topics' | 'seenAt'>,
): Promise<{ id: number; changed: boolean }> {
  const { token, topics, seenAt } = device;
  const before = await trx
    .selectFrom('devices')
    .select('topics')
    .where('token', '=', token)
    .forUpdate()
    .executeTakeFirst();
  const { id } = await trx
    .insertInto('devices')
    .values(device)
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ topics, seenAt }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, changed: before?.topics.join() !== topics.join() };
}

export function findDevice(db: Db, id: number): Promise<DeviceRow | undefined> {
  return db.selectFrom('devices').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Gives the device as it now stands, since its wishes may have changed meanwhile. */
export function recordSubscriptions(
  db: Db,
  id: number,
  subscribedTopics: NewsTopic[],
): Promise<DeviceRow | undefined> {
  return db
    .updateTable('devices')
    .set({ subscribedTopics })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

export async function selectDevicesOutOfStep(db: Db, limit: number): Promise<number[]> {
  const rows = await db
    .selectFrom('devices')
    .select('id')
    .where(outOfStep)
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ id }) => id);
}

export async function deleteDevice(db: Db, id: number): Promise<void> {
  await db.deleteFrom('devices').where('id', '=', id).execute();
}

export async function deleteDevicesUnseenSince(db: Db, instant: Date): Promise<void> {
  await db.deleteFrom('devices').where('seenAt', '<', instant).execute();
}
