import type { Charge } from '../../../../src/utils/charges';
import { selectBillsBefore, type BillBefore } from '../../../storage/bills/bills-before.queries';
import type { BillRow } from '../../../utils/exports/bill-row';
import { essenceOf } from '../../../utils/exports/line-wording';
import type { StatedBill } from '../../../utils/exports/stated-bill';
import { ImportRefused, quote } from '../../imports/problems';
import type { ImportRun } from '../../imports/run';
import { amountOf, suspectTextOf } from './suspects';

const REMEMBERED_TEXTS = 500;
const SAMPLES_OF_A_TEXT = 12;

interface Sample {
  row: BillRow;
  bill: StatedBill;
}

function repeats({ row, bill }: Sample, before: BillBefore): boolean {
  const amount = amountOf(row);
  if (amount !== before.total && amount !== before.lacking) return false;
  const isAlike = (one: Charge, description: string | null): boolean =>
    essenceOf(one.description) === essenceOf(description ?? '');
  if (before.lines.some((line) => line.amount === amount && isAlike(line, row.description))) return false;
  // Where the only line of the bill before has gone, this is that line under a new name.
  const [only, second] = before.lines;
  const others = bill.lines?.filter(({ description }) => description !== row.description) ?? [];
  return (
    !only || !!second || others.some((line) => line.amount === amount || isAlike(only, line.description))
  );
}

/** Finds carried balances under words that we do not know: a text that mostly has the amount of the bill before. */
export class CarryWatch {
  private readonly samples = new Map<string, Sample[]>();

  constructor(private readonly isExplained: (row: BillRow) => boolean) {}

  see(rows: readonly BillRow[], bill: StatedBill): void {
    if (rows.length < 2 || !bill.lines || bill.lines.some(({ carried }) => carried)) return;
    for (const row of rows) {
      const text = suspectTextOf(row);
      if (text === undefined || amountOf(row) === 0) continue;
      const samples = this.samples.get(text);
      if (!samples && this.samples.size < REMEMBERED_TEXTS) this.samples.set(text, [{ row, bill }]);
      else if (samples && samples.length < SAMPLES_OF_A_TEXT && samples.at(-1)?.bill !== bill)
        samples.push({ row, bill });
    }
  }

  async refuseCarried({ context, staging }: ImportRun): Promise<void> {
    const texts = [...this.samples.values()].map((all) => all.filter(({ row }) => !this.isExplained(row)));
    const bills = new Set(texts.flat().map(({ bill }) => bill));
    if (bills.size === 0) return;
    const billsBefore = await selectBillsBefore(context.db, staging, [...bills]);
    for (const samples of texts) {
      const judged = samples.flatMap((sample) => {
        const before = billsBefore.get(sample.bill.number);
        return before ? { ...sample, before } : [];
      });
      const hits = judged.filter((sample) => repeats(sample, sample.before));
      if (!hits[0] || hits.length * 2 < judged.length) continue;
      const { row, before } = hits[0];
      const text = row.description ?? '';
      throw new ImportRefused(
        `Row ${row.row}, ${quote(text)}, has the amount of the customer's earlier bill ${quote(before.number)}, and may be its balance carried forward. Pass --means ${quote(`${text}=carried`)} or --means ${quote(`${text}=charge`)}.`,
      );
    }
  }
}
