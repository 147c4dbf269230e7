import { MINUTE_MS } from '../dates';
import { isCollected, positionOf } from './bill-balance';
import { momentOf } from './figures';
import {
  BOOKING_DELAY_MS,
  chargeOf,
  clamp,
  drawnAt,
  totalOf,
  type Entry,
  type LedgerBill,
  type Position,
} from './ledger';

const MOVEMENTS = ['payment', 'chargeback', 'imported', 'return'] as const;

function isBefore(one: LedgerBill, other: LedgerBill): boolean {
  if (one.issueDate && other.issueDate) return one.issueDate < other.issueDate;
  return one.period === other.period ? one.dueDate < other.dueDate : one.period < other.period;
}

/** A credit note for an earlier month is often written after the bill that carries that month's balance. */
function isCarriedBy(bill: LedgerBill, carrier: LedgerBill): boolean {
  const isLateCredit =
    chargeOf(bill) < 0 && !bill.issueDate && bill.importedAt > carrier.importedAt + MINUTE_MS;
  return isBefore(bill, carrier) && !isLateCredit;
}

function asOf(bill: LedgerBill, instant: number): LedgerBill {
  const later = bill.entries.filter((entry) => momentOf(entry) > instant);
  if (later.length === 0) return bill;
  return {
    ...bill,
    entries: bill.entries.filter((entry) => !later.includes(entry)),
    reportedPaid: (bill.reportedPaid ?? 0) - totalOf(later, 'reported'),
    paidElsewhere: bill.paidElsewhere - totalOf(later, 'elsewhere'),
  };
}

/** An earlier bill, while the carried balance is shared out. */
interface Earlier {
  now: Position;
  /** What it lacked when the carrying bill arrived, by its own figures and payments. */
  lacked: number;
  /** Paid so shortly before that the billing system may not have booked it. */
  recent: number;
  /** Paid since, less what came back. */
  since: number;
  /** The part of the carried balance that is this bill's. */
  share: number;
}

function weigh(now: Position, recentFrom: number, arrival: number): Earlier {
  const { bill } = now;
  const then = asOf(bill, arrival);
  const recent = then.entries.filter((entry) => momentOf(entry) >= recentFrom);
  return {
    now,
    lacked: isCollected(bill) ? 0 : Math.max(0, positionOf(then).least),
    recent: Math.max(0, totalOf(recent, ...MOVEMENTS)),
    since: totalOf(bill.entries, ...MOVEMENTS) - totalOf(then.entries, ...MOVEMENTS),
    share: 0,
  };
}

/** Payments go to the oldest bill first, so what is left is the newest bills'. Returns what fits none. */
function shareOut(earlier: readonly Earlier[], balance: number): number {
  let left = balance;
  for (const each of earlier.toReversed()) {
    each.share = clamp(left, 0, each.lacked);
    left -= each.share;
  }
  return Math.max(0, left);
}

/** What an export has booked on a carrying bill pays its carried balance first. */
function paidOnCarrier({ reportedPaid = 0, paidElsewhere, prepaid }: LedgerBill): number {
  return Math.max(reportedPaid, paidElsewhere, prepaid);
}

export interface Carried {
  positions: Position[];
  /** Those that no carried balance has taken in. */
  loose: readonly Entry[];
  /** By bill: the carried balance that no earlier bill here accounts for, so that it is asked for with this one. */
  openings: Map<number, number>;
}

/**
 * The latest carried balance says what all earlier bills still lacked. It is shared out among them,
 * less the payments that it may not yet know. `positions` are one currency's, oldest first.
 */
export function applyCarriedBalance(positions: Position[], loose: readonly Entry[]): Carried {
  const bills = positions.map(({ bill }) => bill);
  const carriers = bills.filter(({ carried, state }) => carried !== undefined && state === 'issued');
  const openings = new Map<number, number>();
  if (carriers.length === 0) return { positions, loose, openings };

  const carrier = carriers.reduce((latest, each) => (isBefore(each, latest) ? latest : each));
  // Connections that are billed separately each carry their own balance.
  const latest = carriers.filter((each) => !isBefore(each, carrier));
  const balance = latest.reduce((sum, each) => sum + (each.carried ?? 0), 0);
  const recentFrom = Date.parse(carrier.issueDate ?? `${carrier.period}-01`) - BOOKING_DELAY_MS;
  const earlier = positions
    .filter(({ bill }) => isCarriedBy(bill, carrier))
    .map((position) => weigh(position, recentFrom, carrier.importedAt));
  const taken = loose.filter(({ at }) => at < drawnAt(carrier));
  const recentLoose = taken.filter(({ at }) => at >= drawnAt(carrier) - BOOKING_DELAY_MS);
  const recent = earlier.reduce(
    (sum, each) => sum + each.recent,
    Math.max(0, totalOf(recentLoose, ...MOVEMENTS)),
  );

  const charged = earlier.reduce(
    (sum, { now: { bill } }) => sum + Math.max(0, bill.total - (bill.carried ?? 0)),
    0,
  );
  const own = carrier.carried ?? 0;
  const isWhole = own < 0 || isCollected(carrier);
  const opening = isWhole ? own : Math.max(0, Math.max(...latest.map((each) => each.carried ?? 0)) - charged);
  // Earlier carriers may have been paid with their own carried balance, which this one may still hold.
  const paidOpening = isWhole ? 0 : clamp(recent - Math.min(charged, balance), 0, opening);
  const booked = latest.reduce((sum, each) => sum + clamp(paidOnCarrier(each), 0, each.carried ?? 0), 0);
  const lacking = Math.max(0, balance - opening - booked);
  const unplaced = shareOut(earlier, Math.max(0, lacking - recent));
  const asked = earlier.reduce((sum, { share }) => sum + share, 0);
  const couldAsk = Math.min(
    lacking,
    earlier.reduce((sum, { lacked }) => sum + lacked, 0),
  );
  const mayBeOwnPayment =
    booked > 0 && totalOf(carrier.entries, ...MOVEMENTS) > 0 && booked === paidOnCarrier(carrier);
  const isDoubtful =
    unplaced > 0 ||
    asked < couldAsk ||
    (mayBeOwnPayment && earlier.some((each) => each.since === 0 && each.share < each.lacked));

  openings.set(carrier.id, opening - paidOpening);
  const carrying = positionOf(carrier, opening - paidOpening);
  const settled = new Map<number, Position>([
    [carrier.id, { ...carrying, doubt: carrying.doubt ?? (isDoubtful ? 'carried-balance' : undefined) }],
  ]);
  for (const { now, share, since } of earlier) {
    // A later figure of its own may lower it further, but credit comes only from money that we saw arrive.
    const left = Math.min(share - since, Math.max(0, now.least));
    const isStillCollected = isCollected(now.bill) && left === 0 && opening === 0 && !isCollected(carrier);
    const lacks = isStillCollected ? Math.max(0, now.least) : left;
    settled.set(now.bill.id, { bill: now.bill, most: lacks, least: lacks });
  }
  return {
    positions: positions.map((each) => settled.get(each.bill.id) ?? each),
    loose: loose.filter((entry) => !taken.includes(entry)),
    openings,
  };
}
