import type { Role } from '../shared/contract/accounts';
import type { NotificationChannel, NotificationSubject } from '../shared/contract/notifications';
import { addDays, dayOf, instantAt, MINUTE_MS } from './dates';
import { may, type Permission } from './permissions';

export type AccountAudience = 'owner' | 'billing' | 'line' | 'account' | 'participant';
/** Who hears of something: one person, or those in an account whose role lets them see it. */
export type Audience = 'person' | AccountAudience;

const ROLES: readonly Role[] = ['owner', 'manager', 'member'];
const rolesThatMay = (permission: Permission): Role[] =>
  ROLES.filter((role) => may(permission, { role, state: 'active' }));

/** Under `line`, a member also hears of the line that is theirs. A `participant` is one person, while in that account. */
export const ROLES_TOLD: Record<AccountAudience, readonly Role[]> = {
  owner: rolesThatMay('manage-account'),
  billing: rolesThatMay('read-bills'),
  line: ROLES.filter((role) => role !== 'member'),
  account: ROLES,
  participant: ROLES,
};

/** What an import causes waits this long, so that an undo stops it. */
export const IMPORT_HOLD_MS = 15 * MINUTE_MS;

/** Times of day, such as "21:00". The same time twice means never. */
export interface QuietHours {
  from: string;
  until: string;
}

/** The first instant from `now` on at which a push may go out. Only security wakes anyone. */
export function nextPushTime(
  subject: NotificationSubject,
  now: number,
  { from, until }: QuietHours,
  timeZone: string,
): number {
  if (subject === 'security') return now;
  const today = dayOf(now, timeZone);
  for (const day of [addDays(today, -1), today]) {
    const end = instantAt(until < from ? addDays(day, 1) : day, until, timeZone);
    if (instantAt(day, from, timeZone) <= now && now < end) return end;
  }
  return now;
}

/** Many operators send their own e-mail about bills, so ours is off until they ask for it. */
export function isOffered(
  subject: NotificationSubject,
  channel: NotificationChannel,
  { billEmails }: { billEmails: boolean },
): boolean {
  return subject !== 'bills' || channel === 'push' || billEmails;
}

/** Whether a person may turn the subject off. */
export function isOptional(subject: NotificationSubject): boolean {
  return subject !== 'security';
}
