import { compareBills, type Change } from '../../../src/utils/bill-changes';
import { selectLastBilledMonth, type BillRow } from '../../storage/bills/bills.queries';
import type { Db } from '../../storage/database';

/**
 * The bill to compare with, and why this one differs. Where connections are billed separately, a month
 * has several bills, and the one most like this is taken. A credit note or a void bill has none.
 */
export async function explainBill(db: Db, bill: BillRow): Promise<{ previous?: BillRow; changes: Change[] }> {
  if (bill.state !== 'issued' || bill.total < (bill.carried ?? 0)) return { changes: [] };
  const connections = new Set(bill.lines.flatMap(({ connection }) => connection ?? []));
  const likeness = ({ lines }: BillRow): number =>
    lines.filter(({ connection }) => connection && connections.has(connection)).length;
  const distance = ({ total }: BillRow): number => Math.abs(total - bill.total);
  const [previous] = (await selectLastBilledMonth(db, bill)).toSorted(
    (one, other) => likeness(other) - likeness(one) || distance(one) - distance(other),
  );
  return previous ? { previous, changes: compareBills(previous.lines, bill.lines) } : { changes: [] };
}
