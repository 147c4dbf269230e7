import { deleteOutdatedRecords } from '../../storage/pruning.queries';
import { after, DAY } from '../../utils/durations';
import type { Job } from './context';

export const pruneRecords: Job = {
  name: 'prune-records',
  cron: '17 * * * *',
  run(context) {
    const now = context.now();
    return deleteOutdatedRecords(context.db, {
      now,
      writesBefore: after(now, -7 * DAY),
      eventsBefore: after(now, -90 * DAY),
      auditBefore: after(now, -400 * DAY),
    });
  },
};
