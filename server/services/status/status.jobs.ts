import { deleteNoticesOverBefore } from '../../storage/status/notices.queries';
import { after, DAY } from '../../utils/durations';
import type { Job } from '../plumbing/context';

const pruneNotices: Job = {
  name: 'prune-notices',
  cron: '23 4 * * *',
  run: (context) => deleteNoticesOverBefore(context.db, after(context.now(), -30 * DAY)),
};

export const statusJobs: Job[] = [pruneNotices];
