import { sql, type Insertable, type Selectable } from 'kysely';
import type { Db } from '../database';
import type { Schema } from '../schema';

/** Undefined when the customer's earlier report of that post is still open. */
export async function insertReport(
  db: Db,
  report: Insertable<Schema['forumReports']>,
): Promise<number | undefined> {
  const row = await db
    .insertInto('forumReports')
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

/** Oldest first. */
export function selectOpenReports(
  db: Db,
  afterId: number,
  limit: number,
): Promise<Selectable<Schema['forumReports']>[]> {
  return db
    .selectFrom('forumReports')
    .selectAll()
    .where('closedAt', 'is', null)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(limit)
    .execute();
}

export async function closeReports(db: Db, postIds: number[], closedAt: Date): Promise<void> {
  await db
    .updateTable('forumReports')
    .set({ closedAt })
    .where(sql<boolean>`post_id = any (${postIds}::bigint[])`)
    .where('closedAt', 'is', null)
    .execute();
}
