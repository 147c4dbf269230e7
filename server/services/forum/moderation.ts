import { z } from 'zod';
import type { List, PageQuery } from '../../../src/shared/contract/common';
import type { AbuseReport, Post } from '../../../src/shared/contract/forum';
import type {
  ModeratedPost,
  ModeratedPostQuery,
  NewBan,
  OpenReport,
} from '../../../src/shared/contract/forum-moderation';
import { findDiscussion, updateDiscussion } from '../../storage/forum/discussions.queries';
import { setBan } from '../../storage/forum/members.queries';
import {
  changeForum,
  findPost,
  insertPost,
  selectAnyPosts,
  setHidden,
  type TitledPostRow,
} from '../../storage/forum/posts.queries';
import { closeReports, insertReport, selectOpenReports } from '../../storage/forum/reports.queries';
import { after, DAY, HOUR } from '../../utils/durations';
import { rowId } from '../../utils/ids';
import { readCursor, toPage } from '../../utils/paging';
import { found, notFound } from '../../utils/refusal';
import type { Context } from '../plumbing/context';
import { emitEvent } from '../events/events';
import { spend, type Throttle } from '../plumbing/throttle';
import { toPost } from './reading';
import { postOnce } from './writing';

const REPORTS: Throttle = { name: 'forum-report', limit: 30, windowMs: HOUR };

export async function reportPost(
  context: Context,
  personId: number,
  postId: number,
  report: AbuseReport,
): Promise<void> {
  await spend(context, REPORTS, personId);
  await changeForum(context.db, async (trx) => {
    // Read as a guest, so that a post can still be reported after its author was blocked.
    const { body: reportedBody, discussionId } = found(await findPost(trx, undefined, postId));
    const id = await insertReport(trx, {
      ...report,
      postId,
      personId,
      reportedBody,
      createdAt: context.now(),
    });
    if (id === undefined) return;
    const ids = { reportId: String(id), postId: String(postId), discussionId: String(discussionId) };
    await emitEvent(context, trx, 'post.reported', { ...ids, reason: report.reason });
  });
}

function toModeratedPost(context: Context, row: TitledPostRow): ModeratedPost {
  return { ...toPost(context, row), title: row.title, hidden: row.hidden };
}

export async function listOpenReports(
  context: Context,
  { cursor, limit }: PageQuery,
): Promise<List<OpenReport>> {
  const reports = await selectOpenReports(context.db, readCursor(cursor, z.int()) ?? 0, limit + 1);
  const rows = await selectAnyPosts(context.db, { ids: reports.map((report) => report.postId) }, limit + 1);
  const posts = new Map(rows.map((row) => [row.id, toModeratedPost(context, row)]));
  const page = toPage(
    reports,
    limit,
    (report) => report.id,
    ({ id, postId, reason, note, reportedBody, createdAt }) => {
      const post = posts.get(postId);
      return post
        ? [{ id: String(id), reason, note, reportedBody, reportedAt: createdAt.toISOString(), post }]
        : [];
    },
  );
  return { ...page, items: page.items.flat() };
}

export async function listAnyPosts(
  context: Context,
  query: ModeratedPostQuery,
): Promise<List<ModeratedPost>> {
  const filter = {
    hidden: query.hidden,
    discussionId: query.discussionId === undefined ? undefined : rowId(query.discussionId),
    beforeId: readCursor(query.cursor, z.int()),
  };
  return toPage(
    await selectAnyPosts(context.db, filter, query.limit + 1),
    query.limit,
    (row) => row.id,
    (row) => toModeratedPost(context, row),
  );
}

/** Either verdict closes the post's reports. Hiding an opening post hides its discussion. */
export function judgePost(context: Context, postId: number, hidden: boolean): Promise<void> {
  return changeForum(context.db, async (trx) => {
    const ids = await setHidden(trx, 'id', postId, hidden);
    if (ids.length === 0) throw notFound();
    await closeReports(trx, ids, context.now());
  });
}

export function lockDiscussion(context: Context, id: number, locked: boolean): Promise<void> {
  return changeForum(context.db, async (trx) => {
    if (!(await updateDiscussion(trx, id, { locked }))) throw notFound();
  });
}

export function banMember(
  context: Context,
  memberId: number,
  { reason, days, hidePosts }: NewBan,
): Promise<void> {
  return changeForum(context.db, async (trx) => {
    const now = context.now();
    const bannedUntil = days === undefined ? null : after(now, days * DAY);
    found(await setBan(trx, memberId, { banReason: reason, bannedUntil }));
    if (hidePosts) await closeReports(trx, await setHidden(trx, 'authorId', memberId, true), now);
  });
}

export async function liftBan(context: Context, memberId: number): Promise<void> {
  found(await setBan(context.db, memberId, { banReason: null, bannedUntil: null }));
}

/** Staff may reply in a closed discussion, to say why it is closed. */
export async function replyAsStaff(
  context: Context,
  writeId: string,
  discussionId: number,
  body: string,
): Promise<Post> {
  const post = await postOnce(context, undefined, writeId, async (trx) => {
    found(await findDiscussion(trx, undefined, discussionId));
    await insertPost(trx, { discussionId, authorId: null, body, writeId, createdAt: context.now() });
  });
  return toPost(context, post);
}
