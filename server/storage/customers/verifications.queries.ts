import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type VerificationRow = Selectable<Schema['verifications']>;

/** The new one ends any that waits, so the customer never has two prompts to choose from. */
export async function insertVerification(
  trx: Db,
  verification: Insertable<Schema['verifications']>,
): Promise<VerificationRow> {
  await trx
    .updateTable('verifications')
    .set({ expiresAt: verification.createdAt })
    .where('accountId', '=', verification.accountId)
    .where('state', '=', 'waiting')
    .where('expiresAt', '>', verification.createdAt)
    .execute();
  return trx.insertInto('verifications').values(verification).returningAll().executeTakeFirstOrThrow();
}

export function findLatestVerification(
  db: Db,
  filter: Pick<VerificationRow, 'accountId'> & Partial<Pick<VerificationRow, 'staffName' | 'memberId'>>,
): Promise<VerificationRow | undefined> {
  return db
    .selectFrom('verifications')
    .selectAll()
    .where((eb) => eb.and(filter))
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function lockVerification(
  trx: Db,
  accountId: number,
  id: number,
): Promise<VerificationRow | undefined> {
  return trx
    .selectFrom('verifications')
    .selectAll()
    .where('id', '=', id)
    .where('accountId', '=', accountId)
    .forUpdate()
    .executeTakeFirst();
}

export function updateVerification(
  trx: Db,
  id: number,
  changes: Updateable<Schema['verifications']>,
): Promise<VerificationRow> {
  return trx
    .updateTable('verifications')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
