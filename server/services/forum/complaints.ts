import { z } from 'zod';
import type { List, PageQuery } from '../../../src/shared/contract/common';
import type { Complaint } from '../../../src/shared/contract/forum';
import type { ModeratedPost, OpenComplaint } from '../../../src/shared/contract/forum-moderation';
import {
  insertComplaint,
  selectOpenComplaints,
  type ComplaintRow,
} from '../../storage/forum/complaints.queries';
import { changeForum, selectAnyPosts } from '../../storage/forum/posts.queries';
import { HOUR } from '../../utils/durations';
import { readCursor, toPage } from '../../utils/paging';
import { found } from '../../utils/refusal';
import { emitEvent } from '../events/events';
import type { Context } from '../plumbing/context';
import { spend, type Throttle } from '../plumbing/throttle';
import { findModeratedPosts } from './moderation';

const COMPLAINTS: Throttle = { name: 'forum-report', limit: 30, windowMs: HOUR };

export async function fileComplaint(
  context: Context,
  personId: number,
  postId: number,
  complaint: Complaint,
): Promise<void> {
  await spend(context, COMPLAINTS, personId);
  await changeForum(context.db, async (trx) => {
    // A post can still be reported after its author was blocked.
    const shown = (await selectAnyPosts(trx, { ids: [postId] }, 1)).find(({ hidden }) => !hidden);
    const { body: reportedBody, createdAt: postedAt, discussionId, authorId, title, opening } = found(shown);
    const copy = { postId, reportedBody, postedAt, discussionId, authorId, title, opening };
    const id = await insertComplaint(trx, { ...complaint, ...copy, personId, createdAt: context.now() });
    if (id === undefined) return;
    const ids = { reportId: String(id), postId: String(postId), discussionId: String(discussionId) };
    await emitEvent(context, trx, 'post.reported', { ...ids, reason: complaint.reason });
  });
}

function deletedPostOf(row: ComplaintRow): ModeratedPost {
  return {
    id: String(row.postId),
    discussionId: String(row.discussionId ?? 0),
    authorId: row.authorId?.toString(),
    authorName: row.nickname ?? '',
    title: row.title ?? '',
    body: row.reportedBody,
    createdAt: (row.postedAt ?? row.createdAt).toISOString(),
    opening: row.opening ?? false,
    staff: false,
    hidden: false,
    deleted: true,
  };
}

export async function listOpenComplaints(
  context: Context,
  { cursor, limit }: PageQuery,
): Promise<List<OpenComplaint>> {
  const rows = await selectOpenComplaints(context.db, readCursor(cursor, z.int()) ?? 0, limit + 1);
  const posts = await findModeratedPosts(
    context,
    rows.map(({ postId }) => postId),
  );
  return toPage(
    rows,
    limit,
    ({ id }) => id,
    (row) => ({
      id: String(row.id),
      reason: row.reason,
      note: row.note,
      reportedBody: row.reportedBody,
      reportedAt: row.createdAt.toISOString(),
      post: posts.find(({ id }) => id === String(row.postId)) ?? deletedPostOf(row),
    }),
  );
}
