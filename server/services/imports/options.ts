import { z } from 'zod';
import { TimeZone } from '../../../src/shared/contract/operator';

const Flag = z.stringbool().default(false);
const Name = z
  .string()
  .regex(/^[^\0]*$/)
  .max(300);
const Pair = z
  .string()
  .max(5000)
  .regex(/^[^=]+=[^\0]*$/, 'Expected field=value');
const Pairs = z.union([Pair.transform((pair) => [pair]), z.array(Pair).max(100)]).default([]);

/** The flags of `telecare import`, as they travel in the query string. */
export const ImportOptions = z.strictObject({
  dryRun: Flag,
  skipInvalid: Flag,
  replace: Flag,
  force: Flag,
  silent: Flag.describe('Tells no customer of what the file brings'),
  map: Pairs.describe('field=column'),
  set: Pairs.describe('field=value, for rows that lack it'),
  timeZone: TimeZone.optional(),
  dateOrder: z.enum(['dmy', 'mdy']).optional(),
  decimalMark: z.enum(['.', ',']).optional(),
  encoding: Name.optional(),
  sheet: Name.optional(),
  fileName: Name.optional().describe('Shown in the history'),
});
export type ImportOptions = z.infer<typeof ImportOptions>;

export const DEFAULT_OPTIONS: ImportOptions = ImportOptions.parse({});
