import { MINUTE_MS } from '../dates';
import { isCollected, paidOn, positionOf } from './bill-balance';
import { momentOf } from './figures';
import {
  BOOKING_DELAY_MS,
  chargeOf,
  clamp,
  drawnAt,
  sumBy,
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
  /** What it lacks by the carried balance. */
  left: number;
}

function weigh(now: Position, carrier: LedgerBill): Earlier {
  const { bill } = now;
  const then = asOf(bill, carrier.importedAt);
  const recentFrom = Date.parse(carrier.issueDate ?? `${carrier.period}-01`) - BOOKING_DELAY_MS;
  const recent = then.entries.filter((entry) => momentOf(entry) >= recentFrom);
  return {
    now,
    lacked: isCollected(bill) ? 0 : Math.max(0, positionOf(then).least),
    recent: Math.max(0, totalOf(recent, ...MOVEMENTS)),
    since: totalOf(bill.entries, ...MOVEMENTS) - totalOf(then.entries, ...MOVEMENTS),
    left: 0,
  };
}

/**
 * Payments go to the oldest bill first, so the balance is the newest bills'. A later figure of a bill's
 * own may lower its share, but credit comes only from money that we saw arrive. Returns what fits none.
 */
function shareOut(earlier: readonly Earlier[], balance: number): number {
  let rest = balance;
  for (const each of earlier.toReversed()) {
    const share = clamp(rest, 0, each.lacked);
    each.left = Math.min(share - each.since, Math.max(0, each.now.least));
    rest -= share;
  }
  // Money that one bill has too much of may be what another's figure shows as paid.
  let twice =
    Math.min(0, balance - sumBy(earlier, ({ since }) => since)) - sumBy(earlier, ({ left }) => left);
  for (const each of earlier) {
    const dropped = clamp(twice, 0, -each.left);
    each.left += dropped;
    twice -= dropped;
  }
  return rest;
}

/** Lowers what the earlier bills lack to `most`, oldest first. Returns by how much. */
function capAt(earlier: readonly Earlier[], most: number): number {
  const excess = Math.max(0, sumBy(earlier, ({ left }) => Math.max(0, left)) - most);
  let rest = excess;
  for (const each of earlier) {
    const paid = clamp(each.left, 0, rest);
    each.left -= paid;
    rest -= paid;
  }
  return excess;
}

/** The part of a carried balance that no earlier bill here accounts for, and that the carrying bill asks for itself. */
function openingOf(carrier: LedgerBill, earlier: readonly Earlier[], recent: number): number {
  const { carried = 0 } = carrier;
  if (carried < 0 || isCollected(carrier)) return carried;
  const charged = sumBy(earlier, ({ now: { bill } }) => Math.max(0, bill.total - (bill.carried ?? 0)));
  return Math.max(0, carried - Math.max(charged, recent));
}

export interface Carried {
  positions: Position[];
  /** Those that no carried balance has taken in. */
  loose: readonly Entry[];
}

/**
 * The latest carried balance says what all earlier bills still lacked. It is shared out among them,
 * less the payments that it may not yet know. `positions` are one currency's, oldest first.
 */
export function applyCarriedBalance(positions: Position[], loose: readonly Entry[]): Carried {
  const carriers = positions
    .map(({ bill }) => bill)
    .filter(({ carried, state }) => carried !== undefined && state === 'issued');
  if (carriers.length === 0) return { positions, loose };
  const carrier = carriers.reduce((latest, each) => (isBefore(each, latest) ? latest : each));
  // Connections that are billed separately each carry their own balance.
  const latest = carriers.filter((each) => !isBefore(each, carrier));

  const earlier = positions
    .filter(({ bill }) => isCarriedBy(bill, carrier))
    .map((each) => weigh(each, carrier));
  const taken = loose.filter(({ at }) => at < drawnAt(carrier));
  const recentLoose = taken.filter(({ at }) => at >= drawnAt(carrier) - BOOKING_DELAY_MS);
  const recent = sumBy(earlier, (each) => each.recent) + Math.max(0, totalOf(recentLoose, ...MOVEMENTS));
  const opening = openingOf(carrier, earlier, recent);
  const balance = Math.max(0, sumBy(latest, ({ carried = 0 }) => carried) - opening);
  const lacked = sumBy(earlier, (each) => each.lacked);
  const unplaced = shareOut(earlier, Math.max(0, balance - recent));

  // What is paid on the carrying bill pays its carried balance too, unless we saw the earlier bills paid.
  const own = positionOf(carrier, opening);
  const { known } = paidOn(carrier);
  const unpaid = Math.max(0, balance - recent - sumBy(earlier, ({ since }) => since));
  const passedOn = clamp(known - chargeOf(carrier) - opening, 0, Math.min(unpaid, -own.most));
  const booked = sumBy(latest, (each) => Math.max(each.reportedPaid ?? 0, each.paidElsewhere, each.prepaid));
  const returned = sumBy(earlier, ({ since }) => Math.max(0, -since));
  if (passedOn > 0) capAt(earlier, unpaid - passedOn);
  const byFigure = capAt(earlier, Math.max(0, balance - booked) + returned);

  const mayBeBooked = Math.max(0, balance - recent) < Math.min(balance, lacked);
  const isDoubtful = unplaced > 0 || mayBeBooked || (byFigure > 0 && booked <= known);
  const settled = new Map<LedgerBill, Position>(
    earlier.map(({ now, left }) => {
      // A debit that is still to come is not settled by a later bill's silence.
      const lacks = isCollected(now.bill) && left === 0 && opening === 0 ? Math.max(0, now.least) : left;
      return [now.bill, { bill: now.bill, most: lacks, least: lacks }];
    }),
  );
  const doubt = own.doubt ?? (isDoubtful ? 'carried-balance' : undefined);
  settled.set(carrier, { ...own, most: own.most + passedOn, least: own.least + passedOn, opening, doubt });
  return {
    positions: positions.map((each) => settled.get(each.bill) ?? each),
    loose: loose.filter((entry) => !taken.includes(entry)),
  };
}
