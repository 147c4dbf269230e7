import type { List } from '../../shared/contract/common';
import type { FaqItem } from '../../shared/contract/faqs';
import type { NewDiscussion } from '../../shared/contract/forum';
import { cacheKey, crossAccountKey } from '../storage-key';

export interface Draft {
  fields: NewDiscussion;
  /** Kept with the text, so that sending it again after a restart cannot post it twice. */
  idempotencyKey: string;
}

export const FAQS = cacheKey<List<FaqItem>>('faqs');
/** A family: the new discussion, a reply to each discussion, an edit of each post. */
export const FORUM_DRAFT = crossAccountKey<Draft | undefined>('forum-draft');
