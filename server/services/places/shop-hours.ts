import type OpeningHours from 'opening_hours';
import type { OpenSpan, Shop } from '../../../src/shared/contract/places';
import { knowsHolidays, parseRules, type HolidayArea } from './holiday-areas';
import { isUncertain, respell } from './hours-spelling';

/** Exceptions reach this far, so that a phone that stays offline for weeks is still right. */
const WEEKS_AHEAD = 8;
const SPAN = /(\d\d:\d\d)-(\d\d):(\d\d)/g;
/** A closure that outlasts those weeks is followed for up to this many, to find when the shop reopens. */
const MAX_WEEKS = 60;
const DATED = /Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|week|easter|SH|\d{4}|\[/;
const TIMED = /\d\d:\d\d|24\/7/;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export type Schedule = Pick<Shop, 'hours' | 'exceptions'>;

const CLOSED: Schedule = { hours: [], exceptions: [] };

interface ReadDay {
  date: string;
  weekday: number;
  hours: OpenSpan[];
}

function withoutHolidays(rules: string): string {
  return rules
    .replace(/(?<=Mo|Tu|We|Th|Fr|Sa|Su) ?, ?PH\b|\bPH ?, ?(?=[A-Z])/g, '')
    .replace(/(?:^|[;,]) ?PH\b(?:[^;,]|, ?(?=\d))*/g, '')
    .replace(/^ ?[;,]/, '');
}

function clock(time: Date): string {
  return time.toTimeString().slice(0, 5);
}

// The library works in this process's zone. Only wall-clock fields are read back, so the zone drops out.
function spansOn(rules: OpeningHours, day: Date): OpenSpan[] {
  const [from, to] = [0, 1].map(
    (days) => new Date(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate() + days),
  ) as [Date, Date];
  const spans: OpenSpan[] = [];
  for (const [start, end, isUnknown] of rules.getOpenIntervals(from, to)) {
    if (isUnknown) throw new RangeError('The rules leave open whether the shop is open');
    const [open, close] = [clock(start), end >= to ? '24:00' : clock(end)];
    const last = spans.at(-1);
    if (last?.close === open) last.close = close;
    else spans.push({ open, close });
  }
  return spans;
}

/**
 * In OpenStreetMap's reading, a rule for Sunday cuts off Saturday's hours after midnight, which no
 * shop means. So each span is split in two rule sets, and both halves are asked for the day it begins.
 */
function dayReader(rules: string, area: HolidayArea): (day: Date) => OpenSpan[] {
  const pastMidnight = (open: string, hour: string, minute: string): string | undefined =>
    `${hour}:${minute}` <= open || `${hour}:${minute}` > '24:00'
      ? `${String(Number(hour) % 24).padStart(2, '0')}:${minute}`
      : undefined;
  const evenings = rules.replace(SPAN, (span, open: string, hour: string, minute: string) =>
    pastMidnight(open, hour, minute) ? `${open}-24:00` : span,
  );
  const nights = rules.replace(SPAN, (_, open: string, hour: string, minute: string) => {
    const close = pastMidnight(open, hour, minute);
    return close && close !== '00:00' ? `00:00-${close}` : '23:58-23:59';
  });
  const untilMidnight = parseRules(evenings, area);
  const afterMidnight = evenings === rules ? undefined : parseRules(nights, area);
  return (day) => {
    const spans = spansOn(untilMidnight, day);
    const last = spans.at(-1);
    const [night] = afterMidnight ? spansOn(afterMidnight, day) : [];
    if (last?.close === '24:00' && night?.open === '00:00' && night.close <= last.open)
      last.close = night.close;
    return spans;
  };
}

function commonest(weeks: OpenSpan[][]): OpenSpan[] {
  const texts = weeks.map((spans) => JSON.stringify(spans));
  const counts = texts.map((text) => texts.filter((other) => other === text).length);
  return weeks[counts.indexOf(Math.max(...counts))] ?? [];
}

/** Reads these weeks, counted from two days back: that reaches yesterday in every zone, whose hours may run past midnight. */
function weekReader(rules: string, area: HolidayArea, now: Date): (from: number, count: number) => ReadDay[] {
  const read = rules === '' ? () => [] : dayReader(rules, area);
  return (from, count) =>
    Array.from({ length: 7 * count }, (_, index) => {
      const date = now.getUTCDate() - 2 + 7 * from + index;
      const day = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth(), date));
      return { date: day.toISOString().slice(0, 10), weekday: day.getUTCDay(), hours: read(day) };
    });
}

