import { groupBy } from '../../../src/utils/group-by';
import {
  deleteOldNotifications,
  lockHeldNotifications,
  releaseNotifications,
} from '../../storage/notifications/writing.queries';
import { after, DAY } from '../../utils/durations';
import type { Context, Job } from '../plumbing/context';
import { dispatchOf, emptyLanes, laneJobs, wakeLanes } from './deliveries';
import { stillTrue } from './delivery-batch';
import { kindNamed } from './kinds';

const BATCH_SIZE = 2000;
const KEEP_FOR_MS = 180 * DAY;

/** Gives the number of held notifications that it released or dropped. */
function releaseBatch(context: Context): Promise<number> {
  return context.db.transaction().execute(async (trx) => {
    const held = await lockHeldNotifications(trx, context.now(), BATCH_SIZE);
    for (const [name, ofKind] of groupBy(held, ({ kind }) => kind)) {
      const kind = kindNamed(name);
      const ids = ofKind.map(({ id }) => id);
      const kept = [...(await stillTrue(context, trx, kind, ids)).keys()];
      await releaseNotifications(trx, ids, kept, { ...dispatchOf(context, kind), bulk: true });
    }
    return held.length;
  });
}

/** Also starts what waited for the morning, and what a process that was killed had claimed. */
async function releaseDue(context: Context): Promise<void> {
  for (let batches = 0; (await releaseBatch(context)) === BATCH_SIZE; batches++) {
    // Sending begins at once, and does not wait for the last of a million.
    if (batches % 10 === 0) await wakeLanes(context, context.db);
  }
  await wakeLanes(context, context.db);
}

/** Releases and sends all that is due by the server's clock, and waits for it. */
export async function deliverDueNotifications(context: Context): Promise<void> {
  await releaseDue(context);
  await emptyLanes(context);
}

async function prune(context: Context): Promise<void> {
  const before = after(context.now(), -KEEP_FOR_MS);
  while ((await deleteOldNotifications(context.db, before, BATCH_SIZE)) > 0);
}

export const notificationsJobs: Job[] = [
  ...laneJobs,
  { name: 'release-notifications', cron: '* * * * *', run: releaseDue },
  { name: 'prune-notifications', cron: '37 3 * * *', run: prune },
];
