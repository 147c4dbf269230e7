import type { Membership } from '../../../src/shared/contract/accounts';
import type { AccountOfPerson } from '../../storage/accounts/memberships.queries';

export function toMembership({ accountId, name, state, role, connectionId }: AccountOfPerson): Membership {
  return { id: String(accountId), name, state, role, connectionId: connectionId?.toString() };
}
