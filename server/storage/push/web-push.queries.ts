import type { WebPushSubscription } from '../../../src/shared/contract/push';
import { jsonb, type Db } from '../database';

/** A browser has one endpoint, which passes to whoever signed in there last. */
export async function saveWebPushSubscription(
  trx: Db,
  sessionId: number,
  { endpoint, keys }: WebPushSubscription,
): Promise<void> {
  await deleteWebPushSubscription(trx, { sessionId });
  await trx
    .insertInto('webPushSubscriptions')
    .values({ sessionId, endpoint, keys: jsonb(keys) })
    .onConflict((conflict) => conflict.column('endpoint').doUpdateSet({ sessionId, keys: jsonb(keys) }))
    .execute();
}

export async function deleteWebPushSubscription(
  db: Db,
  match: { sessionId: number } | { endpoint: string },
): Promise<void> {
  await db
    .deleteFrom('webPushSubscriptions')
    .where((where) => where.and(match))
    .execute();
}
