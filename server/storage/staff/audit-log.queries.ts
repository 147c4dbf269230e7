import type { Insertable, Selectable } from 'kysely';
import type { Db } from '../database';
import type { Schema } from '../schema';

export async function insertAuditEntry(db: Db, entry: Insertable<Schema['auditLog']>): Promise<number> {
  return (await db.insertInto('auditLog').values(entry).returning('id').executeTakeFirstOrThrow()).id;
}

export async function setAuditStatus(db: Db, id: number, status: number): Promise<void> {
  await db.updateTable('auditLog').set({ status }).where('id', '=', id).execute();
}

export function selectAuditEntries(
  db: Db,
  beforeId: number | undefined,
  limit: number,
): Promise<Selectable<Schema['auditLog']>[]> {
  const newestFirst = db.selectFrom('auditLog').selectAll().orderBy('id', 'desc').limit(limit);
  return (beforeId === undefined ? newestFirst : newestFirst.where('id', '<', beforeId)).execute();
}
