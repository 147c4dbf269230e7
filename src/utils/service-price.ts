import { addMonths, daysBetween, daysInMonth, monthOf } from './dates';

/** What a service costs from `day`, inclusive, to the end of that month. Half a cent goes to the customer. */
export function partMonthCharge(monthlyMinor: number, day: string): number {
  const days = daysBetween(day, addMonths(day, 1));
  const month = daysInMonth(day);
  const exact = monthlyMinor * days;
  return Math.floor(exact / month) + (2 * (exact % month) > month ? 1 : 0);
}

export interface ServiceChange {
  action: 'activate' | 'deactivate';
  monthlyMinor: number;
  /** What an activation costs for the rest of its month. */
  partMinor: number;
  day: string;
}

export interface LastBill {
  period: string;
  /** Its charges that come back every month. */
  regularMinor: number;
}

/**
 * The last bill's regular charges, moved by the services started and ended since. A bill for the
 * running month shows that the operator bills in advance: the next one then holds both the part
 * month and a whole one. An ended service is counted to the end of its month.
 */
export function estimateNextBill(last: LastBill, changes: readonly ServiceChange[], today: string): number {
  const thisMonth = monthOf(today);
  const inAdvance = last.period >= thisMonth;

  function effectOf({ action, monthlyMinor, partMinor: part, day }: ServiceChange): number {
    const month = monthOf(day);
    if (month < (inAdvance ? thisMonth : last.period)) return 0;
    if (action === 'deactivate') return inAdvance || month < thisMonth ? -monthlyMinor : 0;
    if (inAdvance) return part + monthlyMinor;
    if (month === thisMonth) return part;
    return month === last.period ? monthlyMinor - part : monthlyMinor;
  }

  return Math.max(
    0,
    changes.reduce((total, change) => total + effectOf(change), last.regularMinor),
  );
}
