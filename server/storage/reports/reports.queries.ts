import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { Report, ReportState } from '../../../src/shared/contract/reports';
import { jsonb, type Db } from '../database';
import type { Schema } from '../schema';

export type ReportRow = Selectable<Schema['reports']>;

/** Whose reports a customer's request may reach. */
export interface Reader {
  accountId: number;
  personId: number;
  /** A member reads only what they began, and nothing about a bill. */
  isMember: boolean;
}

export interface ListedReport extends ReportRow {
  username: string;
  name: string;
  writtenBy: string;
  replies: Report['replies'];
  /** The other side's messages. */
  unread: number;
}

type Query = SelectQueryBuilder<Schema, 'reports' | 'accounts' | 'people', ListedReport>;

export const IS_OPEN = sql<boolean>`reports.state in ('received', 'in-progress')`;
const QUEUE_POSITION = sql<Date>`coalesce(reports.waiting_since, 'infinity')`;

const REPLIES = sql<Report['replies']>`(
  select coalesce(jsonb_agg(jsonb_build_object(
    'body', body, 'at', to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')) order by id), '[]')
  from report_messages where report_id = reports.id and person_id is null)`;

/** Without a reader, as staff see them. Someone who has never written in a conversation has nothing unread in it. */
function listed(db: Db, reader?: Reader): Query {
  const unread = reader
    ? sql<number>`(select count(*) from report_messages m where report_id = reports.id and person_id is null and m.id > (
        select message_id from report_reads where report_id = reports.id and person_id = ${reader.personId}
        union all select 0 where reports.person_id = ${reader.personId} order by 1 desc limit 1))`
    : sql<number>`(select count(*) + (reports.staff_read_up_to is null and ${IS_OPEN})::int from report_messages m
        where report_id = reports.id and person_id is not null and m.id > coalesce(reports.staff_read_up_to, 0))`;
  const query = db
    .selectFrom('reports')
    .innerJoin('accounts', 'accounts.id', 'reports.accountId')
    .innerJoin('people', 'people.id', 'reports.personId')
    .selectAll('reports')
    .select([
      'accounts.username',
      'accounts.name',
      'people.username as writtenBy',
      REPLIES.as('replies'),
      unread.as('unread'),
    ]);
  if (!reader) return query;
  const ofAccount = query.where('reports.accountId', '=', reader.accountId);
  return reader.isMember
    ? ofAccount.where('reports.personId', '=', reader.personId).where(sql`subject->>'kind'`, '<>', 'bill')
    : ofAccount;
}

/** Undefined when this write has already made its report. */
export async function insertReport(
  db: Db,
  report: Insertable<Schema['reports']>,
): Promise<number | undefined> {
  const row = await db
    .insertInto('reports')
    .values({ ...report, subject: jsonb(report.subject) })
    .onConflict((conflict) => conflict.column('writeId').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

export function findReportFromWrite(
  db: Db,
  writeId: string,
  reader?: Reader,
): Promise<ListedReport | undefined> {
  return listed(db, reader).where('writeId', '=', writeId).executeTakeFirst();
}

export function findReport(db: Db, id: number, reader?: Reader): Promise<ListedReport | undefined> {
  return listed(db, reader).where('reports.id', '=', id).executeTakeFirst();
}

/** Every write to a conversation takes this lock first, so its messages' ids rise in the order of their commits. */
export function lockReport(trx: Db, id: number): Promise<ReportRow | undefined> {
  return trx.selectFrom('reports').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}

export async function updateReport(
  db: Db,
  id: number,
  change: Omit<Updateable<Schema['reports']>, 'subject'>,
): Promise<void> {
  await db.updateTable('reports').set(change).where('id', '=', id).execute();
}

export function selectReportsOf(
  db: Db,
  reader: Reader,
  { all, beforeId, limit }: { all: boolean; beforeId: number | undefined; limit: number },
): Promise<ListedReport[]> {
  let query = listed(db, reader).orderBy('reports.id', 'desc').limit(limit);
  if (!all) query = query.where(sql`subject->>'kind'`, '<>', 'other');
  if (beforeId !== undefined) query = query.where('reports.id', '<', beforeId);
  return query.execute();
}

export interface StaffFilter {
  state?: ReportState | undefined;
  /** Null for those that have none. */
  assignee?: string | null | undefined;
  username?: string | undefined;
  noticeId?: string | undefined;
}

function filtered(db: Db, { state, assignee, username, noticeId }: StaffFilter): Query {
  let query = listed(db);
  if (state) query = query.where('reports.state', '=', state);
  if (assignee !== undefined) query = query.where('assignee', assignee === null ? 'is' : '=', assignee);
  if (username !== undefined) query = query.where('accounts.username', '=', username);
  if (noticeId !== undefined) query = query.where('noticeId', '=', noticeId);
  return query;
}

export function selectNewestReports(
  db: Db,
  filter: StaffFilter,
  { beforeId, limit }: { beforeId: number | undefined; limit: number },
): Promise<ListedReport[]> {
  const query = filtered(db, filter).orderBy('reports.id', 'desc').limit(limit);
  return (beforeId === undefined ? query : query.where('reports.id', '<', beforeId)).execute();
}

/** Open reports: first those that wait for staff, by how long, and unless `onlyWaiting` then the rest. */
export function selectQueue(
  db: Db,
  filter: StaffFilter,
  page: { onlyWaiting: boolean; after: [string | null, number] | undefined; limit: number },
): Promise<ListedReport[]> {
  let query = filtered(db, filter)
    .where(IS_OPEN)
    .orderBy(QUEUE_POSITION)
    .orderBy('reports.id')
    .limit(page.limit);
  if (page.onlyWaiting) query = query.where('waitingSince', 'is not', null);
  if (page.after) {
    const [since, id] = page.after;
    query = query.where(
      sql<boolean>`(${QUEUE_POSITION}, reports.id) > (${since ?? 'infinity'}::text::timestamptz, ${id})`,
    );
  }
  return query.execute();
}

/** Gives the ids of those that exist. */
export async function linkReports(trx: Db, ids: readonly number[], noticeId: string): Promise<number[]> {
  const linked = sql<{
    id: number;
  }>`update reports set notice_id = ${noticeId} where id = any (${ids}::bigint[]) returning id`;
  return (await linked.execute(trx)).rows.map(({ id }) => id);
}

export async function lockOpenReportsOfNotice(
  trx: Db,
  noticeId: string,
  limit: number,
): Promise<ReportRow[]> {
  return trx
    .selectFrom('reports')
    .selectAll()
    .where('noticeId', '=', noticeId)
    .where(IS_OPEN)
    .orderBy('id')
    .limit(limit)
    .forNoKeyUpdate()
    .execute();
}
