import { targetOf, type TableShape } from '../../storage/imports/table-shape';
import type { RowOf, StoredFields } from './fields';
import type { ImportKind } from './kind';
import type { RowProblem } from './problems';
import type { ImportRun } from './run';
import { stageTable } from './stage-table';
import { recordAccess, type ShowRecord } from './table-records';
import type { Vigilance } from './unused-columns';

export interface TableKindSpec<F extends StoredFields>
  extends TableShape, Omit<ImportKind, 'targets' | 'stage' | 'records' | 'fields'> {
  readonly fields: F;
  readonly key: readonly (keyof F & string)[];
  /** Checks a valid row across its fields, or fills some in. */
  refine?(row: RowOf<F>, run: ImportRun): RowProblem<keyof F & string> | undefined;
  /** For a kind that moves money: which of a file's other columns must not be passed over. */
  vigilance?(has: (field: keyof F & string) => boolean): Vigilance;
  readonly show?: ShowRecord;
}

/** A kind that comes as a table and goes to one. See docs/import-kinds.md. */
export function tableKind<const F extends StoredFields>(typed: TableKindSpec<F>): ImportKind {
  const spec = typed as unknown as TableKindSpec<StoredFields>;
  return {
    ...spec,
    targets: [targetOf(spec)],
    stage: (run) => stageTable(run, spec),
    records: recordAccess(spec),
  };
}
