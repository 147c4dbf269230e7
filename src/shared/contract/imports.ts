import { z } from 'zod';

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
