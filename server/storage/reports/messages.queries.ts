import { sql, type Insertable, type Selectable } from 'kysely';
import type { Db } from '../database';
import type { Recheck } from '../notifications/writing.queries';
import type { Schema } from '../schema';

export type MessageRow = Selectable<Schema['reportMessages']> & { personName: string | null };
export type NoteRow = Selectable<Schema['reportNotes']>;

export async function insertMessage(trx: Db, message: Insertable<Schema['reportMessages']>): Promise<number> {
  return (await trx.insertInto('reportMessages').values(message).returning('id').executeTakeFirstOrThrow())
    .id;
}

export async function hasMessageFromWrite(db: Db, writeId: string): Promise<boolean> {
  return !!(await db
    .selectFrom('reportMessages')
    .select('id')
    .where('writeId', '=', writeId)
    .executeTakeFirst());
}

/** Of a conversation without a message, `lastId` is that of the report itself: 0. */
export async function measureConversation(
  db: Db,
  reportId: number,
): Promise<{ count: number; lastId: number }> {
  return db
    .selectFrom('reportMessages')
    .select([sql<number>`count(*)`.as('count'), sql<number>`coalesce(max(id), 0)`.as('lastId')])
    .where('reportId', '=', reportId)
    .executeTakeFirstOrThrow();
}

export function selectMessages(db: Db, reportId: number): Promise<MessageRow[]> {
  return db
    .selectFrom('reportMessages')
    .leftJoin('people', 'people.id', 'reportMessages.personId')
    .selectAll('reportMessages')
    .select('people.name as personName')
    .where('reportId', '=', reportId)
    .orderBy('reportMessages.id')
    .execute();
}

export async function insertNote(db: Db, note: Insertable<Schema['reportNotes']>): Promise<void> {
  await db
    .insertInto('reportNotes')
    .values(note)
    .onConflict((conflict) => conflict.column('writeId').doNothing())
    .execute();
}

export function selectNotes(db: Db, reportId: number): Promise<NoteRow[]> {
  return db.selectFrom('reportNotes').selectAll().where('reportId', '=', reportId).orderBy('id').execute();
}

/** A position never moves back, nor past the last message. Only writing makes someone a participant. */
export async function saveReadPosition(
  db: Db,
  reportId: number,
  personId: number,
  upTo: number,
): Promise<void> {
  await sql`
    insert into report_reads (report_id, person_id, message_id)
    select r.id, ${personId}, least(${upTo}, coalesce((select max(id) from report_messages where report_id = r.id), 0))
    from reports r where r.id = ${reportId} and (r.person_id = ${personId}
      or exists (select from report_messages where report_id = r.id and person_id = ${personId}))
    on conflict (report_id, person_id) do update set message_id = greatest(report_reads.message_id, excluded.message_id)
  `.execute(db);
}

export async function saveStaffReadPosition(db: Db, reportId: number, upTo: number): Promise<void> {
  await sql`
    update reports set staff_read_up_to = greatest(staff_read_up_to,
      least(${upTo}, coalesce((select max(id) from report_messages where report_id = reports.id), 0)))
    where id = ${reportId}`.execute(db);
}

export async function readCustomersPosition(db: Db, reportId: number): Promise<number | null> {
  const { upTo } = await db
    .selectFrom('reportReads')
    .select(sql<number | null>`max(message_id)`.as('upTo'))
    .where('reportId', '=', reportId)
    .executeTakeFirstOrThrow();
  return upTo;
}

/** Those who have written in a conversation and may still read it. */
export async function selectParticipants(db: Db, reportId: number): Promise<number[]> {
  const { rows } = await sql<{ personId: number }>`
    select m.person_id from reports r join memberships m on m.account_id = r.account_id
    where r.id = ${reportId}
      and (m.role <> 'member' or (m.person_id = r.person_id and r.subject->>'kind' <> 'bill'))
      and (m.person_id = r.person_id
        or exists (select from report_messages where report_id = r.id and person_id = m.person_id))`.execute(
    db,
  );
  return rows.map(({ personId }) => personId);
}

/** The inbox items about a conversation, once its reader has seen it up to that message. */
export async function markAnswersRead(
  db: Db,
  reportId: number,
  personId: number,
  upTo: number,
  now: Date,
): Promise<void> {
  await sql`
    update notifications set read_at = ${now}
    where person_id = ${personId} and kind in ('report-answered', 'report-resolved') and read_at is null
      and (data->>'reportId')::bigint = ${reportId} and (data->>'messageId')::bigint <= ${upTo}`.execute(db);
}

export const IS_STILL_RESOLVED: Recheck = sql`
  exists (select from reports where id = (n.data->>'reportId')::bigint and state in ('resolved', 'closed'))`;
