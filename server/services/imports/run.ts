import type { Operator } from '../../../src/shared/contract/operator';
import type { Context } from '../plumbing/context';
import { IMPORT_LIMITS } from './limits';
import type { ImportOptions } from './options';
import type { Source } from './readers/source';
import type { RowNote } from '../../../src/shared/contract/imports';
import type { Staging } from '../../storage/imports/staging';

/** Counts every note and keeps the first ones, so that a file of bad rows costs no memory. */
export class RowNotes {
  count = 0;
  firstReason: string | undefined;
  private readonly kept: RowNote[] = [];

  add(row: number, reason: string): void {
    this.count++;
    this.firstReason ??= reason;
    this.remark(row, reason);
  }

  /** Listed, but not counted: nothing of the row was left out. */
  remark(row: number, reason: string): void {
    if (this.kept.length < IMPORT_LIMITS.listedRows) this.kept.push({ row, reason });
  }

  addFirst({ first, total }: { first: readonly RowNote[]; total: number }): void {
    this.kept.push(...first);
    this.count += total;
    this.firstReason ??= first[0]?.reason;
  }

  list(): RowNote[] {
    return this.kept.toSorted((a, b) => a.row - b.row).slice(0, IMPORT_LIMITS.listedRows);
  }
}

/** One import in progress, as a kind sees it. Throw `ImportRefused` to stop it. */
export interface ImportRun {
  readonly context: Context;
  readonly operator: Operator;
  readonly options: ImportOptions;
  /** Set when staff change one record here, and the data does not come from the operator's own system. */
  readonly isCorrection: boolean;
  readonly source: Source;
  readonly staging: Staging;
  /** Rows left out. Any of them stops the import unless `--skip-invalid` is given. */
  readonly rejected: RowNotes;
  /** Rows left aside, or taken with a part left out. Any of them stops the write of a single record. */
  readonly warnings: RowNotes;
  /** Sentences on how the file was read. */
  readonly notes: string[];
  /** What customers notice, beyond what the targets' own notices say. */
  readonly notices: string[];
  /** Columns of the main target that the file does not have. Existing records keep their values. */
  readonly absent: Set<string>;
}
