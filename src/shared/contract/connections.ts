import { z } from 'zod';
import { Currency, Day, Decimal, Id, Instant } from './common';
import { ChangeAction, ChangeTopic, CheckAction } from './orders';

const Offer = z.object({
  serviceId: Id,
  code: z.string(),
  name: z.string(),
  description: z.string(),
  price: Decimal,
});

export const PlanOffer = Offer.extend({
  partMonth: Decimal.describe(
    'The difference in price for the rest of this month; negative for a cheaper plan',
  ),
  nextBill: Decimal.optional().describe('An estimate'),
});
export type PlanOffer = z.infer<typeof PlanOffer>;

export const ChangeOrder = z.object({
  id: Id,
  action: ChangeAction,
  state: z.enum(['pending', 'done', 'failed']),
  name: z.string().describe("The pack's or plan's"),
  placedAt: Instant,
  reason: z.string().optional(),
});
export type ChangeOrder = z.infer<typeof ChangeOrder>;

export const ConnectionDetail = z.object({
  id: Id,
  currency: Currency,
  monthlyPrice: Decimal.optional(),
  contractEnd: Day.optional(),
  discountEnd: Day.optional(),
  blocked: z.boolean(),
  roaming: z.boolean(),
  spendingCap: Decimal.optional().describe('The most that a month may cost beyond the plan'),
  orders: z
    .partialRecord(ChangeTopic, ChangeOrder)
    .describe('The latest on each topic, while it is pending or recent'),
  packs: z.array(Offer),
  plans: z.array(PlanOffer).describe('The others that it can change to'),
  advice: z
    .object({ periods: z.int(), code: z.string().optional(), saving: Decimal })
    .optional()
    .describe(
      'The plan that would have cost least over the last periods. Without a `code`, it is the present one',
    ),
  periods: z.array(z.object({ resetDate: Day, usedMb: z.number() })).describe('Up to twelve, oldest first'),
  days: z
    .array(z.object({ day: Day, usedMb: z.number() }))
    .describe('Of the latest period, where they were measured'),
});
export type ConnectionDetail = z.infer<typeof ConnectionDetail>;

const Shown = { code: z.string().max(64), price: Decimal.describe('As shown to the customer') };

export const NewChange = z.discriminatedUnion('action', [
  z.object({ action: z.literal('buy-pack'), ...Shown }),
  z.object({
    action: z.literal('change-plan'),
    ...Shown,
    partMonth: Decimal.optional().describe('As shown, too'),
  }),
  z.object({ action: z.literal('set-cap'), amount: Decimal.nullable().describe('Null removes the cap') }),
  z.object({ action: z.literal(['roaming-on', 'roaming-off']) }),
]);
export type NewChange = z.infer<typeof NewChange>;

export const NewCheck = z.object({ action: CheckAction });

export const Unblocking = z.object({ password: z.string().max(1024) });
