import type { Db } from '../database';

export async function saveResetCode(
  db: Db,
  personId: number,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  await db
    .insertInto('passwordResets')
    .values({ personId, codeHash, expiresAt })
    .onConflict((conflict) => conflict.column('personId').doUpdateSet({ codeHash, expiresAt, attempts: 0 }))
    .execute();
}

/** Spends one attempt and gives the hash to check, unless the code has expired or has none left. */
export async function spendResetAttempt(
  db: Db,
  personId: number,
  now: Date,
  maxAttempts: number,
): Promise<string | undefined> {
  const row = await db
    .updateTable('passwordResets')
    .set((eb) => ({ attempts: eb('attempts', '+', 1) }))
    .where('personId', '=', personId)
    .where('expiresAt', '>', now)
    .where('attempts', '<', maxAttempts)
    .returning('codeHash')
    .executeTakeFirst();
  return row?.codeHash;
}

export async function returnResetAttempt(db: Db, personId: number, codeHash: string): Promise<void> {
  await db
    .updateTable('passwordResets')
    .set((eb) => ({ attempts: eb('attempts', '-', 1) }))
    .where('personId', '=', personId)
    .where('codeHash', '=', codeHash)
    .execute();
}

/** Gives the hash of the code that was deleted, if there was one. */
export async function deleteResetCode(db: Db, personId: number): Promise<string | undefined> {
  const row = await db
    .deleteFrom('passwordResets')
    .where('personId', '=', personId)
    .returning('codeHash')
    .executeTakeFirst();
  return row?.codeHash;
}
