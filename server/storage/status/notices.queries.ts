import { sql, type Selectable } from 'kysely';
import { jsonb, type Db } from '../database';
import { IS_OPEN } from '../reports/reports.queries';
import type { Schema } from '../schema';

export type NoticeRow = Selectable<Schema['notices']>;

const OVER_AT = sql<Date>`coalesce(resolved_at, case when kind = 'planned' then ends_at end, 'infinity')`;

export function findNotice(db: Db, id: string): Promise<NoticeRow | undefined> {
  return db.selectFrom('notices').selectAll().where('id', '=', id).executeTakeFirst();
}

export function lockNotice(db: Db, id: string): Promise<NoticeRow | undefined> {
  return db.selectFrom('notices').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}

export async function saveNotice(db: Db, notice: NoticeRow): Promise<void> {
  const row = {
    ...notice,
    title: jsonb(notice.title),
    body: notice.body === null ? null : jsonb(notice.body),
    reply: notice.reply === null ? null : jsonb(notice.reply),
    services: jsonb(notice.services),
    areas: jsonb(notice.areas),
  };
  await db
    .insertInto('notices')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

/** Those that are not over, or were not yet at `since`; outages before planned work. */
export function selectNotices(db: Db, since: Date): Promise<NoticeRow[]> {
  return db
    .selectFrom('notices')
    .selectAll()
    .where(OVER_AT, '>', since)
    .orderBy('kind')
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
}

export async function deleteNotice(db: Db, id: string): Promise<void> {
  await db.deleteFrom('notices').where('id', '=', id).execute();
}

export async function deleteNoticesOverBefore(db: Db, before: Date): Promise<void> {
  await db.deleteFrom('notices').where(OVER_AT, '<', before).execute();
}

/** Those that have something left to tell, or a linked report left to answer. */
export function selectUnfinishedNotices(db: Db): Promise<NoticeRow[]> {
  return db
    .selectFrom('notices')
    .selectAll()
    .where(
      sql<boolean>`told is distinct from 'over' or exists (select from reports where notice_id = notices.id and ${IS_OPEN})`,
    )
    .execute();
}

export async function insertFollower(db: Db, noticeId: string, personId: number): Promise<void> {
  await db
    .insertInto('noticeFollowers')
    .values({ noticeId, personId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Without a person, all of them. */
export async function deleteFollowers(db: Db, noticeId: string, personId?: number): Promise<void> {
  const all = db.deleteFrom('noticeFollowers').where('noticeId', '=', noticeId);
  await (personId === undefined ? all : all.where('personId', '=', personId)).execute();
}

export async function selectFollowedIds(db: Db, personId: number): Promise<string[]> {
  const rows = await db
    .selectFrom('noticeFollowers')
    .select('noticeId')
    .where('personId', '=', personId)
    .execute();
  return rows.map(({ noticeId }) => noticeId);
}
