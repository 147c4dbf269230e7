import { z } from 'zod';
import { Currency, Day, Decimal, Id, Instant } from './common';
import { Month, NewPayment } from './payments';

export const HoldReason = z.enum(['over-limit', 'unusual', 'questioned']);
export type HoldReason = z.infer<typeof HoldReason>;

export const DebitFailure = z.enum([
  'no-funds',
  'taken-back',
  'refused',
  'account-unusable',
  'card-unusable',
  'no-mandate',
]);
export type DebitFailure = z.infer<typeof DebitFailure>;

export const CollectionState = z.enum(['held', 'announced', 'on-its-way', 'collected', 'failed', 'skipped']);
export type CollectionState = z.infer<typeof CollectionState>;

export const Collection = z.object({
  id: Id,
  billId: Id,
  period: Month,
  state: CollectionState,
  amount: Decimal.describe('Never more than was announced, or than is owed'),
  currency: Currency,
  collectOn: Day,
  holdReason: HoldReason.optional(),
  failure: DebitFailure.optional(),
  isRetry: z.boolean(),
});
export type Collection = z.infer<typeof Collection>;

export const MethodKind = z.enum(['card', 'bank']);
export type MethodKind = z.infer<typeof MethodKind>;

export const Autopay = z.object({
  state: z.enum(['off', 'pending', 'on', 'failed']),
  checkoutUrl: z.string().optional().describe('While a set-up is unfinished'),
  setUp: z
    .enum(['unfinished', 'confirming'])
    .optional()
    .describe('A first or new method. `confirming`: its mandate is still pending at Mollie'),
  failure: DebitFailure.optional().describe('Why it turned itself off'),
  limit: Decimal.optional(),
  currency: Currency,
  noticeDays: z.int(),
  terms: z.string().describe("The mandate's words. Setting autopay up accepts them"),
  methodKinds: z.array(MethodKind).describe('What it can be set up with'),
  mandate: z
    .object({
      reference: z.string(),
      method: z.string().describe("Mollie's id of the method"),
      lastDigits: z.string().optional(),
      expiresOn: Day.optional(),
      acceptedAt: Instant,
      acceptedTerms: z.string(),
    })
    .optional(),
  collections: z.array(Collection).describe('All that are to come, and the latest past ones; newest first'),
});
export type Autopay = z.infer<typeof Autopay>;

export const AutopayChange = NewPayment.extend({
  limit: Decimal.nullish().describe('Above it, a collection waits for approval. `null` removes it'),
  methodKind: MethodKind.optional().describe(
    'For a set-up on its own; the first of `methodKinds` unless stated',
  ),
  newMethod: z.boolean().optional().describe('Set up again although it is on'),
  billId: Id.optional().describe("Pay this bill in the set-up's checkout"),
});
export type AutopayChange = z.infer<typeof AutopayChange>;
