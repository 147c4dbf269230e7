import type { OrderAction } from '../../../src/shared/contract/orders';
import { displayLineNumber } from '../../utils/line-number';
import { ORDER_TEXTS } from '../../utils/texts/order.texts';
import type { NotificationKind } from '../notifications/kind';

interface SettledOrder {
  /** The service on its connection. */
  serviceId: string;
  action: OrderAction;
  name: string;
  number: string;
  reason: string | null;
}

const path = ({ serviceId }: SettledOrder): string => `/account/services/${serviceId}`;

export const orderFinished: NotificationKind<SettledOrder> = {
  name: 'order-finished',
  subject: 'requests',
  audience: 'line',
  title: () => ORDER_TEXTS.finishedTitle,
  body: ({ action, name, number }) =>
    ORDER_TEXTS[action === 'activate' ? 'activated' : 'deactivated'](name, displayLineNumber(number)),
  path,
};

export const orderFailed: NotificationKind<SettledOrder> = {
  name: 'order-failed',
  subject: 'requests',
  audience: 'line',
  title: () => ORDER_TEXTS.failedTitle,
  body: ({ action, name, number, reason }) =>
    ORDER_TEXTS[action === 'activate' ? 'notActivated' : 'notDeactivated'](
      name,
      displayLineNumber(number),
      reason ?? '',
    ),
  path,
};

export const ordersNotifications: NotificationKind[] = [orderFinished, orderFailed];
