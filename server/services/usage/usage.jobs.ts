import { dayOf } from '../../../src/utils/dates';
import { inLongTransaction } from '../../storage/transactions';
import { deletePeriodsBefore } from '../../storage/usage/periods.queries';
import { deleteOutdatedUsage } from '../../storage/usage/usage.queries';
import { after, DAY, HOUR } from '../../utils/durations';
import type { Job } from '../plumbing/context';
import { warnOfPace } from './pace';

const pruneUsage: Job = {
  name: 'prune-usage',
  cron: '41 * * * *',
  run(context) {
    const now = context.now();
    // An ended session stays a while, to outrank a late report of the one before it.
    return deleteOutdatedUsage(context.db, after(now, -6 * HOUR), after(now, -62 * DAY));
  },
};

const prunePeriods: Job = {
  name: 'prune-usage-periods',
  cron: '43 3 * * 0',
  run: ({ db, now }) =>
    inLongTransaction(db, (trx) =>
      deletePeriodsBefore(trx, dayOf(after(now(), -370 * DAY).getTime(), 'UTC')),
    ),
};

export const usageJobs: Job[] = [
  pruneUsage,
  prunePeriods,
  { name: 'warn-of-pace', cron: '11 17 * * *', run: warnOfPace },
];
