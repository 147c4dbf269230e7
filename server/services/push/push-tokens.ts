import { NewsTopic } from '../../../src/shared/contract/news';
import type { PushRegistration } from '../../../src/shared/contract/push';
import {
  deletePushToken,
  deletePushTokensUnseenSince,
  findPushToken,
  recordSubscriptions,
  savePushToken,
  saveSessionToken,
  selectPushTokensOutOfStep,
  unbindPushToken,
} from '../../storage/push/push-tokens.queries';
import { after, DAY, MINUTE } from '../../utils/durations';
import type { Context, Job } from '../plumbing/context';
import { spend, type Throttle } from '../plumbing/throttle';
import { FcmError, setSubscription } from './fcm';

/** Far above what a carrier's shared address sends: the app registers only on a change, and weekly. */
const PER_ADDRESS: Throttle = { name: 'device-registration', limit: 2000, windowMs: 10 * MINUTE };
/** FCM itself expires a token after this long without contact. */
const FORGET_AFTER_MS = 270 * DAY;
const CATCH_UP_BATCH = 20_000;

const syncTopics: Job<{ id: number }> = {
  // The queue keeps its released name, under which jobs may be waiting.
  name: 'sync-device',
  retry: { limit: 8, delaySeconds: 10, maxDelaySeconds: 1800 },
  async run(context, { id }) {
    let registration = await findPushToken(context.db, id);
    try {
      // Every topic is set each time and the wish read again afterwards, so whichever of two
      // overlapping runs ends last leaves FCM with the latest wish.
      while (registration) {
        const { token, topics } = registration;
        for (const topic of NewsTopic.options)
          await setSubscription(context, token, topic, topics.includes(topic));
        registration = await recordSubscriptions(context.db, id, topics);
        if (registration?.topics.join() === topics.join()) return;
      }
    } catch (error) {
      if (!(error instanceof FcmError)) throw error;
      // A subscription call has no payload of ours to be wrong, so INVALID_ARGUMENT means the token.
      if (['UNREGISTERED', 'NOT_FOUND', 'INVALID_ARGUMENT'].includes(error.code))
        return deletePushToken(context.db, { id });
      if (error.waitMs === undefined) throw error;
      await context.jobs.enqueue(context.db, syncTopics, { id }, after(new Date(), error.waitMs));
    }
  },
};

/** Also picks up tokens whose retries ran out, or that registered before FCM was set up. */
export const tidyPushTokens: Job = {
  name: 'tidy-devices',
  cron: '40 */6 * * *',
  async run(context) {
    await deletePushTokensUnseenSince(context.db, after(context.now(), -FORGET_AFTER_MS));
    if (!context.settings.FCM_CREDENTIALS_FILE) return;
    for (const id of await selectPushTokensOutOfStep(context.db, CATCH_UP_BATCH)) {
      await context.jobs.enqueue(context.db, syncTopics, { id });
    }
  },
};

export async function registerPushToken(
  context: Context,
  registration: PushRegistration,
  address: string,
): Promise<void> {
  await spend(context, PER_ADDRESS, address);
  const topics = NewsTopic.options.filter((topic) => registration.topics.includes(topic));
  await context.db.transaction().execute(async (trx) => {
    const { id, changed } = await savePushToken(trx, {
      token: registration.token,
      topics,
      seenAt: context.now(),
    });
    if (registration.signedOut) await unbindPushToken(trx, id);
    if (changed && context.settings.FCM_CREDENTIALS_FILE) await context.jobs.enqueue(trx, syncTopics, { id });
  });
}

/** A token passes to whoever signed in on its device last, and leaves them when their session ends. */
export function bindPushToken(context: Context, sessionId: number, token: string): Promise<void> {
  return context.db.transaction().execute((trx) => saveSessionToken(trx, sessionId, token, context.now()));
}

export const pushJobs: Job[] = [syncTopics, tidyPushTokens];
