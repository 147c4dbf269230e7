import { addDays, addMonths, daysInMonth, monthOf } from './dates';
import type { Standing } from './ledger/balance';
import { sumBy, type Part } from './ledger/ledger';

/** Nobody who asks for instalments can pay the first one today. */
const DAYS_TO_FIRST = 7;

/** In minor units. */
export interface Policy {
  days: number;
  instalments: number;
  timesAYear: number;
  upTo: number;
}

export type Wish = { dueDate: string } | { instalments: number };

/** An open bill, with the due date that the billing system gave it. */
export interface Debt extends Part {
  billId: number;
}

export interface AgreedPart extends Debt {
  billedDueDate: string;
}

function monthsLater(day: string, months: number): string {
  const month = addMonths(monthOf(day), months);
  return `${month}-${String(Math.min(Number(day.slice(8)), daysInMonth(month))).padStart(2, '0')}`;
}

/** Monthly, and equal to the cent: the first ones take the remainder. No bill falls due sooner than it did. */
export function splitIntoInstalments(debts: readonly Debt[], count: number, today: string): Part[] {
  const total = sumBy(debts, ({ amount }) => amount);
  const first = debts.reduce(
    (day, { dueDate }) => (dueDate > day ? dueDate : day),
    addDays(today, DAYS_TO_FIRST),
  );
  return Array.from({ length: Math.min(count, total) }, (_, index) => ({
    dueDate: monthsLater(first, index),
    amount: Math.floor(total / count) + (index < total % count ? 1 : 0),
  }));
}

/** What falls due on each bill, and when. Instalments pay the bills in the order given. */
export function scheduleOf(debts: readonly Debt[], wish: Wish, today: string): AgreedPart[] {
  if ('dueDate' in wish) {
    return debts
      .filter(({ dueDate }) => dueDate < wish.dueDate)
      .map((debt) => ({ ...debt, billedDueDate: debt.dueDate, dueDate: wish.dueDate }));
  }
  const instalments = splitIntoInstalments(debts, wish.instalments, today);
  return debts.flatMap(({ billId, dueDate: billedDueDate, amount: owed }) => {
    let left = owed;
    return instalments.flatMap((instalment) => {
      const amount = Math.min(left, instalment.amount);
      left -= amount;
      instalment.amount -= amount;
      return amount > 0 ? { billId, billedDueDate, dueDate: instalment.dueDate, amount } : [];
    });
  });
}

export interface History {
  /** Agreements of the last twelve months. */
  count: number;
  isRunning: boolean;
}

/** The last day to which the policy moves these bills; undefined if it grants this customer nothing. */
export function latestDateOf(
  debts: readonly Debt[],
  policy: Policy | undefined,
  { count, isRunning }: History,
  today: string,
): string | undefined {
  const oldest = debts.map(({ dueDate }) => dueDate).sort()[0];
  if (!policy || !oldest || isRunning || count >= policy.timesAYear) return undefined;
  const latest = addDays(oldest, policy.days);
  return sumBy(debts, ({ amount }) => amount) <= policy.upTo && latest > today ? latest : undefined;
}

export function isWithinPolicy(
  wish: Wish,
  policy: Policy | undefined,
  latestDate: string | undefined,
): boolean {
  if (!policy || !latestDate) return false;
  return 'dueDate' in wish ? wish.dueDate <= latestDate : wish.instalments <= policy.instalments;
}

/** The earliest open instalment with its bills, as long as a later one follows it. */
export function nextInstalmentOf(standings: readonly Standing[]): (Part & { bills: Standing[] }) | undefined {
  const agreed = standings.filter(({ bill, owed }) => bill.agreement && owed > 0);
  const [dueDate, later] = [
    ...new Set(agreed.flatMap(({ parts }) => parts.map((part) => part.dueDate))),
  ].sort();
  if (!dueDate || !later) return undefined;
  const bills = agreed.filter((each) => each.dueDate === dueDate);
  return { dueDate, amount: sumBy(bills, ({ parts }) => parts[0]?.amount ?? 0), bills };
}
