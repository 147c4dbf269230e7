import { addDays } from './dates';

/** A period's counters are kept for so many days, of which the last is the day of the reset. */
export const PERIOD_DAYS = 32;
const SHORTEST_PERIOD_DAYS = 28;

/** What was used on each measured day. Days without a measurement count towards the next that has one. */
export function usageByDay(
  resetDate: string,
  counters: readonly (number | null)[],
): { day: string; usedMb: number }[] {
  const first = counters.findIndex((counter) => counter !== null);
  let before = 0;
  return counters.flatMap((counter, index) => {
    if (counter === null) return [];
    const usedMb = Math.max(0, counter - before);
    before = Math.max(before, counter);
    // A first measurement in the middle of a period says nothing of its own day.
    if (index === first && first > PERIOD_DAYS - SHORTEST_PERIOD_DAYS) return [];
    return { day: addDays(resetDate, index + 1 - PERIOD_DAYS), usedMb };
  });
}
