import type { Operator } from '../../../../src/shared/contract/operator';
import type { Invalid } from '../problems';

/** A number comes from a workbook or JSON, where it has no spelling to interpret. */
export type Cell = string | number;

/** What a column's values leave open: its decimal mark, or the order of day and month. */
export type Convention = '.' | ',' | 'dmy' | 'mdy';

export interface CellContext {
  readonly operator: Operator;
  /** For times written without a zone. */
  readonly timeZone: string;
  convention?: Convention;
  /** From `--means`, by keyword. */
  readonly meanings?: ReadonlyMap<string, string>;
  /** The fields of this row that are declared before this one. */
  row: Readonly<Record<string, unknown>>;
}

export interface CellType<T> {
  /** The PostgreSQL type in which values are staged. */
  readonly sql: string;
  /** Gets a trimmed cell that is not empty. */
  parse(cell: Cell, context: CellContext): T | Invalid;
  /** Set when `parse` reads `context.row`, so that equal cells may differ in value. */
  readonly readsRow?: boolean;
  readonly ambiguity?: {
    flag: 'decimalMark' | 'dateOrder';
    /** The convention that this value proves, if any. */
    clue(text: string): Convention | undefined;
  };
  /** Turns a stored value, as JSON, into what a file would hold. */
  show?(stored: unknown, record: Readonly<Record<string, unknown>>, operator: Operator): unknown;
}
