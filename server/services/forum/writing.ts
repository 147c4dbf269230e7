import { LIMITS } from '../../../src/shared/limits';
import type { DiscussionDetail, NewDiscussion, Post, PostEdit } from '../../../src/shared/contract/forum';
import { textLength } from '../../../src/utils/text-length';
import type { Db } from '../../storage/database';
import { dropSettledComplaints } from '../../storage/forum/complaints.queries';
import { findDiscussion, insertDiscussion, updateDiscussion } from '../../storage/forum/discussions.queries';
import { findAskerToTell } from '../../storage/forum/forum-notifications';
import {
  changeForum,
  deletePostRow,
  findPost,
  findPostByWrite,
  insertPost,
  updatePostText,
  type NewPost,
  type PostRow,
} from '../../storage/forum/posts.queries';
import type { Reader } from '../../storage/forum/reader';
import { HOUR } from '../../utils/durations';
import { found, notFound, Refusal } from '../../utils/refusal';
import { FORUM_TEXTS } from '../../utils/texts/forum.texts';
import { REQUEST_TEXTS } from '../../utils/texts/request.texts';
import type { Context } from '../plumbing/context';
import { emitEvent } from '../events/events';
import { countUse, type Throttle } from '../plumbing/throttle';
import { notify } from '../notifications/notify';
import { forumReply } from './forum.notifications';
import { requireMember } from './members';
import { readDiscussion, toPost } from './reading';
import { discussionLocked, notTheAuthor, requireCleanWords } from './refusals';

const DISCUSSIONS: Throttle = { name: 'forum-discussion', limit: 10, windowMs: HOUR };
const REPLIES: Throttle = { name: 'forum-reply', limit: 60, windowMs: HOUR };
const EDITS: Throttle = { name: 'forum-edit', limit: 60, windowMs: HOUR };

/** Who writes, and the id that every retry of this write shares. */
export interface Write {
  personId: number;
  writeId: string;
}

/** Checks that the customer may write this now, and gives their member id. */
async function admit(
  context: Context,
  personId: number,
  throttle: Throttle,
  text: { title?: string | undefined; body: string },
): Promise<number> {
  const memberId = await requireMember(context, personId);
  requireCleanWords(context, { title: text.title, body: text.body });
  const retryAfterSeconds = await countUse(context, throttle, personId);
  if (retryAfterSeconds === 0) return memberId;
  const minutes = Math.ceil(retryAfterSeconds / 60);
  throw new Refusal('too-many', 'posting-limit', FORUM_TEXTS.postedTooMuch(minutes), { retryAfterSeconds });
}

/** Inserts a post unless an earlier try of the same write already did. */
export function postOnce(
  context: Context,
  reader: Reader,
  writeId: string,
  insert: (trx: Db) => Promise<unknown>,
): Promise<PostRow> {
  return changeForum(context.db, async (trx) => {
    const earlier = await findPostByWrite(trx, reader, writeId);
    if (earlier) return earlier;
    await insert(trx);
    return found(await findPostByWrite(trx, reader, writeId));
  });
}

export async function insertReply(
  context: Context,
  trx: Db,
  reply: Omit<NewPost, 'title' | 'createdAt'>,
): Promise<void> {
  const { discussionId, authorId } = reply;
  const postId = await insertPost(trx, { ...reply, createdAt: context.now() });
  const asker = await findAskerToTell(trx, discussionId, authorId);
  if (!asker) return;
  const data = { discussionId, postId, title: asker.title };
  await notify(context, trx, forumReply, { to: { personId: asker.personId }, key: String(postId), data });
}

export async function startDiscussion(
  context: Context,
  { personId, writeId }: Write,
  { category, title, body }: NewDiscussion,
): Promise<DiscussionDetail> {
  const authorId = await admit(context, personId, DISCUSSIONS, { title, body });
  const post = await postOnce(context, personId, writeId, async (trx) => {
    const createdAt = context.now();
    const discussionId = await insertDiscussion(trx, {
      authorId,
      category,
      title,
      lastPostId: 0,
      lastActivity: createdAt,
    });
    await insertPost(trx, { discussionId, authorId, title, body, writeId, createdAt });
    await emitEvent(context, trx, 'discussion.started', {
      discussionId: String(discussionId),
      category,
      title,
    });
  });
  return readDiscussion(context, personId, post.discussionId);
}

export async function addReply(
  context: Context,
  { personId, writeId }: Write,
  discussionId: number,
  body: string,
): Promise<Post> {
  const authorId = await admit(context, personId, REPLIES, { body });
  const post = await postOnce(context, personId, writeId, async (trx) => {
    if (found(await findDiscussion(trx, personId, discussionId)).locked) throw discussionLocked();
    await insertReply(context, trx, { discussionId, authorId, body, writeId });
  });
  return toPost(context, post);
}

async function ownPost(trx: Db, personId: number, id: number): Promise<PostRow> {
  const post = found(await findPost(trx, personId, id));
  if (!post.mine) throw notTheAuthor();
  return post;
}

function checkEdit(post: PostRow, { title, category, body }: PostEdit): void {
  const { min } = LIMITS.discussionBody;
  if (post.opening && textLength(body) < min) {
    throw new Refusal('invalid', 'too_small', REQUEST_TEXTS.tooShort(min), { field: 'body' });
  }
  if (!post.opening && (title ?? category) !== undefined) {
    throw new Refusal('invalid', 'no-title', 'Only an opening post has a title and a category.', {
      field: 'title',
    });
  }
}

export async function editPost(
  context: Context,
  personId: number,
  id: number,
  edit: PostEdit,
): Promise<Post> {
  await admit(context, personId, EDITS, edit);
  return changeForum(context.db, async (trx) => {
    const post = await ownPost(trx, personId, id);
    checkEdit(post, edit);
    const discussion = found(await findDiscussion(trx, personId, post.discussionId));
    if (discussion.locked) throw discussionLocked();
    const title = post.opening ? (edit.title ?? discussion.title) : undefined;
    if (title !== undefined) await updateDiscussion(trx, discussion.id, { title, category: edit.category });
    const editedAt = context.now();
    await updatePostText(trx, id, { title, body: edit.body }, editedAt);
    return toPost(context, { ...post, body: edit.body, editedAt });
  });
}

/** Allowed even to a banned member and in a closed discussion: the words stay their author's. */
export function deletePost(context: Context, personId: number, id: number): Promise<void> {
  return changeForum(context.db, async (trx) => {
    const { opening, discussionId } = await ownPost(trx, personId, id);
    if (opening) await updateDiscussion(trx, discussionId, { title: '' });
    await deletePostRow(trx, id);
    await dropSettledComplaints(trx, 'postId', id);
  });
}

export async function chooseSolution(
  context: Context,
  personId: number,
  discussionId: number,
  solutionId: number | null,
): Promise<DiscussionDetail> {
  await changeForum(context.db, async (trx) => {
    if (!found(await findDiscussion(trx, personId, discussionId)).mine) throw notTheAuthor();
    if (solutionId !== null) {
      const post = found(await findPost(trx, personId, solutionId));
      if (post.discussionId !== discussionId || post.opening) throw notFound();
    }
    await updateDiscussion(trx, discussionId, { solutionId });
  });
  return readDiscussion(context, personId, discussionId);
}
