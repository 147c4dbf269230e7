import type { Selectable } from 'kysely';
import type { Db } from './database';
import type { Schema } from './schema';

export type WriteRow = Selectable<Schema['idempotentWrites']>;

/** True when the write is new, or when an unfinished claim on it is older than `abandonedBefore`. */
export async function claimWrite(
  db: Db,
  write: Pick<WriteRow, 'id' | 'personId' | 'fingerprint' | 'claimedAt'>,
  abandonedBefore: Date,
): Promise<boolean> {
  const row = await db
    .insertInto('idempotentWrites')
    .values(write)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ claimedAt: write.claimedAt })
        .where('idempotentWrites.status', 'is', null)
        .where('idempotentWrites.fingerprint', '=', write.fingerprint)
        .where('idempotentWrites.claimedAt', '<', abandonedBefore),
    )
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export function findWrite(db: Db, id: string): Promise<WriteRow | undefined> {
  return db.selectFrom('idempotentWrites').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function saveWriteReply(db: Db, id: string, status: number, body: string | null): Promise<void> {
  await db.updateTable('idempotentWrites').set({ status, body }).where('id', '=', id).execute();
}

export async function deleteWrite(db: Db, id: string): Promise<void> {
  await db.deleteFrom('idempotentWrites').where('id', '=', id).execute();
}
