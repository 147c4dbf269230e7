import type { Generated } from 'kysely';
import type { NewsTopic } from '../../../src/shared/contract/news';
import type { WebPushSubscription } from '../../../src/shared/contract/push';

export interface PushTables {
  pushTokens: {
    id: Generated<number>;
    token: string;
    /** What the customer wants, sorted. */
    topics: NewsTopic[];
    /** What FCM is known to have. Null while that is unknown. */
    subscribedTopics: NewsTopic[] | null;
    seenAt: Date;
    /** The token takes personal notifications for as long as this session lives. */
    sessionId: number | null;
  };
  webPushSubscriptions: WebPushSubscription & { sessionId: number };
}
