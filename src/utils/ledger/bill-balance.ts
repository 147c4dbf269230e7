import type { Doubt } from '../../shared/contract/balance';
import { figureAt, readFigure, repeatedElsewhere, type Figure } from './figures';
import { chargeOf, clamp, totalOf, type LedgerBill, type Position } from './ledger';

/** What was paid on one bill. */
export interface Paid {
  /** If every figure includes every payment that it can. */
  certain: number;
  /** If none does. */
  possible: number;
  /** Payments that we know one by one, less what came back. */
  known: number;
  doubt?: Doubt | undefined;
}

export function paidInAppOn({ entries }: LedgerBill): number {
  return Math.max(0, totalOf(entries, 'payment', 'chargeback'));
}

/** Imported payments are the billing system's own, so a figure that it gave later has them. */
function importedBeside(bill: LedgerBill, imported: number, { amount, earlier }: Figure): number {
  const room = amount - earlier;
  const isLater = bill.entries.every(
    ({ kind, recordedAt }) => kind !== 'imported' || recordedAt <= figureAt(bill),
  );
  return imported === room || (imported < room && isLater) ? 0 : imported;
}

/** `carried` is the part of the bill's total that belongs to earlier bills. Its figures pay that first. */
export function paidOn(bill: LedgerBill, carried = 0): Paid {
  const { entries, reportedPaid = 0, paidElsewhere, prepaid } = bill;
  const own = (figure: number): number => Math.max(0, figure - carried);
  if (entries.length === 0) {
    const paid = own(Math.max(reportedPaid, paidElsewhere, prepaid));
    return { certain: paid, possible: paid, known: 0 };
  }
  const inApp = paidInAppOn(bill);
  const imported = Math.max(0, totalOf(entries, 'imported', 'return'));
  const reported = readFigure(bill, 'reported');
  const elsewhere = readFigure(bill, 'elsewhere');
  const repeated = repeatedElsewhere(bill);
  const repeatedAndReturned = clamp(-totalOf(entries, 'chargeback'), 0, repeated);
  const known = inApp + imported;
  const certain = Math.max(
    own(reported.amount),
    own(reported.earlier) + known,
    own(Math.min(elsewhere.earlier, elsewhere.amount - repeated)) + known,
    own(elsewhere.amount - repeated) + inApp,
  );
  const possible = Math.max(
    certain,
    own(reported.amount) + inApp + importedBeside(bill, imported, reported),
    own(elsewhere.amount - repeatedAndReturned) + inApp + importedBeside(bill, imported, elsewhere),
  );
  const restsOnFigure = reported.outlastsReturn && known + reported.earlier < own(reported.amount);
  const doubt =
    repeated > repeatedAndReturned ? 'repeated-payment' : restsOnFigure ? 'paid-after-return' : undefined;
  return { certain, possible, known, doubt };
}

/**
 * Where a bill stands by its own figures and payments. Doubtful money lowers what this bill asks
 * for, and never becomes credit. `opening` is a carried balance that no earlier bill here accounts for.
 */
export function positionOf(bill: LedgerBill, opening = 0): Position {
  const charge = chargeOf(bill) + opening;
  if (charge < 0) {
    // A negative figure is credit that the billing system has used or paid out.
    const used = Math.min(0, bill.reportedPaid ?? 0, bill.prepaid);
    const left = Math.min(0, charge - used) - paidOn(bill).certain;
    return { bill, most: left, least: left };
  }
  const { certain, possible, doubt } = paidOn(bill, Math.max(0, (bill.carried ?? 0) - opening));
  const most = charge - certain;
  return { bill, most, least: most > 0 ? Math.max(0, charge - possible) : most, doubt };
}

/** The operator takes it by its own direct debit, which has not come back. */
export function isCollected({ collected, debitReturned, entries }: LedgerBill): boolean {
  return collected && !debitReturned && totalOf(entries, 'return') === 0;
}
