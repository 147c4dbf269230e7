import type { Db } from '../database';

/** False while another request holds the path. A claim from before `abandonedBefore` is taken over. */
export async function claimEdit(db: Db, path: string, now: Date, abandonedBefore: Date): Promise<boolean> {
  const row = await db
    .insertInto('editClaims')
    .values({ path, claimedAt: now })
    .onConflict((conflict) =>
      conflict
        .column('path')
        .doUpdateSet({ claimedAt: now })
        .where('editClaims.claimedAt', '<', abandonedBefore),
    )
    .returning('path')
    .executeTakeFirst();
  return row !== undefined;
}

export async function releaseEdit(db: Db, path: string): Promise<void> {
  await db.deleteFrom('editClaims').where('path', '=', path).execute();
}
