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

export const usageJobs: Job[] = [pruneUsage, { name: 'warn-of-pace', cron: '11 17 * * *', run: warnOfPace }];
