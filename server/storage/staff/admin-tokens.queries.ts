import type { Selectable } from 'kysely';
import { jsonb, type Db } from '../database';
import type { Schema } from '../schema';

export type AdminTokenRow = Selectable<Schema['adminTokens']>;

/** False when the name is taken. A revoked token keeps its name, so the audit log stays unambiguous. */
export async function insertAdminToken(db: Db, token: AdminTokenRow): Promise<boolean> {
  const row = await db
    .insertInto('adminTokens')
    .values({ ...token, scopes: jsonb(token.scopes) })
    .onConflict((conflict) => conflict.column('name').doNothing())
    .returning('name')
    .executeTakeFirst();
  return row !== undefined;
}

export function findLiveAdminToken(db: Db, tokenHash: string, now: Date): Promise<AdminTokenRow | undefined> {
  return db
    .selectFrom('adminTokens')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('revokedAt', 'is', null)
    .where((eb) => eb.or([eb('expiresAt', 'is', null), eb('expiresAt', '>', now)]))
    .executeTakeFirst();
}

export function selectAdminTokens(db: Db): Promise<AdminTokenRow[]> {
  return db.selectFrom('adminTokens').selectAll().orderBy('name').execute();
}

export function markAdminTokenRevoked(db: Db, name: string, now: Date): Promise<AdminTokenRow | undefined> {
  return db
    .updateTable('adminTokens')
    .set((eb) => ({ revokedAt: eb.fn.coalesce('revokedAt', eb.val(now)) }))
    .where('name', '=', name)
    .returningAll()
    .executeTakeFirst();
}
