import { addDays, dayOf, instantAt } from '../../src/utils/dates';
import type { Seed } from './seed';

const DAYS_OFFERED = 4;
const WINDOWS = [
  ['08:00', '12:00'],
  ['13:00', '17:00'],
] as const;

export const seedVisits: Seed = async ({ admin, now, operator: { timeZone, features } }) => {
  if (!features.engineerVisits) return;
  for (let ahead = 1; ahead <= DAYS_OFFERED; ahead++) {
    const day = addDays(dayOf(now.getTime(), timeZone), ahead);
    const at = (time: string): string => new Date(instantAt(day, time, timeZone)).toISOString();
    for (const [from, until] of WINDOWS)
      await admin.put(`/visit-slots/${day}-${from.slice(0, 2)}`, {
        startsAt: at(from),
        endsAt: at(until),
        places: 2,
      });
  }
};
