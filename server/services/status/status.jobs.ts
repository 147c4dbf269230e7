import { deleteNoticesOverBefore, selectUnfinishedNotices } from '../../storage/status/notices.queries';
import { after, DAY } from '../../utils/durations';
import { found } from '../../utils/refusal';
import type { Job } from '../plumbing/context';
import { reviseNotice } from './notices';
import { answerLinkedReports, dueTelling } from './telling';

/** Tells of what the clock brings: the eve of planned work, a start that was in the future, an end. */
const followNotices: Job = {
  name: 'follow-notices',
  cron: '* * * * *',
  async run(context) {
    for (const notice of await selectUnfinishedNotices(context.db)) {
      if (dueTelling(context, notice) !== notice.told) await reviseNotice(context, notice.id, found);
      while (await answerLinkedReports(context, notice.id));
    }
  },
};

const pruneNotices: Job = {
  name: 'prune-notices',
  cron: '23 4 * * *',
  run: (context) => deleteNoticesOverBefore(context.db, after(context.now(), -30 * DAY)),
};

export const statusJobs: Job[] = [followNotices, pruneNotices];
