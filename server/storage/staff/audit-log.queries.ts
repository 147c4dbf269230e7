import { sql, type Insertable, type RawBuilder, type Selectable } from 'kysely';
import type { Db } from '../database';
import type { Schema } from '../schema';

/** What a request names, from which the account that it concerns follows. */
export type AuditSubject = { username: string } | { table: AccountTable; id: number };
export type AccountTable = 'bills' | 'payments' | 'orders' | 'reports';

export type AuditRow = Selectable<Schema['auditLog']> & { username: string | null };

export interface AuditFilter {
  memberId?: number | undefined;
  username?: string | undefined;
  writesOnly?: boolean;
  beforeId?: number | undefined;
}

function accountOf(subject: AuditSubject): RawBuilder<number> {
  return 'username' in subject
    ? sql`(select id from accounts where username = ${subject.username})`
    : sql`(select account_id from ${sql.id(subject.table)} where id = ${subject.id})`;
}

export async function insertAuditEntry(
  db: Db,
  entry: Insertable<Schema['auditLog']>,
  subject?: AuditSubject,
): Promise<number> {
  const values = { ...entry, accountId: subject && accountOf(subject) };
  return (await db.insertInto('auditLog').values(values).returning('id').executeTakeFirstOrThrow()).id;
}

export async function setAuditStatus(db: Db, id: number, status: number): Promise<void> {
  await db.updateTable('auditLog').set({ status }).where('id', '=', id).execute();
}

export function selectAuditEntries(db: Db, filter: AuditFilter, limit: number): Promise<AuditRow[]> {
  const { memberId, username, writesOnly, beforeId } = filter;
  let query = db
    .selectFrom('auditLog')
    .leftJoin('accounts', 'accounts.id', 'auditLog.accountId')
    .selectAll('auditLog')
    .select('accounts.username');
  if (memberId !== undefined) query = query.where('memberId', '=', memberId);
  if (username !== undefined) query = query.where('auditLog.accountId', '=', accountOf({ username }));
  if (writesOnly) query = query.where('method', 'not in', ['GET', 'HEAD']);
  if (beforeId !== undefined) query = query.where('auditLog.id', '<', beforeId);
  return query.orderBy('auditLog.id', 'desc').limit(limit).execute();
}
