import type { Db } from './database';

/** Call it in the transaction that changes public content: every process then drops its cached replies. */
export async function touchContent(db: Db, name: string): Promise<void> {
  await db
    .insertInto('contentVersions')
    .values({ name, version: 1 })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet((eb) => ({ version: eb('contentVersions.version', '+', 1) })),
    )
    .execute();
}

export async function readContentVersions(db: Db): Promise<Map<string, number>> {
  const rows = await db.selectFrom('contentVersions').selectAll().execute();
  return new Map(rows.map(({ name, version }) => [name, version]));
}
