import { z } from 'zod';
import { Id, Instant } from './common';

export const Contest = z.object({
  id: Id,
  title: z.string(),
  rules: z.string(),
  disclaimer: z.string().describe('What the app stores require under the rules'),
  prize: z.string(),
  endsAt: Instant,
  state: z.enum(['open', 'closed', 'drawn']).describe("By the server's clock"),
  winnerCount: z.int(),
  commitment: z.string().describe("SHA-256 of the draw's seed, which stays secret until the draw"),
  entered: z.boolean(),
  ticket: z.string().optional(),
  won: z.boolean(),
  winningTickets: z.array(z.string()),
  draw: z
    .object({ drawnAt: Instant, ticketCount: z.int(), seed: z.string(), ticketsHash: z.string() })
    .optional()
    .describe('The record of the draw, without its tickets'),
});
export type Contest = z.infer<typeof Contest>;

/** All that anyone needs to repeat a draw. It names no customer. */
export const DrawRecord = z.object({
  contestId: Id,
  drawnAt: Instant,
  commitment: z.string(),
  seed: z.string(),
  winnerCount: z.int(),
  ticketsHash: z.string(),
  tickets: z.array(z.string()),
  winningTickets: z.array(z.string()),
});
export type DrawRecord = z.infer<typeof DrawRecord>;

export const StaffContest = Contest.pick({
  id: true,
  title: true,
  endsAt: true,
  state: true,
  winnerCount: true,
}).extend({ entries: z.int() });
export type StaffContest = z.infer<typeof StaffContest>;

export const Winner = z.object({
  place: z.int(),
  ticket: z.string(),
  username: z.string().optional().describe('Absent if the account has been deleted'),
  name: z.string().optional(),
  email: z.string().optional(),
});
export type Winner = z.infer<typeof Winner>;
