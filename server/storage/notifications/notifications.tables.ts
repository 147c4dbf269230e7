import type { Generated } from 'kysely';
import type { NotificationChannel, NotificationSubject } from '../../../src/shared/contract/notifications';
import type { Audience } from '../../../src/utils/notification-rules';

export type DeliveryRoute = 'fcm' | 'web-push' | 'email';

export interface VapidKeys {
  publicKey: string;
  privateKey: string;
}

export interface NotificationsTables {
  notifications: {
    id: Generated<number>;
    personId: number;
    kind: string;
    /** Names the cause. A person hears of each cause of a kind once. */
    key: string;
    audience: Audience;
    accountId: number | null;
    connectionId: number | null;
    data: object;
    /** When it entered the inbox or, while it is held, when it may. */
    createdAt: Date;
    readAt: Date | null;
    importId: number | null;
    held: Generated<boolean>;
  };
  /** The pushes and e-mails that have yet to go out. */
  deliveries: {
    id: Generated<number>;
    notificationId: number;
    route: DeliveryRoute;
    /** One of many, which must not keep a single one waiting. */
    bulk: boolean;
    sessionId: number | null;
    /** Where that is not the person's present address. */
    address: string | null;
    dueAt: Date;
    attempts: Generated<number>;
  };
  notificationMutes: { personId: number; subject: NotificationSubject; channel: NotificationChannel };
  /** One row. */
  notificationSetup: {
    /** The time of the upgrade or of the last restore. Nobody is told of what happened before it. */
    silentBefore: Date | null;
    unsubscribeSecret: string;
    vapidKeys: VapidKeys | null;
  };
}
