import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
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

export async function deleteSession(db: Db, personId: number, id: number): Promise<boolean> {
  const result = await db
    .deleteFrom('sessions')
    .where('personId', '=', personId)
    .where('id', '=', id)
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}

export async function deleteSessionByHash(db: Db, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteSessionsExcept(db: Db, personId: number, keptId = 0): Promise<void> {
  await db.deleteFrom('sessions').where('personId', '=', personId).where('id', '!=', keptId).execute();
}

export async function deleteAllSessions(db: Db): Promise<number> {
  return Number((await db.deleteFrom('sessions').executeTakeFirst()).numDeletedRows);
}

export async function deleteReplacedSession(db: Db, personId: number, tokenHash: string): Promise<boolean> {
  const result = await db
    .deleteFrom('sessions')
    .where('personId', '=', personId)
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}

export async function keepNewestSessions(db: Db, personId: number, count: number): Promise<void> {
  const surplus = db
    .selectFrom('sessions')
    .select('id')
    .where('personId', '=', personId)
    .orderBy('lastSeenAt', 'desc')
    .orderBy('id', 'desc')
    .offset(count);
  await db.deleteFrom('sessions').where('id', 'in', surplus).execute();
}

export function findSession(db: Db, id: number): Promise<SessionRow | undefined> {
  return db.selectFrom('sessions').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function findOpenedBy(
  db: Db,
  personId: number,
  attemptHash: string,
  since: Date,
): Promise<number | undefined> {
  const session = await db
    .selectFrom('sessions')
    .select('id')
    .where('personId', '=', personId)
    .where('attemptHash', '=', attemptHash)
    .where('createdAt', '>', since)
    .executeTakeFirst();
  return session?.id;
}

/** Undefined when the session has ended. */
export function updateSession(
  db: Db,
  id: number,
  changes: Updateable<Schema['sessions']>,
): Promise<SessionRow | undefined> {
  return db.updateTable('sessions').set(changes).where('id', '=', id).returningAll().executeTakeFirst();
}
