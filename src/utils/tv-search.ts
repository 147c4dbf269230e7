import type { Programme } from '../shared/contract/tv';
import { searchText, type Search } from './search';
import { byStart } from './tv-guide';

export const MAX_SEARCH_RESULTS = 100;

/** Takes the `searchText` of a programme and that of its channel's name. */
export type ProgrammeTest = (text: string, channelText: string) => boolean;

/** The first way that finds anything counts, so "news" does not bring all that a news channel shows. */
export function waysToMatch({ matches, nearlyMatches }: Search): ProgrammeTest[] {
  return [
    (text) => matches(text),
    (text, channelText) => matches(`${text} ${channelText}`),
    (text, channelText) => nearlyMatches(`${text} ${channelText}`),
  ];
}

/** Collects the earliest programmes that match and have not ended. */
export class EarliestMatches {
  found: Programme[] = [];

  constructor(
    private readonly matches: ProgrammeTest,
    private readonly channelTexts: ReadonlyMap<string, string>,
    private readonly now: number,
  ) {}

  /** Of two copies of a programme, the one added later is kept. */
  add(programmes: readonly Programme[]): void {
    const last = this.found[MAX_SEARCH_RESULTS - 1];
    const more = programmes.filter(
      (programme) =>
        Date.parse(programme.end) > this.now &&
        (!last || byStart(programme, last) <= 0) &&
        this.matches(
          searchText(programme.title, programme.subtitle, programme.category),
          this.channelTexts.get(programme.channelId) ?? '',
        ),
    );
    if (more.length === 0) return;
    const byId = new Map([...this.found, ...more].map((programme) => [programme.id, programme]));
    this.found = [...byId.values()].sort(byStart).slice(0, MAX_SEARCH_RESULTS);
  }
}
