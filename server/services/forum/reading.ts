import { z } from 'zod';
import type { List, PageQuery } from '../../../src/shared/contract/common';
import type { Discussion, DiscussionDetail, DiscussionQuery, Post } from '../../../src/shared/contract/forum';
import {
  findDiscussion,
  selectDiscussions,
  type DiscussionRow,
} from '../../storage/forum/discussions.queries';
import { findPost, selectThread, type PostRow } from '../../storage/forum/posts.queries';
import type { Reader } from '../../storage/forum/reader';
import { readCursor, toPage } from '../../utils/paging';
import { found } from '../../utils/refusal';
import { FORUM_TEXTS } from '../../utils/texts/forum.texts';
import type { Context } from '../plumbing/context';

const ListPosition = z.object({ asOf: z.int(), before: z.int() });

export function toDiscussion({ operator }: Context, row: DiscussionRow): Discussion {
  const withdrawn = row.authorId === null;
  return {
    id: String(row.id),
    category: row.category,
    title: withdrawn ? FORUM_TEXTS.withdrawnTitle[operator.languages[0]] : row.title,
    withdrawn,
    authorName: row.nickname ?? '',
    replyCount: row.replyCount,
    lastActivity: row.lastActivity.toISOString(),
    solved: row.solved ?? false,
    locked: row.locked,
    mine: row.mine ?? false,
  };
}

export function toPost(context: Context, row: PostRow): Post {
  return {
    id: String(row.id),
    discussionId: String(row.discussionId),
    authorId: row.authorId?.toString(),
    authorName: row.nickname ?? context.operator.name,
    body: row.body,
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString(),
    opening: row.opening,
    staff: row.authorId === null,
    mine: row.mine ?? false,
  };
}

export async function listDiscussions(
  context: Context,
  reader: Reader,
  { cursor, limit, ...filter }: DiscussionQuery,
): Promise<List<Discussion>> {
  const position = readCursor(cursor, ListPosition);
  const rows = await selectDiscussions(context.db, { reader, ...filter }, position, limit + 1);
  const asOf = position?.asOf ?? rows[0]?.place;
  return toPage(
    rows,
    limit,
    (row) => ({ asOf, before: row.place }),
    (row) => toDiscussion(context, row),
  );
}

export async function readDiscussion(
  context: Context,
  reader: Reader,
  id: number,
): Promise<DiscussionDetail> {
  const row = found(await findDiscussion(context.db, reader, id));
  const solution = row.solutionId === null ? undefined : await findPost(context.db, reader, row.solutionId);
  return { ...toDiscussion(context, row), solution: solution && toPost(context, solution) };
}

export async function listPosts(
  context: Context,
  reader: Reader,
  discussionId: number,
  { cursor, limit }: PageQuery,
): Promise<List<Post>> {
  const afterId = readCursor(cursor, z.int()) ?? 0;
  found(await findDiscussion(context.db, reader, discussionId));
  const rows = await selectThread(context.db, reader, { discussionId, afterId, limit: limit + 1 });
  return toPage(
    rows,
    limit,
    (row) => row.id,
    (row) => toPost(context, row),
  );
}

export async function readPost(context: Context, reader: Reader, id: number): Promise<Post> {
  const post = found(await findPost(context.db, reader, id));
  found(await findDiscussion(context.db, reader, post.discussionId));
  return toPost(context, post);
}
