import { z } from 'zod';
import { textLength } from '../../utils/text-length';
import { MAX_PAGE_SIZE, type LengthLimit } from '../limits';

export const Language = z.enum(['en', 'de']);
export type Language = z.infer<typeof Language>;

/** PostgreSQL cannot store a NUL, so no text from outside may hold one. */
const storable = z.string().regex(/^[^\0]*$/);

export const Id = storable.min(1).max(200);
export const IdParams = z.object({ id: Id });
/** Later years need five digits, and earlier ones have no time zones. */
function isStorableTime(written: string): boolean {
  // Every reply's times pass here, and nearly all are far from either end.
  if (written.startsWith('2')) return true;
  const year = new Date(written).getUTCFullYear();
  return year >= 1900 && year <= 9999;
}
const YEARS = 'Give a time in the years 1900 to 9999, in UTC.';
/** An instant, such as `2027-01-05T09:30:00.000Z`. */
export const Instant = z.iso.datetime({ offset: true, abort: true }).refine(isStorableTime, YEARS);
/** A calendar day, the same in every time zone. */
export const Day = z.iso.date({ abort: true }).refine(isStorableTime, YEARS);
export const Decimal = z.string().regex(/^-?\d{1,15}(\.\d{1,4})?$/);
export const Currency = z.string().regex(/^[A-Z]{3}$/);
export const WebUrl = z.url({ protocol: /^https?$/ }).max(2000);

export const ConnectionKind = z.enum(['fixed', 'mobile', 'internet', 'tv']);
export type ConnectionKind = z.infer<typeof ConnectionKind>;

/** Trimmed text whose length is counted as the app's forms count it. */
export function text({ min, max }: LengthLimit): z.ZodString {
  // Half an emoji, as a cut in the wrong place leaves it, cannot be stored in JSON.
  return storable
    .trim()
    .overwrite((value) => value.replace(/\p{Surrogate}/gu, '\ufffd'))
    .check(({ value, issues }) => {
      const length = textLength(value);
      const issue = { origin: 'string', inclusive: true, input: value } as const;
      if (length < min) issues.push({ ...issue, code: 'too_small', minimum: min });
      if (length > max) issues.push({ ...issue, code: 'too_big', maximum: max });
    })
    .meta({ minLength: min, maxLength: max });
}

export interface List<T> {
  items: T[];
  /** Present when there is more: pass it as `?cursor=`. */
  next?: string;
}

export function listOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; next: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().optional() });
}

export const PageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
});
export type PageQuery = z.infer<typeof PageQuery>;

export const NoContent = z.undefined().describe('Done');

export const FieldError = z.object({ field: z.string(), code: z.string(), message: z.string() });
export type FieldError = z.infer<typeof FieldError>;

/** RFC 9457. `detail` and each field's `message` follow the request's Accept-Language. */
export const Problem = z.looseObject({
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(FieldError).optional(),
});
export type Problem = z.infer<typeof Problem>;
