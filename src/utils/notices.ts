import type { ConnectionKind } from '../shared/contract/common';
import type { Notice } from '../shared/contract/status';
import { areaPlace, areasReach, type Place, type Reach } from './notice-areas';

export type NoticePhase = 'ongoing' | 'upcoming' | 'over';

/** Planned work ends by itself. An outage's end is only a hope, so it lasts until staff resolve it. */
export function phaseOf(notice: Notice, now: number): NoticePhase {
  const ended = notice.kind === 'planned' && notice.endsAt !== undefined && Date.parse(notice.endsAt) <= now;
  if (notice.resolvedAt !== undefined || ended) return 'over';
  return Date.parse(notice.startsAt) > now ? 'upcoming' : 'ongoing';
}

/** Which lines a notice touches. Without a kind, the question is about any service in that place. */
export function reachOf({
  services,
  areas,
}: Pick<Notice, 'services' | 'areas'>): (kind: ConnectionKind | undefined, place: Place) => Reach {
  const places = areas.map(areaPlace);
  return (kind, place) => (kind === undefined || services.includes(kind) ? areasReach(places, place) : 'no');
}

/** What could explain a fault on this kind of connection, here and now. The certain ones come first. */
export function matchingNotices(
  notices: readonly Notice[],
  kind: ConnectionKind,
  place: Place,
  now: number,
): Notice[] {
  const ongoing = notices.filter((notice) => phaseOf(notice, now) === 'ongoing');
  return (['yes', 'perhaps'] as const).flatMap((reach) =>
    ongoing.filter((notice) => reachOf(notice)(kind, place) === reach),
  );
}

/** The text in the reader's language, or in any that staff wrote. */
export function noticeText(text: Notice['body'], language: string): string {
  if (typeof text !== 'object') return text ?? '';
  const texts: Partial<Record<string, string>> = text;
  return texts[language] ?? Object.values(texts)[0] ?? '';
}
