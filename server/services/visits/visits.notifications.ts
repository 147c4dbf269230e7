import type { Slot } from '../../../src/shared/contract/visits';
import { VISIT_TEXTS } from '../../utils/texts/visit.texts';
import type { NotificationKind } from '../notifications/kind';

export const visitChanged: NotificationKind<{ reportId: number; slot?: Slot }> = {
  name: 'visit-changed',
  subject: 'requests',
  audience: 'participant',
  title: ({ slot }) => (slot ? VISIT_TEXTS.bookedTitle : VISIT_TEXTS.calledOffTitle),
  body: ({ slot }, formats) =>
    slot
      ? VISIT_TEXTS.booked(formats.instant(slot.startsAt), formats.instant(slot.endsAt))
      : VISIT_TEXTS.calledOff,
  path: ({ reportId }) => `/help/status/reports/${reportId}/visit`,
};
