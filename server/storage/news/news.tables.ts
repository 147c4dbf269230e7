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
}
