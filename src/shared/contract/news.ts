import { z } from 'zod';
import { LIMITS } from '../limits';
import { Id, Instant, text, WebUrl } from './common';

export const NewsTopic = z.enum(['news', 'offers']);
export type NewsTopic = z.infer<typeof NewsTopic>;

/** Whether an item is read is known to the device alone. */
export const NewsItem = z.object({
  id: Id,
  topic: NewsTopic,
  title: z.string(),
  body: z.string(),
  url: z.string().optional(),
  receivedAt: Instant.describe('When it was published'),
});
export type NewsItem = z.infer<typeof NewsItem>;

export const NewNews = z.object({
  topic: NewsTopic,
  title: text(LIMITS.newsTitle),
  body: text(LIMITS.newsBody),
  url: WebUrl.optional(),
  publishAt: Instant.optional().describe('Now, unless given'),
});
export type NewNews = z.infer<typeof NewNews>;

export const NewsChange = z
  .strictObject({ ...NewNews.shape, url: WebUrl.nullable().describe('Null removes it') })
  .partial()
  .describe('`topic` and `publishAt` can change only while the item is scheduled');
export type NewsChange = z.infer<typeof NewsChange>;

export const StaffNews = NewsItem.omit({ receivedAt: true }).extend({
  state: z.enum(['scheduled', 'published', 'withdrawn']),
  publishAt: Instant,
  pushedAt: Instant.optional(),
  pushError: z.string().optional(),
});
export type StaffNews = z.infer<typeof StaffNews>;
