import { z } from 'zod';

// A backup is gzipped text. Each line is a label, a tab and JSON: first `#backup`, then batches of
// rows under their table's name, and last `#end`, without which the file is incomplete.

export const BACKUP_START = '#backup';
export const BACKUP_END = '#end';

export const BackupStart = z.object({ format: z.literal(1), version: z.string(), migration: z.string() });

export const BackupEnd = z.object({
  sequences: z.record(z.string(), z.int()),
  jobs: z.array(
    z.object({ name: z.string(), data: z.looseObject({}).nullable(), startAfter: z.coerce.date() }),
  ),
});

export function toLine(label: string, json: string): string {
  return `${label}\t${json}\n`;
}

export function fromLine(line: string): { label: string; json: string } {
  const tab = line.indexOf('\t');
  return { label: line.slice(0, tab), json: line.slice(tab + 1) };
}
