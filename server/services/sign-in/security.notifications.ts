import { SECURITY_TEXTS } from '../../utils/texts/security.texts';
import type { NotificationKind } from '../notifications/kind';

const security = { subject: 'security', audience: 'person' } as const;

export const newDevice: NotificationKind<{ deviceName?: string | undefined; at: string }> = {
  ...security,
  name: 'new-device',
  title: () => SECURITY_TEXTS.newDeviceTitle,
  body: ({ deviceName, at }, formats) => SECURITY_TEXTS.newDevice(deviceName, formats.instant(at)),
  path: () => '/more/settings/devices',
};

export const passwordChanged: NotificationKind<{ byStaff: boolean }> = {
  ...security,
  name: 'password-changed',
  title: () => SECURITY_TEXTS.passwordTitle,
  body: ({ byStaff }) =>
    SECURITY_TEXTS.unlessYou(byStaff ? SECURITY_TEXTS.passwordByStaff : SECURITY_TEXTS.password),
  path: () => '/more/contact',
};

/** It does not name the new address, since the former one may have been a stranger's. */
export const emailChanged: NotificationKind<{ alsoMailTo: string | null }> = {
  ...security,
  name: 'email-changed',
  title: () => SECURITY_TEXTS.emailTitle,
  body: () => SECURITY_TEXTS.unlessYou(SECURITY_TEXTS.email),
  path: () => '/more/details',
};

const SECOND_STEP = {
  on: SECURITY_TEXTS.secondStepOn,
  off: SECURITY_TEXTS.secondStepOff,
  cleared: SECURITY_TEXTS.secondStepCleared,
};

export const secondStepChanged: NotificationKind<{ change: keyof typeof SECOND_STEP }> = {
  ...security,
  name: 'second-step-changed',
  title: () => SECURITY_TEXTS.secondStepTitle,
  body: ({ change }) => SECURITY_TEXTS.unlessYou(SECOND_STEP[change]),
  path: () => '/more/settings/two-step',
};

export const securityNotifications: NotificationKind[] = [
  newDevice,
  passwordChanged,
  emailChanged,
  secondStepChanged,
];
