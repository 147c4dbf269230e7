import { z } from 'zod';
import { TimeZone } from './operator';

const RowNote = z.object({ row: z.int(), reason: z.string() });
export type RowNote = z.infer<typeof RowNote>;

const Counts = z.object({ added: z.int(), changed: z.int(), unchanged: z.int(), removed: z.int() });

export const ImportResult = z.object({
  id: z.string().nullable().describe('For undo. Null when nothing was applied'),
  ...Counts.shape,
  rejected: z.array(RowNote).describe('The first thousand. Rows are numbered as a spreadsheet shows them'),
  rejectedCount: z.int(),
  warnings: z.array(RowNote).describe('Rows that were left aside, or taken with a part left out'),
  notices: z.array(z.string()).describe('What customers notice'),
  peopleToTell: z.int().optional().describe('In a dry run of a kind that causes notifications'),
  notes: z.array(z.string()).describe('How the file was read'),
});
export type ImportResult = z.infer<typeof ImportResult>;

export const ImportRecord = z.object({
  id: z.string(),
  kind: z.string(),
  fileName: z.string().nullable(),
  actor: z.string(),
  createdAt: z.string(),
  undoneAt: z.string().nullable(),
  undoable: z.boolean().describe('Whether what undo needs is still kept'),
  ...Counts.shape,
  rejectedCount: z.int(),
});
export type ImportRecord = z.infer<typeof ImportRecord>;

export const ImportName = z
  .string()
  .regex(/^[^\0]*$/)
  .max(300);
export const ImportPair = z
  .string()
  .max(5000)
  .regex(/^[^=\0]+=[^\0]*$/, 'Expected name=value');

/** How the files of one system are read. */
export const ImportReading = z.strictObject({
  map: z.array(ImportPair).max(100).default([]).describe('field=column'),
  set: z.array(ImportPair).max(100).default([]).describe('field=value, for rows that lack it'),
  ignore: z.array(ImportName).max(100).default([]).describe('Columns that are not read, and change nothing'),
  means: z.array(ImportPair).max(100).default([]).describe('word=meaning, for a status, a type or a line'),
  timeZone: TimeZone.optional(),
  dateOrder: z.enum(['dmy', 'mdy']).optional(),
  decimalMark: z.enum(['.', ',']).optional(),
  encoding: ImportName.optional(),
  sheet: ImportName.optional(),
});
export type ImportReading = z.infer<typeof ImportReading>;

export const PresetName = z
  .string()
  .regex(
    /^[\p{L}\p{N}][\p{L}\p{N} ._-]{0,59}$/u,
    'Expected up to 60 letters, digits, spaces, points or dashes',
  );

export const ImportPreset = z.object({
  kind: z.string(),
  name: z.string(),
  ...ImportReading.shape,
  updatedAt: z.string(),
  updatedBy: z.string(),
});
export type ImportPreset = z.infer<typeof ImportPreset>;

const ImportField = z.object({ name: z.string(), isRequired: z.boolean() });

export const ImportKindInfo = z.object({
  name: z.string(),
  scope: z.string(),
  fields: z.array(ImportField).describe('Empty for a kind whose files are no tables'),
});
export type ImportKindInfo = z.infer<typeof ImportKindInfo>;

export const ImportPreview = z.object({
  sheets: z.array(z.string()),
  sheet: z.string().optional(),
  header: z.array(z.string()),
  rows: z.array(z.array(z.string())).describe('The first ten. Secret fields are masked'),
  fields: z.array(ImportField.extend({ column: z.string().nullable() })),
  unused: z.array(z.string()),
  problem: z.string().optional().describe('Why an import would refuse this matching'),
});
export type ImportPreview = z.infer<typeof ImportPreview>;
