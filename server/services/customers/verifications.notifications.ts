import { VERIFICATION_TEXTS } from '../../utils/texts/verification.texts';
import type { NotificationKind } from '../notifications/kind';

export const callerCheck: NotificationKind = {
  name: 'caller-check',
  subject: 'security',
  audience: 'owner',
  title: () => VERIFICATION_TEXTS.promptTitle,
  body: () => VERIFICATION_TEXTS.promptBody,
  path: () => '/more/verify',
};
