import { sql, type Selectable } from 'kysely';
import type { AccountState, Role } from '../../../src/shared/contract/accounts';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type MembershipRow = Selectable<Schema['memberships']>;

interface Placed {
  role: Role;
  connectionId: number | null;
}
export type AccountOfPerson = Placed & { accountId: number; name: string; state: AccountState };
export type PersonInAccount = Placed & { personId: number; name: string; email: string | null };

/** An import may have moved the line to another account since. */
const OWN_LINE = sql<number | null>`(select c.id from connections c
  where c.id = memberships.connection_id and c.account_id = memberships.account_id)`.as('connectionId');

/** The person's own account comes first. */
export function selectAccountsOf(db: Db, personId: number): Promise<AccountOfPerson[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('accounts', 'accounts.id', 'memberships.accountId')
    .select(['accountId', 'name', 'state', 'role', OWN_LINE])
    .where('personId', '=', personId)
    .orderBy(sql`role <> 'owner'`)
    .orderBy('accountId')
    .execute();
}

export function selectPeopleIn(db: Db, accountId: number): Promise<PersonInAccount[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('people', 'people.id', 'memberships.personId')
    .select(['personId', 'name', 'email', 'role', OWN_LINE])
    .where('accountId', '=', accountId)
    .orderBy('personId')
    .execute();
}

/** False when the person is in the account already. */
export async function insertMembership(db: Db, membership: MembershipRow): Promise<boolean> {
  const added = await db
    .insertInto('memberships')
    .values(membership)
    .onConflict((conflict) => conflict.doNothing())
    .returning('personId')
    .executeTakeFirst();
  return added !== undefined;
}

/** Neither this nor `deleteMembership` touches an owner's. */
export async function updateMembership(
  db: Db,
  { personId, accountId, ...place }: MembershipRow,
): Promise<boolean> {
  const result = await db
    .updateTable('memberships')
    .set(place)
    .where('personId', '=', personId)
    .where('accountId', '=', accountId)
    .where('role', '!=', 'owner')
    .executeTakeFirst();
  return result.numUpdatedRows > 0;
}

export async function deleteMembership(db: Db, accountId: number, personId: number): Promise<boolean> {
  const result = await db
    .deleteFrom('memberships')
    .where('personId', '=', personId)
    .where('accountId', '=', accountId)
    .where('role', '!=', 'owner')
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}
