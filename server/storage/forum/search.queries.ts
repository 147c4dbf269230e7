import { sql } from 'kysely';
import type { Db } from '../database';
import { passes, type DiscussionFilter } from './discussions.queries';
import { notBlocked } from './reader';

/** The sizes, as powers of two, of the stretches of post ids that `forum_marks` names. */
const STRETCH_BITS = [8, 12, 16, 20];
const FIRST_SPAN = 256;
const MAX_WIDENING = 16;
const MAX_MARKS = 32;

export interface HitRow {
  id: number;
  discussionId: number;
  body: string;
}

export interface Stems {
  /** The word itself too, since the parser leaves one with a digit in it unstemmed. */
  forms: string[];
  /** A word such as "the" or "und", which the index leaves out. */
  isFiller: boolean;
}

/** The English and German stems of each word. */
export async function stemWords(db: Db, words: string[]): Promise<Map<string, Stems>> {
  const { rows } = await sql<{ word: string; english: string[] | null; german: string[] | null }>`
    select word, ts_lexize('english_stem', word) as english, ts_lexize('german_stem', word) as german
    from unnest(${words}::text[]) word`.execute(db);
  return new Map(
    rows.map(({ word, english, german }) => [
      word,
      { forms: [word, ...(english ?? []), ...(german ?? [])], isFiller: !english?.length || !german?.length },
    ]),
  );
}

export interface Search extends DiscussionFilter {
  /** A `tsquery` made of the forms from `stemWords`. */
  query: string;
  openingOnly?: boolean;
  beforeId?: number | undefined;
  limit: number;
}

async function searchStretch(db: Db, search: Search, marks: string[]): Promise<HitRow[]> {
  const query = [`(${search.query})`, ...marks, ...(search.openingOnly ? ["'#opening'"] : [])].join(' & ');
  // The subquery hides the words from the planner and `+ 0` hides the id range, so that it always
  // takes the search index. `offset 0` keeps the look-ups of discussions behind the sort and the limit.
  const { rows } = await sql<HitRow>`
    with matches as materialized (
      select id, discussion_id from posts
      where not hidden and words || forum_marks(id, opening) @@ (select ${query}::tsquery)
        and id + 0 < ${search.beforeId} and ${notBlocked(search.reader, 'posts.authorId')}
    )
    select id, discussion_id, (select body from posts where id = newest.id) as body
    from (select * from matches order by id desc offset 0) newest
    where exists (
      select from discussions
      where discussions.id = newest.discussion_id and not discussions.hidden and ${passes(search)} offset 0)
    order by id desc limit ${search.limit}`.execute(db);
  return rows;
}

/** The marks of at least `span` posts before this one, and where they begin. No marks stand for all posts. */
function stretchBefore(beforeId: number, span: number): { marks: string[]; fromId: number } {
  const bits = STRETCH_BITS.findLast((each) => 2 ** each <= span) ?? 0;
  const [first, last] = [Math.floor((beforeId - span) / 2 ** bits), Math.floor((beforeId - 1) / 2 ** bits)];
  if (first <= 0 || last - first >= MAX_MARKS) return { marks: [], fromId: 0 };
  const marks = Array.from({ length: last - first + 1 }, (_, index) => `'#${bits}.${first + index}'`);
  return { marks: [`(${marks.join(' | ')})`], fromId: first * 2 ** bits };
}

/**
 * The newest matching posts. A GIN index cannot give the newest few of many matches, so the search
 * looks at the last few hundred posts first, and then twice as far as the rest of the page should need.
 * A common word ends in a narrow stretch and a rare one has few matches in any, so neither reads much.
 */
export async function searchPosts(db: Db, search: Search): Promise<HitRow[]> {
  let beforeId = search.beforeId ?? (await newestPostId(db)) + 1;
  let span = FIRST_SPAN;
  const hits: HitRow[] = [];
  for (;;) {
    const { marks, fromId } = stretchBefore(beforeId, span);
    const found = await searchStretch(db, { ...search, beforeId, limit: search.limit - hits.length }, marks);
    const missing = search.limit - hits.push(...found);
    if (missing === 0 || fromId === 0) return hits;
    span = (beforeId - fromId) * Math.min(MAX_WIDENING, Math.max(1, (2 * missing) / found.length));
    beforeId = fromId;
  }
}

async function newestPostId(db: Db): Promise<number> {
  const newest = await db.selectFrom('posts').select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
  return newest?.id ?? 0;
}
