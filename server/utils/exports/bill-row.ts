import type { LineNames } from '../texts/bill.texts';
import type { LineRole, Wording } from './line-wording';
import type { StatedStatus } from './stated-bill';

/** A "type" column names the document in some exports, and the line in others. */
export type RowType = 'invoice' | 'credit-note' | 'cancellation' | LineRole;

/** One row of a billing export, read into types. Amounts are minor units, and null is an empty or missing cell. */
export interface BillRow {
  row: number;
  /** Of its description and category. */
  wording: Wording;
  bill: string;
  username: string | null;
  email: string | null;
  period: string | null;
  issueDate: string | null;
  dueDate: string | null;
  currency: string | null;
  description: string | null;
  connection: string | null;
  category: string | null;
  type: RowType | null;
  role: LineRole | null;
  debitCredit: 'debit' | 'credit' | null;
  amount: number | null;
  net: number | null;
  gross: number | null;
  debit: number | null;
  credit: number | null;
  tax: number | null;
  taxTotal: number | null;
  adjustment: number | null;
  shipping: number | null;
  billDiscount: number | null;
  previousBalance: number | null;
  paymentsReceived: number | null;
  total: number | null;
  paid: number | 'yes' | 'no' | null;
  paidOn: string | null;
  balance: number | null;
  paidElsewhere: number | null;
  status: StatedStatus | null;
  paymentStatus: StatedStatus | null;
  void: boolean | null;
  collection: 'debit' | 'customer' | null;
  directDebit: boolean | null;
}

/** These belong to the whole bill, and may stand on every row of it or on one. */
export const BILL_WIDE = [
  ...['username', 'email', 'period', 'issueDate', 'dueDate', 'currency', 'total', 'taxTotal', 'adjustment'],
  ...['shipping', 'billDiscount', 'previousBalance', 'paymentsReceived', 'paid', 'paidOn', 'balance'],
  ...['paidElsewhere', 'status', 'paymentStatus', 'void', 'collection', 'directDebit'],
] as const;

/** What is the same for every bill of a file. */
export interface ExportFacts {
  /** Those of `BILL_WIDE` that the file has. */
  readonly billWide: readonly (typeof BILL_WIDE)[number][];
  has(field: keyof BillRow): boolean;
  /** A field's header, in quotation marks. */
  columnOf(field: keyof BillRow): string;
  readonly names: LineNames;
  /** The only amount is headed "Total due", which in a later file may be what is left of the bill. */
  readonly totalMayBeBalance: boolean;
}
