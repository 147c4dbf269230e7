import { z } from 'zod';
import type { List } from '../../../src/shared/contract/common';
import type { Discussion, SearchHit, SearchQuery } from '../../../src/shared/contract/forum';
import { excerpt, resembling } from '../../../src/utils/highlight';
import { indexWordsOf, queryWordsOf } from '../../../src/utils/words';
import { findDiscussions } from '../../storage/forum/discussions.queries';
import type { Reader } from '../../storage/forum/reader';
import { searchPosts, stemWords, type HitRow } from '../../storage/forum/search.queries';
import { readCursor, toPage } from '../../utils/paging';
import type { Context } from '../plumbing/context';
import { toDiscussion } from './reading';

const EXCERPT_LENGTH = 160;
const MAX_TERMS = 8;
const SIMILAR_CANDIDATES = 30;
const SIMILAR_SHOWN = 3;

async function termsOf(context: Context, words: string[]): Promise<string[]> {
  return (await stemWords(context.db, words)).slice(0, MAX_TERMS);
}

async function discussionsOf(
  context: Context,
  reader: Reader,
  hits: HitRow[],
): Promise<Map<number, Discussion>> {
  const ids = hits.map((hit) => hit.discussionId);
  const rows = await findDiscussions(context.db, reader, ids);
  return new Map(rows.map((row) => [row.id, toDiscussion(row)]));
}

/** Posts that hold every word, newest first. */
export async function searchForum(
  context: Context,
  reader: Reader,
  { q, cursor, limit, ...filter }: SearchQuery,
): Promise<List<SearchHit>> {
  const beforeId = readCursor(cursor, z.int());
  const words = queryWordsOf(q);
  if (words.length === 0) return { items: [] };
  const query = (await termsOf(context, words)).join(' & ');
  const hits = await searchPosts(context.db, { ...filter, reader, query, beforeId, limit: limit + 1 });
  const discussions = await discussionsOf(context, reader, hits);
  const page = toPage(
    hits,
    limit,
    (hit) => hit.id,
    ({ id, body, discussionId }) => {
      const discussion = discussions.get(discussionId);
      return discussion
        ? [{ id: String(id), excerpt: excerpt(body, resembling(words), EXCERPT_LENGTH), discussion }]
        : [];
    },
  );
  return { ...page, items: page.items.flat() };
}

/** Discussions that may already answer a title: any two of its words match, and the closest titles come first. */
export async function findSimilar(context: Context, reader: Reader, title: string): Promise<Discussion[]> {
  const words = queryWordsOf(title);
  if (words.length === 0) return [];
  const terms = await termsOf(context, words);
  const pairs = terms.flatMap((term, index) => terms.slice(index + 1).map((other) => `${term} & ${other}`));
  const query = (pairs.length > 0 ? pairs : terms).join(' | ');
  const hits = await searchPosts(context.db, { reader, query, openingOnly: true, limit: SIMILAR_CANDIDATES });
  const closeness = (discussion: Discussion): number =>
    indexWordsOf(discussion.title).filter(resembling(words)).length + (discussion.solved ? 0.5 : 0);
  return [...(await discussionsOf(context, reader, hits)).values()]
    .sort((a, b) => closeness(b) - closeness(a) || Number(b.id) - Number(a.id))
    .slice(0, SIMILAR_SHOWN);
}
