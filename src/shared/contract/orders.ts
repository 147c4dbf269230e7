import { z } from 'zod';
import { Currency, Day, Decimal, Id, Instant, PageQuery, text } from './common';
import { PostalAddress } from './details';

export const ServiceAction = z.enum(['activate', 'deactivate']);
export type ServiceAction = z.infer<typeof ServiceAction>;

export const CheckAction = z.enum(['line-test', 'restart-router']);
export type CheckAction = z.infer<typeof CheckAction>;

export const ContractAction = z.enum(['move', 'cancel']);
export type ContractAction = z.infer<typeof ContractAction>;

export const ChangeAction = z.enum([
  'block',
  'unblock',
  'buy-pack',
  'change-plan',
  'set-cap',
  'roaming-on',
  'roaming-off',
  ...CheckAction.options,
]);
export type ChangeAction = z.infer<typeof ChangeAction>;

export const ChangeTopic = z.enum(['sim', 'pack', 'plan', 'cap', 'roaming', ...CheckAction.options]);
export type ChangeTopic = z.infer<typeof ChangeTopic>;

export const OrderAction = z.enum([
  ...ServiceAction.options,
  ...ChangeAction.options,
  ...ContractAction.options,
]);
export type OrderAction = z.infer<typeof OrderAction>;

export const OrderState = z.enum(['pending', 'active', 'ended', 'done', 'failed']);
export type OrderState = z.infer<typeof OrderState>;

export const Order = z.object({
  id: Id,
  action: OrderAction,
  state: OrderState,
  username: z.string(),
  number: z.string(),
  code: z.string(),
  name: z.string(),
  monthlyPrice: Decimal,
  partMonth: Decimal,
  amount: Decimal.optional().describe(
    "A pack's price, the new spending cap, or the price of the plan that is replaced",
  ),
  currency: Currency,
  wantedOn: Day.optional().describe('Of a move or cancellation. Without it, as early as possible'),
  newAddress: PostalAddress.optional(),
  effectiveOn: Day.optional(),
  placedAt: Instant,
  reminders: z.int(),
  settledAt: Instant.optional(),
  reason: z.string().optional(),
});
export type Order = z.infer<typeof Order>;

export const OrderQuery = PageQuery.extend({
  state: OrderState.optional(),
  olderThanMinutes: z.coerce.number().int().min(0).max(1e6).optional(),
});
export type OrderQuery = z.infer<typeof OrderQuery>;

export const OrderResult = z.object({
  state: OrderState.exclude(['pending']).describe(
    '`active` confirms an activation, `ended` a deactivation, and `done` any other order',
  ),
  effectiveOn: Day.optional().describe('The day of a move or cancellation, which confirming one needs'),
  reason: text({ min: 0, max: 500 })
    .nullish()
    .describe('Shown to the customer when the order failed, and as the finding of a line test'),
});
export type OrderResult = z.infer<typeof OrderResult>;
