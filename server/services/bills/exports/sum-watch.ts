import type { BillRow } from '../../../utils/exports/bill-row';
import { ImportRefused, quote } from '../../imports/problems';
import { amountOf, suspectTextOf } from './suspects';

const REMEMBERED_TEXTS = 5000;

/** Prices such as 1, 2 and 3, or 10, 20 and 30, add up by chance. Others hardly do, nor do they twice. */
const isRound = (amount: number): boolean => amount % (Math.abs(amount) < 1000 ? 50 : 500) === 0;

interface Suspect {
  first: BillRow;
  isLikely: boolean;
}

/** Finds total rows under words that we do not know: a text that is only ever the sum of other rows. */
export class SumWatch {
  /** Null once the text has been something other than a sum. */
  private readonly texts = new Map<string, Suspect | null>();

  constructor(private readonly isExplained: (row: BillRow) => boolean) {}

  see(rows: readonly BillRow[]): void {
    // A stated total has to be the sum of the lines, which a total row among them would break.
    if (rows[0]?.total !== null) return;
    const counted = rows.filter(amountOf);
    const whole = counted.reduce((sum, row) => sum + amountOf(row), 0);
    let above = 0;
    for (const [index, row] of counted.entries()) {
      const amount = amountOf(row);
      const isOfAll = whole === 2 * amount && (index === 0 || index === counted.length - 1);
      this.note(row, isOfAll ? counted.length - 1 : index > 1 && above === amount ? index : 0);
      above += amount;
    }
  }

  refuseSums(): void {
    const suspect = [...this.texts.values()].findLast(
      (each) => each?.isLikely && !this.isExplained(each.first),
    );
    if (!suspect) return;
    const text = suspect.first.description ?? '';
    throw new ImportRefused(
      `Row ${suspect.first.row}, ${quote(text)}, is the sum of the rows above it or below it, and may be their total. Pass --means ${quote(`${text}=total`)} or --means ${quote(`${text}=charge`)}.`,
    );
  }

  /** `summed` is how many other rows add up to this one. */
  private note(row: BillRow, summed: number): void {
    const text = suspectTextOf(row);
    if (text === undefined) return;
    const known = this.texts.get(text);
    if (known === null || (!known && this.texts.size >= REMEMBERED_TEXTS)) return;
    const first = known?.first ?? row;
    const amount = amountOf(row);
    const isLikely = !!known?.isLikely || amountOf(first) !== amount || (summed > 1 && !isRound(amount));
    this.texts.set(text, summed > 0 ? { first, isLikely } : null);
  }
}
