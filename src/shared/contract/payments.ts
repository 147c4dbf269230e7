import { z } from 'zod';
import { CheckoutState } from './balance';
import { Currency, Day, Decimal, Id, Instant, PageQuery } from './common';

export const Month = z.string().regex(/^\d{4}-\d{2}$/);

export const PaymentStatus = z.enum(['open', 'paid', 'failed', 'canceled', 'expired']);
export type PaymentStatus = z.infer<typeof PaymentStatus>;

export const Payment = z.object({
  id: Id,
  billId: Id.describe('This and the next two are those of its oldest bill'),
  billNumber: z.string(),
  period: Month,
  bills: z
    .array(z.object({ id: Id, number: z.string(), period: Month, amount: Decimal }))
    .describe("Each bill's part of it, oldest first"),
  providerPaymentId: z.string(),
  status: PaymentStatus,
  checkout: CheckoutState.optional(),
  amount: Decimal,
  currency: Currency,
  createdAt: Instant,
  paidAt: Instant.optional(),
  method: z.string().optional().describe("Mollie's id of the method"),
  refunded: Decimal.optional(),
  chargedBack: Decimal.optional(),
  underReview: z.literal(true).optional().describe('Mollie reported another amount than was asked for'),
  autopay: z.literal(true).optional().describe('Autopay collected it, or is collecting it'),
  checkoutUrl: z.string().optional().describe('Only while it is open and its amount is what is owed'),
});
export type Payment = z.infer<typeof Payment>;

export const NewPayment = z.object({
  amount: Decimal.optional().describe('As shown to the customer. If another amount is owed, 409'),
  returnTo: z.enum(['app', 'web']).optional().describe('Where the checkout ends; `web` unless stated'),
});
export type NewPayment = z.infer<typeof NewPayment>;

export const BalancePayment = NewPayment.extend({
  amount: Decimal.describe('All that is due, as shown to the customer. If another amount is due, 409'),
  instalment: z.boolean().optional().describe('Pay the next agreed instalment. `amount` is then its'),
  currency: Currency.optional().describe('Needed only if the same amount is due in several'),
});
export type BalancePayment = z.infer<typeof BalancePayment>;

export const NewRefund = z.object({ amount: Decimal, reason: z.string().trim().min(1).max(255) });
export type NewRefund = z.infer<typeof NewRefund>;

export const RefundStatus = z.enum([
  'starting',
  'queued',
  'pending',
  'processing',
  'refunded',
  'failed',
  'canceled',
]);
export type RefundStatus = z.infer<typeof RefundStatus>;

export const Refund = z.object({
  id: Id,
  paymentId: Id,
  providerRefundId: z.string().optional(),
  status: RefundStatus.describe("Mollie's, or `starting` while its answer is outstanding"),
  amount: Decimal,
  currency: Currency,
  reason: z.string().optional(),
  by: z.string().optional().describe('Who asked for it, unless it was made at Mollie'),
  createdAt: Instant,
});
export type Refund = z.infer<typeof Refund>;

export const StaffPayment = Payment.omit({ checkoutUrl: true }).extend({
  username: z.string(),
  refundable: Decimal,
  refunds: z.array(Refund).describe('Oldest first'),
});
export type StaffPayment = z.infer<typeof StaffPayment>;

const DayRange = { from: Day, to: Day.describe("Included. Days are the operator's") };

export const PaymentExportQuery = PageQuery.extend({ ...DayRange, all: z.stringbool().default(false) });
export type PaymentExportQuery = z.infer<typeof PaymentExportQuery>;

export const ExportedPayment = Payment.omit({ checkoutUrl: true, underReview: true }).extend({
  type: z
    .enum(['payment', 'refund', 'refund-failed', 'chargeback', 'chargeback-reversed'])
    .describe(
      "All but `payment` are rows of their own day, with that movement's signed `amount` and a `net` of 0",
    ),
  date: Instant.describe('When the money moved'),
  reference: z.string().describe("Mollie's id of the payment, refund or chargeback"),
  username: z.string(),
  description: z.string(),
  refunded: Decimal,
  chargedBack: Decimal,
  net: Decimal.describe('The payment less its refunds and chargebacks so far'),
  billBalance: Decimal.describe('What its bills still lack today; negative when they are in credit'),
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
    'review',
  ]),
  bill: z.string().optional(),
  providerPaymentId: z.string().optional(),
  detail: z.string(),
  fixed: z.boolean().optional(),
});
export type Finding = z.infer<typeof Finding>;
