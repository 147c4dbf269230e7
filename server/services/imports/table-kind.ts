import type { Field, Fields, RowOf } from './fields';
import type { Target } from '../../storage/imports/target';
import type { ImportKind, RecordAccess } from './kind';
import type { RowProblem } from './problems';
import type { ImportRun } from './run';
import type { Sql } from '../../storage/imports/sql';
import { recordAccess } from './table-records';
import { stageTable } from './table-staging';
import { storedColumn, type StoredField } from './stored-field';

/** Several rows make one record, wherever they stand in the file. One bad row rejects them all. */
export interface Grouping<Name> {
  /** The fields that belong to the row. All others belong to the record: its rows must agree, or be empty. */
  readonly perRow: readonly Name[];
  /** Columns of the record, as aggregates over its rows `r`. Order lists by `r.row`. */
  readonly aggregates: Readonly<Record<string, Sql>>;
  /** Aggregates that only `checks` read. They are not stored. */
  readonly facts?: Readonly<Record<string, Sql>>;
}

export interface TableKindSpec<F extends Fields>
  extends
    Omit<Target, 'key' | 'columns'>,
    Pick<ImportKind, 'name' | 'scope' | 'content' | 'match' | 'afterChange' | 'afterUndo'> {
  readonly fields: F & Readonly<Record<string, StoredField>>;
  /** The fields that name a record. */
  readonly key: readonly (keyof F & string)[];
  /** Checks a valid row across its fields, or fills some in. */
  refine?(row: RowOf<F>, run: ImportRun): RowProblem<keyof F & string> | undefined;
  readonly group?: Grouping<keyof F & string>;
  /** Further columns, from the staged record `s`: its fields, aggregates and references. */
  readonly computed?: Readonly<Record<string, Sql>>;
  /** Rejects a staged record `s`. `reason` is SQL too, so that it can quote values. */
  readonly checks?: readonly { readonly when: Sql; readonly reason: Sql }[];
  /** Mends what the admin API shows of a record. A list named `lines` is read back as a row for each item. */
  readonly show?: (
    shown: Record<string, unknown>,
    ...stored: Parameters<RecordAccess['show']>
  ) => Record<string, unknown>;
}

export type AnyTableKindSpec = Omit<TableKindSpec<Record<string, Field>>, 'fields'> & {
  readonly fields: Readonly<Record<string, StoredField>>;
};

/** A kind that comes as a table and goes to one. See docs/imports.md. */
export function tableKind<const F extends Readonly<Record<string, StoredField>>>(
  typed: TableKindSpec<F>,
): ImportKind {
  const spec = typed as AnyTableKindSpec;
  const { fields, group, computed } = spec;
  const columnsOf = (names: readonly string[]): string[] =>
    names.flatMap((name) => storedColumn(name, fields[name]) ?? []);
  const others = Object.keys(fields).filter(
    (name) => !spec.key.includes(name) && !group?.perRow.includes(name),
  );
  const target: Target = {
    ...spec,
    key: columnsOf(spec.key),
    columns: [...columnsOf(others), ...Object.keys({ ...group?.aggregates, ...computed })],
  };
  return {
    ...spec,
    targets: [target],
    stage: (run) => stageTable(run, spec, target),
    records: recordAccess(spec),
  };
}
