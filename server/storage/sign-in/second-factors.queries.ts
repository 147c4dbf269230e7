import type { Selectable } from 'kysely';
import { jsonb, type Db } from '../database';
import type { Schema } from '../schema';

export type SecondFactorRow = Selectable<Schema['secondFactors']>;

export function findSecondFactor(db: Db, personId: number): Promise<SecondFactorRow | undefined> {
  return db.selectFrom('secondFactors').selectAll().where('personId', '=', personId).executeTakeFirst();
}

/** Of two transactions with the same code, the second waits here and then finds it spent. */
export function lockSecondFactor(trx: Db, personId: number): Promise<SecondFactorRow | undefined> {
  return trx
    .selectFrom('secondFactors')
    .selectAll()
    .where('personId', '=', personId)
    .forUpdate()
    .executeTakeFirst();
}

/** Replaces a setup that was never finished. False when the customer has one that is on. */
export async function saveSetup(
  db: Db,
  personId: number,
  secret: string,
  recoveryHashes: string[],
): Promise<boolean> {
  const keys = { secret, recoveryHashes: jsonb(recoveryHashes) };
  const row = await db
    .insertInto('secondFactors')
    .values({ personId, lastStep: 0, ...keys })
    .onConflict((conflict) =>
      conflict.column('personId').doUpdateSet(keys).where('secondFactors.enabledAt', 'is', null),
    )
    .returning('personId')
    .executeTakeFirst();
  return row !== undefined;
}

export async function updateSecondFactor(
  trx: Db,
  { personId, recoveryHashes, lastStep, enabledAt }: SecondFactorRow,
): Promise<void> {
  await trx
    .updateTable('secondFactors')
    .set({ recoveryHashes: jsonb(recoveryHashes), lastStep, enabledAt })
    .where('personId', '=', personId)
    .execute();
}

export async function deleteSecondFactor(db: Db, personId: number): Promise<void> {
  await db.deleteFrom('secondFactors').where('personId', '=', personId).execute();
}
