import { DAY_MS } from '../dates';
import { isCollected, paidOn } from './bill-balance';
import { figureAt, momentOf } from './figures';
import { chargeOf, drawnAt, type Entry, type LedgerBill, type Position } from './ledger';

/** A payment this near to a collected bill's due date is its debit. */
const DEBIT_WINDOW_MS = 14 * DAY_MS;

/** Of the bills that were paid outside the app by then, the latest of that amount, or else the latest. */
function billOfReturn(bills: readonly LedgerBill[], { amount, at }: Entry): LedgerBill | undefined {
  const paid = bills.filter(
    (bill) =>
      drawnAt(bill) <= at &&
      (isCollected(bill) || paidOn(bill).certain > 0) &&
      !bill.entries.some(({ kind }) => kind === 'payment'),
  );
  return paid.findLast((bill) => bill.total === -amount) ?? paid.findLast((bill) => bill.total > -amount);
}

/** Gives each return that names no bill to the one it most likely reopens, and cancels the payment that it undoes. */
export function placeReturns(
  oldestBills: readonly LedgerBill[],
  loose: readonly Entry[],
): { bills: readonly LedgerBill[]; loose: readonly Entry[] } {
  let bills = oldestBills;
  const payments = loose.filter(({ kind }) => kind !== 'return');
  const cancel = ({ amount, at }: Entry): boolean => {
    const index = payments.findLastIndex((payment) => payment.amount === -amount && payment.at <= at);
    return index >= 0 && payments.splice(index, 1).length > 0;
  };
  for (const { entries } of oldestBills) {
    if (entries.some(({ kind }) => kind === 'imported')) continue;
    for (const entry of entries) if (entry.kind === 'return') cancel(entry);
  }
  for (const entry of loose.filter(({ kind }) => kind === 'return')) {
    const target = billOfReturn(bills, entry);
    const hasOwnPayment = target?.entries.some(({ kind }) => kind === 'imported');
    const isCancelled = cancel(entry);
    if (target && !(isCancelled && hasOwnPayment)) {
      bills = bills.map((bill) => (bill === target ? { ...bill, entries: [...bill.entries, entry] } : bill));
    } else if (!isCancelled) payments.push(entry);
  }
  return { bills, loose: payments };
}

/** What a figure or a debit has paid on a bill, beyond the payments that we know. */
function unexplainedOn({ bill, least }: Position): number {
  const { certain, known } = paidOn(bill);
  return (
    Math.max(0, Math.min(certain, chargeOf(bill)) - known) + (isCollected(bill) ? Math.max(0, least) : 0)
  );
}

function mayInclude(bill: LedgerBill, payment: Entry): boolean {
  if (isCollected(bill)) return Math.abs(Date.parse(bill.dueDate) - payment.at) <= DEBIT_WINDOW_MS;
  const rises = bill.entries.filter(
    ({ kind, amount }) => amount > 0 && (kind === 'reported' || kind === 'elsewhere'),
  );
  return Math.max(bill.importedAt, ...rises.map(({ at }) => at)) >= momentOf(payment);
}

/**
 * A payment that names no bill is credit, unless an export already shows it on one. Where it may as well
 * be for a bill that is still open, that bill is not asked for. Returns the credit, and changes `positions`.
 */
export function placeLoosePayments(positions: Position[], loose: readonly Entry[]): number {
  if (loose.length === 0) return 0;
  const room = new Map(positions.map((position) => [position, unexplainedOn(position)]));
  let credit = 0;
  for (const payment of loose.toSorted((one, other) => one.at - other.at)) {
    let left = payment.amount;
    let inFigures = 0;
    const takers = positions.filter(({ bill }) => payment.amount > 0 && mayInclude(bill, payment));
    const exact = takers.filter((each) => room.get(each) === payment.amount);
    for (const taker of [...exact, ...takers]) {
      const taken = Math.min(left, room.get(taker) ?? 0);
      room.set(taker, (room.get(taker) ?? 0) - taken);
      left -= taken;
      if (!isCollected(taker.bill)) inFigures += taken;
    }
    credit += left;
    for (const open of positions) {
      const { bill, least } = open;
      const couldBeItsOwn = drawnAt(bill) <= payment.at || Date.parse(bill.dueDate) <= payment.at;
      if (inFigures === 0 || least <= 0 || !couldBeItsOwn || figureAt(bill) >= payment.recordedAt) continue;
      open.least = Math.max(0, least - inFigures);
      inFigures -= least - open.least;
    }
  }
  return Math.max(0, credit);
}
