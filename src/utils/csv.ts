// This build needs none of Node's modules, so the command and the staff app write the same files.
// eslint-disable-next-line no-restricted-syntax -- The package exports and documents this path.
import { stringify } from 'csv-stringify/browser/esm/sync';

/** An amount is left alone, so that -5.00 stays a number. */
export type CsvCell = string | number | undefined | { amount: string };

/** One line. A spreadsheet would run a text that starts like a formula, so that gets an apostrophe. */
export function csvLine(cells: readonly CsvCell[]): string {
  const write = (cell: CsvCell): string =>
    typeof cell === 'object' ? cell.amount : stringify([[cell]], { escape_formulas: true, eof: false });
  return `${cells.map(write).join(',')}\n`;
}
