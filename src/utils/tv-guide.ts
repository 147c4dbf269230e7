import type { Programme } from '../shared/contract/tv';
import { addDays, dayOf, startOfDay } from './dates';

/** Today and the six days after it. */
const GUIDE_DAYS = 7;

/** Epoch milliseconds, with `to` left out. */
export interface Span {
  from: number;
  to: number;
}

export function guideDays(today: string): string[] {
  return Array.from({ length: GUIDE_DAYS }, (_, index) => addDays(today, index));
}

/** Whole days on the device's clock, or in `timeZone`. A clock-change day has 23 or 25 hours. */
export function spanOfDays(first: string, count: number, timeZone?: string): Span {
  return { from: startOfDay(first, timeZone), to: startOfDay(addDays(first, count), timeZone) };
}

/** The days of a zone that a span touches. */
export function daysCovering({ from, to }: Span, timeZone: string): string[] {
  const days: string[] = [];
  const last = dayOf(to - 1, timeZone);
  for (let day = dayOf(from, timeZone); day <= last; day = addDays(day, 1)) days.push(day);
  return days;
}

/** The operator's days that hold the guide's week for a phone in any zone. Every phone asks for the same. */
export function weekSpan(now: number, timeZone: string): Span {
  return spanOfDays(addDays(dayOf(now, timeZone), -1), GUIDE_DAYS + 2, timeZone);
}

/** A programme across midnight belongs to both days. */
export function overlapping(programmes: readonly Programme[], { from, to }: Span): Programme[] {
  return programmes.filter(({ start, end }) => Date.parse(start) < to && Date.parse(end) > from);
}

export function byStart(a: Programme, b: Programme): number {
  return Date.parse(a.start) - Date.parse(b.start);
}

/** How far a programme has run, from 0 to 1, or undefined when it is not on. */
export function progressOf({ start, end }: Programme, now: number): number | undefined {
  const [from, to] = [Date.parse(start), Date.parse(end)];
  return from <= now && now < to ? (now - from) / (to - from) : undefined;
}

/**
 * Takes a channel's programmes in order. Of two that share a slot, the later entry is the main one.
 * A bulletin inside a programme is never next: the programme is, also when it goes on after the bulletin.
 */
export function nowAndNext(
  programmes: readonly Programme[],
  now: number,
): { current?: Programme; next?: Programme; nextAt?: string } {
  const endOf = ({ end }: Programme): number => Date.parse(end);
  const current = programmes.findLast((each) => progressOf(each, now) !== undefined);
  const later = programmes.filter((each) => endOf(each) > (current ? endOf(current) : now));
  const next = later
    .filter(({ start }) => start === later[0]?.start)
    .sort((a, b) => endOf(a) - endOf(b))
    .at(-1);
  const resumes = current && next && Date.parse(next.start) <= now;
  return { current, next, nextAt: resumes ? current.end : next?.start };
}

export interface Listings {
  span: Span;
  programmes: readonly Programme[];
  fetchedAt: number;
}

/** Joins copies of one channel's listings. For the time that it covers, the newer copy is the truth. */
export function mergeListings(copies: readonly Listings[]): Programme[] {
  let merged: Programme[] = [];
  for (const { span, programmes } of [...copies].sort((a, b) => a.fetchedAt - b.fetchedAt)) {
    const older = new Map(merged.map((programme) => [programme.id, programme]));
    const replaced = new Set([...overlapping(merged, span), ...programmes].map(({ id }) => id));
    merged = [
      ...merged.filter(({ id }) => !replaced.has(id)),
      // The guide of all channels comes without descriptions.
      ...programmes.map((programme) => {
        const description = programme.description ?? older.get(programme.id)?.description;
        return description === programme.description ? programme : { ...programme, description };
      }),
    ];
  }
  return merged.sort(byStart);
}

export interface DatedProgramme {
  id: string;
  programme: Programme;
  /** Set on the first programme of each day. */
  day?: string;
}

/** Takes programmes in order. One that began before today is listed under today. */
export function withDayHeadings(programmes: readonly Programme[], now: number): DatedProgramme[] {
  let dayEnd = -Infinity;
  return programmes.map((programme) => {
    const start = Math.max(Date.parse(programme.start), now);
    if (start < dayEnd) return { id: programme.id, programme };
    const day = dayOf(start);
    dayEnd = spanOfDays(day, 1).to;
    return { id: programme.id, programme, day };
  });
}
