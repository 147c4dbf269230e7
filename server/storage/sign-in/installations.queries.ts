import type { Db } from '../database';

const MOST_KEPT = 50;

/** Notes a sign-in on this installation. True when the person has signed in on it before. */
export async function noteInstallation(
  trx: Db,
  personId: number,
  installationHash: string,
  signedInAt: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await trx
    .updateTable('knownInstallations')
    .set({ signedInAt })
    .where('personId', '=', personId)
    .where('installationHash', '=', installationHash)
    .executeTakeFirst();
  if (numUpdatedRows > 0) return true;
  await trx
    .insertInto('knownInstallations')
    .values({ personId, installationHash, signedInAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const surplus = trx
    .selectFrom('knownInstallations')
    .select('installationHash')
    .where('personId', '=', personId)
    .orderBy('signedInAt', 'desc')
    .offset(MOST_KEPT);
  await trx
    .deleteFrom('knownInstallations')
    .where('personId', '=', personId)
    .where('installationHash', 'in', surplus)
    .execute();
  return false;
}
