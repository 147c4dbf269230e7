import type { Generated } from 'kysely';
import type { EntryKind } from '../../../src/utils/ledger/ledger';

/** Amounts are minor units. */
export interface LedgerTables {
  /** Append-only. */
  ledgerEntries: {
    id: Generated<number>;
    /** When it was recorded. An entry with a bill follows that bill to another account. */
    accountId: number;
    billId: number | null;
    paymentId: number | null;
    kind: EntryKind;
    amount: number;
    currency: string;
    at: Date;
    recordedAt: Date;
    source: 'mollie' | 'import' | 'upgrade';
    /** Mollie's id, the billing system's reference or, for a figure, the bill's number. */
    reference: string;
    /** Counts the entries of one reference, such as a refund and then its failure. */
    step: number;
  };
  importedPayments: {
    id: Generated<number>;
    reference: string;
    accountId: number;
    /** Negative for a return. */
    amount: number;
    currency: string;
    paidOn: string;
    billNumber: string | null;
    method: string | null;
  };
}
