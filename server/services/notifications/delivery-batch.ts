import { groupBy } from '../../../src/utils/group-by';
import { isOffered, isOptional, nextPushTime } from '../../../src/utils/notification-rules';
import type { Db } from '../../storage/database';
import {
  claimDeliveries,
  deleteDeliveries,
  postponeDeliveries,
  selectDeliveries,
  type Delivery,
  type Lane,
  type Postponement,
} from '../../storage/notifications/deliveries.queries';
import { selectStillTrue, selectStored, updateStored } from '../../storage/notifications/writing.queries';
import { after, DAY, HOUR, MINUTE, SECOND } from '../../utils/durations';
import type { Context } from '../plumbing/context';
import { TryLater, type Courier, type Parcel } from './courier';
import type { NotificationKind } from './kind';
import { kindNamed } from './kinds';

/** After a crash, what was claimed goes out again this much later. */
const LEASE_MS = 2 * MINUTE;
/** No message of a batch is begun later, so that the batch ends within its lease. */
const SENDING_MS = 30 * SECOND;
/** Later than this it is no longer news, and the inbox has it. */
const GIVE_UP_AFTER_MS = 2 * DAY;
/** A provider that is down is tried at least this often, since a whole lane waits for it. */
const LONGEST_PAUSE_MS = MINUTE;

const backOff = (attempts: number): number => Math.min(5 * SECOND * 2 ** attempts, HOUR);

/** By id, those notifications of one kind that still hold, with their data if that has changed. */
export async function stillTrue(
  context: Context,
  db: Db,
  kind: NotificationKind,
  ids: number[],
): Promise<Map<number, object | undefined>> {
  const recheck = kind.stillTrue?.(context.now(), context.operator);
  const holding = recheck ? await selectStillTrue(db, ids, recheck) : ids;
  if (!kind.restate) return new Map(holding.map((id) => [id, undefined]));
  const stored = await selectStored(db, holding);
  const restated = await kind.restate(context, db, stored);
  const unchanged = new Set(stored);
  await updateStored(
    db,
    restated.filter((each) => !unchanged.has(each)),
  );
  return new Map(restated.map(({ id, data }) => [id, data]));
}

export function pushTimeOf({ operator }: Context, { subject }: NotificationKind, now: Date): Date {
  return new Date(nextPushTime(subject, now.getTime(), operator.notifications.quietHours, operator.timeZone));
}

function isWanted(
  context: Context,
  { channel }: Courier,
  kind: NotificationKind,
  delivery: Delivery,
): boolean {
  if (after(delivery.createdAt, GIVE_UP_AFTER_MS) < context.now()) return false;
  if (!isOptional(kind.subject) || (channel === 'email' && kind.alwaysMailed)) return true;
  if (channel === 'push' && delivery.isRead) return false;
  if (channel === 'push' && kind.wasAskedFor?.(delivery.data)) return true;
  return (
    isOffered(kind.subject, channel, context.operator.notifications) &&
    !delivery.mutedSubjects.includes(kind.subject)
  );
}

/** Checks each delivery again, and sorts those that remain into what goes now and what waits for the morning. */
async function sort(
  context: Context,
  courier: Courier,
  deliveries: Delivery[],
): Promise<{ parcels: Parcel[]; waiting: Postponement[] }> {
  const { languages } = context.operator;
  const now = context.now();
  const parcels: Parcel[] = [];
  const waiting: Postponement[] = [];
  for (const [name, ofKind] of groupBy(deliveries, (delivery) => delivery.kind)) {
    const kind = kindNamed(name);
    const ids = ofKind.map(({ notificationId }) => notificationId);
    const holding = await stillTrue(context, context.db, kind, ids);
    const dueAt = courier.channel === 'push' ? pushTimeOf(context, kind, now) : now;
    for (const delivery of ofKind) {
      if (!holding.has(delivery.notificationId) || !isWanted(context, courier, kind, delivery)) continue;
      const language = languages.find((each) => each === delivery.language) ?? languages[0];
      if (dueAt > now) waiting.push({ id: delivery.id, attempts: delivery.attempts, dueAt });
      else
        parcels.push({
          ...delivery,
          data: holding.get(delivery.notificationId) ?? delivery.data,
          kind,
          language,
        });
    }
  }
  return { parcels, waiting };
}

interface Sending {
  retries: Postponement[];
  /** Set when the provider is down or asks for a pause. */
  pauseMs?: number;
}

async function sendAll(context: Context, courier: Courier, parcels: Parcel[]): Promise<Sending> {
  const sending: Sending = { retries: [] };
  const queue = parcels.values();
  const deadline = performance.now() + SENDING_MS;
  const retry = (id: number, attempts: number, waitMs: number): void =>
    void sending.retries.push({ id, attempts, dueAt: after(context.now(), waitMs) });

  async function send(parcel: Parcel): Promise<void> {
    const { id, attempts } = parcel;
    if (sending.pauseMs !== undefined || performance.now() > deadline)
      return retry(id, attempts, sending.pauseMs ?? 0);
    try {
      await courier.send(context, parcel);
    } catch (err) {
      const { scope, waitMs } = err instanceof TryLater ? err : { scope: 'all', waitMs: undefined };
      if (sending.retries.length === 0)
        context.log.warn({ err, channel: courier.channel }, 'a notification must wait');
      retry(id, attempts + 1, waitMs ?? backOff(attempts));
      if (scope === 'all') sending.pauseMs = waitMs ?? Math.min(backOff(attempts), LONGEST_PAUSE_MS);
    }
  }
  await Promise.all(
    Array.from({ length: courier.atOnce }, async () => {
      for (const parcel of queue) await send(parcel);
    }),
  );
  return sending;
}

/** Sends the next batch of a lane. Undefined when nothing was due. */
export async function deliverBatch(
  context: Context,
  lane: Lane,
  courier: Courier,
): Promise<Sending | undefined> {
  const { db } = context;
  const now = context.now();
  const ids = await claimDeliveries(db, lane, {
    now,
    leasedUntil: after(now, LEASE_MS),
    limit: courier.batchSize,
  });
  if (ids.length === 0) return undefined;
  const deliveries = courier.isSetUp(context) ? await selectDeliveries(db, lane.route, ids, now) : [];
  const { parcels, waiting } = await sort(context, courier, deliveries);
  const sending = await sendAll(context, courier, parcels);
  const postponed = [...waiting, ...sending.retries];
  const staying = new Set(postponed.map(({ id }) => id));
  await deleteDeliveries(
    db,
    ids.filter((id) => !staying.has(id)),
  );
  await postponeDeliveries(db, postponed);
  return sending;
}
