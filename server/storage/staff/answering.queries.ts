import type { NewSavedReply, Presence } from '../../../src/shared/contract/answering';
import type { Db } from '../database';

export type SavedReplyRow = NewSavedReply & { id: number };

export function selectSavedReplies(db: Db): Promise<SavedReplyRow[]> {
  return db.selectFrom('savedReplies').selectAll().orderBy('title').orderBy('id').execute();
}

export function findSavedReply(db: Db, id: number): Promise<SavedReplyRow | undefined> {
  return db.selectFrom('savedReplies').selectAll().where('id', '=', id).executeTakeFirst();
}

export function insertSavedReply(db: Db, reply: NewSavedReply): Promise<SavedReplyRow> {
  return db.insertInto('savedReplies').values(reply).returningAll().executeTakeFirstOrThrow();
}

export function updateSavedReply(
  db: Db,
  id: number,
  reply: NewSavedReply,
): Promise<SavedReplyRow | undefined> {
  return db.updateTable('savedReplies').set(reply).where('id', '=', id).returningAll().executeTakeFirst();
}

export function deleteSavedReply(db: Db, id: number): Promise<SavedReplyRow | undefined> {
  return db.deleteFrom('savedReplies').where('id', '=', id).returningAll().executeTakeFirst();
}

export async function savePresence(
  db: Db,
  reportId: number,
  presence: Presence,
  expiresAt: Date,
): Promise<void> {
  const { isAnswering } = presence;
  await db
    .insertInto('presences')
    .values({ ...presence, reportId, expiresAt })
    .onConflict((conflict) => conflict.columns(['reportId', 'name']).doUpdateSet({ isAnswering, expiresAt }))
    .execute();
}

export function selectPresences(db: Db, reportId: number, now: Date): Promise<Presence[]> {
  return db
    .selectFrom('presences')
    .select(['name', 'isAnswering'])
    .where('reportId', '=', reportId)
    .where('expiresAt', '>', now)
    .orderBy('name')
    .execute();
}
