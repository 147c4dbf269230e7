import { z } from 'zod';
import type { List } from '../../../src/shared/contract/common';
import type { Post } from '../../../src/shared/contract/forum';
import type {
  BanState,
  ModeratedPost,
  ModeratedPostQuery,
  NewBan,
  Verdict,
} from '../../../src/shared/contract/forum-moderation';
import { excerpt } from '../../../src/utils/highlight';
import type { Db } from '../../storage/database';
import { closeComplaints, hasOpenComplaint, redactComplaints } from '../../storage/forum/complaints.queries';
import { findDiscussion, updateDiscussion } from '../../storage/forum/discussions.queries';
import { findMember, setBan } from '../../storage/forum/members.queries';
import {
  changeForum,
  findOpeningId,
  selectAnyPosts,
  setHidden,
  updatePostText,
  type TitledPostRow,
} from '../../storage/forum/posts.queries';
import { after, DAY } from '../../utils/durations';
import { rowId } from '../../utils/ids';
import { readCursor, toPage } from '../../utils/paging';
import { found, notFound, Refusal } from '../../utils/refusal';
import { FORUM_TEXTS } from '../../utils/texts/forum.texts';
import type { Context } from '../plumbing/context';
import { notify } from '../notifications/notify';
import { postHidden } from './forum.notifications';
import { toProfile } from './members';
import { toPost } from './reading';
import { insertReply, postOnce } from './writing';

const QUOTED_LENGTH = 60;

function toModeratedPost(context: Context, row: TitledPostRow): ModeratedPost {
  return { ...toPost(context, row), title: row.title, hidden: row.hidden, deleted: false };
}

export async function findModeratedPosts(context: Context, ids: number[]): Promise<ModeratedPost[]> {
  return (await selectAnyPosts(context.db, { ids }, ids.length)).map((row) => toModeratedPost(context, row));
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

/** The author is told once, however many posts it is. */
async function hide(context: Context, trx: Db, by: 'id' | 'authorId', id: number): Promise<void> {
  const posts = await setHidden(trx, by, id, true);
  const [first] = posts;
  if (!first?.personId) return;
  await notify(context, trx, postHidden, {
    to: { personId: first.personId },
    key: `${first.id} ${context.now().toISOString()}`,
    data: { postId: first.id, excerpt: excerpt(first.body, () => false, QUOTED_LENGTH), count: posts.length },
  });
}

export async function readVerdict({ db }: Context, postId: number): Promise<Verdict> {
  const [post] = await selectAnyPosts(db, { ids: [postId] }, 1);
  const reported = await hasOpenComplaint(db, postId);
  if (!post && !reported) throw notFound();
  return { hidden: post?.hidden ?? false, reported, body: post?.body };
}

/** Either verdict closes the complaints, also those about a deleted post. An opening post hides its discussion. */
export function judgePost(context: Context, postId: number, hidden: boolean): Promise<void> {
  return changeForum(context.db, async (trx) => {
    await (hidden ? hide(context, trx, 'id', postId) : setHidden(trx, 'id', postId, false));
    const closed = await closeComplaints(trx, 'postId', postId, context.now());
    if (closed === 0) found((await selectAnyPosts(trx, { ids: [postId] }, 1))[0]);
  });
}

async function redactText(context: Context, trx: Db, post: TitledPostRow, text: string): Promise<boolean> {
  const mark = FORUM_TEXTS.redacted[context.operator.languages[0]];
  const body = post.body.split(text).join(mark);
  const title = post.opening ? post.title.split(text).join(mark) : undefined;
  if (body === post.body && (title ?? post.title) === post.title) return false;
  if (title !== undefined) await updateDiscussion(trx, post.discussionId, { title });
  await updatePostText(trx, post.id, { title, body }, context.now());
  await redactComplaints(trx, post.discussionId, text, mark);
  return true;
}

/** Takes a detail, such as a phone number, out of a post and its title, and closes the post's complaints. */
export function redactPost(context: Context, postId: number, text: string): Promise<ModeratedPost> {
  return changeForum(context.db, async (trx) => {
    const read = async (id: number): Promise<TitledPostRow> =>
      found((await selectAnyPosts(trx, { ids: [id] }, 1))[0]);
    const post = await read(postId);
    let changed = await redactText(context, trx, post, text);
    if (!post.opening && post.title.includes(text)) {
      const opening = await read(found(await findOpeningId(trx, post.discussionId)));
      changed = await redactText(context, trx, opening, text);
    }
    if (!changed) {
      const message = 'Neither the post nor its title holds this text. Copy it exactly.';
      throw new Refusal('invalid', 'text-not-found', message, { field: 'text' });
    }
    await closeComplaints(trx, 'postId', postId, context.now());
    return toModeratedPost(context, await read(postId));
  });
}

export function lockDiscussion(context: Context, id: number, locked: boolean): Promise<void> {
  return changeForum(context.db, async (trx) => {
    if (!(await updateDiscussion(trx, id, { locked }))) throw notFound();
  });
}

export async function readBan(context: Context, memberId: number): Promise<BanState> {
  return { ban: toProfile(context, found(await findMember(context.db, 'id', memberId))).ban };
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
    if (!hidePosts) return;
    await hide(context, trx, 'authorId', memberId);
    await closeComplaints(trx, 'authorId', memberId, now);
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
    await insertReply(context, trx, { discussionId, authorId: null, body, writeId });
  });
  return toPost(context, post);
}
