import { sql, type Insertable, type Selectable } from 'kysely';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type SessionRow = Selectable<Schema['sessions']>;

export async function insertSession(db: Db, session: Insertable<Schema['sessions']>): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

export function findSessions(db: Db, tokenHashes: readonly string[]): Promise<SessionRow[]> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('tokenHash', '=', sql<string>`any(${tokenHashes})`)
    .execute();
}

export function listLiveSessions(db: Db, customerId: number, now: Date): Promise<SessionRow[]> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('customerId', '=', customerId)
    .where('expiresAt', '>', now)
    .orderBy('lastSeenAt', 'desc')
    .execute();
}

export async function extendSession(db: Db, id: number, lastSeenAt: Date, expiresAt: Date): Promise<void> {
  await db.updateTable('sessions').set({ lastSeenAt, expiresAt }).where('id', '=', id).execute();
}

export async function deleteSession(db: Db, customerId: number, id: number): Promise<boolean> {
  const result = await db
    .deleteFrom('sessions')
    .where('customerId', '=', customerId)
    .where('id', '=', id)
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}

export async function deleteSessionsExcept(db: Db, customerId: number, keptId = 0): Promise<void> {
  await db.deleteFrom('sessions').where('customerId', '=', customerId).where('id', '!=', keptId).execute();
}

export async function deleteAllSessions(db: Db): Promise<number> {
  return Number((await db.deleteFrom('sessions').executeTakeFirst()).numDeletedRows);
}

/** Deletes the customer's session with `replacedHash`, and those beyond the newest `count`. */
export async function keepNewestSessions(
  db: Db,
  customerId: number,
  count: number,
  replacedHash = '',
): Promise<void> {
  const surplus = db
    .selectFrom('sessions')
    .select('id')
    .where('customerId', '=', customerId)
    .where('tokenHash', '!=', replacedHash)
    .orderBy('lastSeenAt', 'desc')
    .orderBy('id', 'desc')
    .offset(count);
  await db
    .deleteFrom('sessions')
    .where('customerId', '=', customerId)
    .where((eb) => eb.or([eb('id', 'in', surplus), eb('tokenHash', '=', replacedHash)]))
    .execute();
}
