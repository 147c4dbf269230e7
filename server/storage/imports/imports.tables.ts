import type { Generated, Selectable } from 'kysely';

interface ImportsTable {
  id: Generated<number>;
  kind: string;
  fileName: string | null;
  actor: string;
  createdAt: Date;
  undoneAt: Date | null;
  added: number;
  changed: number;
  unchanged: number;
  removed: number;
  rejectedCount: number;
}

export type ImportRow = Selectable<ImportsTable>;

export interface ImportsTables {
  imports: ImportsTable;
  /** Its other columns follow each kind's table, so only the SQL in this folder reads them. */
  importChanges: { importId: number };
}
