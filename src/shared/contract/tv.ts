import { z } from 'zod';
import { LIMITS, MAX_PROGRAMME_LOOKUP } from '../limits';
import { Currency, Day, Decimal, Id, Instant, text } from './common';

const MAX_SPAN_MS = 31 * 24 * 60 * 60 * 1000;

const Picture = z.string().describe('An http(s) or data: address. Empty when there is no picture');

export const Channel = z.object({ id: Id, number: z.int(), name: z.string(), logoUrl: Picture });
export type Channel = z.infer<typeof Channel>;

export const Programme = z.object({
  id: Id.describe('Stays the same when the programme is imported again or moved'),
  channelId: Id,
  title: z.string(),
  subtitle: z.string().optional(),
  start: Instant,
  end: Instant,
  isSport: z.boolean(),
  category: z.string().optional(),
  description: z.string().optional().describe('Left out of the guide, sports and search lists'),
});
export type Programme = z.infer<typeof Programme>;

export const Movie = z.object({
  id: Id,
  title: z.string(),
  posterUrl: Picture,
  synopsis: z.string(),
  availableFrom: Day,
  price: Decimal.optional(),
  currency: Currency.optional().describe('Present with `price`'),
  watchUrl: z.string().optional().describe('Where the film is rented and watched'),
});
export type Movie = z.infer<typeof Movie>;

const Bound = z
  .string()
  // A "+" that was not escaped in the query string arrives as a space.
  .transform((written) => written.replace(/ (?=\d\d:\d\d$)/, '+'))
  .pipe(Instant)
  .refine((instant) => /^(19|2\d)/.test(instant), 'Expected a year from 1900 to 2999');

export const SpanQuery = z.object({ from: Bound.optional(), to: Bound.optional() }).refine(
  ({ from, to }) => {
    if (to === undefined) return true;
    const length = Date.parse(to) - Date.parse(from ?? '');
    return length > 0 && length <= MAX_SPAN_MS;
  },
  { path: ['to'], error: '`to` needs `from`, and must be after it by at most 31 days.' },
);
export type SpanQuery = z.infer<typeof SpanQuery>;

export const SportsQuery = SpanQuery.safeExtend({ cursor: z.string().max(500).optional() });
export type SportsQuery = z.infer<typeof SportsQuery>;

export const GuideParams = z.object({
  day: Day.regex(/^(19|2\d)/).describe("A day in the operator's time zone"),
});

export const ProgrammeSearch = z.object({ q: text(LIMITS.search) });

export const ProgrammeLookup = z.object({
  ids: z
    .string()
    .regex(new RegExp(`^\\d{1,15}(,\\d{1,15}){0,${MAX_PROGRAMME_LOOKUP - 1}}$`))
    .describe(`Up to ${MAX_PROGRAMME_LOOKUP} ids, separated by commas`),
});
