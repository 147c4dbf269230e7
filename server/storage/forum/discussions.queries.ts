import {
  sql,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { ForumCategory } from '../../../src/shared/contract/forum';
import type { Db } from '../database';
import type { Schema } from '../schema';
import { lockForum } from './posts.queries';
import { memberIdOf, notBlocked, type Reader } from './reader';

/** How many discussions may get new replies during one walk through the list before one can be missed. */
const MAX_BUMPED = 1000;

export type DiscussionRow = Selectable<Schema['discussions']> & {
  nickname: string | null;
  mine: boolean | null;
  /** Null without a solution, and false while that is hidden. */
  solved: boolean | null;
};

export interface DiscussionFilter {
  reader: Reader;
  category?: ForumCategory | undefined;
  mine?: boolean;
}

type Discussions<Row> = SelectQueryBuilder<Schema, 'discussions', Row>;

function shown(db: Db, reader: Reader): Discussions<DiscussionRow> {
  return db
    .selectFrom('discussions')
    .selectAll('discussions')
    .select([
      sql<string | null>`(select nickname from forum_members where id = discussions.author_id)`.as(
        'nickname',
      ),
      sql<boolean | null>`discussions.author_id = ${memberIdOf(reader)}`.as('mine'),
      sql<boolean | null>`(select not hidden from posts where id = discussions.solution_id)`.as('solved'),
    ])
    .where(sql<SqlBool>`not discussions.hidden`);
}

/** The conditions on `discussions` that a list and a search share. */
export function passes({ reader, category, mine }: DiscussionFilter): ReturnType<typeof notBlocked> {
  const conditions = [notBlocked(reader, 'discussions.authorId')];
  if (category) conditions.push(sql`discussions.category = ${category}`);
  if (mine) {
    conditions.push(sql`discussions.id = any (array(
      select distinct discussion_id from posts where author_id = ${memberIdOf(reader)} and not hidden))`);
  }
  return sql`${sql.join(conditions, sql` and `)}`;
}

export function findDiscussion(db: Db, reader: Reader, id: number): Promise<DiscussionRow | undefined> {
  return shown(db, reader).where('id', '=', id).executeTakeFirst();
}

export function findDiscussions(db: Db, reader: Reader, ids: number[]): Promise<DiscussionRow[]> {
  return shown(db, reader)
    .where(sql<SqlBool>`discussions.id = any (${ids}::bigint[])`)
    .execute();
}

/** Where a walk through the list stands: the newest post when it began, and the last row's place. */
export interface ListPosition {
  asOf: number;
  before: number;
}

/**
 * Latest activity first. Later pages keep the order that the first page saw: a discussion that has
 * got a reply since then comes at its old `place`, so it is neither skipped nor repeated.
 */
export function selectDiscussions(
  db: Db,
  filter: DiscussionFilter,
  position: ListPosition | undefined,
  limit: number,
): Promise<(DiscussionRow & { place: number })[]> {
  const listed = shown(db, filter.reader).where(passes(filter));
  const latest = listed.select('lastPostId as place').orderBy('lastPostId', 'desc').limit(limit);
  if (!position) return latest.execute();
  const oldPlace = sql<number>`(select id from posts
    where discussion_id >= discussions.id and (discussion_id, id) <= (discussions.id, ${position.asOf}) and not hidden
    order by discussion_id desc, id desc limit 1)`;
  const bumped = listed
    .select(oldPlace.as('place'))
    .where('lastPostId', '>', position.asOf)
    .orderBy('lastPostId')
    .limit(MAX_BUMPED);
  const both = sql<DiscussionRow & { place: number }>`
    select * from (${latest.where('lastPostId', '<', position.before)} union all ${bumped}) page
    where place < ${position.before} order by place desc limit ${limit}`;
  return both.execute(db).then(({ rows }) => rows);
}

export async function insertDiscussion(db: Db, values: Insertable<Schema['discussions']>): Promise<number> {
  return (await db.insertInto('discussions').values(values).returning('id').executeTakeFirstOrThrow()).id;
}

export async function updateDiscussion(
  db: Db,
  id: number,
  change: { title: string; category?: ForumCategory } | { solutionId: number | null } | { locked: boolean },
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('discussions')
    .set(change)
    .where('id', '=', id)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

/** For posts that were put back along with their authors. `usernames` is a relation. */
export async function recountDiscussionsOf(trx: Db, usernames: RawBuilder<unknown>): Promise<void> {
  await lockForum(trx);
  await sql`
    update discussions d set (reply_count, last_post_id, last_activity, hidden) = (
      select count(*) filter (where not p.opening and not p.hidden),
        coalesce(max(p.id) filter (where not p.hidden), d.last_post_id),
        coalesce(max(p.created_at) filter (where not p.hidden), d.last_activity),
        coalesce(bool_or(p.hidden) filter (where p.opening), d.hidden)
      from posts p where p.discussion_id = d.id)
    where d.id in (
      select p.discussion_id from ${usernames} k join people c using (username)
      join forum_members m on m.person_id = c.id join posts p on p.author_id = m.id)
  `.execute(trx);
}
