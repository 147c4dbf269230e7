import { NewsTopic, type DeviceRegistration } from '../../../src/shared/contract/news';
import {
  deleteDevice,
  deleteDevicesUnseenSince,
  findDevice,
  recordSubscriptions,
  saveDevice,
  selectDevicesOutOfStep,
} from '../../storage/news/devices.queries';
import { after, DAY, MINUTE } from '../../utils/durations';
import type { Context, Job } from '../plumbing/context';
import { spend, type Throttle } from '../plumbing/throttle';
import { FcmError, setSubscription } from './fcm';

/** Far above what a carrier's shared address sends: the app registers only on a change, and weekly. */
const PER_ADDRESS: Throttle = { name: 'device-registration', limit: 2000, windowMs: 10 * MINUTE };
/** FCM itself expires a token after this long without contact. */
const FORGET_AFTER_MS = 270 * DAY;
const CATCH_UP_BATCH = 20_000;

export const syncDevice: Job<{ id: number }> = {
  name: 'sync-device',
  retry: { limit: 8, delaySeconds: 10, maxDelaySeconds: 1800 },
  async run(context, { id }) {
    let device = await findDevice(context.db, id);
    try {
      // Every topic is set each time and the wish read again afterwards, so whichever of two
      // overlapping runs ends last leaves FCM with the latest wish.
      while (device) {
        const { token, topics } = device;
        for (const topic of NewsTopic.options)
          await setSubscription(context, token, topic, topics.includes(topic));
        device = await recordSubscriptions(context.db, id, topics);
        if (device?.topics.join() === topics.join()) return;
      }
    } catch (error) {
      if (!(error instanceof FcmError)) throw error;
      // A subscription call has no payload of ours to be wrong, so INVALID_ARGUMENT means the token.
      if (['UNREGISTERED', 'NOT_FOUND', 'INVALID_ARGUMENT'].includes(error.code))
        return deleteDevice(context.db, id);
      if (error.waitMs === undefined) throw error;
      await context.jobs.enqueue(context.db, syncDevice, { id }, after(new Date(), error.waitMs));
    }
  },
};

/** Also picks up devices whose retries ran out, or that registered before FCM was set up. */
export const tidyDevices: Job = {
  name: 'tidy-devices',
  cron: '40 */6 * * *',
  async run(context) {
    await deleteDevicesUnseenSince(context.db, after(context.now(), -FORGET_AFTER_MS));
    if (!context.settings.FCM_CREDENTIALS_FILE) return;
    for (const id of await selectDevicesOutOfStep(context.db, CATCH_UP_BATCH)) {
      await context.jobs.enqueue(context.db, syncDevice, { id });
    }
  },
};

export async function registerDevice(
  context: Context,
  device: DeviceRegistration,
  address: string,
): Promise<void> {
  await spend(context, PER_ADDRESS, address);
  const topics = NewsTopic.options.filter((topic) => device.topics.includes(topic));
  await context.db.transaction().execute(async (trx) => {
    const { id, changed } = await saveDevice(trx, { token: device.token, topics, seenAt: context.now() });
    if (changed && context.settings.FCM_CREDENTIALS_FILE) await context.jobs.enqueue(trx, syncDevice, { id });
  });
}
