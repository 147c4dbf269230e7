import type { Generated } from 'kysely';
import type { PaymentStatus } from '../../../src/shared/contract/bills';
import type { Charge } from '../../../src/utils/charges';

/**
 * `starting`: stored, but Mollie has not yet confirmed a checkout. `abandoned`: given up in that
 * state. Nobody was ever sent the checkout of either, so neither can be paid, and customers see neither.
 */
export type AttemptStatus = PaymentStatus | 'starting' | 'abandoned';

/** The body of Mollie's "create payment". It is stored, since a retry must repeat it exactly. */
export interface CheckoutRequest {
  amount: { currency: string; value: string };
  description: string;
  redirectUrl: string;
  webhookUrl?: string;
  method: string[];
  locale: string;
  metadata: { attempt: string; bill: string };
}

/** Amounts are minor units. */
export interface BillsTables {
  bills: {
    id: Generated<number>;
    number: string;
    accountId: number;
    period: string;
    dueDate: string;
    currency: string;
    total: number;
    paidElsewhere: Generated<number>;
    lines: Charge[];
    /** This and `processing` restate the bill's payments, so that a list reads one table. */
    paidInApp: Generated<number>;
    processing: Generated<boolean>;
  };
  payments: {
    id: Generated<number>;
    billId: number;
    accountId: number;
    status: AttemptStatus;
    amount: number;
    currency: string;
    refunded: Generated<number>;
    chargedBack: Generated<number>;
    /** What Mollie took, such as "EUR 1.00", if that is not what was asked for. */
    wrongAmount: string | null;
    method: string | null;
    /** Mollie's Idempotency-Key, and our mark in its metadata. */
    attemptKey: string;
    request: CheckoutRequest;
    providerPaymentId: string | null;
    checkoutUrl: string | null;
    /** Counts changes, so that an answer from Mollie which one of them overtook can be recognised. */
    revision: Generated<number>;
    createdAt: Date;
    paidAt: Date | null;
    /** Until then, one request is creating the checkout and others wait for it. */
    leasedUntil: Date | null;
    checkedAt: Date | null;
    nextCheckAt: Date | null;
    /** When a reconciliation last saw it in Mollie's list. */
    listedAt: Date | null;
  };
  billLinkKey: { secret: string };
}
