import { z } from 'zod';
import { ConnectionKind, Currency, Day, Decimal, Id, Instant, PageQuery, text } from './common';
import { DataUsage } from './usage';

export const Connection = z.object({
  id: Id,
  number: z.string(),
  displayNumber: z.string().describe('A telephone number in groups, as people write it. Any other unchanged'),
  kind: ConnectionKind,
  plan: z.string(),
  usage: DataUsage.optional(),
});
export type Connection = z.infer<typeof Connection>;

export const OrderAction = z.enum(['activate', 'deactivate']);
export type OrderAction = z.infer<typeof OrderAction>;

export const ServiceState = z.enum(['available', 'pending', 'active', 'failed']);
export type ServiceState = z.infer<typeof ServiceState>;

/** One item of the catalogue, on one connection. */
export const Service = z.object({
  id: Id,
  connectionId: Id,
  code: z.string(),
  name: z.string(),
  description: z.string(),
  monthlyPrice: Decimal,
  currency: Currency,
  onSale: z.boolean().describe('False once only those who have it may keep it'),
  state: ServiceState,
  order: z
    .object({ id: Id, action: OrderAction, placedAt: Instant })
    .optional()
    .describe('The order that is waiting, or that failed'),
  reason: z.string().optional().describe('Why that order failed'),
});
export type Service = z.infer<typeof Service>;

export const Quote = z.object({
  partMonth: Decimal.describe('The charge from today to the end of the month'),
  from: Day,
  until: Day,
  nextBill: Decimal.optional().describe('An estimate; absent until the customer has had a bill'),
});
export type Quote = z.infer<typeof Quote>;

export const ServiceDetail = Service.extend({
  quote: Quote.optional().describe('Present when the service can be activated'),
});
export type ServiceDetail = z.infer<typeof ServiceDetail>;

/** Large enough that all but the biggest business accounts need one request. */
const ACCOUNT_PAGE_SIZE = 1000;
export const AccountPageQuery = PageQuery.extend({
  limit: z.coerce.number().int().min(1).max(ACCOUNT_PAGE_SIZE).default(ACCOUNT_PAGE_SIZE),
});

export const Activation = z.object({ monthlyPrice: Decimal.describe('As shown to the customer') });

export const OrderState = z.enum(['pending', 'active', 'ended', 'failed']);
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
  currency: Currency,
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
  state: OrderState.exclude(['pending']).describe('`active` confirms an activation, `ended` a deactivation'),
  reason: text({ min: 0, max: 500 }).nullish().describe('Shown to the customer when the order failed'),
});
export type OrderResult = z.infer<typeof OrderResult>;
