import { dayOf } from '../../../src/utils/dates';
import { earlyWarningOf } from '../../../src/utils/usage-alerts';
import { linesRunningOut, selectUsageWithin } from '../../storage/usage/usage-alerts.queries';
import { notifyAll } from '../notifications/notify';
import type { Context } from '../plumbing/context';
import { toDataUsage } from './usage';
import { usagePace } from './usage.notifications';

const BATCH = 2000;

/** Warns those whose data will run out well before its reset, by the rule that their screen shows. */
export async function warnOfPace(context: Context): Promise<void> {
  const { db, operator } = context;
  const now = context.now().getTime();
  const today = dayOf(now, operator.timeZone);
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows = await selectUsageWithin(db, usagePace.band, today, { after, limit: BATCH });
    const lines = rows.flatMap((row) => {
      const day = earlyWarningOf(toDataUsage(row), now, operator.timeZone);
      return day ? [{ number: row.number, day }] : [];
    });
    if (lines.length > 0)
      await db.transaction().execute((trx) => notifyAll(context, trx, usagePace, linesRunningOut(lines)));
    after = rows[BATCH - 1]?.number;
  }
}
