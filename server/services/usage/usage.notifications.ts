import { dayOf } from '../../../src/utils/dates';
import { HIGH_USAGE, LEAST_USAGE_FOR_PACE } from '../../../src/utils/usage-alerts';
import { isStillWithin, type Band, type UsageAlert } from '../../storage/usage/usage-alerts.queries';
import { displayLineNumber } from '../../utils/line-number';
import { USAGE_TEXTS } from '../../utils/texts/usage.texts';
import type { NotificationKind } from '../notifications/kind';

type Words = Pick<NotificationKind<UsageAlert>, 'title' | 'body'>;

function usageKind(name: string, band: Band, words: Words): NotificationKind<UsageAlert> & { band: Band } {
  return {
    ...{ name, band, ...words },
    subject: 'data',
    audience: 'line',
    path: ({ connectionId }) => `/account/connections/${connectionId}`,
    stillTrue: (now, { timeZone }) => isStillWithin(band, dayOf(now.getTime(), timeZone)),
  };
}

export const usagePace = usageKind('usage-pace', [LEAST_USAGE_FOR_PACE, HIGH_USAGE], {
  title: () => USAGE_TEXTS.paceTitle,
  body: ({ number, resetDate, runsOutOn = resetDate }, formats) =>
    USAGE_TEXTS.paceBody(displayLineNumber(number), formats.day(runsOutOn), formats.day(resetDate)),
});

export const usageHigh = usageKind('usage-high', [HIGH_USAGE, 1], {
  title: () => USAGE_TEXTS.highTitle,
  body: ({ number, leftMb, resetDate }, formats) =>
    USAGE_TEXTS.highBody(
      displayLineNumber(number),
      leftMb.toLocaleString(formats.locale),
      formats.day(resetDate),
    ),
});

export const usageFull = usageKind('usage-full', [1, Infinity], {
  title: () => USAGE_TEXTS.fullTitle,
  body: ({ number, resetDate }, formats) =>
    USAGE_TEXTS.fullBody(displayLineNumber(number), formats.day(resetDate)),
});

export const usageNotifications: NotificationKind[] = [usagePace, usageHigh, usageFull];
