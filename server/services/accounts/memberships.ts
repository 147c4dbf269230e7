import type { Membership } from '../../../src/shared/contract/accounts';
import type { MembershipRow } from '../../storage/accounts/memberships.queries';

export function toMembership({ accountId, name, state, role, connectionId }: MembershipRow): Membership {
  return { id: String(accountId), name, state, role, connectionId: connectionId?.toString() };
}
