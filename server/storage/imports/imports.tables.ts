import type { Generated, Selectable } from 'kysely';
import type { ImportReading } from '../../../src/shared/contract/imports';

interface ImportsTable {
  id: Generated<number>;
  kind: string;
  fileName: string | null;
  actor: string;
  createdAt: Date;
  undoneAt: Date | null;
  undoable: Generated<boolean>;
  /** By table, the columns that its fingerprints cover, since a later release may write more. */
  hashed: Record<string, readonly string[]>;
  added: number;
  changed: number;
  unchanged: number;
  removed: number;
  rejectedCount: number;
}

export type ImportRow = Selectable<ImportsTable>;

export interface PresetRow {
  kind: string;
  name: string;
  reading: ImportReading;
  updatedAt: Date;
  updatedBy: string;
}

export interface ImportsTables {
  imports: ImportsTable;
  importPresets: PresetRow;
  /** Its other columns follow each kind's table, so only the SQL in this folder reads them. */
  importChanges: { importId: number };
}
