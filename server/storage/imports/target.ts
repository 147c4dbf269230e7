import type { Noun } from '../../utils/wording';
import type { Sql } from './sql';
import type { Staging } from './staging';

/** Gives "37 bills change amount, 2 of them already paid". `t` is the record now, `s` what it becomes. */
export interface Notice {
  readonly what: string;
  /** Counts the records in which any of these columns changes. */
  readonly columns: readonly string[];
  readonly ofThem?: { readonly are: string; readonly when: Sql };
}

/**
 * A table that a kind writes to. In every piece of SQL here, `t` is its row and `s` the staged one.
 *
 * Foreign keys decide what a removal does. A record that another table refers to without a cascade,
 * at any depth, is kept, and its import cannot be undone. Rows that cascade are saved for undo.
 */
export interface Target {
  readonly table: string;
  readonly noun: Noun;
  /** Not null, and under a unique index. */
  readonly key: readonly string[];
  /** The other columns that the import writes and compares. The rest are left to their defaults. */
  readonly columns: readonly string[];
  /** Further columns of a new record, such as an id that has no default. */
  readonly onInsert?: Readonly<Record<string, Sql>>;
  /** For a record that exists, a column's new value where that is not simply `s.column`. */
  readonly merge?: Readonly<Record<string, Sql>>;
  /** For a record that exists, a column's new value when the file lacks the column, if it is not simply kept. */
  readonly whenAbsent?: Readonly<Record<string, Sql>>;
  /** Columns that the app changes too. A later change to one is kept by undo, and does not stop it. */
  readonly shared?: readonly string[];
  /**
   * Columns in which a change made here stands until the export itself changes them. The table needs a
   * nullable column `exported jsonb`, which holds what the export last said of each corrected column.
   */
  readonly correctable?: readonly string[];
  /** Records that `--replace` leaves alone. */
  readonly spared?: Sql;
  /** Stop a record's removal as a foreign key does: "it stays, since it has `what`". */
  readonly holds?: readonly { readonly when: Sql; readonly what: string }[];
  /** What `--replace` does to a record that it cannot remove, and the notice: "3 customers `are closed`". */
  readonly insteadOfRemoval?: { readonly set: Readonly<Record<string, Sql>>; readonly notice: Noun };
  readonly notices?: readonly Notice[];
  /** Tables that every record has rows in, so that a removal need not mention them. */
  readonly parts?: readonly string[];
  /** Only supports the main table: its records are neither counted nor removed. */
  readonly isSupporting?: boolean;
  /** A job deletes old records, so one that has gone does not stop an undo. */
  readonly expires?: boolean;
  /** Records that meet this are removed when the file lacks them, with or without `--replace`, and no others. */
  covers?(staging: Staging): Sql;
  /** Stops an undo. It is checked on every record that the import added or changed, once they are locked. */
  readonly undoBlock?: { readonly because: string; when(importedAt: Date): Sql };
}
