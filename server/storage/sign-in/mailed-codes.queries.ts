import type { Selectable } from 'kysely';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type CodeTable = 'passwordResets' | 'emailChanges';
export type MailedCodeRow = Selectable<Schema[CodeTable]>;

export function findCode(db: Db, table: CodeTable, personId: number): Promise<MailedCodeRow | undefined> {
  return db.selectFrom(table).selectAll().where('personId', '=', personId).executeTakeFirst();
}

/** A person has one code of a kind at a time. */
export async function saveCode(db: Db, table: CodeTable, code: MailedCodeRow): Promise<void> {
  await db
    .insertInto(table)
    .values(code)
    .onConflict((conflict) => conflict.column('personId').doUpdateSet(code))
    .execute();
}

/** Puts the earlier code back, unless something else has replaced or ended the failed one meanwhile. */
export async function withdrawCode(
  db: Db,
  table: CodeTable,
  failed: MailedCodeRow,
  earlier: MailedCodeRow | undefined,
): Promise<void> {
  if (!earlier) {
    await deleteCode(db, table, failed.personId, failed.codeHash);
    return;
  }
  await db
    .updateTable(table)
    .set(earlier)
    .where('personId', '=', failed.personId)
    .where('codeHash', '=', failed.codeHash)
    .execute();
}

/** Spends one attempt and gives the code to check, unless it has expired or has none left. */
export function spendAttempt(
  db: Db,
  table: CodeTable,
  personId: number,
  now: Date,
  maxAttempts: number,
): Promise<MailedCodeRow | undefined> {
  return db
    .updateTable(table)
    .set((eb) => ({ attempts: eb('attempts', '+', 1) }))
    .where('personId', '=', personId)
    .where('expiresAt', '>', now)
    .where('attempts', '<', maxAttempts)
    .returningAll()
    .executeTakeFirst();
}

export async function returnAttempt(db: Db, table: CodeTable, code: MailedCodeRow): Promise<void> {
  await db
    .updateTable(table)
    .set((eb) => ({ attempts: eb('attempts', '-', 1) }))
    .where('personId', '=', code.personId)
    .where('codeHash', '=', code.codeHash)
    .execute();
}

/** Deletes the person's code, or only one with this hash. False when there was none. */
export async function deleteCode(
  db: Db,
  table: CodeTable,
  personId: number,
  codeHash?: string,
): Promise<boolean> {
  let query = db.deleteFrom(table).where('personId', '=', personId);
  if (codeHash) query = query.where('codeHash', '=', codeHash);
  return (await query.executeTakeFirst()).numDeletedRows > 0;
}
