import type { StaffRole } from '../../../src/shared/contract/staff';
import { formatMoney, parseMinor } from '../../../src/utils/money';
import { Refusal } from '../../utils/refusal';
import { STAFF_TEXTS } from '../../utils/texts/staff.texts';
import type { Context } from '../plumbing/context';
import type { Staff } from './staff';

/** In the operator's currency. Undefined when the role has no ceiling. */
export function refundCeilingOf({ operator }: Context, role: StaffRole): string | undefined {
  return role === 'editor' || role === 'moderator' ? '0' : operator.staff.refundCeilings[role];
}

/** A token for billing has none, and one that only cares for customers has an agent's. */
export function ceilingOfCaller(context: Context, { member, scopes }: Staff): string | undefined {
  if (member) return refundCeilingOf(context, member.role);
  return scopes.includes('billing') ? undefined : refundCeilingOf(context, 'agent');
}

/** `total` counts a payment's earlier refunds too, so that several small ones cannot pass the ceiling. */
export function requireWithinCeiling(
  context: Context,
  ceiling: string | undefined,
  total: number,
  currency: string,
): void {
  if (ceiling === undefined) return;
  const own = context.operator.currency;
  // There is no rate of exchange to judge another currency by.
  if (currency === own && total <= (parseMinor(ceiling, own) ?? 0)) return;
  const text = STAFF_TEXTS.overCeiling((locale) => formatMoney(ceiling, own, locale));
  throw new Refusal('forbidden', 'over-ceiling', text, { field: 'amount' });
}
