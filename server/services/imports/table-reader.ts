import type { Operator } from '../../../src/shared/contract/operator';
import type { Cell, CellContext, Convention } from './cells/cell-type';
import { keyword } from './cells/text';
import {
  byField,
  chooseLayout,
  listColumns,
  rankLayouts,
  unusedColumns,
  type Layout,
  type Reading,
} from './columns';
import type { Field, Fields, RowOf } from './fields';
import { IMPORT_LIMITS } from './limits';
import { meaningsOf, type ImportOptions } from './options';
import { formatCount } from '../../utils/wording';
import { Ambiguous, ImportRefused, Invalid, quote } from './problems';
import type { GridRow } from './readers/grid';
import { openGrids } from './readers/open-grids';
import type { Source } from './readers/source';

const SPLIT_NUMBER = /^[^.,]*\d,(\d{1,2}|\d{3}(\.\d+)?)\D*$/;

/** A row with a problem still has the values that could be read. The others are null. */
export type ReadRow<F extends Fields> = { row: number; cells: GridRow } & (
  | { problem: null; values: RowOf<F> }
  | { problem: string; values: { [Name in keyof F]: RowOf<F>[Name] | null } }
);

interface Column {
  name: string;
  field: Field;
  positions: number[];
  /** From `--set`, else the field's default. */
  fallback: string | undefined;
  context: CellContext;
  /** The last cell and its value. Exports repeat a value down a column, and parsing costs more than comparing. */
  lastCell?: Cell;
  lastValue?: unknown;
}

function tidy(cell: Cell | undefined): Cell | undefined {
  const value = typeof cell === 'string' ? cell.trim() : cell;
  // Database exports write a missing value in these ways.
  return value === '' || value === 'NULL' || value === '\\N' ? undefined : value;
}

function filledPosition({ positions }: Column, cells: GridRow): number | undefined {
  return positions.length < 2
    ? positions[0]
    : positions.find((position) => tidy(cells[position]) !== undefined);
}

function cellOf(column: Column, cells: GridRow): Cell | undefined {
  const position = filledPosition(column, cells);
  return (position === undefined ? undefined : tidy(cells[position])) ?? column.fallback;
}

/** Reads CSV, TSV, XLSX, GeoJSON or JSON as typed rows of a kind's fields. */
export class TableReader<F extends Fields> {
  private readonly columns: Column[];
  /** A kind may know many more fields than a file has. */
  private readonly spoken: Column[];
  private readonly blank: Record<string, unknown>;
  private hasSurveyed = false;

  static async open<F extends Fields>(
    source: Source,
    fields: F,
    { options, operator }: Reading,
  ): Promise<TableReader<F>> {
    return new TableReader<F>(
      chooseLayout(rankLayouts(await openGrids(source), fields, { options, operator }), fields, options),
      fields,
      options,
      operator,
    );
  }

  private constructor(
    private readonly layout: Layout,
    fields: F,
    options: ImportOptions,
    operator: Operator,
  ) {
    const given = byField(options.set, fields, '--set');
    const meanings = meaningsOf(options, keyword);
    this.columns = Object.entries(fields).map(([name, field]) => {
      const flag = field.type.ambiguity?.flag;
      const implied = layout.grid.isKeyed && flag === 'decimalMark' ? '.' : undefined;
      return {
        name,
        field,
        positions: layout.positions.get(name) ?? [],
        fallback: given.get(name) || field.default,
        context: {
          operator,
          timeZone: options.timeZone ?? operator.timeZone,
          convention: (flag && options[flag]) ?? implied,
          meanings,
          row: {},
        },
      };
    });
    this.spoken = this.columns.filter(({ name }) => this.has(name));
    this.blank = Object.fromEntries(this.columns.map(({ name }) => [name, null]));
  }

  /** Whether a column, `--set` or a default speaks for the field. */
  has(name: keyof F): boolean {
    return this.columns.some(
      (column) => column.name === name && (column.positions.length > 0 || !!column.fallback),
    );
  }

  get header(): string {
    return listColumns(this.layout.header);
  }

  get unused(): { name: string; position: number }[] {
    return unusedColumns(this.layout);
  }

  /** The header of a field's column, else the field's name. */
  headerOf(name: keyof F & string): string {
    return this.layout.header[this.layout.positions.get(name)?.[0] ?? -1] ?? name;
  }

  /** So that a misspelt optional column does not go unnoticed. */
  notes(): string[] {
    const unused = listColumns(this.unused.map(({ name }) => name));
    return unused ? [`Columns not used: ${unused}.`] : [];
  }

  /** A field's column and value in a row, followed by `reason`. */
  describe(name: keyof F, cells: GridRow, reason: string): string {
    const column = this.columns.find((candidate) => candidate.name === name);
    if (!column) return `${String(name)} ${reason}.`;
    const position = filledPosition(column, cells) ?? column.positions[0];
    const cell = cellOf(column, cells);
    const isFromFlag = cell !== undefined && (position === undefined || tidy(cells[position]) === undefined);
    const header = position === undefined ? column.name : (this.layout.header[position] ?? '');
    const place = isFromFlag ? `--set ${column.name}` : `Column ${quote(header)}`;
    return cell === undefined || column.field.secret
      ? `${place} ${reason}.`
      : `${place}: ${quote(cell)} ${reason}.`;
  }

