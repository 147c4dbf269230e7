import { wordsOf } from './words';

export const MAX_SEARCH_RESULTS = 100;

/** Tests folded text for every word of a query, in any order. A query without words matches nothing. */
export function matcherOf(query: string): (folded: string) => boolean {
  const words = [...new Set(wordsOf(query))];
  return (folded) => words.length > 0 && words.every((word) => folded.includes(word));
}
