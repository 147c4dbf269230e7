import type { ConnectionKind } from '../shared/contract/common';
import type { Notice } from '../shared/contract/status';
import { wordsOf } from './words';

export type NoticePhase = 'ongoing' | 'upcoming' | 'over';

/** Planned work ends by itself. An outage's end is only a hope, so it lasts until staff resolve it. */
export function phaseOf(notice: Notice, now: number): NoticePhase {
  const ended = notice.kind === 'planned' && notice.endsAt !== undefined && Date.parse(notice.endsAt) <= now;
  if (notice.resolvedAt !== undefined || ended) return 'over';
  return notice.kind === 'planned' && Date.parse(notice.startsAt) > now ? 'upcoming' : 'ongoing';
}

/** "Berlin" meets "Berlin-Mitte" either way round, and the postcode area "101" holds "10115". */
function placesMeet(area: string[], place: string[]): boolean {
  const same = (a: string, b: string): boolean =>
    a === b || (/^\d/.test(a) && (a.startsWith(b) || b.startsWith(a)));
  const within = (some: string[], all: string[]): boolean =>
    some.length > 0 && some.every((word) => all.some((other) => same(word, other)));
  const name = place.filter((word) => !/^\d/.test(word));
  return within(area, place) || within(place, area) || within(name, area);
}

/** Without a place, every notice may apply. */
export function coversPlace(notice: Notice, place: string): boolean {
  const words = wordsOf(place);
  if (words.length === 0 || notice.areas.length === 0) return true;
  return notice.areas.some((area) => placesMeet(wordsOf(area), words));
}

/** What could explain a fault on this kind of connection, here and now. */
export function matchingNotices(
  notices: readonly Notice[],
  kind: ConnectionKind,
  place: string,
  now: number,
): Notice[] {
  return notices.filter(
    (notice) =>
      notice.services.includes(kind) && phaseOf(notice, now) === 'ongoing' && coversPlace(notice, place),
  );
}

/** The text in the reader's language, or in any that staff wrote. */
export function noticeText(text: Notice['body'], language: string): string {
  if (typeof text !== 'object') return text ?? '';
  const texts: Partial<Record<string, string>> = text;
  return texts[language] ?? Object.values(texts)[0] ?? '';
}
