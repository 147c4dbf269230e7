import { sql } from 'kysely';
import type { AccountState, Role } from '../../../src/shared/contract/accounts';
import type { Db } from '../database';

export interface MembershipRow {
  accountId: number;
  name: string;
  state: AccountState;
  role: Role;
  connectionId: number | null;
}

/** The person's own account comes first. */
export function selectAccountsOf(db: Db, personId: number): Promise<MembershipRow[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('accounts', 'accounts.id', 'memberships.accountId')
    .select(['accountId', 'name', 'state', 'role', 'connectionId'])
    .where('personId', '=', personId)
    .orderBy(sql`role <> 'owner'`)
    .orderBy('accountId')
    .execute();
}
