import type { Operator } from '../../../src/shared/contract/operator';
import type { WrittenRows } from '../../storage/imports/written-rows';
import type { Tidings } from '../notifications/notify';
import type { Context } from '../plumbing/context';
import type { Fields } from './fields';
import type { ImportRun } from './run';
import type { Db } from '../../storage/database';
import type { StoredRecord } from '../../storage/imports/imports.queries';
import type { Sql } from '../../storage/imports/sql';
import type { Staging } from '../../storage/imports/staging';
import type { Target } from '../../storage/imports/target';

/** How the admin API finds and shows single records. It writes them as a file of one record. */
export interface RecordAccess {
  /** The fields that name a record in a URL. */
  readonly key: readonly string[];
  /** Shown fields that a change leaves out unless it names them, since repeating one would be news. */
  readonly statements?: readonly string[];
  /** A condition on `t`, from those fields as the URL has them. */
  find(key: readonly string[], operator: Operator): Sql;
  /** `t` as jsonb, with whatever `show` needs from other tables. */
  readonly select: Sql;
  /** The record in the kind's fields, such that importing it changes nothing. */
  show(stored: StoredRecord, operator: Operator): StoredRecord;
}

export interface Change {
  readonly importId: number;
  readonly isUndo: boolean;
  /** The import's staged tables. An undo has none. */
  readonly staging?: Staging;
}

/** Most kinds are made by `tableKind`. One with its own format implements this directly. */
export interface ImportKind {
  readonly name: string;
  readonly scope: 'customers' | 'billing' | 'content';
  /** Parents before the tables that refer to them. The last is the main one. */
  readonly targets: readonly [...Target[], Target];
  /** The columns of its files, if they are tables. */
  readonly fields?: Fields;
  /** For data that is replaced all the time: only so many of the latest imports can be undone. */
  readonly undoDepth?: number;
  /** The public lists that go stale. */
  readonly content?: readonly string[];
  /**
   * Reads `run.source`, and leaves for each target a staged table of the same name with the columns
   * `row`, `problem`, the key and `columns`. Keys are unique among rows whose `problem` is null. A row
   * with a problem is rejected, but its key still spares the existing record from removal.
   */
  stage(run: ImportRun): Promise<void>;
  /** Runs first in the publishing transaction, when no other import can touch the targets. It may change staged rows. */
  match?(trx: Db, run: ImportRun): Promise<void>;
  /**
   * What customers are told of the main target's new and changed records, once there has been time to undo.
   * A dry run counts the causes before anything is written, so reach the table itself only by a left join.
   */
  tells?(rows: WrittenRows, context: Context): Tidings[];
  /** Adds to `run.notices` in a dry run. `rehearse` publishes the file, lets `look` see it, and takes it back. */
  foresee?(
    trx: Db,
    run: ImportRun,
    rehearse: <T>(look: (importId: number) => Promise<T>) => Promise<T>,
  ): Promise<void>;
  /** Calls `afterChange` also for an import that changes no record. */
  readonly hearsRepeats?: boolean;
  /** Runs last in the transaction of an import or undo. `keys` is a relation of the main target's keys that it wrote. */
  afterChange?(trx: Db, keys: Sql, context: Context, change: Change): Promise<void>;
  /** Mends what follows from the rows that an undo has put back. */
  afterUndo?(trx: Db, keys: Sql): Promise<void>;
  readonly records?: RecordAccess;
}

export function mainTarget({ targets }: ImportKind): Target {
  return targets[targets.length - 1] as Target;
}
