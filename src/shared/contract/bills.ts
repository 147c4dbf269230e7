import { z } from 'zod';
import { CheckoutState, StatementRow } from './balance';
import { Currency, Day, Decimal, Id } from './common';
import { Month, Payment } from './payments';

const Flag = z.literal(true).optional();

export const BillStatus = z.enum(['unpaid', 'processing', 'paid', 'overdue']);
export type BillStatus = z.infer<typeof BillStatus>;

export const Bill = z.object({
  id: Id,
  number: z.string(),
  period: Month,
  amount: Decimal.describe("The bill's total as printed; negative for a credit note"),
  owed: Decimal.describe('What is still to pay, after credit; never below zero'),
  currency: Currency,
  dueDate: Day.describe('Where more time was agreed, the next agreed date'),
  status: BillStatus,
  issueDate: Day.optional(),
  carried: Decimal.optional().describe(
    'The part of `amount` that earlier bills still lacked. It is no new charge',
  ),
  covered: Decimal.optional().describe("What the account's credit pays of it"),
  collecting: Decimal.optional().describe("What the operator's debit will take on the due date"),
  debit: z.enum(['collected', 'returned']).optional().describe('The operator collects it, or tried to'),
  autopay: z
    .enum(['announced', 'on-its-way'])
    .optional()
    .describe('Until it is on its way, it can be paid by hand'),
  billedDueDate: Day.optional().describe('As printed, where more time was agreed'),
  checkout: CheckoutState.optional(),
  overdue: Flag.describe('Also while it is `processing` with an unfinished checkout'),
  void: Flag.describe('Cancelled by the operator. Its status is `paid`'),
});
export type Bill = z.infer<typeof Bill>;

const ChargeKind = z.enum(['recurring', 'usage', 'discount', 'one-off', 'tax']);

export const BillLine = z.object({
  description: z.string(),
  amount: Decimal,
  connection: z.string().optional().describe("The connection's number"),
  category: z.string().optional().describe('As the billing system wrote it'),
  kind: ChargeKind,
  carried: Flag.describe('A carried balance, or a payment received on it'),
});
export type BillLine = z.infer<typeof BillLine>;

export const BillChange = z.object({
  cause: z.enum(['new-charge', 'ended-charge', 'price-change', 'new-discount', 'ended-discount', 'usage']),
  kind: ChargeKind,
  description: z.string(),
  connection: z.string().optional(),
  before: Decimal,
  after: Decimal,
  amount: Decimal.describe('`after` less `before`'),
  carried: Flag.describe('The carried balance differs, and no charge'),
});
export type BillChange = z.infer<typeof BillChange>;

export const BillDetail = Bill.extend({
  pdfUrl: z.string().describe('Opens this one bill without a token, for five minutes'),
  paidElsewhere: Decimal.describe('By any other means'),
  paidInApp: Decimal.describe('Less chargebacks, and less refunds of what was paid too much'),
  onEarlierBills: Decimal.optional().describe(
    'The part of `carried` that is paid, or asked for, with earlier bills',
  ),
  overpaid: Decimal.optional(),
  lines: z.array(BillLine),
  previous: z.object({ id: Id, period: Month, amount: Decimal, carried: Decimal.optional() }).optional(),
  changes: z.array(BillChange).describe('Their amounts add up to `amount` less `previous.amount`'),
  payments: z.array(Payment).describe('The latest twenty, newest first'),
  movements: z
    .array(StatementRow.omit({ balance: true }))
    .describe("The statement's rows for this bill, newest first"),
});
export type BillDetail = z.infer<typeof BillDetail>;
