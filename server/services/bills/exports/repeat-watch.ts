import type { BillRow } from '../../../utils/exports/bill-row';
import { ImportRefused, quote } from '../../imports/problems';
import type { ExportReader } from './export-reader';

/** Finds an amount column that holds the bill's total on each of its lines: no bill then has two amounts. */
export class RepeatWatch {
  private first: BillRow | undefined;
  private isCleared = false;
  private isSeenTwice = false;

  constructor(private readonly reader: ExportReader) {}

  see(rows: readonly BillRow[]): void {
    const [row] = rows;
    if (this.isCleared || !row?.amount || row.total !== null || rows.length < 2) return;
    if (rows.some(({ amount }) => amount !== row.amount)) this.isCleared = true;
    if (rows.some(({ wording }) => wording !== 'charge')) return;
    if (rows.every(({ description }) => description === row.description)) return;
    this.first ??= row;
    this.isSeenTwice ||= this.first.amount !== row.amount;
  }

  refuseRepeats(): void {
    const { first, reader } = this;
    if (!first || this.isCleared || reader.isExplained(first)) return;
    if (!this.isSeenTwice && reader.unreadPrices === undefined) return;
    const column = reader.facts.columnOf('amount');
    throw new ImportRefused(
      `Column ${column} is the same on every line of a bill, as from row ${first.row}. If it is the bill's total, pass --map total=${column} and name the lines' own with --map amount=COLUMN. If each is a charge, pass --means ${quote(`${first.description ?? ''}=charge`)}.`,
    );
  }
}
