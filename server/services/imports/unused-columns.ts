import {
  concernOfHeader,
  looksLikeAmount,
  saysNothing,
  type Concern,
} from '../../utils/exports/column-wording';
import { ImportRefused, quote } from './problems';
import type { GridRow } from './readers/grid';

export interface Vigilance {
  /** The field that would read a column of this concern, unless the fields in use already settle the matter. */
  fieldFor(concern: Concern): string | undefined;
  /** The field that would read a value such as "void", wherever it stands. */
  fieldOfValue(value: string): string | undefined;
}

/** Values are mostly repeated, or else are names and numbers, which are no words of ours. */
const REMEMBERED_VALUES = 1000;

/** Gives a check for each row, which refuses the file when a column that no field reads may change what is owed. */
export function watchUnusedColumns(
  unused: readonly { name: string; position: number }[],
  vigilance: Vigilance,
): (row: number, cells: GridRow) => void {
  const watched = unused.map((column) => {
    const concern = concernOfHeader(column.name);
    return {
      ...column,
      field: concern ? vigilance.fieldFor(concern) : undefined,
      fieldOfAmount: concern === undefined ? vigilance.fieldFor('amount') : undefined,
      harmless: new Set<string>(),
    };
  });
  return (row, cells) => {
    for (const { name, position, field, fieldOfAmount, harmless } of watched) {
      const cell = cells[position];
      const value = String(cell ?? '').trim();
      if (value === '' || value === 'NULL' || value === '\\N' || harmless.has(value)) continue;
      const isAmount = typeof cell === 'number' ? !Number.isInteger(cell) : looksLikeAmount(value);
      const wanted = saysNothing(value)
        ? undefined
        : (field ?? (isAmount ? fieldOfAmount : vigilance.fieldOfValue(value)));
      if (wanted) {
        throw new ImportRefused(
          `Column ${quote(name)} may change what is owed, and is not understood: row ${row} has ${quote(value)}. Say what it holds, such as --map ${wanted}=${quote(name)}, or pass --ignore ${quote(name)} if it changes nothing.`,
        );
      }
      if (harmless.size < REMEMBERED_VALUES) harmless.add(value);
    }
  };
}
