import type { StatementKind } from '../../shared/contract/balance';
import { dayOf, MINUTE_MS } from '../dates';
import { groupBy } from '../group-by';
import type { Balance, Standing } from './balance';
import { chargeOf, drawnAt, standingEntries, type Entry, type EntryKind, type LedgerBill } from './ledger';

/** The reference of the refunds and chargebacks that 1.0.0 knew only as sums. */
export const UNDATED_REFERENCE = 'before 2.0';

export interface Movement {
  /** Stays the same from one reading to the next. */
  id: string;
  day: string;
  kind: StatementKind;
  /** Its effect on what the customer owes. */
  amount: number;
  bill?: LedgerBill | undefined;
  paymentId?: number | undefined;
  reference?: string | undefined;
  /** Orders the movements of one day. */
  at: number;
}

/** What an entry is called when it is in the customer's favour, and when it is not. */
const KINDS: Partial<Record<EntryKind, [StatementKind, StatementKind]>> = {
  payment: ['payment', 'payment'],
  refund: ['refund-failed', 'refund'],
  chargeback: ['chargeback-reversed', 'chargeback'],
  imported: ['payment', 'payment'],
  return: ['return', 'return'],
};

const sumOf = (movements: readonly Movement[]): number =>
  movements.reduce((sum, { amount }) => sum + amount, 0);

function movementsOf(entries: readonly Entry[], timeZone: string, bill?: LedgerBill): Movement[] {
  const undated = entries.filter(({ reference }) => reference === UNDATED_REFERENCE);
  const isReplaced = undated.reduce((sum, { amount }) => sum + amount, 0) === 0;
  return entries.flatMap((entry) => {
    const { amount, at, paymentId, reference } = entry;
    const kind = KINDS[entry.kind]?.[amount > 0 ? 0 : 1];
    if (!kind || (isReplaced && undated.includes(entry))) return [];
    const day = dayOf(at, paymentId ? timeZone : 'UTC');
    const id = `${kind} ${paymentId ?? ''} ${reference}`;
    // A day without a time comes after that day's bills.
    return { id, day, kind, amount: -amount, bill, paymentId, reference, at: paymentId ? at : 1 };
  });
}

/** When a figure was paid is not known: the day on which it rose, or else the due date at the latest. */
function dayPaid(bill: LedgerBill, timeZone: string): string {
  const rise = bill.entries.findLast(({ kind, amount }) => amount > 0 && !KINDS[kind]);
  if (rise && rise.at > bill.importedAt + MINUTE_MS) return dayOf(rise.at, timeZone);
  return bill.dueDate;
}

function movementsOnBill({ bill, balance, opening }: Standing, timeZone: string, today: string): Movement[] {
  const known = movementsOf(bill.entries, timeZone, bill);
  const firstPaid = known.map(({ day }) => day).sort()[0] ?? today;
  const [day = today] = [bill.issueDate ?? dayOf(drawnAt(bill), 'UTC'), firstPaid, today].sort();
  const derived = (kind: StatementKind, amount: number, on: string, at: number): Movement[] =>
    amount === 0 ? [] : [{ id: `${kind} ${bill.id}`, day: on, kind, amount, bill, at }];
  const charge = chargeOf(bill);
  const rows = [
    ...derived('opening-balance', opening, day, -1),
    ...derived(charge < 0 ? 'credit-note' : 'bill', charge, day, 0),
    ...known,
  ];
  const rest = balance - sumOf(rows);
  const returned = known.find(({ kind }) => kind === 'return')?.day ?? today;
  const [paid = today] = [dayPaid(bill, timeZone), returned, today].sort();
  const means = bill.collected && !bill.debitReturned ? 'direct-debit' : 'other-payment';
  return [...rows, ...derived(rest < 0 ? means : 'adjustment', rest, paid < day ? day : paid, 0.5)];
}

/** A payment of several bills is one movement. */
function merged(movements: readonly Movement[]): Movement[] {
  return [...groupBy(movements, ({ id }) => id).values()].flatMap(([first, ...others]) =>
    first
      ? { ...first, amount: first.amount + sumOf(others), bill: others.length > 0 ? undefined : first.bill }
      : [],
  );
}

/** Takes `amount` off the payments that only a figure tells of, beginning with one that matches. */
function offset(
  movements: readonly Movement[],
  amount: number,
  isFirst: (movement: Movement) => boolean,
): number {
  const figures = movements.filter(({ kind }) => kind === 'other-payment' || kind === 'direct-debit');
  let left = amount;
  for (const movement of [...figures.filter(isFirst), ...figures.toReversed()]) {
    const taken = Math.max(0, Math.min(left, -movement.amount));
    movement.amount += taken;
    left -= taken;
  }
  return left;
}

/**
 * Every movement of one currency, oldest first. They add up to what is due or being collected, less
 * credit. Money that shows both as a payment or credit and in an export's figure is listed once.
 */
export function statementOf(
  balance: Balance,
  loose: readonly Entry[],
  timeZone: string,
  today: string,
): Movement[] {
  const { bills, due, collecting, credit, goodwill } = balance;
  const onBills = bills.flatMap((standing) => movementsOnBill(standing, timeZone, today));
  const placed = new Set(onBills.map(({ id }) => id));
  const unplaced = movementsOf(standingEntries(loose), timeZone).filter(({ id }) => !placed.has(id));
  const movements = merged([...onBills, ...unplaced]);

  for (const [paymentId, amount] of goodwill) {
    const refund = movements.findLast((each) => each.kind === 'refund' && each.paymentId === paymentId);
    if (!refund || amount <= 0) continue;
    const paidBills = new Set(onBills.filter((each) => each.paymentId === paymentId).map(({ bill }) => bill));
    offset(movements, amount, ({ bill }) => paidBills.has(bill));
    movements.push({
      ...refund,
      id: `goodwill ${paymentId}`,
      kind: 'goodwill',
      amount: -amount,
      at: refund.at - 0.5,
    });
  }
  const closing = due + collecting - credit;
  for (const adjustment of movements.filter(({ kind }) => kind === 'adjustment')) {
    adjustment.amount = offset(movements, adjustment.amount, ({ day }) => day >= adjustment.day);
  }
  for (const { amount } of unplaced.filter((each) => each.amount < 0)) {
    const twice = Math.min(-amount, closing - sumOf(movements));
    offset(movements, twice, (each) => each.amount === amount);
  }
  const doubted = new Set(bills.filter(({ doubt }) => doubt).map(({ bill }) => bill));
  const rest = offset(
    movements,
    closing - sumOf(movements),
    ({ bill }) => bill !== undefined && doubted.has(bill),
  );
  movements.push({ id: 'adjustment', day: today, kind: 'adjustment', amount: rest, at: Infinity });
  return movements
    .filter(({ amount }) => amount !== 0)
    .sort((one, other) => one.day.localeCompare(other.day) || one.at - other.at);
}
