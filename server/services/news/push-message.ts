import type { NewsItem } from '../../../src/shared/contract/news';

/** FCM's limit for a message to a topic. */
const MAX_BYTES = 2048;
const TITLE_BYTES = 240;
/** A longer address is left out. The app finds it in the archive, with the whole text. */
const URL_BYTES = 400;

const bytesOf = (value: unknown): number => Buffer.byteLength(JSON.stringify(value));

/** Cuts between whole characters, counting bytes as they are after JSON's escapes. */
function excerpt(text: string, maxBytes: number): string {
  const sizeOf = (part: string): number => bytesOf(part) - bytesOf('');
  if (sizeOf(text) <= maxBytes) return text;
  let left = maxBytes - sizeOf('…');
  let kept = '';
  for (const { segment } of new Intl.Segmenter().segment(text)) {
    left -= sizeOf(segment);
    if (left < 0) break;
    kept += segment;
  }
  return `${kept.trimEnd()}…`;
}

/** Notification plus data: a data-only message shows nothing, and never reaches an app that was killed. */
export function toPushMessage(item: Omit<NewsItem, 'receivedAt'>): object {
  const { id, topic, url } = item;
  const title = excerpt(item.title, TITLE_BYTES);
  // FCM cannot tell a retry from a new message. With one tag, a phone that gets both shows one.
  const tag = `news-${id}`;
  const withBody = (body: string): object => ({
    topic,
    notification: { title, body },
    data: { id, title, body, ...(url && bytesOf(url) <= URL_BYTES && { url }) },
    android: { notification: { channel_id: topic, tag } },
    // An iPhone stays silent unless a sound is named.
    apns: { headers: { 'apns-collapse-id': tag }, payload: { aps: { sound: 'default' } } },
  });
  return withBody(excerpt(item.body, Math.floor((MAX_BYTES - bytesOf(withBody(''))) / 2)));
}
