import { IMPORT_HOLD_MS } from '../../../src/utils/notification-rules';
import type { Db } from '../../storage/database';
import { readSetup } from '../../storage/notifications/choices.queries';
import {
  countPeopleToTell,
  insertHeldNotifications,
  insertNotifications,
  oneCause,
  type Cause,
  type Causes,
  type Telling,
} from '../../storage/notifications/writing.queries';
import { after, DAY } from '../../utils/durations';
import type { Context } from '../plumbing/context';
import { dispatchOf, wakeLanes } from './deliveries';
import type { NotificationKind } from './kind';
import { kindNamed } from './kinds';

/** An older cause is history, of which nobody is told. A scheduled job has this long to catch up. */
const NEWS_FOR_MS = 3 * DAY;

/** Whether something fell due before the upgrade or the last restore, so that it may have gone out already. */
export async function isSilenced(db: Db, dueAt: Date): Promise<boolean> {
  const { silentBefore } = await readSetup(db);
  return silentBefore !== null && dueAt < silentBefore;
}

/** Any number of causes of one kind. */
export interface Tidings {
  kind: NotificationKind;
  causes: Causes;
}

function toTelling(context: Context, { kind, causes }: Tidings): Telling {
  return {
    kind: kindNamed(kind.name).name,
    audience: kind.audience,
    causes,
    since: after(context.now(), -NEWS_FOR_MS),
  };
}

async function write(
  context: Context,
  trx: Db,
  tidings: Tidings,
  options: { bulk: boolean },
): Promise<number> {
  const dispatch = { ...dispatchOf(context, tidings.kind), ...options };
  const written = await insertNotifications(trx, toTelling(context, tidings), dispatch);
  if (written > 0) await wakeLanes(context, trx, dispatch);
  return written;
}

/** Tells of one thing, if and only if the transaction commits. `data.alsoMailTo` gets the e-mail too. */
export async function notify<Data extends object>(
  context: Context,
  trx: Db,
  kind: NotificationKind<Data>,
  cause: Cause<NoInfer<Data>>,
): Promise<void> {
  await write(context, trx, { kind, causes: oneCause(cause) }, { bulk: false });
}

/** Tells of any number of things in one statement, and gives the number of new inbox items. It is safe to repeat. */
export function notifyAll(
  context: Context,
  trx: Db,
  kind: NotificationKind,
  causes: Causes,
): Promise<number> {
  return write(context, trx, { kind, causes }, { bulk: true });
}

/** Writes what an import causes, to be released once there has been time to undo it. */
export async function notifyAfterHold(
  context: Context,
  trx: Db,
  importId: number,
  all: readonly Tidings[],
): Promise<void> {
  const until = after(context.now(), IMPORT_HOLD_MS);
  for (const tidings of all) await insertHeldNotifications(trx, toTelling(context, tidings), importId, until);
}

export async function countPeopleTold(context: Context, db: Db, all: readonly Tidings[]): Promise<number> {
  if (all.length === 0) return 0;
  return countPeopleToTell(
    db,
    all.map((tidings) => toTelling(context, tidings)),
  );
}
