import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type ReversalRow = Selectable<Schema['reversals']>;
export type NewReversal = Insertable<Schema['reversals']>;
export type ReversalChanges = Updateable<Schema['reversals']>;

/** Oldest first. */
export function selectReversals(db: Db, paymentId: number): Promise<ReversalRow[]> {
  return db.selectFrom('reversals').selectAll().where('paymentId', '=', paymentId).orderBy('id').execute();
}

export async function selectReversalsByProviderId(db: Db, ids: string[]): Promise<ReversalRow[]> {
  return ids.length > 0
    ? db.selectFrom('reversals').selectAll().where('providerId', 'in', ids).execute()
    : [];
}

export function findReversalByKey(db: Db, attemptKey: string): Promise<ReversalRow | undefined> {
  return db.selectFrom('reversals').selectAll().where('attemptKey', '=', attemptKey).executeTakeFirst();
}

export function insertReversal(trx: Db, reversal: NewReversal): Promise<ReversalRow> {
  return trx.insertInto('reversals').values(reversal).returningAll().executeTakeFirstOrThrow();
}

export function updateReversal(db: Db, id: number, changes: ReversalChanges): Promise<ReversalRow> {
  return db
    .updateTable('reversals')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function readLastScan(db: Db): Promise<Date | null> {
  return (await db.selectFrom('reversalScans').select('scannedAt').executeTakeFirstOrThrow()).scannedAt;
}

export async function updateLastScan(db: Db, scannedAt: Date): Promise<void> {
  await db.updateTable('reversalScans').set({ scannedAt }).execute();
}
