import { sql } from 'kysely';
import type { Db } from '../database';
import { updateReport } from './reports.queries';

/** Puts a write and its withdrawal in turn, whichever comes first. True if it has been withdrawn. */
export async function lockWrite(trx: Db, writeId: string): Promise<boolean> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${writeId}, 0))`.execute(trx);
  return !!(await trx
    .selectFrom('withdrawnWrites')
    .select('writeId')
    .where('writeId', '=', writeId)
    .executeTakeFirst());
}

export async function insertWithdrawal(trx: Db, writeId: string, withdrawnAt: Date): Promise<void> {
  await trx.insertInto('withdrawnWrites').values({ writeId, withdrawnAt }).execute();
}

/** The message that a write made. A report is its own message 0. */
export async function findWritten(
  db: Db,
  writeId: string,
): Promise<{ reportId: number; messageId: number } | undefined> {
  const { rows } = await sql<{ reportId: number; messageId: number }>`
    select id as report_id, 0::bigint as message_id from reports where write_id = ${writeId}
    union all select report_id, id from report_messages where write_id = ${writeId}`.execute(db);
  return rows[0];
}

/** When the message was all that staff had not dealt with, they stop owing an answer, and what it reopened is resolved again. */
export async function deleteWritten(trx: Db, reportId: number, messageId: number): Promise<void> {
  if (messageId === 0) {
    await trx.deleteFrom('reports').where('id', '=', reportId).execute();
    return;
  }
  await trx.deleteFrom('reportMessages').where('id', '=', messageId).execute();
  const { rows } = await sql<{ isResolved: boolean }>`
    update reports set reopened_by = (select min(id) from report_messages where report_id = reports.id and id > ${messageId})
    where id = ${reportId} and reopened_by = ${messageId}
    returning reopened_by is null and state = 'received' as is_resolved`.execute(trx);
  if (rows[0]?.isResolved) {
    await updateReport(trx, reportId, { state: 'resolved', waitingSince: null, answerExpectedBy: null });
    return;
  }
  await sql`
    update reports set waiting_since = null, answer_expected_by = null where id = ${reportId}
      and (select person_id is null from report_messages where report_id = reports.id order by id desc limit 1)
  `.execute(trx);
}

export async function deleteWithdrawalsBefore(db: Db, before: Date): Promise<void> {
  await db.deleteFrom('withdrawnWrites').where('withdrawnAt', '<', before).execute();
}
