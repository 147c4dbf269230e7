import { z } from 'zod';
import { ConnectionKind, Currency, Day, Decimal, Id, Instant, PageQuery } from './common';
import { ServiceAction } from './orders';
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

export const ServiceState = z.enum(['available', 'pending', 'active', 'failed']);
export type ServiceState = z.infer<typeof ServiceState>;

/** One item of the catalogue, on one connection. */
export const Service = z.object({
  id: Id,
  connectionId: Id,
  code: z.string(),
  name: z.string(),
  description: z.string(),
  monthlyPrice: Decimal.describe('As agreed, for a service that is held or ordered. Otherwise as offered'),
  currency: Currency,
  onSale: z.boolean().describe('False once only those who have it may keep it'),
  state: ServiceState,
  order: z
    .object({ id: Id, action: ServiceAction, placedAt: Instant })
    .optional()
    .describe('The order that is waiting, or that failed'),
  reason: z.string().optional().describe('Why that order failed'),
});
export type Service = z.infer<typeof Service>;

export const Quote = z.object({
  partMonth: Decimal.describe(
    'The charge from today to the end of the month, unless those days are already charged',
  ),
  from: Day,
  until: Day,
  nextBill: Decimal.optional().describe('An estimate; absent until the customer has had a bill'),
});
export type Quote = z.infer<typeof Quote>;

export const ServiceDetail = Service.extend({
  quote: Quote.optional().describe('Present when the service can be activated'),
  chargedUntil: Day.optional().describe('For an active service: the last day charged, if it is ended today'),
});
export type ServiceDetail = z.infer<typeof ServiceDetail>;

/** Large enough that all but the biggest business accounts need one request. */
const ACCOUNT_PAGE_SIZE = 1000;
export const AccountPageQuery = PageQuery.extend({
  limit: z.coerce.number().int().min(1).max(ACCOUNT_PAGE_SIZE).default(ACCOUNT_PAGE_SIZE),
});

export const Activation = z.object({ monthlyPrice: Decimal.describe('As shown to the customer') });
