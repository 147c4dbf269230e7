import type { Place } from '../../../src/shared/contract/household';
import { HOUSEHOLD_TEXTS } from '../../utils/texts/household.texts';
import type { NotificationKind } from '../notifications/kind';

/** The other person or account that a notification names. Erasing them deletes it. */
interface About {
  about: number;
}

export const personJoined: NotificationKind<About & { name: string; email: string }> = {
  name: 'person-joined',
  subject: 'security',
  audience: 'owner',
  title: () => HOUSEHOLD_TEXTS.joinedTitle,
  body: ({ name, email }) => HOUSEHOLD_TEXTS.joined(name, email),
  path: () => '/more/household',
};

const ACCESS = {
  manager: HOUSEHOLD_TEXTS.nowManager,
  member: HOUSEHOLD_TEXTS.nowMember,
  none: HOUSEHOLD_TEXTS.removed,
};

export const accessChanged: NotificationKind<About & { accountName: string; role: Place['role'] | 'none' }> =
  {
    name: 'access-changed',
    subject: 'security',
    audience: 'person',
    title: () => HOUSEHOLD_TEXTS.accessTitle,
    body: ({ accountName, role }) => ACCESS[role](accountName),
    path: () => '/accounts',
  };

export const serviceWished: NotificationKind<About & Record<'name' | 'service' | 'number' | 'path', string>> =
  {
    name: 'service-wished',
    subject: 'requests',
    audience: 'owner',
    title: () => HOUSEHOLD_TEXTS.wishTitle,
    body: ({ name, service, number }) => HOUSEHOLD_TEXTS.wish(name, service, number),
    path: ({ path }) => path,
  };

export const householdNotifications: NotificationKind[] = [personJoined, accessChanged, serviceWished];
