import { z } from 'zod';
import { ImportName, ImportPair, ImportReading, PresetName } from '../../../src/shared/contract/imports';

const Flag = z.stringbool().default(false);

/** A query string has a list of one as a plain value. */
function repeatable(item: z.ZodString): z.ZodType<string[], string | string[] | undefined> {
  return z.union([item.transform((one) => [one]), z.array(item).max(100)]).default([]);
}

/** The flags of `telecare import`, as they travel in the query string. */
export const ImportOptions = ImportReading.extend({
  dryRun: Flag,
  skipInvalid: Flag,
  replace: Flag,
  force: Flag,
  silent: Flag.describe('Tells no customer of what the file brings'),
  map: repeatable(ImportPair).describe('field=column'),
  set: repeatable(ImportPair).describe('field=value, for rows that lack it'),
  ignore: repeatable(ImportName).describe('A column that is not read, and changes nothing'),
  means: repeatable(ImportPair).describe('word=meaning, for a status, a type or a line'),
  preset: PresetName.optional().describe('Saved flags. Those given here are laid over them'),
  fileName: ImportName.optional().describe('Shown in the history'),
});
export type ImportOptions = z.infer<typeof ImportOptions>;

export const DEFAULT_OPTIONS: ImportOptions = ImportOptions.parse({});

/** The `word=meaning` pairs of `--means`, each word in the form that `normalise` gives it. */
export function meaningsOf(
  { means }: ImportReading,
  normalise: (word: string) => string,
): Map<string, string> {
  return new Map(
    means.map((pair) => {
      const at = pair.lastIndexOf('=');
      return [
        normalise(pair.slice(0, at)),
        pair
          .slice(at + 1)
          .trim()
          .toLowerCase(),
      ];
    }),
  );
}
