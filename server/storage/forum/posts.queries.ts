import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import { indexWordsOf } from '../../../src/utils/words';
import type { Db } from '../database';
import type { Schema } from '../schema';
import { memberIdOf, notBlocked, type Reader } from './reader';

export type PostRow = Omit<Selectable<Schema['posts']>, 'words' | 'writeId'> & {
  nickname: string | null;
  mine: boolean | null;
};
export type TitledPostRow = PostRow & { title: string };

/**
 * Runs a change to the forum, one at a time across all processes. Post ids then rise in the order of
 * their commits, which paging relies on, and counts cannot race.
 */
export function changeForum<T>(db: Db, change: (trx: Db) => Promise<T>): Promise<T> {
  return db.transaction().execute(async (trx) => {
    await lockForum(trx);
    return change(trx);
  });
}

export async function lockForum(trx: Db): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('forum'))`.execute(trx);
}

function posts(db: Db, reader: Reader): SelectQueryBuilder<Schema, 'posts', PostRow> {
  return db
    .selectFrom('posts')
    .select(['id', 'discussionId', 'authorId', 'opening', 'body', 'createdAt', 'editedAt', 'hidden'])
    .select([
      sql<string | null>`(select nickname from forum_members where id = posts.author_id)`.as('nickname'),
      sql<boolean | null>`posts.author_id = ${memberIdOf(reader)}`.as('mine'),
    ]);
}

function titledPosts(db: Db): SelectQueryBuilder<Schema, 'posts', TitledPostRow> {
  const title = sql<string>`(select case when author_id is null then '' else title end from discussions where id = posts.discussion_id)`;
  return posts(db, undefined).select(title.as('title'));
}

function readable(db: Db, reader: Reader): SelectQueryBuilder<Schema, 'posts', PostRow> {
  return posts(db, reader).where('hidden', '=', false).where(notBlocked(reader, 'posts.authorId'));
}

export function findPost(db: Db, reader: Reader, id: number): Promise<PostRow | undefined> {
  return readable(db, reader).where('id', '=', id).executeTakeFirst();
}

export function findPostByWrite(db: Db, reader: Reader, writeId: string): Promise<PostRow | undefined> {
  return posts(db, reader).where('writeId', '=', writeId).executeTakeFirst();
}

export async function findOpeningId(db: Db, discussionId: number): Promise<number | undefined> {
  const opening = db
    .selectFrom('posts')
    .select('id')
    .where('discussionId', '=', discussionId)
    .where('opening', '=', true);
  return (await opening.executeTakeFirst())?.id;
}

/** Oldest first. */
export function selectThread(
  db: Db,
  reader: Reader,
  { discussionId, afterId, limit }: { discussionId: number; afterId: number; limit: number },
): Promise<PostRow[]> {
  return (
    readable(db, reader)
      // As a range of the thread's own index: given a plain equality, the planner walks the primary
      // key for a long thread, through every post that other discussions got in between.
      .where(sql<boolean>`(discussion_id, id) > (${discussionId}, ${afterId})`)
      .where('discussionId', '<=', discussionId)
      .orderBy('discussionId')
      .orderBy('id')
      .limit(limit)
      .execute()
  );
}

export interface PostFilter {
  ids?: number[];
  discussionId?: number | undefined;
  hidden?: boolean;
  beforeId?: number | undefined;
}

/** For moderators: hidden posts too, newest first. */
export function selectAnyPosts(db: Db, filter: PostFilter, limit: number): Promise<TitledPostRow[]> {
  let query = titledPosts(db).orderBy('id', 'desc').limit(limit);
  if (filter.ids) query = query.where(sql<boolean>`id = any (${filter.ids}::bigint[])`);
  if (filter.discussionId) query = query.where('discussionId', '=', filter.discussionId);
  if (filter.hidden) query = query.where(sql<boolean>`hidden`);
  if (filter.beforeId) query = query.where('id', '<', filter.beforeId);
  return query.execute();
}

interface PostText {
  body: string;
  /** Given with an opening post, which is also found by its discussion's title. */
  title?: string | undefined;
}

function wordsFor({ title = '', body }: PostText): RawBuilder<string> {
  return sql<string>`forum_words(${[...new Set(indexWordsOf(`${title} ${body}`))].join(' ')})`;
}

export interface NewPost extends PostText {
  discussionId: number;
  authorId: number | null;
  writeId: string;
  createdAt: Date;
}

/** Call it inside `changeForum`. */
export async function insertPost(trx: Db, post: NewPost): Promise<number> {
  const { title, ...columns } = post;
  const opening = title !== undefined;
  const { id } = await trx
    .insertInto('posts')
    .values({ ...columns, opening, words: wordsFor(post) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await trx
    .updateTable('discussions')
    .set((eb) => ({
      lastPostId: id,
      lastActivity: post.createdAt,
      replyCount: eb('replyCount', '+', opening ? 0 : 1),
    }))
    .where('id', '=', post.discussionId)
    .execute();
  return id;
}

export async function updatePostText(db: Db, id: number, text: PostText, editedAt: Date): Promise<void> {
  await db
    .updateTable('posts')
    .set({ body: text.body, words: wordsFor(text), editedAt })
    .where('id', '=', id)
    .execute();
}

export async function deletePostRow(db: Db, id: number): Promise<void> {
  await db.deleteFrom('posts').where('id', '=', id).execute();
}

/** Gives the posts that it changed, each with the person who wrote it. */
export function setHidden(
  db: Db,
  by: 'id' | 'authorId',
  id: number,
  hidden: boolean,
): Promise<{ id: number; body: string; personId: number | null }[]> {
  return db
    .updateTable('posts')
    .set({ hidden })
    .where(by, '=', id)
    .where('hidden', '=', !hidden)
    .returning([
      'id',
      'body',
      sql<number | null>`(select person_id from forum_members m where m.id = author_id)`.as('personId'),
    ])
    .execute();
}