const isShut = (days: readonly ReadDay[]): boolean => days.every(({ hours }) => hours.length === 0);

/** The rules that pass, without those for public holidays. */
function only(rules: string, passes: (rule: string) => boolean): string {
  const each = withoutHolidays(rules).split(/(?=;|, )/);
  return each
    .filter((rule) => rule.trim() !== '' && passes(rule))
    .join('')
    .replace(/^[;, ]+/, '');
}

/** Each weekday as the undated rules have it, or else as the season mostly does. A closure is never usual. */
function usualWeek(rules: string, area: HolidayArea, now: Date): OpenSpan[][] {
  const read = (passes: (rule: string) => boolean, weeks: number): ReadDay[] =>
    weekReader(only(rules, passes), area, now)(0, weeks);
  const undated = read((rule) => !DATED.test(rule), 1);
  const seasons = only(rules, (rule) => DATED.test(rule) && TIMED.test(rule));
  const seasonal = seasons === '' ? [] : read((rule) => !DATED.test(rule) || TIMED.test(rule), WEEKS_AHEAD);
  return WEEKDAYS.map((weekday) => {
    const hoursIn = (days: ReadDay[]): OpenSpan[][] =>
      days.filter((day) => day.weekday === weekday).map(({ hours }) => hours);
    return hoursIn(undated).find((spans) => spans.length > 0) ?? commonest(hoursIn(seasonal));
  });
}

/** The coming weeks. While they end in a closure, they go on to the first whole week after it. */
function comingDays(rules: string, area: HolidayArea, now: Date): ReadDay[] | 'closed for good' {
  const read = weekReader(rules, area, now);
  const days = read(0, WEEKS_AHEAD);
  for (let week = WEEKS_AHEAD; isShut(days.slice(-7)) || isShut(days.slice(-14, -7)); week++) {
    if (week === MAX_WEEKS) return isShut(days) ? 'closed for good' : days;
    days.push(...read(week, 1));
  }
  return days;
}

/**
 * The usual week, and the days from yesterday on that depart from it. Undefined when the rules cannot
 * be read for certain.
 */
export function scheduleOf(written: string, area: HolidayArea, now: Date): Schedule | undefined {
  const respelt = respell(written);
  if (isUncertain(respelt)) return undefined;
  try {
    const parsed = parseRules(
      /\bPH\b/.test(respelt) && !knowsHolidays(area) ? withoutHolidays(respelt) : respelt,
      area,
    );
    const rules = parsed.prettifyValue();
    // Days without times would read as open around the clock.
    if (!rules.split(';').every((rule) => /\d\d:\d\d|24\/7|off|closed/.test(rule))) return undefined;

    // "Jul-Aug off" says when the shop is closed, but not when it is open.
    if (!TIMED.test(rules)) {
      const closures = only(rules, (rule) => !DATED.test(rule));
      return closures !== '' && isShut(weekReader(`24/7; ${closures}`, area, now)(0, 1)) ? CLOSED : undefined;
    }

    const days = parsed.isWeekStable() ? [] : comingDays(rules, area, now);
    if (days === 'closed for good') return CLOSED;
    const usual = usualWeek(rules, area, now);
    return {
      hours: usual.flatMap((spans, weekday) => spans.map((span) => ({ weekday, ...span }))),
      exceptions: days
        .filter(({ weekday, hours }) => JSON.stringify(hours) !== JSON.stringify(usual[weekday]))
        .map(({ date, hours }) => ({ date, hours })),
    };
  } catch {
    return undefined;
  }
}

/** `scheduleOf` for many shops, most of which share their rules. */
export function scheduler(
  now: Date,
): (rules: readonly (string | null)[], area: HolidayArea) => Schedule | undefined {
  const schedules = new Map<string, Schedule | undefined>();
  return (rules, area) => {
    const joined = rules.flatMap((rule) => rule?.replace(/;$/, '') ?? []).join('; ');
    const key = `${area.country} ${area.region ?? ''} ${joined}`;
    if (!schedules.has(key)) schedules.set(key, scheduleOf(joined, area, now));
    return schedules.get(key);
  };
}
