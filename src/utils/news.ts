import type { NewsItem } from '../shared/contract/news';

/** What a push carries: perhaps only the start of the text, and no topic. */
export type PushedItem = Omit<NewsItem, 'topic'>;
export type InboxItem = PushedItem & Partial<Pick<NewsItem, 'topic'>>;

/**
 * The archive is the source of truth. A push stands in for its item only until the archive has been
 * fetched after it: by then the item is there, or has been withdrawn.
 */
export function mergeInbox(
  archive: readonly NewsItem[],
  pushes: readonly PushedItem[],
  archiveFetchedAt: number,
): InboxItem[] {
  const known = new Set(archive.map(({ id }) => id));
  const waiting = pushes.filter(
    ({ id, receivedAt }) => Date.parse(receivedAt) > archiveFetchedAt && !known.has(id) && known.add(id),
  );
  return [...waiting, ...archive];
}

export function shareText({ title, body, url }: Pick<NewsItem, 'title' | 'body' | 'url'>): string {
  return url ? `${title}\n${url}` : `${title}\n\n${body}`;
}

/** Undefined for a message that is not one of ours. */
export function fromPushData(data: unknown, now: number): PushedItem | undefined {
  const { id, title, body, url } = (data ?? {}) as Record<string, unknown>;
  if (typeof id !== 'string' || typeof title !== 'string') return undefined;
  return {
    id,
    title,
    body: typeof body === 'string' ? body : '',
    url: typeof url === 'string' && /^https?:\/\//i.test(url) ? url : undefined,
    receivedAt: new Date(now).toISOString(),
  };
}
