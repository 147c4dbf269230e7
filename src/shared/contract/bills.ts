import { z } from 'zod';
import { Currency, Day, Decimal, Id, Instant, PageQuery } from './common';

const Month = z.string().regex(/^\d{4}-\d{2}$/);

export const BillStatus = z.enum(['unpaid', 'processing', 'paid', 'overdue']);
export type BillStatus = z.infer<typeof BillStatus>;

export const Bill = z.object({
  id: Id,
  number: z.string(),
  period: Month,
  amount: Decimal.describe("The bill's total"),
  owed: Decimal.describe('What is still to pay; never below zero'),
  currency: Currency,
  dueDate: Day,
  status: BillStatus,
});
export type Bill = z.infer<typeof Bill>;

const ChargeKind = z.enum(['recurring', 'usage', 'discount', 'one-off', 'tax']);

export const BillLine = z.object({
  description: z.string(),
  amount: Decimal,
  connection: z.string().optional().describe("The connection's number"),
  category: z.string().optional().describe('As the billing system wrote it'),
  kind: ChargeKind,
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
});
export type BillChange = z.infer<typeof BillChange>;

export const PaymentStatus = z.enum(['open', 'paid', 'failed', 'canceled', 'expired']);
export type PaymentStatus = z.infer<typeof PaymentStatus>;

export const Payment = z.object({
  id: Id,
  billId: Id,
  billNumber: z.string(),
  period: Month,
  providerPaymentId: z.string(),
  status: PaymentStatus,
  amount: Decimal,
  currency: Currency,
  createdAt: Instant,
  paidAt: Instant.optional(),
  method: z.string().optional().describe("Mollie's id of the method"),
  refunded: Decimal.optional(),
  chargedBack: Decimal.optional(),
  underReview: z.literal(true).optional().describe('Mollie reported another amount than was asked for'),
  checkoutUrl: z.string().optional().describe('Only while it is open and its amount is what is owed'),
});
export type Payment = z.infer<typeof Payment>;

export const BillDetail = Bill.extend({
  pdfUrl: z.string().describe('Opens this one bill without a token, for five minutes'),
  paidElsewhere: Decimal,
  paidInApp: Decimal.describe('Less refunds and chargebacks'),
  overpaid: Decimal.optional(),
  lines: z.array(BillLine),
  previous: z.object({ id: Id, period: Month, amount: Decimal }).optional(),
  changes: z.array(BillChange).describe('Their amounts add up to `amount` less `previous.amount`'),
  payments: z.array(Payment).describe('The latest twenty, newest first'),
});
export type BillDetail = z.infer<typeof BillDetail>;

export const NewPayment = z.object({
  amount: Decimal.optional().describe('As shown to the customer. If another amount is owed, 409'),
  returnTo: z.enum(['app', 'web']).optional().describe('Where the checkout ends; `web` unless stated'),
});
export type NewPayment = z.infer<typeof NewPayment>;

const DayRange = { from: Day, to: Day.describe("Included. Days are the operator's") };

export const PaymentExportQuery = PageQuery.extend({ ...DayRange, all: z.stringbool().default(false) });
export type PaymentExportQuery = z.infer<typeof PaymentExportQuery>;

export const ExportedPayment = Payment.omit({ checkoutUrl: true, underReview: true }).extend({
  username: z.string(),
  description: z.string(),
  refunded: Decimal,
  chargedBack: Decimal,
  net: Decimal.describe('What counts towards the bill'),
  billBalance: Decimal.describe('What the bill still lacks today; negative when it is in credit'),
});
export type ExportedPayment = z.infer<typeof ExportedPayment>;

export const ReconciliationRequest = z.object({
  ...DayRange,
  fix: z.boolean().default(false).describe("Bring our records in line with Mollie's"),
  cursor: PageQuery.shape.cursor,
});
export type ReconciliationRequest = z.infer<typeof ReconciliationRequest>;

export const Finding = z.object({
  kind: z.enum([
    'differs',
    'wrong-amount',
    'missing-here',
    'missing-at-mollie',
    'overpaid',
    'outdated-checkout',
  ]),
  bill: z.string().optional(),
  providerPaymentId: z.string().optional(),
  detail: z.string(),
  fixed: z.boolean().optional(),
});
export type Finding = z.infer<typeof Finding>;
