import type { List } from '../../shared/contract/common';
import type { NewsItem } from '../../shared/contract/news';
import type { PushRegistration } from '../../shared/contract/push';
import type { PushedItem } from '../../utils/news';
import { cacheKey, deviceKey } from '../storage-key';

export const NEWS_ARCHIVE = cacheKey<List<NewsItem>>('news');
export const PUSHED_NEWS = deviceKey<PushedItem[]>('pushed-news');
export const READ_NEWS = deviceKey<string[]>('read-news');
/** "Mark all as read" covers what was published up to this instant, loaded or not. */
export const NEWS_READ_UNTIL = deviceKey<string>('news-read-until');
/** What the server was last told, and when. */
export const PUSH_REGISTRATION = deviceKey<(PushRegistration & { at: number }) | undefined>(
  'push-registration',
);
