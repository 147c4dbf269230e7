import type { Insertable, Selectable, Updateable } from 'kysely';
import { jsonb, type Db } from '../database';
import type { Schema } from '../schema';

export type MemberRow = Selectable<Schema['staffMembers']>;

/** Undefined when a present member has the name or the address. */
export function insertMember(
  db: Db,
  member: Insertable<Schema['staffMembers']>,
): Promise<MemberRow | undefined> {
  return db
    .insertInto('staffMembers')
    .values(member)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function selectMembers(db: Db): Promise<MemberRow[]> {
  return db.selectFrom('staffMembers').selectAll().orderBy('name').orderBy('id').execute();
}

/** Finds no one who was removed. In a transaction, the row stays as it is until the end. */
export function lockMember<Column extends 'id' | 'email' | 'invitationHash'>(
  db: Db,
  column: Column,
  value: NonNullable<MemberRow[Column]>,
): Promise<MemberRow | undefined> {
  return db
    .selectFrom('staffMembers')
    .selectAll()
    .where((eb) => eb.and({ [column]: value }))
    .where('removedAt', 'is', null)
    .forUpdate()
    .executeTakeFirst();
}

export function updateMember(
  db: Db,
  id: number,
  { recoveryHashes, ...changes }: Updateable<Schema['staffMembers']>,
): Promise<MemberRow> {
  return db
    .updateTable('staffMembers')
    .set({ ...changes, recoveryHashes: recoveryHashes && jsonb(recoveryHashes) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function insertStaffSession(db: Db, session: Schema['staffSessions']): Promise<void> {
  await db.insertInto('staffSessions').values(session).execute();
}

export function findSessionMember(db: Db, tokenHash: string, now: Date): Promise<MemberRow | undefined> {
  return db
    .selectFrom('staffSessions')
    .innerJoin('staffMembers', 'staffMembers.id', 'memberId')
    .selectAll('staffMembers')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function deleteStaffSession(db: Db, tokenHash: string): Promise<void> {
  await db.deleteFrom('staffSessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteStaffSessions(db: Db, memberId: number, keptHash = ''): Promise<void> {
  await db
    .deleteFrom('staffSessions')
    .where('memberId', '=', memberId)
    .where('tokenHash', '!=', keptHash)
    .execute();
}
