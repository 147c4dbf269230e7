import type { Cell } from '../cells/cell-type';

export type GridRow = readonly (Cell | undefined)[];

/** One way to see a file as rows of cells: a sheet of a workbook, or text split by one separator. */
export interface Grid {
  readonly sheet?: string;
  readonly separator?: string;
  /** Enough rows to find the header among. */
  readonly top: readonly GridRow[];
  /** Set where the header is made up by the reader, so that the first record is row 1. */
  readonly isKeyed?: boolean;
  /** Every row from the first, empty ones too, in batches. */
  rows(): AsyncIterable<readonly GridRow[]> | Iterable<readonly GridRow[]>;
}

const BATCH_ROWS = 1000;

export function* inBatches<T>(rows: readonly T[]): Generator<T[]> {
  for (let start = 0; start < rows.length; start += BATCH_ROWS) yield rows.slice(start, start + BATCH_ROWS);
}
