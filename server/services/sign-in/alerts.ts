import { randomUUID } from 'node:crypto';
import type { Db } from '../../storage/database';
import type { NotificationKind } from '../notifications/kind';
import { notify } from '../notifications/notify';
import type { Context } from '../plumbing/context';

/** Tells a person of a change to their access. Each one is news, however like the last. */
export function alertPerson<Data extends object>(
  context: Context,
  trx: Db,
  personId: number,
  kind: NotificationKind<Data>,
  data: NoInfer<Data>,
): Promise<void> {
  return notify(context, trx, kind, { to: { personId }, key: randomUUID(), data });
}
