import { householdNotifications } from '../accounts/household.notifications';
import { callerCheck } from '../customers/verifications.notifications';
import { securityNotifications } from '../sign-in/security.notifications';
import { reportsNotifications } from '../reports/reports.notifications';
import { contestsNotifications } from '../contests/contests.notifications';
import { forumNotifications } from '../forum/forum.notifications';
import { billsNotifications } from '../bills/bills.notifications';
import { paymentsNotifications } from '../payments/payments.notifications';
import { autopayNotifications } from '../autopay/autopay.notifications';
import { agreementsNotifications } from '../agreements/agreements.notifications';
import { ordersNotifications } from '../orders/orders.notifications';
import { usageNotifications } from '../usage/usage.notifications';
import { statusNotifications } from '../status/status.notifications';
import type { NotificationKind } from './kind';
import { contractRequestConfirmed } from '../orders/contract-requests.notifications';
import { visitChanged } from '../visits/visits.notifications';

/** Every kind, from the `x.notifications.ts` of its feature. A kind's name and data are stored, so they stay. */
export const NOTIFICATION_KINDS: readonly NotificationKind[] = [
  // One feature a line.
  ...billsNotifications,
  ...paymentsNotifications,
  ...autopayNotifications,
  ...agreementsNotifications,
  ...ordersNotifications,
  ...usageNotifications,
  ...reportsNotifications,
  ...securityNotifications,
  ...householdNotifications,
  ...statusNotifications,
  ...forumNotifications,
  ...contestsNotifications,
  callerCheck,
  contractRequestConfirmed,
  visitChanged,
];

export function kindNamed(name: string): NotificationKind {
  const kind = NOTIFICATION_KINDS.find((each) => each.name === name);
  if (!kind) throw new Error(`The kind of notification "${name}" is not listed in notifications/kinds.ts`);
  return kind;
}
