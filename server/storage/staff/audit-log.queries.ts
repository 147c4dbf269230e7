import { sql, type Insertable, type RawBuilder, type Selectable } from 'kysely';
import type { Db } from '../database';
import type { Schema } from '../schema';

/** What a request can name, from which the account that it concerns follows. */
const NAMED = {
  bill: ['bills', 'id'],
  billNumber: ['bills', 'number'],
  payment: ['payments', 'id'],
  molliePayment: ['payments', 'provider_payment_id'],
  importedPayment: ['imported_payments', 'reference'],
  line: ['connections', 'number'],
  order: ['orders', 'id'],
  report: ['reports', 'id'],
} as const;

export type AuditSubject = { username: string } | { named: keyof typeof NAMED; key: string };

export type AuditRow = Selectable<Schema['auditLog']> & { username: string | null };

export interface AuditFilter {
  memberId?: number | undefined;
  username?: string | undefined;
  writesOnly?: boolean;
  beforeId?: number | undefined;
}

function accountOf(subject: AuditSubject): RawBuilder<number> {
  if ('username' in subject) return sql`(select id from accounts where username = ${subject.username})`;
  const [table, column] = NAMED[subject.named];
  return sql`(select account_id from ${sql.id(table)} where ${sql.id(column)} = ${subject.key} limit 1)`;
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
