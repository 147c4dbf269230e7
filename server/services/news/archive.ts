import { z } from 'zod';
import type { List, PageQuery } from '../../../src/shared/contract/common';
import type { NewNews, NewsChange, NewsItem, StaffNews } from '../../../src/shared/contract/news';
import { touchContent } from '../../storage/content-versions.queries';
import type { Db } from '../../storage/database';
import {
  findNews,
  insertNews,
  lockNews,
  selectNews,
  updateNews,
  type NewsRow,
} from '../../storage/news/news.queries';
import { CursorTime, readCursor, toPage } from '../../utils/paging';
import { found, Refusal } from '../../utils/refusal';
import { isSilenced } from '../notifications/notify';
import type { Context, Job } from '../plumbing/context';
import { pushNews } from './push';

export const NEWS_CONTENT = 'news';

const Position = z.tuple([CursorTime, z.int()]);

function toNewsItem({ id, topic, title, body, url, publishAt }: NewsRow): NewsItem {
  return { id: String(id), topic, title, body, url: url ?? undefined, receivedAt: publishAt.toISOString() };
}

function toStaffNews(row: NewsRow): StaffNews {
  const { receivedAt: publishAt, ...item } = toNewsItem(row);
  const push = { pushedAt: row.pushedAt?.toISOString(), pushError: row.pushError ?? undefined };
  return { ...item, state: row.state, publishAt, ...push };
}

/** Puts a scheduled item in the archive and queues its push. Does nothing to any other item. */
async function release(
  context: Context,
  trx: Db,
  id: number,
  publishAt = context.now(),
): Promise<NewsRow | undefined> {
  const row = await updateNews(trx, { id, state: 'scheduled' }, { state: 'published', publishAt });
  if (!row) return undefined;
  await touchContent(trx, NEWS_CONTENT);
  if (context.settings.FCM_CREDENTIALS_FILE) await context.jobs.enqueue(trx, pushNews, { id });
  return row;
}

export const releaseNews: Job<{ id: number; at?: string }> = {
  name: 'release-news',
  retry: { limit: 50, delaySeconds: 5, maxDelaySeconds: 600 },
  async run(context, { id, at }) {
    await context.db.transaction().execute(async (trx) => {
      const row = await lockNews(trx, id);
      // An item that was put off has a later job of its own.
      if (!row || row.publishAt > new Date(at ?? context.now())) return;
      // One that came out after a restored backup was made gets its date back, and so no second push.
      await release(context, trx, id, (await isSilenced(trx, row.publishAt)) ? row.publishAt : undefined);
    });
  },
};

async function releaseWhenDue(context: Context, trx: Db, row: NewsRow): Promise<StaffNews> {
  if (row.publishAt <= context.now()) return toStaffNews(found(await release(context, trx, row.id)));
  await context.jobs.enqueue(
    trx,
    releaseNews,
    { id: row.id, at: row.publishAt.toISOString() },
    row.publishAt,
  );
  return toStaffNews(row);
}

export function publishNews(context: Context, news: NewNews, writeId: string): Promise<StaffNews> {
  const publishAt = news.publishAt ? new Date(news.publishAt) : context.now();
  return context.db.transaction().execute(async (trx) => {
    const row = await insertNews(trx, { ...news, writeId, publishAt, state: 'scheduled' });
    return row ? releaseWhenDue(context, trx, row) : toStaffNews(found(await findNews(trx, { writeId })));
  });
}

/** A correction is never pushed again. A push that has yet to go carries it. */
export function correctNews(context: Context, id: number, change: NewsChange): Promise<StaffNews> {
  return context.db.transaction().execute(async (trx) => {
    const before = found(await lockNews(trx, id));
    const publishAt = change.publishAt ? new Date(change.publishAt) : before.publishAt;
    const isMoved = publishAt.getTime() !== before.publishAt.getTime();
    if (before.state !== 'scheduled' && (isMoved || (change.topic ?? before.topic) !== before.topic)) {
      const message = `The item is ${before.state}, so only its title, text and address can change.`;
      throw new Refusal('conflict', 'not-scheduled', message);
    }
    const row = found(await updateNews(trx, { id }, { ...change, publishAt }));
    await touchContent(trx, NEWS_CONTENT);
    return isMoved ? releaseWhenDue(context, trx, row) : toStaffNews(row);
  });
}

export async function readNewsForStaff(context: Context, id: number): Promise<StaffNews> {
  return toStaffNews(found(await findNews(context.db, { id })));
}

export function withdrawNews(context: Context, id: number): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    found(await updateNews(trx, { id }, { state: 'withdrawn' }));
    await touchContent(trx, NEWS_CONTENT);
  });
}

async function page<Item>(
  context: Context,
  { cursor, limit }: PageQuery,
  publishedOnly: boolean,
  toItem: (row: NewsRow) => Item,
): Promise<List<Item>> {
  const rows = await selectNews(context.db, {
    publishedOnly,
    before: readCursor(cursor, Position),
    limit: limit + 1,
  });
  return toPage(rows, limit, (row) => [row.publishAt, row.id], toItem);
}

export function listArchive(context: Context, query: PageQuery): Promise<List<NewsItem>> {
  return page(context, query, true, toNewsItem);
}

export function listNewsForStaff(context: Context, query: PageQuery): Promise<List<StaffNews>> {
  return page(context, query, false, toStaffNews);
}

export async function readNewsItem(context: Context, id: number): Promise<NewsItem> {
  const row = await findNews(context.db, { id });
  return toNewsItem(found(row?.state === 'published' ? row : undefined));
}
