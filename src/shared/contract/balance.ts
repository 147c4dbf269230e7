import { z } from 'zod';
import { Currency, Day, Decimal, Id, PageQuery } from './common';

export const CheckoutState = z
  .enum(['unfinished', 'confirming'])
  .describe(
    '`unfinished`: the customer has not completed it. `confirming`: they have, and the bank has yet to',
  );
export type CheckoutState = z.infer<typeof CheckoutState>;

export const Balance = z.object({
  currency: Currency,
  due: Decimal.describe('The open bills, less credit'),
  overdue: Decimal.describe('The part of `due` that is late and not being confirmed'),
  credit: Decimal,
  collecting: Decimal.describe('What a debit will take. It is not part of `due`'),
  collectOn: Day.optional().describe('The day of the next debit. None while it is on its way'),
  bills: z
    .array(z.object({ id: Id, period: z.string(), dueDate: Day, owed: Decimal }))
    .describe('The bills that make up `due`, oldest first'),
  autopay: z.literal(true).optional().describe('Autopay has announced some of `collecting`'),
  instalment: z
    .object({ dueDate: Day, amount: Decimal })
    .optional()
    .describe('The next one, where more follow'),
  checkouts: z
    .array(z.object({ paymentId: Id, state: CheckoutState, amount: Decimal, billIds: z.array(Id) }))
    .describe('Those that are open. Their bills cannot be paid in another'),
});
export type Balance = z.infer<typeof Balance>;

export const Balances = z.object({
  items: z.array(Balance).describe("At least one, the operator's currency first"),
});
export type Balances = z.infer<typeof Balances>;

export const StatementKind = z.enum([
  'opening-balance',
  'bill',
  'credit-note',
  'payment',
  'direct-debit',
  'other-payment',
  'refund',
  'refund-failed',
  'goodwill',
  'chargeback',
  'chargeback-reversed',
  'return',
  'adjustment',
]);
export type StatementKind = z.infer<typeof StatementKind>;

export const StatementRow = z.object({
  id: z.string(),
  date: Day.describe("For `other-payment`, which only an export's figure tells of, the latest likely day"),
  kind: StatementKind,
  amount: Decimal.describe('Its effect on what is owed: a charge is positive, and a payment negative'),
  balance: Decimal.describe('After this row; negative when the account is in credit'),
  currency: Currency,
  bill: z.object({ id: Id, number: z.string(), period: z.string() }).optional(),
  paymentId: Id.optional().describe('The payment in the app that it belongs to, which has a receipt'),
  reference: z.string().optional().describe("Mollie's id, or the billing system's reference"),
  method: z.string().optional().describe("Mollie's id of the method, or the billing system's word for it"),
});
export type StatementRow = z.infer<typeof StatementRow>;

export const Doubt = z.enum([
  'unclear-payment',
  'repeated-payment',
  'paid-after-return',
  'credit-applied',
  'carried-balance',
]);
export type Doubt = z.infer<typeof Doubt>;

const Account = { username: z.string(), currency: Currency };

export const BillReview = z.object({
  ...Account,
  billId: Id,
  bill: z.string().describe("The bill's number"),
  reason: z.enum([...Doubt.options, 'overpaid', 'outdated-checkout']),
  detail: z.string(),
  amount: Decimal,
  owed: Decimal.describe('What the customer is asked for meanwhile'),
});
export type BillReview = z.infer<typeof BillReview>;

export const BalanceChange = z.object({
  ...Account,
  before: Decimal.describe('Due by the rules of 1.0.0'),
  due: Decimal,
  credit: Decimal,
});
export type BalanceChange = z.infer<typeof BalanceChange>;

/** `limit` is taken for the convention's sake: a page holds whole accounts. */
export const ScanQuery = PageQuery.partial();
export type ScanQuery = z.infer<typeof ScanQuery>;
