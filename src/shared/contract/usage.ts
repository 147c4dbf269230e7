import { z } from 'zod';
import { Day, Id, Instant } from './common';

export const DataUsage = z.object({
  usedMb: z.number(),
  allowanceMb: z.number().optional().describe('Absent on an unlimited plan'),
  resetDate: Day,
  measuredAt: Instant,
});
export type DataUsage = z.infer<typeof DataUsage>;

export const UsageReply = z.union([
  DataUsage,
  z.object({
    notOnNetwork: z.literal(true),
    notMeasured: z.literal(true).optional().describe('The line is known, but has no figures'),
  }),
]);
export type UsageReply = z.infer<typeof UsageReply>;

export const MAX_PORT = 65_535;
const MAX_SESSION_BATCH = 1000;
const Port = z.int().min(0).max(MAX_PORT);

export const MobileSession = z
  .object({
    number: Id,
    address: Id.describe('An IPv4 or IPv6 address, or an IPv6 /64 prefix'),
    portFrom: Port.optional(),
    portTo: Port.optional(),
    startedAt: Instant.optional().describe(
      'Settles which of two reports is the newer; else the later to arrive',
    ),
    expiresAt: Instant.describe('A time in the past ends the session'),
  })
  .refine(({ portFrom, portTo }) => (portFrom === undefined) === (portTo === undefined), {
    path: ['portTo'],
    error: 'Give both portFrom and portTo, or neither.',
  })
  .refine(({ portFrom = 0, portTo = MAX_PORT }) => portFrom <= portTo, {
    path: ['portTo'],
    error: 'portTo must not be below portFrom.',
  });
export type MobileSession = z.infer<typeof MobileSession>;

export const MobileSessionBatch = z.object({ items: z.array(MobileSession).min(1).max(MAX_SESSION_BATCH) });
export const RecordedSessions = z.object({ recorded: z.int() });
