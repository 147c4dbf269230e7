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
  await importRecords(admin, 'usage', [
    { number: HOUSEHOLD, usedMb: 14_680, allowanceMb: 20_000, ...period },
    { number: STUDENT, usedMb: 61_240, ...period },
  ]);
  // This machine plays the household's phone.
  const expiresAt = after(now, 30 * DAY).toISOString();
  await admin.post('/mobile-sessions', { number: HOUSEHOLD, address: '127.0.0.1', expiresAt });
};
