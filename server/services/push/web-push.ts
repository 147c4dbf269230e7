import { ECDH } from 'node:crypto';
import { generateRequestDetails, generateVAPIDKeys } from 'web-push';
import type { WebPushKey, WebPushSubscription } from '../../../src/shared/contract/push';
import { offerVapidKeys, readSetup } from '../../storage/notifications/choices.queries';
import type { VapidKeys } from '../../storage/notifications/notifications.tables';
import { deleteWebPushSubscription, saveWebPushSubscription } from '../../storage/push/web-push.queries';
import { SECOND } from '../../utils/durations';
import { isKnownPushService } from '../../utils/push-services';
import { Refusal } from '../../utils/refusal';
import { retryAfterMs } from '../../utils/retry-after';
import { NOTIFICATION_TEXTS } from '../../utils/texts/notification.texts';
import { perServer, type Context } from '../plumbing/context';

const TIMEOUT_MS = 10 * SECOND;

const loaded = perServer((): { keys?: VapidKeys } => ({}));

/** The pair that signs our messages. It is made on first use, and kept in the database for all processes. */
async function vapidKeysOf(context: Context): Promise<VapidKeys> {
  const state = loaded(context);
  while (!state.keys) {
    await offerVapidKeys(context.db, generateVAPIDKeys());
    state.keys = (await readSetup(context.db)).vapidKeys ?? undefined;
  }
  return state.keys;
}

export async function readWebPushKey(context: Context): Promise<WebPushKey> {
  return { publicKey: (await vapidKeysOf(context)).publicKey };
}

function isPublicKey(key: string): boolean {
  try {
    ECDH.convertKey(key, 'prime256v1', 'base64url');
    return true;
  } catch {
    return false;
  }
}

export async function subscribeBrowser(
  context: Context,
  sessionId: number,
  subscription: WebPushSubscription,
): Promise<void> {
  if (!isKnownPushService(subscription.endpoint, context.settings.WEB_PUSH_URL)) {
    throw new Refusal('invalid', 'unknown-push-service', NOTIFICATION_TEXTS.unknownPushService, {
      field: 'endpoint',
    });
  }
  if (!isPublicKey(subscription.keys.p256dh)) {
    throw new Refusal('invalid', 'bad-push-key', 'This is not a P-256 public key.', { field: 'keys.p256dh' });
  }
  await context.db.transaction().execute((trx) => saveWebPushSubscription(trx, sessionId, subscription));
}

export function unsubscribeBrowser(context: Context, sessionId: number): Promise<void> {
  return deleteWebPushSubscription(context.db, { sessionId });
}

/** Gives the push service's answer. A network failure or a timeout is thrown as it comes. */
export async function sendWebPush(
  context: Context,
  subscription: WebPushSubscription,
  payload: object,
  { tag, ttlSeconds }: { tag: string; ttlSeconds: number },
): Promise<{ status: number; waitMs: number | undefined }> {
  // A service may have been struck off the list since the browser subscribed.
  if (!isKnownPushService(subscription.endpoint, context.settings.WEB_PUSH_URL)) {
    return { status: 410, waitMs: undefined };
  }
  const subject = `mailto:${context.operator.contacts.email}`;
  // The library's own sender has no timeout for the whole request, and cannot reach a stand-in.
  const { headers, body } = generateRequestDetails(subscription, JSON.stringify(payload), {
    vapidDetails: { subject, ...(await vapidKeysOf(context)) },
    TTL: ttlSeconds,
    topic: tag,
  });
  const response = await fetch(subscription.endpoint, {
    method: 'POST',
    headers,
    body: new Uint8Array(body),
    redirect: 'manual',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await response.body?.cancel();
  return {
    status: response.status,
    waitMs: retryAfterMs(response.status, response.headers.get('retry-after')),
  };
}
