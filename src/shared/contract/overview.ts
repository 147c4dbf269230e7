import { z } from 'zod';
import { OVERVIEW_DAYS } from '../limits';
import { Currency, Day, Decimal } from './common';

export const OverviewQuery = z.object({
  days: z.coerce
    .number()
    .int()
    .min(1)
    .max(OVERVIEW_DAYS)
    .default(30)
    .describe('Today and the days before it'),
});
export type OverviewQuery = z.infer<typeof OverviewQuery>;

const AccountCount = z.object({
  day: Day,
  inUse: z.int().describe('Those with a signed-in device that was used in the 30 days before'),
  total: z.int().describe('All that are not closed'),
});

const MoneySums = z.object({
  payments: z.int(),
  collected: Decimal,
  returned: Decimal.describe('Refunds and chargebacks, by the day on which they happened'),
});
export type MoneySums = z.infer<typeof MoneySums>;

const ConversationSums = z.object({
  begun: z.int(),
  answered: z.int(),
  firstAnswerMinutes: z.int().nullable().describe('The median of those answered, round the clock'),
  helped: z.int(),
  notHelped: z.int(),
});
export type ConversationSums = z.infer<typeof ConversationSums>;

export const Overview = z.object({
  days: z.array(Day).describe("The operator's, oldest first"),
  accounts: z
    .array(AccountCount)
    .describe('Counted hourly. A day on which the server did not run is left out'),
  money: z
    .array(
      MoneySums.extend({ currency: Currency, daily: z.array(MoneySums).describe('One for each of `days`') }),
    )
    .optional()
    .describe("What was paid in the app, the operator's currency first. Needs `billing`"),
  conversations: ConversationSums.extend({
    daily: z.array(ConversationSums).describe('One for each of `days`, by the day on which they began'),
  })
    .optional()
    .describe('Needs `support`'),
});
export type Overview = z.infer<typeof Overview>;
