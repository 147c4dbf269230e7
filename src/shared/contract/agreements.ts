import { z } from 'zod';
import { MAX_INSTALMENTS } from '../limits';
import { Currency, Day, Decimal, Id, Instant } from './common';

export const Instalment = z.object({ dueDate: Day, amount: Decimal });
export type Instalment = z.infer<typeof Instalment>;

export const Agreement = z.object({
  id: Id,
  kind: z.enum(['later-date', 'instalments']),
  state: z.enum(['running', 'kept', 'missed', 'replaced']),
  amount: Decimal,
  currency: Currency,
  createdAt: Instant,
  grantedBy: z.string().optional().describe('For staff: who granted it, unless the policy did'),
  instalments: z.array(Instalment.extend({ owed: Decimal, isLate: z.boolean() })),
  endsAfter: Day.optional().describe('The last day on which a missed instalment can be made up'),
});
export type Agreement = z.infer<typeof Agreement>;

export const MoreTime = z.object({
  agreement: Agreement.optional().describe('The latest one'),
  amount: Decimal.describe('What a new agreement would cover'),
  currency: Currency,
  earliestDate: Day.optional().describe('To which the due date can be moved'),
  latestDate: Day.optional().describe('The last that is granted at once. Absent if none is'),
  plans: z.array(z.object({ instalments: z.array(Instalment), isGranted: z.boolean() })),
});
export type MoreTime = z.infer<typeof MoreTime>;

export const NewAgreement = z
  .object({
    amount: Decimal.optional().describe('As shown. If another amount is open, 409'),
    dueDate: Day.optional(),
    instalments: z.int().min(2).max(MAX_INSTALMENTS).optional().describe('Monthly'),
  })
  .refine(({ dueDate, instalments }) => (dueDate === undefined) !== (instalments === undefined), {
    error: 'Give either dueDate or instalments',
    path: ['dueDate'],
  });
export type NewAgreement = z.infer<typeof NewAgreement>;

export const MoreTimeAnswer = z.object({
  agreement: Agreement.optional().describe('It was within the policy'),
  conversationId: Id.optional().describe('It was not, and staff will answer here'),
});
export type MoreTimeAnswer = z.infer<typeof MoreTimeAnswer>;
