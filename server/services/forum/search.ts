import { z } from 'zod';
import type { List } from '../../../src/shared/contract/common';
import type { Discussion, SearchHit, SearchQuery } from '../../../src/shared/contract/forum';
import { excerpt, resembling } from '../../../src/utils/highlight';
import { spellingsOf, termsOf, type Term } from '../../../src/utils/search';
import { indexWordsOf } from '../../../src/utils/words';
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

/** Each term as a `tsquery` for any of its spellings and synonyms. Filler words are left out, unless there is nothing else. */
async function queriesFor({ db }: Context, terms: readonly Term[]): Promise<string[]> {
  const stems = await stemWords(db, terms.flat(2).flatMap(spellingsOf));
  const isTelling = (word: string): boolean => !stems.get(word)?.isFiller;
  const orAll = <T>(all: readonly T[], test: (each: T) => boolean): readonly T[] =>
    all.some(test) ? all.filter(test) : all;
  const anyForm = (word: string): string => {
    const forms = new Set(spellingsOf(word).flatMap((spelling) => stems.get(spelling)?.forms ?? []));
    return `(${[...forms].map((form) => `'${form}'`).join(' | ')})`;
  };
  return orAll(terms, (term) => term.flat().some(isTelling))
    .slice(0, MAX_TERMS)
    .map(
      (term) => `(${term.map((phrase) => orAll(phrase, isTelling).map(anyForm).join(' & ')).join(' | ')})`,
    );
}

async function discussionsOf(
  context: Context,
  reader: Reader,
  hits: HitRow[],
): Promise<Map<number, Discussion>> {
  const ids = hits.map((hit) => hit.discussionId);
  const rows = await findDiscussions(context.db, reader, ids);
  return new Map(rows.map((row) => [row.id, toDiscussion(context, row)]));
}

/** Posts that hold every word, newest first. */
export async function searchForum(
  context: Context,
  reader: Reader,
  { q, cursor, limit, ...filter }: SearchQuery,
): Promise<List<SearchHit>> {
  const beforeId = readCursor(cursor, z.int());
  const terms = termsOf(q, context.operator.search.synonyms);
  if (terms.length === 0) return { items: [] };
  const query = (await queriesFor(context, terms)).join(' & ');
  const hits = await searchPosts(context.db, { ...filter, reader, query, beforeId, limit: limit + 1 });
  const discussions = await discussionsOf(context, reader, hits);
  const page = toPage(
    hits,
    limit,
    (hit) => hit.id,
    ({ id, body, discussionId }) => {
      const discussion = discussions.get(discussionId);
      return discussion
        ? [{ id: String(id), excerpt: excerpt(body, resembling(terms.flat(2)), EXCERPT_LENGTH), discussion }]
        : [];
    },
  );
  return { ...page, items: page.items.flat() };
}

/** Discussions that may already answer a title: any two of its words match, and the closest titles come first. */
export async function findSimilar(context: Context, reader: Reader, title: string): Promise<Discussion[]> {
  const typed = termsOf(title, context.operator.search.synonyms);
  if (typed.length === 0) return [];
  const terms = await queriesFor(context, typed);
  const pairs = terms.flatMap((term, index) => terms.slice(index + 1).map((other) => `${term} & ${other}`));
  const query = (pairs.length > 0 ? pairs : terms).join(' | ');
  const hits = await searchPosts(context.db, { reader, query, openingOnly: true, limit: SIMILAR_CANDIDATES });
  const closeness = (discussion: Discussion): number =>
    indexWordsOf(discussion.title).filter(resembling(typed.flat(2))).length + (discussion.solved ? 0.5 : 0);
  return [...(await discussionsOf(context, reader, hits)).values()]
    .sort((a, b) => closeness(b) - closeness(a) || Number(b.id) - Number(a.id))
    .slice(0, SIMILAR_SHOWN);
}
