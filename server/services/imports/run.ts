import type { Operator } from '../../../src/shared/contract/operator';
import type { Context } from '../plumbing/context';
import { IMPORT_LIMITS } from './limits';
import type { ImportOptions } from './options';
import type { Source } from './readers/source';
import type { RowNote } from './report';
import type { Staging } from '../../storage/imports/staging';

/** Counts every note and keeps the first ones, so that a file of bad rows costs no memory. */
export class RowNotes {
  count = 0;
  private readonly kept: RowNote[] = [];

  add(row: number, reason: string): void {
    if (this.count++ < IMPORT_LIMITS.reportedRows) this.kept.push({ row, reason });
  }

  addFirst(notes: readonly RowNote[], total: number): void {
    this.kept.push(...notes);
    this.count += total;
  }

  list(): RowNote[] {
    return this.kept.toSorted((a, b) => a.row - b.row).slice(0, IMPORT_LIMITS.reportedRows);
  }
}

/** The `problem` of a staged row that is already in `run.rejected`. */
export const REPORTED = '';

/** One import in progress, as a kind sees it. Throw `ImportRefused` to stop it. */
export interface ImportRun {
  readonly context: Context;
  readonly operator: Operator;
  readonly options: ImportOptions;
  readonly source: Source;
  readonly staging: Staging;
  /** Rows left out. Any of them stops the import unless `--skip-invalid` is given. */
  readonly rejected: RowNotes;
  /** Rows taken with a part left out. */
  readonly warnings: RowNotes;
  /** Sentences on how the file was read. */
  readonly notes: string[];
  /** Columns of the main target that the file does not have. Existing records keep their values. */
  readonly absent: Set<string>;
}
