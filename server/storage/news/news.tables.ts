import type { Generated } from 'kysely';
import type { NewsTopic, StaffNews } from '../../../src/shared/contract/news';

export interface NewsTables {
  news: {
    id: Generated<number>;
    writeId: string;
    topic: NewsTopic;
    title: string;
    body: string;
    url: string | null;
    state: StaffNews['state'];
    publishAt: Date;
    pushedAt: Date | null;
    pushError: string | null;
  };
  devices: {
    id: Generated<number>;
    token: string;
    /** What the customer wants, sorted. */
    topics: NewsTopic[];
    /** What FCM is known to have. Null while that is unknown. */
    subscribedTopics: NewsTopic[] | null;
    seenAt: Date;
  };
}