  describeEmpty(name: keyof F & string, cells: GridRow): string {
    return this.describe(name, cells, this.emptyReason(name, cells));
  }

  async *batches(): AsyncGenerator<ReadRow<F>[]> {
    for await (const batch of this.dataRows()) {
      const rows: ReadRow<F>[] = [];
      for (const [row, cells] of batch) {
        let read = this.read(row, cells);
        while (!read) {
          await this.survey();
          read = this.read(row, cells);
        }
        rows.push(read);
      }
      yield rows;
    }
  }

  private async *dataRows(): AsyncGenerator<[row: number, cells: GridRow][]> {
    const { grid, header, headerIndex } = this.layout;
    const repeatsHeader = (cells: GridRow): boolean =>
      header.every((name, position) => name === (tidy(cells[position]) ?? ''));
    let index = -1;
    for await (const batch of grid.rows()) {
      const rows: [number, GridRow][] = [];
      for (const cells of batch) {
        if (++index <= headerIndex || cells.every((cell) => tidy(cell) === undefined) || repeatsHeader(cells))
          continue;
        rows.push([grid.isKeyed ? index : index + 1, cells]);
      }
      if (index > IMPORT_LIMITS.rows) {
        throw new ImportRefused(
          `The file has over ${formatCount(IMPORT_LIMITS.rows)} rows. Split it.`,
          'too-large',
        );
      }
      yield rows;
    }
  }

  /** Undefined when a value is ambiguous and the rest of its column has not been asked yet. */
  private read(row: number, cells: GridRow): ReadRow<F> | undefined {
    const values = { ...this.blank };
    const width = this.layout.header.length;
    let problem: string | null = null;
    if (
      cells.length > width &&
      (cells.slice(width).some((cell) => tidy(cell) !== undefined) || this.splitsNumber(cells))
    ) {
      problem = `The row has ${cells.length} cells and the header ${width}. Put quotation marks around values that hold the separator.`;
    }

    for (const column of this.spoken) {
      const { name, field, context } = column;
      const cell = cellOf(column, cells);
      if (cell === undefined) {
        if (!field.optional) problem ??= this.describeEmpty(name, cells);
        continue;
      }
      context.row = values;
      const value = cell === column.lastCell ? column.lastValue : field.type.parse(cell, context);
      if (value instanceof Invalid) {
        if (value instanceof Ambiguous && !this.hasSurveyed) return undefined;
        problem ??= this.describe(name, cells, value.reason);
        continue;
      }
      values[name] = column.lastValue = value;
      if (!field.type.readsRow) column.lastCell = cell;
    }
    return { row, cells, problem, values } as ReadRow<F>;
  }

  /** An unquoted 1,234.50 would read as 1, unnoticed where it pushes only an empty cell off the row's end. */
  private splitsNumber(cells: GridRow): boolean {
    if (this.layout.grid.separator !== ',') return false;
    const numeric = this.columns.flatMap(({ field, positions }) =>
      field.type.ambiguity?.flag === 'decimalMark' ? positions : [],
    );
    return numeric.some(
      (at) => !numeric.includes(at + 1) && SPLIT_NUMBER.test(cells.slice(at, at + 2).join(',')),
    );
  }

  /** A row that is mostly empty is likely a total, a row of units or a footnote. */
  private emptyReason(name: string, cells: GridRow): string {
    const filled = cells.filter((cell) => tidy(cell) !== undefined);
    const isSparse = filled.length * 2 <= this.layout.header.length && !this.layout.grid.isKeyed;
    const first = cells.findIndex((cell) => tidy(cell) !== undefined);
    const isSecret = this.columns.some(({ field, positions }) => field.secret && positions.includes(first));
    const remedy = `it in, or pass --set ${name}=VALUE`;
    return isSparse && !isSecret
      ? `is empty in the row that begins ${quote(filled[0] ?? '')}. If that is a total or a note, remove it. Otherwise fill ${remedy}`
      : `is empty. Fill ${remedy}`;
  }

  /** Reads the whole file once more. A column whose other values all point one way is read that way. */
  private async survey(): Promise<void> {
    this.hasSurveyed = true;
    const open = this.columns
      .filter(({ field, context }) => field.type.ambiguity && !context.convention)
      .map((column) => ({ column, clues: new Set<Convention>() }));
    for await (const batch of this.dataRows()) {
      for (const [, cells] of batch) {
        for (const { column, clues } of open) {
          const cell = cellOf(column, cells);
          const clue = typeof cell === 'string' ? column.field.type.ambiguity?.clue(cell) : undefined;
          if (clue) clues.add(clue);
        }
      }
    }
    for (const { column, clues } of open) if (clues.size === 1) [column.context.convention] = clues;
  }
}
