import { findNews, updateNews } from '../../storage/news/news.queries';
import { after, DAY } from '../../utils/durations';
import { isSilenced } from '../notifications/notify';
import type { Job } from '../plumbing/context';
import { FcmError, sendMessage } from '../push/fcm';
import { toPushMessage } from './push-message';

/** Later than this it is no longer news, and the archive has it. */
const GIVE_UP_AFTER_MS = DAY;

export const pushNews: Job<{ id: number }> = {
  name: 'push-news',
  retry: { limit: 30, delaySeconds: 10, maxDelaySeconds: 3600 },
  async run(context, { id }) {
    const item = await findNews(context.db, { id });
    if (item?.state !== 'published' || item.pushedAt) return;
    if (after(item.publishAt, GIVE_UP_AFTER_MS) < context.now()) return;
    if (await isSilenced(context.db, item.publishAt)) return;
    try {
      await sendMessage(context, toPushMessage({ ...item, id: String(id), url: item.url ?? undefined }));
    } catch (error) {
      await updateNews(context.db, { id }, { pushError: (error as Error).message });
      if (!(error instanceof FcmError)) throw error;
      if (error.waitMs !== undefined) {
        return context.jobs.enqueue(context.db, pushNews, { id }, after(new Date(), error.waitMs));
      }
      if (error.status >= 500) throw error;
      // FCM's rules: any other 4xx would only fail again.
      return context.log.error({ err: error, newsId: id }, 'FCM refused a news item');
    }
    await updateNews(context.db, { id }, { pushedAt: context.now(), pushError: null });
  },
};
