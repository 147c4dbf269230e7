import { deleteOutdatedMailRecords } from '../../storage/mail/mail.queries';
import { after, DAY } from '../../utils/durations';
import type { Job } from '../plumbing/context';

/** A draft may wait on a phone for long after a send that timed out. */
const HANDOVER_LIFE_MS = 90 * DAY;

export const pruneMailRecords: Job = {
  name: 'prune-mail-records',
  cron: '*/10 * * * *',
  run(context) {
    const now = context.now();
    return deleteOutdatedMailRecords(context.db, now, after(now, -HANDOVER_LIFE_MS));
  },
};

export const mailJobs: Job[] = [pruneMailRecords];
