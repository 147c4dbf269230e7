import type { Selectable } from 'kysely';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type MemberRow = Selectable<Schema['forumMembers']>;

export function findMember(db: Db, by: 'id' | 'personId', id: number): Promise<MemberRow | undefined> {
  return db.selectFrom('forumMembers').selectAll().where(by, '=', id).executeTakeFirst();
}

/** Undefined when another member has the nickname. */
export async function saveMember(
  db: Db,
  member: Pick<MemberRow, 'personId' | 'nickname' | 'nicknameKey' | 'termsAcceptedAt'>,
): Promise<MemberRow | undefined> {
  try {
    return await db
      .insertInto('forumMembers')
      .values(member)
      .onConflict((conflict) => conflict.column('personId').doUpdateSet(member))
      .returningAll()
      .executeTakeFirstOrThrow();
  } catch (error) {
    if ((error as { constraint?: string }).constraint === 'forum_nickname_taken') return undefined;
    throw error;
  }
}

export function setBan(
  db: Db,
  id: number,
  ban: Pick<MemberRow, 'banReason' | 'bannedUntil'>,
): Promise<MemberRow | undefined> {
  return db.updateTable('forumMembers').set(ban).where('id', '=', id).returningAll().executeTakeFirst();
}

export function selectBlocked(db: Db, personId: number): Promise<Pick<MemberRow, 'id' | 'nickname'>[]> {
  return db
    .selectFrom('forumBlocks')
    .innerJoin('forumMembers', 'forumMembers.id', 'forumBlocks.memberId')
    .select(['id', 'nickname'])
    .where('forumBlocks.personId', '=', personId)
    .orderBy('nicknameKey')
    .execute();
}

export async function insertBlock(db: Db, personId: number, memberId: number): Promise<void> {
  await db
    .insertInto('forumBlocks')
    .values({ personId, memberId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(db: Db, personId: number, memberId: number): Promise<void> {
  await db
    .deleteFrom('forumBlocks')
    .where('personId', '=', personId)
    .where('memberId', '=', memberId)
    .execute();
}
