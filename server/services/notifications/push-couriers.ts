import { deletePushToken } from '../../storage/push/push-tokens.queries';
import { deleteWebPushSubscription } from '../../storage/push/web-push.queries';
import { DAY, SECOND } from '../../utils/durations';
import { NOTIFICATION_TEXTS } from '../../utils/texts/notification.texts';
import type { Context } from '../plumbing/context';
import { FcmError, sendMessage } from '../push/fcm';
import { sendWebPush } from '../push/web-push';
import { TryLater, type Courier, type Parcel } from './courier';

interface LockScreen {
  notification: { title: string; body: string };
  data: { notificationId: string; path: string };
  /** A provider cannot tell a retry from a new message. With one tag, a device that gets both shows one. */
  tag: string;
  /** A provider keeps a message for a device that is offline. It must not hand it over after the session's end. */
  ttlSeconds: number;
}

function lockScreenOf(
  context: Context,
  { kind, data, language, notificationId, sessionEndsAt }: Parcel,
): LockScreen {
  const sessionLeftMs = (sessionEndsAt?.getTime() ?? 0) - context.now().getTime();
  return {
    notification: { title: kind.title(data)[language], body: NOTIFICATION_TEXTS.tapForDetails[language] },
    data: { notificationId: String(notificationId), path: kind.path(data) },
    tag: `notification-${notificationId}`,
    ttlSeconds: Math.max(0, Math.floor(Math.min(DAY, sessionLeftMs) / SECOND)),
  };
}

export const fcmCourier: Courier = {
  channel: 'push',
  atOnce: 50,
  batchSize: 1000,
  isSetUp: ({ settings }) => settings.FCM_CREDENTIALS_FILE !== undefined,
  async send(context, parcel) {
    const { notification, data, tag, ttlSeconds } = lockScreenOf(context, parcel);
    const token = parcel.address;
    try {
      await sendMessage(context, {
        token,
        notification,
        data,
        android: { ttl: `${ttlSeconds}s`, notification: { channel_id: 'account', tag } },
        apns: {
          headers: {
            'apns-collapse-id': tag,
            'apns-expiration': String(Math.floor(Date.now() / SECOND) + ttlSeconds),
          },
          // An iPhone stays silent unless a sound is named.
          payload: { aps: { sound: 'default', 'thread-id': parcel.kind.subject } },
        },
      });
    } catch (err) {
      if (!(err instanceof FcmError)) throw err;
      // This payload is always well formed, so INVALID_ARGUMENT means the token.
      if (['UNREGISTERED', 'INVALID_ARGUMENT'].includes(err.code))
        return deletePushToken(context.db, { token });
      // These two are about one device: it belongs to another project, or its platform's key is missing.
      if (!['SENDER_ID_MISMATCH', 'THIRD_PARTY_AUTH_ERROR'].includes(err.code)) {
        throw new TryLater('all', err.waitMs, { cause: err });
      }
      context.log.error({ err }, 'FCM refused a notification');
    }
  },
};

export const webPushCourier: Courier = {
  channel: 'push',
  atOnce: 25,
  batchSize: 250,
  isSetUp: () => true,
  async send(context, parcel) {
    const { address: endpoint, keys } = parcel;
    if (!keys) return;
    const { notification, data, tag, ttlSeconds } = lockScreenOf(context, parcel);
    // The form that Angular's service worker shows, and acts on at a click.
    const url = `/more/notifications/${data.notificationId}`;
    const onActionClick = { default: { operation: 'navigateLastFocusedOrOpen', url } };
    const payload = {
      notification: { ...notification, tag, lang: parcel.language, data: { ...data, onActionClick } },
    };
    // Browsers' makers each run a push service of their own, so one that is down says nothing of the others.
    const { status, waitMs } = await sendWebPush(context, { endpoint, keys }, payload, {
      tag,
      ttlSeconds,
    }).catch((cause: unknown) => Promise.reject(new TryLater('this-one', undefined, { cause })));
    if (status === 404 || status === 410) return deleteWebPushSubscription(context.db, { endpoint });
    if (status === 429 || status >= 500) throw new TryLater('this-one', waitMs, { cause: status });
    if (status >= 300)
      context.log.error({ status, host: new URL(endpoint).host }, 'a push service refused a notification');
  },
};
