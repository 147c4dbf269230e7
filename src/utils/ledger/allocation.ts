import { DAY_MS } from '../dates';
import { isCollected, paidOn } from './bill-balance';
import { chargeOf, clamp, type LedgerBill, type Position } from './ledger';

/**
 * A refund uses up the credit of the bills that its payment paid. The rest is goodwill, and is
 * returned by payment. Changes `positions`.
 */
export function applyRefunds(positions: readonly Position[]): Map<number, number> {
  const refunded = new Map<number, number>();
  for (const { kind, amount, paymentId = 0 } of positions.flatMap(({ bill }) => bill.entries)) {
    if (kind === 'refund') refunded.set(paymentId, (refunded.get(paymentId) ?? 0) - amount);
  }
  for (const paymentId of [...refunded.keys()].sort((one, other) => one - other)) {
    for (const position of positions) {
      if (!position.bill.entries.some((entry) => entry.paymentId === paymentId)) continue;
      const left = refunded.get(paymentId) ?? 0;
      const used = clamp(-position.most, 0, left);
      position.most += used;
      position.least += used;
      position.refunded = (position.refunded ?? 0) + used;
      refunded.set(paymentId, left - used);
    }
  }
  return refunded;
}

/** The last moment at which the bill's credit was certainly unused. */
function unusedAt(bill: LedgerBill): number {
  const { total, state, reportedPaid, statedAt = 0, loweredAt = 0, importedAt, entries } = bill;
  const isShown = state === 'issued' && reportedPaid !== undefined && reportedPaid > total;
  const arrivals = entries.filter(({ kind, amount }) => amount > 0 && (kind !== 'reported' || isShown));
  return Math.max(importedAt, loweredAt, isShown ? statedAt : 0, ...arrivals.map(({ at }) => at));
}

/** How much of another bill's credit the billing system may have booked on this one, or kept off its debit. */
function mayHaveTaken({ bill, most }: Position, source: LedgerBill): number {
  const since = unusedAt(source);
  if (isCollected(bill) && most > 0) {
    const isLater = source.total < 0 && source.reportedPaid === undefined && bill.dueDate >= source.dueDate;
    return isLater || Date.parse(bill.dueDate) + DAY_MS > since ? most : 0;
  }
  const rise = bill.entries.reduce(
    (sum, { kind, amount, at }) => (kind === 'reported' && at > since ? sum + amount : sum),
    0,
  );
  if (rise <= 0) return 0;
  const booked = Math.min(bill.reportedPaid ?? 0, chargeOf(bill));
  return clamp(booked - paidOn(bill).known - bill.paidElsewhere, 0, rise);
}

export interface Allocation {
  /** By bill: the credit that covers it. */
  covered: Map<Position, number>;
  /** By bill: the credit that the billing system may have put into its figure. */
  absorbed: Map<Position, number>;
  credit: number;
}

/**
 * Credit covers the oldest bill first. The billing system applies the same credit, so what its figures
 * have gained since, without a payment that we know, is taken to be that credit and not counted again.
 */
export function allocateCredit(positions: readonly Position[], looseCredit: number): Allocation {
  const covered = new Map<Position, number>();
  const absorbed = new Map<Position, number>();
  let credit = looseCredit;
  for (const source of positions.filter(({ most }) => most < 0)) {
    let left = -source.most;
    for (const taker of positions) {
      if (left === 0 || taker === source) continue;
      const shares = isCollected(taker.bill) ? covered : absorbed;
      const before = shares.get(taker) ?? 0;
      const taken = clamp(mayHaveTaken(taker, source.bill) - before, 0, left);
      if (taken > 0) shares.set(taker, before + taken);
      left -= taken;
    }
    credit += left;
  }
  for (const position of positions) {
    if (credit === 0 || position.most <= 0 || isCollected(position.bill)) continue;
    const used = Math.min(credit, position.most);
    covered.set(position, used);
    credit -= used;
  }
  return { covered, absorbed, credit };
}
