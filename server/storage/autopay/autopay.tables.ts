import type { Generated } from 'kysely';
import type { CollectionState, DebitFailure, HoldReason } from '../../../src/shared/contract/autopay';
import type { PaymentRequest } from '../payments/payments.tables';

/** Amounts are minor units. */
export interface AutopayTables {
  /** Autopay is on while the account has a mandate that is wanted and valid. */
  autopays: {
    accountId: number;
    /** Mollie's. */
    customerId: string | null;
    amountLimit: number | null;
    /** Why it turned itself off. */
    failure: DebitFailure | null;
  };
  /** One for each set-up, with the consent that it rests on. */
  mandates: {
    id: Generated<number>;
    accountId: number;
    personId: number | null;
    state: 'starting' | 'unfinished' | 'confirming' | 'valid' | 'ended';
    /** One that is not is never charged, and is followed until Mollie has revoked it. */
    isWanted: Generated<boolean>;
    acceptedTerms: string;
    acceptedAt: Date;
    attemptKey: string;
    customerId: string;
    /** Null if its first payment pays a bill. */
    request: PaymentRequest | null;
    providerPaymentId: string | null;
    checkoutUrl: string | null;
    providerId: string | null;
    reference: string | null;
    method: string | null;
    lastDigits: string | null;
    expiresOn: string | null;
    nextCheckAt: Date | null;
  };
  collections: {
    id: Generated<number>;
    accountId: number;
    billId: number;
    period: string;
    agreementId: number | null;
    /** The one that was charged. */
    mandateId: number | null;
    dueDate: string;
    collectOn: string;
    amount: number;
    currency: string;
    state: CollectionState | 'cancelled';
    isRetry: boolean;
    holdReason: HoldReason | null;
    failure: DebitFailure | null;
    approvedAt: Date | null;
    /** Its payment's too. Fixed at the announcement, so that every try has the same Idempotency-Key. */
    attemptKey: string;
  };
  /** Payments at Mollie that name a bill and that we have no record of, as after a restore. */
  strayPayments: { providerId: string; billNumber: string };
  /** One row: how far Mollie's list of payments has been read, by Mollie's clock, and when, by ours. */
  paymentScans: { newestAt: Date | null; scannedAt: Date | null };
}
