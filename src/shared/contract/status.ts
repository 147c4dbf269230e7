import { z } from 'zod';
import { LIMITS } from '../limits';
import { ConnectionKind, Currency, Decimal, Id, Instant, Language, PageQuery, text } from './common';

function inLanguages(max: number): z.ZodType<string | Partial<Record<Language, string>>> {
  const words = text({ min: 1, max });
  return z.union([
    words,
    z.partialRecord(Language, words).refine((texts) => Object.keys(texts).length > 0, 'Give a text.'),
  ]);
}

const NoticeFields = z.object({
  kind: z.enum(['outage', 'planned']).default('outage'),
  title: inLanguages(120).describe('A text, or one for each language'),
  body: inLanguages(2000).optional(),
  services: z.array(ConnectionKind).min(1).max(ConnectionKind.options.length),
  areas: z
    .array(text(LIMITS.area))
    .max(500)
    .default([])
    .describe('Towns or postcodes; none means everywhere'),
  startsAt: Instant.optional().describe('Defaults to the time of first publication'),
  endsAt: Instant.optional().describe('When planned work ends, or when an outage is expected to'),
});

export const NewNotice = NoticeFields.refine(({ kind, startsAt }) => kind !== 'planned' || startsAt, {
  path: ['startsAt'],
  error: 'Planned work needs a start.',
});
export type NewNotice = z.infer<typeof NewNotice>;

export const NoticeParams = z.object({
  id: z.string().regex(/^[\w.-]{1,60}$/, 'Use up to 60 letters, digits, dots and dashes.'),
});

/** An outage, or planned work. */
export const Notice = NoticeFields.extend({
  id: Id,
  startsAt: Instant,
  updatedAt: Instant,
  resolvedAt: Instant.optional(),
});
export type Notice = z.infer<typeof Notice>;

const ReportBasics = z.object({
  description: text(LIMITS.faultReport),
  author: Id.optional().describe("The writer's userId. The report is refused under any other account"),
});

export const NewReport = z.discriminatedUnion('kind', [
  ReportBasics.extend({
    kind: z.literal('fault'),
    connectionId: Id,
    area: text({ ...LIMITS.area, min: 0 }).optional(),
  }),
  ReportBasics.extend({
    kind: z.literal('bill'),
    billId: Id,
    line: z.int().min(0).max(1e6).describe("The line's index in the bill"),
    seen: z
      .object({ description: z.string().max(5000), amount: Decimal })
      .optional()
      .describe('The line as the customer saw it, which finds it again if the bill has been reissued'),
  }),
]);
export type NewReport = z.infer<typeof NewReport>;

/** What a report is about, as it stood when the report was made. */
export const ReportSubject = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('fault'),
    number: z.string(),
    connectionKind: ConnectionKind,
    area: z.string().optional(),
  }),
  z.object({
    kind: z.literal('bill'),
    bill: z.string(),
    period: z.string(),
    line: z.int(),
    description: z.string(),
    amount: Decimal,
    currency: Currency,
  }),
]);
export type ReportSubject = z.infer<typeof ReportSubject>;

export const ReportState = z.enum(['received', 'in-progress', 'resolved', 'closed']);
export type ReportState = z.infer<typeof ReportState>;

export const Report = z.object({
  id: Id,
  subject: ReportSubject,
  description: z.string(),
  state: ReportState,
  replies: z.array(z.object({ body: z.string(), at: Instant })),
  createdAt: Instant,
  updatedAt: Instant,
});
export type Report = z.infer<typeof Report>;

export const StaffReport = Report.extend({ username: z.string() });
export type StaffReport = z.infer<typeof StaffReport>;

export const ReportQuery = PageQuery.extend({ state: ReportState.optional() });
export type ReportQuery = z.infer<typeof ReportQuery>;

export const ReportUpdate = z
  .object({ state: ReportState.optional(), reply: text({ min: 1, max: 5000 }).optional() })
  .refine(({ state, reply }) => state ?? reply, 'Give a state, a reply or both.');
export type ReportUpdate = z.infer<typeof ReportUpdate>;
