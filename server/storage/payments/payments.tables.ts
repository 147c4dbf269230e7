import type { Generated } from 'kysely';
import type { PaymentStatus, RefundStatus } from '../../../src/shared/contract/payments';

/**
 * `starting`: stored, but Mollie has not yet confirmed a checkout. `abandoned`: given up in that
 * state. Nobody was ever sent the checkout of either, so neither can be paid, and customers see neither.
 */
export type AttemptStatus = PaymentStatus | 'starting' | 'abandoned';

/** The body of Mollie's "create payment". It is stored, since a retry must repeat it exactly. */
export interface PaymentRequest {
  amount: { currency: string; value: string };
  description: string;
  /** This, `method` and `locale` are a checkout's. */
  redirectUrl?: string;
  webhookUrl?: string;
  method?: string[];
  locale?: string;
  sequenceType?: 'first' | 'recurring';
  customerId?: string;
  mandateId?: string;
  /** `bill` is empty for a set-up of autopay. A debit has the rest, from which a restore rebuilds its collection. */
  metadata: { attempt: string; bill: string; due?: string; retry?: boolean };
}

/**
 * A chargeback is `charged-back` or `reversed`. `abandoned`: a refund that we asked for and Mollie did
 * not make. `undated`: a sum from 1.0.0, which is `replaced` once Mollie's own records have been read.
 */
export type ReversalStatus =
  RefundStatus | 'charged-back' | 'reversed' | 'abandoned' | 'undated' | 'replaced';

/** Amounts are minor units. */
export interface PaymentsTables {
  payments: {
    id: Generated<number>;
    accountId: number;
    status: AttemptStatus;
    amount: number;
    currency: string;
    /** Mollie says `pending` or `authorized`: the customer has done their part. */
    isPending: Generated<boolean>;
    /** Autopay's. Unlike a checkout, it takes money even if its answer is lost, so it is never given up unseen. */
    isDebit: Generated<boolean>;
    /** The bank's or the card's code for a failed debit. */
    failureCode: string | null;
    /** This and `chargedBack` restate the payment's reversals. */
    refunded: Generated<number>;
    chargedBack: Generated<number>;
    /** What Mollie took, such as "EUR 1.00", if that is not what was asked for. */
    wrongAmount: string | null;
    method: string | null;
    /** Mollie's Idempotency-Key, and our mark in its metadata. */
    attemptKey: string;
    request: PaymentRequest;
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
  /** What a payment pays of each bill, fixed when it begins. */
  paymentBills: {
    paymentId: number;
    billId: number;
    position: number;
    /** This and `period` are copies, since the bill of an unpaid checkout may move or go. */
    number: string;
    period: string;
    amount: number;
    /** A unique index allows one live payment for a bill. */
    isLive: boolean;
    /** Keeps the bill from being moved or removed, until the payment ends with no money taken. */
    heldBillId: number | null;
  };
  /** Refunds and chargebacks. */
  reversals: {
    id: Generated<number>;
    paymentId: number;
    kind: 'refund' | 'chargeback';
    status: ReversalStatus;
    amount: number;
    providerId: string | null;
    /** Staff's reason for a refund, or the bank's code for a chargeback. */
    reason: string | null;
    requestedBy: string | null;
    /** Of a refund that we asked for: Mollie's Idempotency-Key, and our mark in its metadata. */
    attemptKey: string | null;
    createdAt: Date;
    leasedUntil: Date | null;
    /** When it entered the ledger, and when it left again. */
    countedAt: Date | null;
    undoneAt: Date | null;
  };
  /** One row: when Mollie's lists of refunds and chargebacks were last read through. */
  reversalScans: { scannedAt: Date | null };
}
