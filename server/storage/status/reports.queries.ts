import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { ReportState } from '../../../src/shared/contract/status';
import { jsonb, type Db } from '../database';
import type { Schema } from '../schema';

export type ReportRow = Selectable<Schema['reports']> & { username: string };

function reports(db: Db): SelectQueryBuilder<Schema, 'reports' | 'accounts', ReportRow> {
  return db
    .selectFrom('reports')
    .innerJoin('accounts', 'accounts.id', 'reports.accountId')
    .selectAll('reports')
    .select('accounts.username');
}

/** False when this write has already made its report. */
export async function insertReport(
  db: Db,
  report: Pick<ReportRow, 'writeId' | 'accountId' | 'personId' | 'subject' | 'description' | 'createdAt'>,
): Promise<boolean> {
  const row = await db
    .insertInto('reports')
    .values({ ...report, subject: jsonb(report.subject), updatedAt: report.createdAt })
    .onConflict((conflict) => conflict.column('writeId').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export function findReportFromWrite(db: Db, writeId: string): Promise<ReportRow | undefined> {
  return reports(db).where('writeId', '=', writeId).executeTakeFirst();
}

export function findReport(db: Db, id: number): Promise<ReportRow | undefined> {
  return reports(db).where('reports.id', '=', id).executeTakeFirst();
}

export function lockReport(db: Db, id: number): Promise<ReportRow | undefined> {
  return reports(db).where('reports.id', '=', id).forNoKeyUpdate('reports').executeTakeFirst();
}

export async function updateReport(
  db: Db,
  { id, state, replies, updatedAt }: Pick<ReportRow, 'id' | 'state' | 'replies' | 'updatedAt'>,
): Promise<void> {
  await db
    .updateTable('reports')
    .set({ state, replies: jsonb(replies), updatedAt })
    .where('id', '=', id)
    .execute();
}

export function selectReports(
  db: Db,
  filter: { accountId?: number; personId?: number; state?: ReportState; beforeId?: number; limit: number },
): Promise<ReportRow[]> {
  let query = reports(db).orderBy('reports.id', 'desc').limit(filter.limit);
  if (filter.personId !== undefined) query = query.where('personId', '=', filter.personId);
  if (filter.accountId !== undefined) query = query.where('accountId', '=', filter.accountId);
  if (filter.state) query = query.where('reports.state', '=', filter.state);
  if (filter.beforeId !== undefined) query = query.where('reports.id', '<', filter.beforeId);
  return query.execute();
}
