import { isLastAttempt, movementStands } from '../../storage/payments/payment-news.queries';
import { PAYMENT_TEXTS } from '../../utils/texts/payment.texts';
import type { NotificationKind } from '../notifications/kind';

interface Movement {
  amount: number;
  currency: string;
  /** Absent for a payment from the billing system. */
  paymentId?: number;
  /** Mollie's id of a refund or a chargeback. */
  reference?: string;
}

/** The operator's own debit, which an export shows as unpaid. */
interface Debit {
  billId: number;
  period: string;
}

const common = { subject: 'payments', audience: 'billing', stillTrue: () => movementStands } as const;
const receipt = ({ paymentId }: Movement): string => `/account/payments${paymentId ? `/${paymentId}` : ''}`;

export const paymentReceived: NotificationKind<Movement> = {
  ...common,
  name: 'payment-received',
  title: () => PAYMENT_TEXTS.receivedTitle,
  body: ({ amount, currency }, formats) => PAYMENT_TEXTS.received(formats.money(amount, currency)),
  path: receipt,
};

export const paymentFailed: NotificationKind<Movement> = {
  ...common,
  name: 'payment-failed',
  title: () => PAYMENT_TEXTS.failedTitle,
  body: ({ amount, currency }, formats) => PAYMENT_TEXTS.failed(formats.money(amount, currency)),
  path: () => '/account',
  stillTrue: () => isLastAttempt,
};

export const paymentReturned: NotificationKind<Movement | Debit> = {
  ...common,
  name: 'payment-returned',
  title: () => PAYMENT_TEXTS.returnedTitle,
  body: (data, formats) =>
    'billId' in data
      ? PAYMENT_TEXTS.notCollected(formats.month(data.period))
      : PAYMENT_TEXTS.returned(formats.money(data.amount, data.currency)),
  path: (data) => ('billId' in data ? `/account/bills/${data.billId}` : '/account'),
};

export const paymentRefunded: NotificationKind<Movement> = {
  ...common,
  name: 'payment-refunded',
  title: () => PAYMENT_TEXTS.refundedTitle,
  body: ({ amount, currency }, formats) => PAYMENT_TEXTS.refunded(formats.money(amount, currency)),
  path: receipt,
};

export const paymentsNotifications: NotificationKind[] = [
  paymentReceived,
  paymentFailed,
  paymentReturned,
  paymentRefunded,
];
