import type { Generated } from 'kysely';
import type { Charge } from '../../../src/utils/charges';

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
    /** The hash of the operator's own PDF. */
    original: string | null;
    /** From here to `importedAt`, what the export says; `LedgerBill` has their meanings. */
    carried: number | null;
    issueDate: string | null;
    state: Generated<'issued' | 'void' | 'draft'>;
    collected: Generated<boolean>;
    debitReturned: Generated<boolean>;
    reportedPaid: number | null;
    prepaid: Generated<number>;
    importedAt: Generated<Date>;
    /** These three restate the bill's entries and checkouts, so that an index can leave out settled bills. */
    paidIn: Generated<number>;
    isSimple: Generated<boolean>;
    processing: Generated<boolean>;
    statedAt: Date | null;
    loweredTo: number | null;
    loweredAt: Date | null;
    /** The finding that staff have dismissed. Another one lists the bill again. */
    reviewedAs: string | null;
  };
  billOriginals: { hash: string; part: number; bytes: Uint8Array };
  billLinkKey: { secret: string };
}
