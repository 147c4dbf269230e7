import { sql, type Insertable, type Selectable } from 'kysely';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type InvitationRow = Selectable<Schema['invitations']>;

export function insertInvitation(
  db: Db,
  invitation: Insertable<Schema['invitations']>,
): Promise<InvitationRow> {
  return db.insertInto('invitations').values(invitation).returningAll().executeTakeFirstOrThrow();
}

export function selectOpenInvitations(db: Db, accountId: number, now: Date): Promise<InvitationRow[]> {
  return db
    .selectFrom('invitations')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('personId', 'is', null)
    .where('expiresAt', '>', now)
    .orderBy('id')
    .execute();
}

/** Also one that was accepted, so that its person may repeat that. */
export function findInvitation(db: Db, codeHash: string, now: Date): Promise<InvitationRow | undefined> {
  return db
    .selectFrom('invitations')
    .selectAll()
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

/** False when it was accepted or withdrawn meanwhile. */
export async function markAccepted(trx: Db, id: number, personId: number): Promise<boolean> {
  const result = await trx
    .updateTable('invitations')
    .set({ personId })
    .where('id', '=', id)
    .where('personId', 'is', null)
    .executeTakeFirst();
  return result.numUpdatedRows > 0;
}

export async function deleteOpenInvitation(db: Db, accountId: number, id: number): Promise<boolean> {
  const result = await db
    .deleteFrom('invitations')
    .where('accountId', '=', accountId)
    .where('id', '=', id)
    .where('personId', 'is', null)
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}

export async function deleteEarlierInvitations(
  db: Db,
  { id, accountId, email }: InvitationRow,
): Promise<void> {
  await db
    .deleteFrom('invitations')
    .where('accountId', '=', accountId)
    .where(sql`lower(email)`, '=', sql`lower(${email})`)
    .where('id', '<', id)
    .execute();
}
