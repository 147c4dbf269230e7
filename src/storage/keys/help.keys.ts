import type { FaqList } from '../../shared/contract/faqs';
import type { NewDiscussion } from '../../shared/contract/forum';
import { cacheKey, crossAccountKey, deviceKey } from '../storage-key';

export interface Draft {
  fields: NewDiscussion;
  /** Kept with the text, so that sending it again after a restart cannot post it twice. */
  idempotencyKey: string;
  /** The wordings that were sent under that key and got no answer. One of them may be in the forum. */
  unanswered?: NewDiscussion[];
}

/** Version 1.0.0 saved no `accountItems`. */
export const FAQS = cacheKey<Partial<FaqList>>('faqs');
/** Whether an answer helped, by the FAQ's id, so that a device votes once. */
export const FAQ_VOTES = deviceKey<[id: string, helped: boolean][]>('faq-votes');
/** A family: the new discussion, a reply to each discussion, an edit of each post. */
export const FORUM_DRAFT = crossAccountKey<Draft | undefined>('forum-draft');
