import { TALLY_DAYS } from '../../../src/shared/limits';
import { addDays, dayOf } from '../../../src/utils/dates';
import { deleteVotesBefore } from '../../storage/faqs/faqs.queries';
import { deleteEmptySearchesBefore } from '../../storage/searches/searches.queries';
import { HOUR } from '../../utils/durations';
import type { Context, Job } from '../plumbing/context';
import { countUse, type Throttle } from '../plumbing/throttle';

const TALLIES: Throttle = { name: 'tally', limit: 120, windowMs: HOUR };

/** The first of the last so many days, on the operator's calendar. */
export function firstOfLast(context: Context, days: number): string {
  return addDays(dayOf(context.now().getTime(), context.operator.timeZone), 1 - days);
}

/** Many phones share an address, so one that sends too much is not refused, only left uncounted. */
export async function isCounted(context: Context, address: string): Promise<boolean> {
  return (await countUse(context, TALLIES, address)) === 0;
}

export const pruneTallies: Job = {
  name: 'prune-tallies',
  cron: '47 4 * * *',
  async run(context) {
    const oldest = firstOfLast(context, TALLY_DAYS);
    await deleteVotesBefore(context.db, oldest);
    await deleteEmptySearchesBefore(context.db, oldest);
  },
};
