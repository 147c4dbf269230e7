import type { DebitFailure, HoldReason } from '../../../src/shared/contract/autopay';
import { collectionIs } from '../../storage/autopay/collections.queries';
import { AUTOPAY_TEXTS as TEXTS, FAILURE_TEXTS, sentences } from '../../utils/texts/autopay.texts';
import type { NotificationKind } from '../notifications/kind';

interface AboutCollection {
  collectionId: number;
  billId: number;
  period: string;
  amount: number;
  currency: string;
}

export interface Notice extends AboutCollection {
  collectOn: string;
  reference: string;
  isRetry: boolean;
}

interface Hold extends Notice {
  reason: HoldReason;
  limit: number | null;
  rise: { description: string; amount: number } | undefined;
}

// The scheme demands the notice, and whoever relies on autopay must hear when it does not pay.
const common = {
  subject: 'payments',
  audience: 'billing',
  alwaysMailed: true,
  path: () => '/account/autopay',
} as const;

export const autopayNotice: NotificationKind<Notice> = {
  ...common,
  name: 'autopay-notice',
  title: ({ isRetry }) => (isRetry ? TEXTS.retryTitle : TEXTS.noticeTitle),
  body: ({ period, amount, currency, collectOn, reference }, formats) =>
    TEXTS.notice(formats.month(period), formats.money(amount, currency), formats.day(collectOn), reference),
  stillTrue: () => collectionIs('announced', 'on-its-way', 'collected'),
};

export const autopayHeld: NotificationKind<Hold> = {
  ...common,
  name: 'autopay-held',
  title: () => TEXTS.heldTitle,
  body({ period, amount, currency, collectOn, reference, reason, limit, rise }, formats) {
    const month = formats.month(period);
    const money = (minor: number): string => formats.money(minor, currency);
    return sentences(
      reason === 'over-limit' ? TEXTS.overLimit(month, money(limit ?? 0)) : TEXTS[reason](month),
      rise && TEXTS.mainRise(rise.description, money(rise.amount)),
      TEXTS.ifApproved(money(amount), formats.day(collectOn), reference),
    );
  },
  stillTrue: () => collectionIs('held'),
};

export const autopayFailed: NotificationKind<
  AboutCollection & { failure: DebitFailure; willRetry: boolean }
> = {
  ...common,
  name: 'autopay-failed',
  title: () => TEXTS.failedTitle,
  body: ({ period, amount, currency, failure, willRetry }, formats) =>
    sentences(
      FAILURE_TEXTS[failure],
      TEXTS.failed(formats.month(period), formats.money(amount, currency)),
      willRetry ? TEXTS.willRetry : TEXTS.payByHand,
    ),
  path: ({ billId }) => `/account/bills/${billId}`,
  stillTrue: () => collectionIs('failed'),
};

export const autopayOff: NotificationKind<{ failure: DebitFailure }> = {
  ...common,
  name: 'autopay-off',
  title: () => TEXTS.offTitle,
  body: ({ failure }) => sentences(FAILURE_TEXTS[failure], TEXTS.off),
};

export const cardExpiring: NotificationKind<{ lastDigits: string; expiresOn: string }> = {
  ...common,
  name: 'card-expiring',
  title: () => TEXTS.expiringTitle,
  body: ({ lastDigits, expiresOn }, formats) => TEXTS.expiring(lastDigits, formats.day(expiresOn)),
};

export const autopayNotifications: NotificationKind[] = [
  autopayNotice,
  autopayHeld,
  autopayFailed,
  autopayOff,
  cardExpiring,
];
