import { z } from 'zod';
import { LIMITS } from '../limits';
import { AccountState } from './accounts';
import { Balance } from './balance';
import { BillDetail } from './bills';
import { Currency, Day, Decimal, Id, Instant, listOf, text } from './common';
import { CustomerDetails } from './details';
import { HouseholdPerson } from './household';
import { Connection, Service } from './services';
import { StaffReport } from './reports';
import { Notice } from './status';
import { Verification } from './verifications';

export const CustomerQuery = z.object({
  search: text(LIMITS.search).describe(
    'A name, an e-mail address, a username, or the number of a line, a bill or a payment',
  ),
  limit: z.coerce.number().int().min(1).max(50).default(10),
});
export type CustomerQuery = z.infer<typeof CustomerQuery>;

export const FoundCustomer = z.object({
  username: z.string(),
  name: z.string(),
  state: AccountState,
  email: z.string().optional(),
  postcode: z.string().optional(),
  city: z.string().optional(),
  foundBy: z.enum(['username', 'email', 'number', 'bill', 'payment', 'name', 'similar-name']),
  match: z.string().describe('The value that was found. A name may be that of someone in the household'),
});
export type FoundCustomer = z.infer<typeof FoundCustomer>;

/** A line, with the services that it has or has ordered. */
export const CustomerLine = Connection.extend({ services: z.array(Service) });
export type CustomerLine = z.infer<typeof CustomerLine>;

/** All that an agent needs at the start of a call. Each long list has a route of its own. */
export const CustomerSummary = z.object({
  details: CustomerDetails,
  hasSecondStep: z.boolean(),
  verification: Verification.optional().describe('Your own latest check of this caller'),
  balances: z.array(Balance),
  latestBill: BillDetail.optional(),
  outages: z.array(Notice).describe('Those that touch a line of theirs'),
  conversations: listOf(StaffReport).describe('The latest five'),
  household: z.array(HouseholdPerson),
  devices: z.array(
    z.object({ id: Id, person: z.string(), name: z.string().optional(), lastSeenAt: Instant }),
  ),
});
export type CustomerSummary = z.infer<typeof CustomerSummary>;

/** Money that came another way. It becomes a record of the `payments` import kind. */
export const ReceivedPayment = z.object({
  reference: text({ min: 1, max: 100 }).describe(
    "The billing system's, so that its export does not count it again",
  ),
  amount: Decimal.regex(/^[^-]/),
  currency: Currency,
  date: Day,
  method: text({ min: 1, max: 80 }).optional(),
});
export type ReceivedPayment = z.infer<typeof ReceivedPayment>;

export const TimelineItem = z.object({
  id: z.string(),
  at: Instant,
  type: z.enum(['money', 'payment', 'order', 'conversation', 'sign-in', 'verification', 'staff', 'told']),
  kind: z
    .string()
    .describe(
      "By type: a statement row's kind, a state, a member of staff's request, or a notification's kind",
    ),
  wholeDay: z.literal(true).optional().describe('Only the day is known'),
  title: z.string().optional(),
  detail: z.string().optional(),
  by: z.string().optional().describe('Who did it or, for `told`, who was told'),
  amount: Decimal.optional(),
  currency: Currency.optional(),
  reportId: Id.optional(),
  read: z.boolean().optional(),
});
export type TimelineItem = z.infer<typeof TimelineItem>;
