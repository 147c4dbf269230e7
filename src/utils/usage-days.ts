import { addDays } from './dates';

/** A period's counters are kept for so many days, of which the last is the day of the reset. */
export const PERIOD_DAYS = 32;

/** What was used on each measured day. Days without a measurement count towards the next that has one. */
export function usageByDay(
  resetDate: string,
  counters: readonly (number | null)[],
): { day: string; usedMb: number }[] {
  let before = 0;
  return counters.flatMap((counter, index) => {
    if (counter === null) return [];
    const usedMb = Math.max(0, counter - before);
    before = Math.max(before, counter);
    return { day: addDays(resetDate, index + 1 - PERIOD_DAYS), usedMb };
  });
}
