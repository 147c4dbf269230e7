import OpeningHours, { type nominatim_object } from 'opening_hours';
import type { OpenSpan, Shop } from '../../../src/shared/contract/places';
import { isUncertain, respell } from './hours-spelling';

/** Exceptions reach this far, so that a phone that stays offline for weeks is still right. */
const WEEKS_AHEAD = 8;
const SPAN = /(\d\d:\d\d)-(\d\d):(\d\d)/g;

/** Whose public holidays `PH` means. */
export interface HolidayArea {
  country: string;
  region: string | null;
}

export type Schedule = Pick<Shop, 'hours' | 'exceptions'>;

function parse(rules: string, { country, region }: HolidayArea): OpeningHours {
  const place = { address: { country_code: country.toLowerCase(), state: region ?? undefined } };
  return new OpeningHours(rules, place as nominatim_object);
}

const knownAreas = new Map<string, boolean>();

export function knowsHolidays(area: HolidayArea): boolean {
  const key = `${area.country} ${area.region ?? ''}`;
  let isKnown = knownAreas.get(key);
  if (isKnown === undefined) {
    try {
      isKnown = parse('PH 10:00-11:00', area).getNextChange() !== undefined;
    } catch {
      isKnown = false;
    }
    knownAreas.set(key, isKnown);
  }
  return isKnown;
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
  const untilMidnight = parse(evenings, area);
  const afterMidnight = evenings === rules ? undefined : parse(nights, area);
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

/**
 * The usual week, and the days from yesterday on that depart from it. Undefined when the rules cannot
 * be read for certain.
 */
export function scheduleOf(written: string, area: HolidayArea, now: Date): Schedule | undefined {
  const respelt = respell(written);
  if (isUncertain(respelt)) return undefined;
  try {
    const parsed = parse(
      /\bPH\b/.test(respelt) && !knowsHolidays(area) ? withoutHolidays(respelt) : respelt,
      area,
    );
    const rules = parsed.prettifyValue();
    // Days without times would read as open around the clock.
    if (!rules.split(';').every((rule) => /\d\d:\d\d|24\/7|off|closed/.test(rule))) return undefined;

    const read = dayReader(rules, area);
    const days = Array.from({ length: 7 * (parsed.isWeekStable() ? 1 : WEEKS_AHEAD) }, (_, index) => {
      // Two days back reaches yesterday in every zone, whose hours may run past midnight.
      const day = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth(), now.getUTCDate() - 2 + index));
      return { date: day.toISOString().slice(0, 10), weekday: day.getUTCDay(), hours: read(day) };
    });
    const usual = [0, 1, 2, 3, 4, 5, 6].map((weekday) =>
      commonest(days.filter((day) => day.weekday === weekday).map(({ hours }) => hours)),
    );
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
