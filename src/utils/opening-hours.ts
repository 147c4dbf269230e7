import type { OpenSpan, Shop } from '../shared/contract/places';
import { addDays, dayOf, daysBetween, formatInstant } from './dates';

// All reckoning is on the shop's wall clock, so hours hold on clock-change days as on any other.

export const DAY_MINUTES = 24 * 60;
const DAYS_AHEAD = 8;

type Hours = Pick<Shop, 'hours' | 'exceptions'>;

interface CalendarDay {
  readonly date: string;
  readonly weekday: number;
}

/** A moment in one time zone, worked out once for all the shops there. */
export interface ShopClock {
  /** Yesterday, whose hours may run past midnight, then today and the days ahead. */
  readonly days: readonly CalendarDay[];
  readonly minute: number;
}

/** When a shop next opens or closes. */
export interface Change {
  readonly date: string;
  readonly time: string;
  readonly inMinutes: number;
  readonly today: boolean;
}

/** Without `change`, an open shop stays open for a week at least, and a closed one has no date to reopen. */
export interface OpenState {
  readonly open: boolean;
  readonly change?: Change;
}

const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const calendarDay = (date: string): CalendarDay => ({ date, weekday: new Date(date).getUTCDay() });
const twoDigits = (value: number): string => String(Math.floor(value)).padStart(2, '0');

export function shopClock(now: number, timeZone: string): ShopClock {
  const today = dayOf(now, timeZone);
  const days = Array.from({ length: DAYS_AHEAD + 2 }, (_, index) => addDays(today, index - 1));
  return {
    days: days.map(calendarDay),
    minute: minutesOf(formatInstant(now, 'en-GB', 'time', timeZone)),
  };
}

function spansOn({ hours = [], exceptions }: Hours, { date, weekday }: CalendarDay): OpenSpan[] {
  return (
    exceptions.find((each) => each.date === date)?.hours ?? hours.filter((row) => row.weekday === weekday)
  );
}

/** Minutes from today's midnight, in order of opening. */
function intervals(shop: Hours, days: readonly CalendarDay[]): [from: number, to: number][] {
  const result: [number, number][] = [];
  for (const [index, day] of days.entries()) {
    const midnight = (index - 1) * DAY_MINUTES;
    for (const span of spansOn(shop, day)) {
      const [open, close] = [minutesOf(span.open), minutesOf(span.close)];
      result.push([midnight + open, midnight + close + (close <= open ? DAY_MINUTES : 0)]);
    }
  }
  return result.sort(([one], [other]) => one - other);
}

export function isOpen(shop: Hours, { days, minute }: ShopClock): boolean {
  return intervals(shop, days.slice(0, 2)).some(([from, to]) => from <= minute && minute < to);
}

function changeAt(at: number | undefined, { days, minute }: ShopClock): Change | undefined {
  if (at === undefined || at >= DAYS_AHEAD * DAY_MINUTES) return undefined;
  const day = Math.floor(at / DAY_MINUTES);
  const time = `${twoDigits((at % DAY_MINUTES) / 60)}:${twoDigits(at % 60)}`;
  return { date: days[day + 1]?.date ?? '', time, inMinutes: at - minute, today: day === 0 };
}

/** A shop that is shut for over a week opens in the week after its last exception at the latest. */
function reopening(shop: Hours, { days, minute }: ShopClock): Change | undefined {
  const today = days[1]?.date ?? '';
  const last = daysBetween(today, shop.exceptions.at(-1)?.date ?? today) + DAYS_AHEAD;
  for (let ahead = DAYS_AHEAD; ahead <= last; ahead++) {
    const day = calendarDay(addDays(today, ahead));
    const [time] = spansOn(shop, day)
      .map(({ open }) => open)
      .sort();
    if (time)
      return {
        date: day.date,
        time,
        inMinutes: ahead * DAY_MINUTES + minutesOf(time) - minute,
        today: false,
      };
  }
  return undefined;
}

/** Undefined when the hours are unknown, which is not the same as closed. */
export function openState(shop: Hours, clock: ShopClock): OpenState | undefined {
  if (!shop.hours) return undefined;
  const coming = intervals(shop, clock.days).filter(([, to]) => to > clock.minute);
  let openUntil = clock.minute;
  for (const [from, to] of coming) if (from <= openUntil) openUntil = Math.max(openUntil, to);
  const open = openUntil > clock.minute;
  if (open) return { open, change: changeAt(openUntil, clock) };
  return { open, change: changeAt(coming[0]?.[0], clock) ?? reopening(shop, clock) };
}

export interface DayHours {
  readonly date: string;
  /** The last day of a closure that is longer than one. */
  until?: string;
  readonly spans: readonly OpenSpan[];
  /** The day departs from the usual week, as a holiday does. */
  readonly special: boolean;
}

function isShutBetween(shop: Hours, from: string, to: string): boolean {
  for (let date = from; date < to; date = addDays(date, 1))
    if (spansOn(shop, calendarDay(date)).length > 0) return false;
  return true;
}

/** The seven days from today, and after them any later exceptions. */
export function comingDays(shop: Hours, { days }: ShopClock): DayHours[] {
  const week = days.slice(1, 8).map((day) => ({
    date: day.date,
    spans: spansOn(shop, day),
    special: shop.exceptions.some(({ date }) => date === day.date),
  }));
  const later: DayHours[] = [];
  for (const { date, hours } of shop.exceptions.filter((each) => each.date > (week.at(-1)?.date ?? ''))) {
    const last = later.at(-1);
    if (last?.spans.length === 0 && hours.length === 0 && isShutBetween(shop, last.until ?? last.date, date))
      last.until = date;
    else later.push({ date, spans: hours, special: true });
  }
  return [...week, ...later];
}

/** When so many minutes of opening time will have passed. Undefined if that takes over a week. */
export function afterOpenMinutes(shop: Hours, clock: ShopClock, minutes: number): Change | undefined {
  let reached = clock.minute;
  let left = minutes;
  for (const [from, to] of intervals(shop, clock.days)) {
    const start = Math.max(from, reached);
    if (to - start >= left) return changeAt(start + left, clock);
    left -= Math.max(0, to - start);
    reached = Math.max(reached, to);
  }
  return undefined;
}
