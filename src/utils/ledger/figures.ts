import { HOUR_MS } from '../dates';
import { BOOKING_DELAY_MS, clamp, totalOf, type Entry, type LedgerBill } from './ledger';

/** The first time zone begins a day this long before UTC does. */
const EARLIEST_ZONE_MS = 14 * HOUR_MS;
/** Mollie gives whole seconds. */
const MOLLIE_PRECISION_MS = 1000;

/** An export's figure for what was paid, read beside the payments and returns that we know. */
export interface Figure {
  /** Less what has come back since, and is still in it. */
  amount: number;
  /** The part that was there before any payment that we know, and so includes none of them. */
  earlier: number;
  /** It rose or was repeated after money came back, which is either stale or a second payment. */
  outlastsReturn: boolean;
}

/** Where an entry stands in time, erring so that a figure may include a payment, and not yet a return. */
export function momentOf({ kind, at, recordedAt }: Entry): number {
  if (kind === 'return') return recordedAt;
  return kind === 'imported' ? Math.min(at - EARLIEST_ZONE_MS, recordedAt) : at;
}

export function readFigure(bill: LedgerBill, kind: 'reported' | 'elsewhere'): Figure {
  const isReported = kind === 'reported';
  const current = isReported ? (bill.reportedPaid ?? 0) : bill.paidElsewhere;
  const floor = isReported ? bill.prepaid : 0;
  let booked = current - totalOf(bill.entries, kind);
  let earlier = booked;
  let stale = 0;
  let returnedAt: number | undefined;
  let isPaymentKnown = false;
  let outlastsReturn = false;
  for (const entry of bill.entries.toSorted((one, other) => momentOf(one) - momentOf(other))) {
    const { amount } = entry;
    if (entry.kind === kind) {
      booked += amount;
      earlier = isPaymentKnown ? Math.min(earlier, booked) : booked;
      if (amount < 0) stale = Math.max(0, stale + amount);
      else if (returnedAt !== undefined) outlastsReturn = true;
      if (amount < 0) returnedAt = stale > 0 ? returnedAt : undefined;
    } else if (entry.kind === 'payment' || entry.kind === 'imported') isPaymentKnown = true;
    else if (entry.kind === 'return' || (entry.kind === 'chargeback' && isReported)) {
      // A chargeback undoes a payment made in the app, which only a later and large enough rise can hold.
      const holds = entry.kind === 'return' || amount > 0 || booked - earlier - stale >= -amount;
      if (holds) stale = clamp(stale - amount, 0, booked);
      returnedAt = amount < 0 ? momentOf(entry) : undefined;
    }
  }
  if (isReported && stale > 0 && (bill.statedAt ?? 0) > (returnedAt ?? Infinity) + BOOKING_DELAY_MS) {
    [stale, outlastsReturn] = [0, true];
  }
  const amount = Math.max(floor, booked - stale);
  return { amount, earlier: clamp(earlier, floor, amount), outlastsReturn };
}

/** `paidElsewhere` should leave out payments made in the app. A rise by exactly such a payment may not. */
export function repeatedElsewhere({ entries, paidElsewhere }: LedgerBill): number {
  let repeated = 0;
  for (const [index, { kind, amount, at }] of entries.entries()) {
    if (kind !== 'elsewhere') continue;
    const before = entries.filter(
      (each, place) =>
        each.kind === 'payment' && each.at + (place < index ? -Infinity : MOLLIE_PRECISION_MS) < at,
    );
    const isRepeat = amount === totalOf(before, 'payment') || before.some((each) => each.amount === amount);
    if (isRepeat || amount < 0) repeated = Math.max(0, repeated + amount);
  }
  return Math.min(repeated, paidElsewhere);
}

/** When an export last gave a figure. */
export function figureAt({ entries, statedAt = 0 }: LedgerBill): number {
  const figures = entries.filter(({ kind }) => kind === 'reported' || kind === 'elsewhere');
  return Math.max(statedAt, ...figures.map(({ at }) => at));
}
