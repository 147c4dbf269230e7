import { sql, type Selectable } from 'kysely';
import type { NewsTopic } from '../../../src/shared/contract/news';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type PushTokenRow = Selectable<Schema['pushTokens']>;

const outOfStep = sql<boolean>`subscribed_topics is distinct from topics`;

/** `changed` is false when the token was known with these same topics. */
export async function savePushToken(
  trx: Db,
  registration: Pick<PushTokenRow, 'token' | 'topics' | 'seenAt'>,
): Promise<{ id: number; changed: boolean }> {
  const { token, topics, seenAt } = registration;
  const before = await trx
    .selectFrom('pushTokens')
    .select('topics')
    .where('token', '=', token)
    .forUpdate()
    .executeTakeFirst();
  const { id } = await trx
    .insertInto('pushTokens')
    .values(registration)
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ topics, seenAt }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, changed: before?.topics.join() !== topics.join() };
}

export function findPushToken(db: Db, id: number): Promise<PushTokenRow | undefined> {
  return db.selectFrom('pushTokens').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Gives the token as it now stands, since its wishes may have changed meanwhile. */
export function recordSubscriptions(
  db: Db,
  id: number,
  subscribedTopics: NewsTopic[],
): Promise<PushTokenRow | undefined> {
  return db
    .updateTable('pushTokens')
    .set({ subscribedTopics })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

export async function selectPushTokensOutOfStep(db: Db, limit: number): Promise<number[]> {
  const rows = await db
    .selectFrom('pushTokens')
    .select('id')
    .where(outOfStep)
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ id }) => id);
}

export async function saveSessionToken(
  trx: Db,
  sessionId: number,
  token: string,
  seenAt: Date,
): Promise<void> {
  await trx.updateTable('pushTokens').set({ sessionId: null }).where('sessionId', '=', sessionId).execute();
  await trx
    .insertInto('pushTokens')
    .values({ token, sessionId, seenAt, topics: [], subscribedTopics: [] })
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId, seenAt }))
    .execute();
}

export async function unbindPushToken(db: Db, id: number): Promise<void> {
  await db.updateTable('pushTokens').set({ sessionId: null }).where('id', '=', id).execute();
}

export async function deletePushToken(db: Db, match: { id: number } | { token: string }): Promise<void> {
  await db
    .deleteFrom('pushTokens')
    .where((where) => where.and(match))
    .execute();
}

export async function deletePushTokensUnseenSince(db: Db, instant: Date): Promise<void> {
  await db.deleteFrom('pushTokens').where('seenAt', '<', instant).execute();
}
