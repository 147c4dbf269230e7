import { importRecords } from '../../server/cli/import-client';
import { after, DAY } from '../../server/utils/durations';
import { addDays, dayOf } from '../../src/utils/dates';
import type { Seed } from './seed';

const HOUSEHOLD = '+491713920001';
const STUDENT = '+491713920002';

export const seedUsage: Seed = async ({ admin, operator, now }) => {
  const period = {
    resetDate: addDays(dayOf(now.getTime(), operator.timeZone), 12),
    measuredAt: now.toISOString(),
  };
  // An import holds one measurement of a line, so its history takes one for each.
  const past: [resetsIn: number, daysAgo: number, usedMb: number][] = [
    [-78, 79, 11_900],
    [-48, 49, 13_400],
    [-18, 19, 12_250],
    [12, 4, 11_020],
    [12, 3, 11_630],
    [12, 2, 13_150],
    [12, 1, 13_720],
  ];
  for (const [resetsIn, daysAgo, usedMb] of past) {
    const resetDate = addDays(period.resetDate, resetsIn - 12);
    await importRecords(admin, 'usage', [
      {
        number: HOUSEHOLD,
        usedMb,
        allowanceMb: 20_000,
        resetDate,
        measuredAt: after(now, -daysAgo * DAY).toISOString(),
      },
    ]);
  }
  await importRecords(admin, 'usage', [
    { number: HOUSEHOLD, usedMb: 14_680, allowanceMb: 20_000, ...period },
    { number: STUDENT, usedMb: 61_240, ...period },
  ]);
  // This machine plays the household's phone.
  const expiresAt = after(now, 30 * DAY).toISOString();
  await admin.post('/mobile-sessions', { number: HOUSEHOLD, address: '127.0.0.1', expiresAt });
};
