import type { Selectable } from 'kysely';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type MemberRow = Selectable<Schema['forumMembers']>;

export function findMember(db: Db, by: 'id' | 'customerId', id: number): Promise<MemberRow | undefined> {
  return db.selectFrom('forumMembers').selectAll().where(by, '=', id).executeTakeFirst();
}

/** Undefined when another member has the nickname. */
export async function saveMember(
  db: Db,
  member: Pick<MemberRow, 'customerId' | 'nickname' | 'nicknameKey' | 'termsAcceptedAt'>,
): Promise<MemberRow | undefined> {
  try {
    return await db
      .insertInto('forumMembers')
      .values(member)
      .onConflict((conflict) => conflict.column('customerId').doUpdateSet(member))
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

export function selectBlocked(db: Db, customerId: number): Promise<Pick<MemberRow, 'id' | 'nickname'>[]> {
  return db
    .selectFrom('forumBlocks')
    .innerJoin('forumMembers', 'forumMembers.id', 'forumBlocks.memberId')
    .select(['id', 'nickname'])
    .where('forumBlocks.customerId', '=', customerId)
    .orderBy('nicknameKey')
    .execute();
}

export async function insertBlock(db: Db, customerId: number, memberId: number): Promise<void> {
  await db
    .insertInto('forumBlocks')
    .values({ customerId, memberId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(db: Db, customerId: number, memberId: number): Promise<void> {
  await db
    .deleteFrom('forumBlocks')
    .where('customerId', '=', customerId)
    .where('memberId', '=', memberId)
    .execute();
}
