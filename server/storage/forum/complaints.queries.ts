import { sql, type Insertable, type Selectable } from 'kysely';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type ComplaintRow = Selectable<Schema['forumComplaints']> & { nickname: string | null };

/** Undefined when the customer's earlier complaint about that post is still open. */
export async function insertComplaint(
  db: Db,
  complaint: Insertable<Schema['forumComplaints']>,
): Promise<number | undefined> {
  const row = await db
    .insertInto('forumComplaints')
    .values(complaint)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

/** Oldest first. */
export function selectOpenComplaints(db: Db, afterId: number, limit: number): Promise<ComplaintRow[]> {
  return db
    .selectFrom('forumComplaints')
    .selectAll()
    .select(sql<string | null>`(select nickname from forum_members m where m.id = author_id)`.as('nickname'))
    .where('closedAt', 'is', null)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(limit)
    .execute();
}

export async function hasOpenComplaint(db: Db, postId: number): Promise<boolean> {
  const open = db
    .selectFrom('forumComplaints')
    .select('id')
    .where('postId', '=', postId)
    .where('closedAt', 'is', null);
  return (await open.limit(1).executeTakeFirst()) !== undefined;
}

/** A deleted post's text is kept only while a moderator has yet to see it. */
export async function dropSettledComplaints(db: Db, by: 'postId' | 'authorId', id: number): Promise<void> {
  await db
    .deleteFrom('forumComplaints')
    .where(by, '=', id)
    .where('closedAt', 'is not', null)
    .where(sql<boolean>`not exists (select from posts where posts.id = post_id)`)
    .execute();
}

/** Gives how many were open. */
export async function closeComplaints(
  db: Db,
  by: 'postId' | 'authorId',
  id: number,
  closedAt: Date,
): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable('forumComplaints')
    .set({ closedAt })
    .where(by, '=', id)
    .where('closedAt', 'is', null)
    .executeTakeFirst();
  await dropSettledComplaints(db, by, id);
  return Number(numUpdatedRows);
}

/** Takes a detail out of the copies that complaints in a discussion hold. */
export async function redactComplaints(
  db: Db,
  discussionId: number,
  text: string,
  mark: string,
): Promise<void> {
  await sql`
    update forum_complaints
    set (reported_body, title, note) = (replace(reported_body, ${text}, ${mark}), replace(title, ${text}, ${mark}), replace(note, ${text}, ${mark}))
    where post_id in (select id from posts where discussion_id = ${discussionId})`.execute(db);
}
