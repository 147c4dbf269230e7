import { Mutex } from 'async-mutex';
import { isOffered } from '../../../src/utils/notification-rules';
import type { Db } from '../../storage/database';
import { hasDueDeliveries, type Lane } from '../../storage/notifications/deliveries.queries';
import type { DeliveryRoute } from '../../storage/notifications/notifications.tables';
import type { Dispatch } from '../../storage/notifications/writing.queries';
import { after, SECOND } from '../../utils/durations';
import { perServer, type Context, type Job } from '../plumbing/context';
import type { Courier } from './courier';
import { deliverBatch, pushTimeOf } from './delivery-batch';
import { emailCourier } from './email-courier';
import type { NotificationKind } from './kind';
import { fcmCourier, webPushCourier } from './push-couriers';

/** A job hands over to the next after this long, so that a shutdown seldom has to cut one off. */
const TURN_MS = 5 * SECOND;

const COURIERS: Record<DeliveryRoute, Courier> = {
  fcm: fcmCourier,
  'web-push': webPushCourier,
  email: emailCourier,
};
const ROUTES = Object.keys(COURIERS) as DeliveryRoute[];

interface OpenLane extends Lane {
  job: Job;
  empty(context: Context): Promise<void>;
}

/**
 * The queue is the `deliveries` table, and a job only says that there is work. Each route has a lane for
 * single notifications and one for bulk, so neither a dead provider nor bill day holds up the others.
 */
function openLane(lane: Lane): OpenLane {
  const stateOf = perServer(() => ({ mutex: new Mutex(), pausedUntil: new Date(0), isRunWaiting: false }));

  /** False when there is nothing more to send for now. */
  async function step(context: Context): Promise<boolean> {
    const state = stateOf(context);
    if (state.pausedUntil > context.now()) return false;
    const sending = await deliverBatch(context, lane, COURIERS[lane.route]);
    if (!sending) return false;
    const { pauseMs, retries } = sending;
    if (pauseMs !== undefined) state.pausedUntil = after(context.now(), pauseMs);
    if (retries.length > 0) {
      const waitMs =
        pauseMs ?? Math.min(...retries.map(({ dueAt }) => dueAt.getTime())) - context.now().getTime();
      await context.jobs.enqueue(context.db, job, {}, after(new Date(), waitMs));
    }
    return true;
  }

  const job: Job = {
    name: `send-${lane.route}${lane.bulk ? '-bulk' : ''}`,
    ...(!lane.bulk && { isUrgent: true }),
    retry: { limit: 3, delaySeconds: 2, maxDelaySeconds: 10 },
    async run(context) {
      const state = stateOf(context);
      // A run that has yet to begin will find this job's work too.
      if (state.isRunWaiting) return;
      state.isRunWaiting = true;
      await state.mutex.runExclusive(async () => {
        state.isRunWaiting = false;
        const turnEnds = performance.now() + TURN_MS;
        while (await step(context)) {
          if (performance.now() > turnEnds) return context.jobs.enqueue(context.db, job, {});
        }
      });
    },
  };

  const empty = (context: Context): Promise<void> =>
    stateOf(context).mutex.runExclusive(async () => {
      stateOf(context).pausedUntil = new Date(0);
      while (await step(context));
    });
  return { ...lane, job, empty };
}

const LANES = ROUTES.flatMap((route) => [false, true].map((bulk) => openLane({ route, bulk })));

export const laneJobs: Job[] = LANES.map(({ job }) => job);

/** The routes by which a kind can go out, and when. */
export function dispatchOf(context: Context, kind: NotificationKind): Omit<Dispatch, 'bulk'> {
  const routes = ROUTES.filter((route) => {
    const courier = COURIERS[route];
    const isAllowed =
      kind.alwaysMailed === true || isOffered(kind.subject, courier.channel, context.operator.notifications);
    return isAllowed && courier.isSetUp(context);
  });
  const now = context.now();
  return { routes, now, pushAt: pushTimeOf(context, kind, now) };
}

/** Starts those lanes in which something is due. */
export async function wakeLanes(
  context: Context,
  db: Db,
  only?: Pick<Dispatch, 'routes' | 'bulk'>,
): Promise<void> {
  for (const lane of LANES) {
    if (only && (lane.bulk !== only.bulk || !only.routes.includes(lane.route))) continue;
    if (await hasDueDeliveries(db, lane, context.now())) await context.jobs.enqueue(db, lane.job, {});
  }
}

/** Sends all that is due, and waits for it. For a clock that has been moved. */
export async function emptyLanes(context: Context): Promise<void> {
  await Promise.all(LANES.map((lane) => lane.empty(context)));
}
