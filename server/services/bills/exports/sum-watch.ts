import type { BillRow } from '../../../utils/exports/bill-row';
import { ImportRefused, quote } from '../../imports/problems';

const REMEMBERED_TEXTS = 5000;

interface Suspect {
  first: BillRow;
  /** Round prices such as 10, 20 and 30 add up by chance. Odd ones hardly do, nor do they twice. */
  isLikely: boolean;
}

/** Finds total rows under words that we do not know: a text that only ever ends a bill with its sum. */
export class SumWatch {
  /** By the text without its figures. Null once it has been something other than a sum. */
  private readonly endings = new Map<string, Suspect | null>();

  constructor(private readonly isExplained: (row: BillRow) => boolean) {}

  see(rows: readonly BillRow[]): void {
    const last = rows.at(-1);
    if (!last?.description || !last.amount || last.wording !== 'charge') return;
    if ((last.total ?? last.connection ?? last.category) !== null) return;
    const text = last.description.replace(/\d+/g, '');
    const known = this.endings.get(text);
    if (known === null || (!known && this.endings.size >= REMEMBERED_TEXTS)) return;
    const others = rows.slice(0, -1).flatMap(({ amount }) => (amount ? [amount] : []));
    const isSum = others.length > 1 && others.reduce((sum, amount) => sum + amount) === last.amount;
    const first = known?.first ?? last;
    const isLikely = !!known?.isLikely || first.amount !== last.amount || last.amount % 50 !== 0;
    this.endings.set(text, isSum ? { first, isLikely } : null);
  }

  refuseSums(): void {
    const suspect = [...this.endings.values()].find(
      (each) => each?.isLikely && !this.isExplained(each.first),
    );
    if (!suspect) return;
    const text = suspect.first.description ?? '';
    throw new ImportRefused(
      `Row ${suspect.first.row}, ${quote(text)}, is the sum of the rows above it, and may be their total. Pass --means ${quote(`${text}=total`)} or --means ${quote(`${text}=charge`)}.`,
    );
  }
}
