import { z } from 'zod';
import { NewsTopic } from './news';

export const PushRegistration = z.object({
  token: z.string().regex(/^[\w:%+/=-][\w:%+/=.-]{0,1023}$/),
  topics: z.array(NewsTopic).max(10),
  signedOut: z
    .boolean()
    .optional()
    .describe('Stops personal notifications, for a device that signed out while offline'),
});
export type PushRegistration = z.infer<typeof PushRegistration>;

/** The FCM token at which a session's device takes personal notifications. */
export const SessionPushToken = PushRegistration.pick({ token: true });
export type SessionPushToken = z.infer<typeof SessionPushToken>;

/** What a browser's `PushSubscription.toJSON()` gives. */
export const WebPushSubscription = z.object({
  endpoint: z.url().max(2000),
  keys: z.object({
    p256dh: z.string().regex(/^[\w-]{87}=?$/),
    auth: z.string().regex(/^[\w-]{22}(==)?$/),
  }),
});
export type WebPushSubscription = z.infer<typeof WebPushSubscription>;

export const WebPushKey = z.object({ publicKey: z.string() });
export type WebPushKey = z.infer<typeof WebPushKey>;
