import type { Charge } from '../../../src/utils/charges';

/** `issued` says nothing about payment, and `open` says that the bill is not paid. */
export type StatedStatus = 'draft' | 'void' | 'issued' | 'open' | 'part-paid' | 'paid' | 'returned';

/** What a file says of one bill, in minor units. Null is what it does not say, and the stored value then stays. */
export interface StatedBill {
  number: string;
  username?: string | null;
  email?: string | null;
  period?: string | null;
  issueDate?: string | null;
  dueDate?: string | null;
  currency?: string | null;
  lines?: Charge[] | null;
  /** The file gives only the bill's amount, so stored lines that add up to it are worth more. */
  isSummary?: boolean;
  totalMayBeBalance?: boolean;
  state?: 'issued' | 'void' | 'draft' | null;
  payment?: 'open' | 'paid' | 'returned' | null;
  collected?: boolean | null;
  paid?: number | null;
  balance?: number | null;
  paidElsewhere?: number | null;
  /** Only an electronic invoice has these three. */
  prepaid?: number;
  corrects?: string | null;
  original?: string | null;
}

/** Why a bill cannot be taken: whole sentences, which name the remedy. */
export class BillProblem {
  constructor(
    readonly row: number,
    readonly reason: string,
  ) {}
}
