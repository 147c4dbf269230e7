import type { StaffRole } from '../../../src/shared/contract/staff';
import type { Context } from '../plumbing/context';

/** In the operator's currency. Undefined when the role has no ceiling. */
export function refundCeilingOf({ operator }: Context, role: StaffRole): string | undefined {
  return role === 'editor' || role === 'moderator' ? '0' : operator.staff.refundCeilings[role];
}
