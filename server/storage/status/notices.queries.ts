import { sql, type Selectable } from 'kysely';
import { jsonb, type Db } from '../database';
import type { Schema } from '../schema';

export type NoticeRow = Selectable<Schema['notices']>;

const OVER_AT = sql<Date>`coalesce(resolved_at, case when kind = 'planned' then ends_at end, 'infinity')`;

export function findNotice(db: Db, id: string): Promise<NoticeRow | undefined> {
  return db.selectFrom('notices').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

export async function saveNotice(db: Db, notice: NoticeRow): Promise<void> {
  const row = {
    ...notice,
    title: jsonb(notice.title),
    body: notice.body === null ? null : jsonb(notice.body),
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
