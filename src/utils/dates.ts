/**
 * A day ("2026-11-20") or a month ("2026-11") has no time zone and reads the same everywhere. An
 * instant is epoch milliseconds or an ISO string. Without `timeZone`, the device's own is used.
 */
type Instant = number | string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const STYLES = {
  /** 20 November 2026 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 20 Nov 2026 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 20 November */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 20 Nov */
  short: { day: 'numeric', month: 'short' },
  /** Fri 20 Nov */
  weekdayDay: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Friday */
  weekday: { weekday: 'long' },
  /** Fri */
  weekdayShort: { weekday: 'short' },
  /** November 2026 */
  month: { month: 'long', year: 'numeric' },
  /** Nov */
  monthShort: { month: 'short' },
  /** 09:30 */
  time: { hour: '2-digit', minute: '2-digit' },
  /** 20 Nov, 09:30 */
  dayTime: { day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' },
  /** Fri 20 Nov, 09:30 */
  weekdayTime: { weekday: 'short', day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' },
  /** 20 Nov 2026, 09:30 */
  dateTime: { day: 'numeric', month: 'short', year: 'numeric', hour: '2-digit', minute: '2-digit' },
  /** 20 November 2026 at 09:30 CET */
  timestamp: {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: 'short',
  },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof STYLES;

const WALL_CLOCK: Intl.DateTimeFormatOptions = { ...STYLES.dateTime, month: 'numeric', hourCycle: 'h23' };

// Making a formatter costs about a hundred times as much as using one.
const formats = new Map<string, Intl.DateTimeFormat>();
let deviceOffset: number | undefined;

function formatter(style: DateStyle | 'wall', locale: string, timeZone?: string): Intl.DateTimeFormat {
  // A formatter keeps the zone it was made in, and a phone can travel.
  const offset = new Date().getTimezoneOffset();
  if (offset !== deviceOffset) formats.clear();
  deviceOffset = offset;
  const key = `${style} ${locale} ${timeZone ?? ''}`;
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat(locale, { ...(style === 'wall' ? WALL_CLOCK : STYLES[style]), timeZone });
  formats.set(key, format);
  return format;
}

/** The minute that a zone's clocks show, as if it were UTC. */
function wallClock(instant: Instant, timeZone?: string): number {
  const parts = formatter('wall', 'en-US', timeZone).formatToParts(new Date(instant));
  const part = (type: string): number => Number(parts.find((each) => each.type === type)?.value);
  return Date.UTC(part('year'), part('month') - 1, part('day'), part('hour'), part('minute'));
}

function toDay(utcMs: number): string {
  return new Date(utcMs).toISOString().slice(0, 10);
}

/** The calendar day on which an instant falls: `dayOf(now, zone)` is today there. */
export function dayOf(instant: Instant, timeZone?: string): string {
  return toDay(wallClock(instant, timeZone));
}

/** The first instant at which a zone's clocks show this time ("09:30") on this day, or a later one if they skip it. */
export function instantAt(day: string, time: string, timeZone?: string): number {
  const shown = Date.parse(`${day}T${time}Z`);
  const candidates = [shown - DAY_MS, shown + DAY_MS].map(
    (near) => shown - (wallClock(near, timeZone) - near),
  );
  return Math.min(...candidates.filter((instant) => wallClock(instant, timeZone) >= shown));
}

/** The first instant of a day. A clock-change day is not 24 hours long, and may lack a midnight. */
export function startOfDay(day: string, timeZone?: string): number {
  return instantAt(day, '00:00', timeZone);
}

export function addDays(day: string, days: number): string {
  return toDay(Date.parse(day) + days * DAY_MS);
}

/** Negative when `to` is the earlier day. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function monthOf(day: string): string {
  return day.slice(0, 7);
}

export function addMonths(month: string, months: number): string {
  const date = new Date(monthOf(month));
  return monthOf(toDay(date.setUTCMonth(date.getUTCMonth() + months)));
}

export function daysInMonth(month: string): number {
  return daysBetween(monthOf(month), addMonths(month, 1));
}

/** Formats a day or, with a month style, a month. */
export function formatDay(day: string, locale: string, style: DateStyle = 'long'): string {
  return formatter(style, locale, 'UTC').format(Date.parse(day));
}

export function formatInstant(
  instant: Instant,
  locale: string,
  style: DateStyle = 'dateTime',
  timeZone?: string,
): string {
  return formatter(style, locale, timeZone).format(new Date(instant));
}

const relativeFormats = new Map<string, Intl.RelativeTimeFormat>();

/** "5 minutes ago", "in 2 hours", "yesterday"; beyond a week, the date. */
export function formatRelative(instant: Instant, now: number, locale: string): string {
  const format = relativeFormats.get(locale) ?? new Intl.RelativeTimeFormat(locale, { numeric: 'auto' });
  relativeFormats.set(locale, format);
  const ahead = new Date(instant).getTime() - now;
  if (Math.abs(ahead) < MINUTE_MS) return format.format(0, 'second');
  if (Math.abs(ahead) < HOUR_MS) return format.format(Math.trunc(ahead / MINUTE_MS), 'minute');
  const days = daysBetween(dayOf(now), dayOf(instant));
  if (days === 0 || Math.abs(ahead) < DAY_MS) return format.format(Math.trunc(ahead / HOUR_MS), 'hour');
  return Math.abs(days) < 7 ? format.format(days, 'day') : formatInstant(instant, locale, 'medium');
}
