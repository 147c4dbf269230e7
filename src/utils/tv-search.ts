import type { Programme } from '../shared/contract/tv';
import { fold } from './fold';
import { byStart } from './tv-guide';
import { wordsOf } from './words';

export const MAX_SEARCH_RESULTS = 100;

/** Tests folded text for every word of a query, in any order. A query without words matches nothing. */
export function matcherOf(query: string): (folded: string) => boolean {
  const words = [...new Set(wordsOf(query))];
  return (folded) => words.length > 0 && words.every((word) => folded.includes(word));
}

/** Collects the earliest programmes that match a query and have not ended. */
export class EarliestMatches {
  found: Programme[] = [];
  private readonly matches: (folded: string) => boolean;

  constructor(
    query: string,
    private readonly now: number,
  ) {
    this.matches = matcherOf(query);
  }

  /** Of two copies of a programme, the one added later is kept. */
  add(programmes: readonly Programme[]): void {
    const last = this.found[MAX_SEARCH_RESULTS - 1];
    const more = programmes.filter(
      (programme) =>
        Date.parse(programme.end) > this.now &&
        (!last || byStart(programme, last) <= 0) &&
        this.matches(fold(`${programme.title} ${programme.subtitle ?? ''}`)),
    );
    if (more.length === 0) return;
    const byId = new Map([...this.found, ...more].map((programme) => [programme.id, programme]));
    this.found = [...byId.values()].sort(byStart).slice(0, MAX_SEARCH_RESULTS);
  }
}
