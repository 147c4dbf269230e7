import { sql, type Insertable, type Selectable } from 'kysely';
import type { AccountState, Role } from '../../../src/shared/contract/accounts';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type SessionRow = Selectable<Schema['sessions']>;

export async function insertSession(db: Db, session: Insertable<Schema['sessions']>): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

/** A session, once for each account that its person belongs to. One without any has nulls there. */
export interface SessionInAccount extends SessionRow {
  accountId: number | null;
  role: Role | null;
  state: AccountState | null;
  connectionId: number | null;
}

export function findSessions(db: Db, tokenHashes: readonly string[]): Promise<SessionInAccount[]> {
  return db
    .selectFrom('sessions')
    .leftJoin('memberships', 'memberships.personId', 'sessions.personId')
    .leftJoin('accounts', 'accounts.id', 'memberships.accountId')
    .selectAll('sessions')
    .select(['memberships.accountId', 'memberships.role', 'memberships.connectionId', 'accounts.state'])
    .where('tokenHash', '=', sql<string>`any(${tokenHashes})`)
    .orderBy('memberships.accountId')
    .execute();
}

export function listLiveSessions(db: Db, personId: number, now: Date): Promise<SessionRow[]> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('personId', '=', personId)
    .where('expiresAt', '>', now)
    .orderBy('lastSeenAt', 'desc')
    .execute();
}

export async function extendSession(db: Db, id: number, lastSeenAt: Date, expiresAt: Date): Promise<void> {
  await db.updateTable('sessions').set({ lastSeenAt, expiresAt }).where('id', '=', id).execute();
}

export async function deleteSession(db: Db, personId: number, id: number): Promise<boolean> {
  const result = await db
    .deleteFrom('sessions')
    .where('personId', '=', personId)
    .where('id', '=', id)
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}

export async function deleteSessionsExcept(db: Db, personId: number, keptId = 0): Promise<void> {
  await db.deleteFrom('sessions').where('personId', '=', personId).where('id', '!=', keptId).execute();
}

export async function deleteAllSessions(db: Db): Promise<number> {
  return Number((await db.deleteFrom('sessions').executeTakeFirst()).numDeletedRows);
}

/** Deletes the customer's session with `replacedHash`, and those beyond the newest `count`. */
export async function keepNewestSessions(
  db: Db,
  personId: number,
  count: number,
  replacedHash = '',
): Promise<void> {
  const surplus = db
    .selectFrom('sessions')
    .select('id')
    .where('personId', '=', personId)
    .where('tokenHash', '!=', replacedHash)
    .orderBy('lastSeenAt', 'desc')
    .orderBy('id', 'desc')
    .offset(count);
  await db
    .deleteFrom('sessions')
    .where('personId', '=', personId)
    .where((eb) => eb.or([eb('id', 'in', surplus), eb('tokenHash', '=', replacedHash)]))
    .execute();
}
