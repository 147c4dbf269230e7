import { z } from 'zod';
import { LIMITS } from '../limits';
import { ConnectionKind, Id, Instant, Language, text } from './common';

function inLanguages(max: number): z.ZodType<string | Partial<Record<Language, string>>> {
  const words = text({ min: 1, max });
  return z.union([
    words,
    z.partialRecord(Language, words).refine((texts) => Object.keys(texts).length > 0, 'Give a text.'),
  ]);
}

const NoticeKind = z.enum(['outage', 'planned']);
const Title = inLanguages(LIMITS.noticeTitle.max).describe('A text, or one for each language');
const Body = inLanguages(LIMITS.noticeBody.max);
const Services = z.array(ConnectionKind).min(1).max(ConnectionKind.options.length);
const Areas = z.array(text(LIMITS.area)).max(500).describe('Towns or postcodes; none means everywhere');
const Time = z
  .string()
  .max(40)
  .describe("Such as `2027-01-05 16:00`, in the operator's time zone unless it names one");

/** What is left out stays as it is, and null clears. */
export const NoticeChange = z.strictObject({
  kind: NoticeKind.optional(),
  title: Title.optional(),
  body: Body.nullish(),
  services: Services.optional(),
  areas: Areas.optional(),
  startsAt: Time.optional(),
  endsAt: Time.nullish(),
});
export type NoticeChange = z.infer<typeof NoticeChange>;

export const NewNotice = z.object({
  kind: NoticeKind.optional().describe('An outage, unless the notice exists'),
  title: Title,
  body: Body.optional(),
  services: Services,
  areas: Areas.optional().describe(
    'Towns or postcodes; none means everywhere. Left out, a notice keeps its own',
  ),
  startsAt: Time.optional().describe('Defaults to the time of first publication'),
  endsAt: Time.optional().describe('When planned work ends, or when an outage is expected to'),
});
export type NewNotice = z.infer<typeof NewNotice>;

export const NoticeParams = z.object({
  id: z.string().regex(/^[\w.-]{1,60}$/, 'Use up to 60 letters, digits, dots and dashes.'),
});

/** An outage, or planned work. */
export const Notice = z.object({
  id: Id,
  kind: NoticeKind,
  title: Title,
  body: Body.optional(),
  services: Services,
  areas: Areas,
  startsAt: Instant,
  endsAt: Instant.optional(),
  updatedAt: Instant,
  resolvedAt: Instant.optional(),
});
export type Notice = z.infer<typeof Notice>;

export const NoticeScope = z.object({ services: Services, areas: Areas.default([]) });
export type NoticeScope = z.infer<typeof NoticeScope>;

/** Whom a notice touches. Closed accounts are not counted. */
export const NoticeReach = z.object({
  customers: z.int(),
  connections: z.int(),
  uncertain: z.int().describe('Connections whose address is missing or too vague to tell. They are not told'),
  unmatchedAreas: z
    .array(z.string())
    .describe('Areas in which there is no such connection, perhaps misspelt'),
});
export type NoticeReach = z.infer<typeof NoticeReach>;

export const PublishedNotice = Notice.extend({ reach: NoticeReach });
export type PublishedNotice = z.infer<typeof PublishedNotice>;

export const Resolution = z.object({
  reply: inLanguages(LIMITS.message.max)
    .optional()
    .describe('The answer to the linked reports, in place of the usual one'),
});
export type Resolution = z.infer<typeof Resolution>;

export const LocatedConnection = z.object({
  id: Id,
  kind: ConnectionKind,
  postcode: z.string().optional(),
  city: z.string().optional(),
});
export type LocatedConnection = z.infer<typeof LocatedConnection>;

export const MyStatus = z.object({
  items: z
    .array(Notice.extend({ connectionIds: z.array(Id) }))
    .describe('Those that touch a connection and are not over'),
  connections: z.array(LocatedConnection),
  following: z.array(Id).describe('The notices of whose end I have asked to be told'),
});
export type MyStatus = z.infer<typeof MyStatus>;
