import type { OrderAction } from '../../../src/shared/contract/orders';
import { displayLineNumber } from '../../utils/line-number';
import { ORDER_DONE_TEXTS, ORDER_FAILED_TEXTS, ORDER_TEXTS } from '../../utils/texts/order.texts';
import type { NotificationKind } from '../notifications/kind';

interface SettledOrder {
  connectionId: number;
  serviceId: number | null;
  action: OrderAction;
  name: string;
  number: string;
  reason: string | null;
}

function path({ action, connectionId, serviceId }: SettledOrder): string {
  if (action === 'activate' || action === 'deactivate')
    return `/account/services/${connectionId}-${String(serviceId)}`;
  if (action === 'line-test' || action === 'restart-router')
    return `/account/connections/${connectionId}/fix`;
  return `/account/connections/${connectionId}${action === 'change-plan' ? '/plan' : ''}`;
}

export const orderFinished: NotificationKind<SettledOrder> = {
  name: 'order-finished',
  subject: 'requests',
  audience: 'line',
  title: () => ORDER_TEXTS.finishedTitle,
  body: ({ action, name, number }) => ORDER_DONE_TEXTS[action](name, displayLineNumber(number)),
  path,
};

export const orderFailed: NotificationKind<SettledOrder> = {
  name: 'order-failed',
  subject: 'requests',
  audience: 'line',
  title: () => ORDER_TEXTS.failedTitle,
  body({ action, name, number, reason }) {
    const { en, de } = ORDER_FAILED_TEXTS[action](name, displayLineNumber(number));
    return { en: [en, reason].join(' ').trim(), de: [de, reason].join(' ').trim() };
  },
  path,
};

function endingKind(
  what: 'contract' | 'discount',
): NotificationKind<{ connectionId: number; number: string; day: string }> {
  return {
    name: `${what}-ending`,
    subject: 'bills',
    audience: 'billing',
    title: () => ORDER_TEXTS[`${what}Title`],
    body: ({ number, day }, formats) =>
      ORDER_TEXTS[`${what}Body`](displayLineNumber(number), formats.day(day)),
    path: ({ connectionId }) => `/account/connections/${connectionId}/plan`,
  };
}

export const [contractEnding, discountEnding] = [endingKind('contract'), endingKind('discount')];

export const ordersNotifications: NotificationKind[] = [
  orderFinished,
  orderFailed,
  contractEnding,
  discountEnding,
];
