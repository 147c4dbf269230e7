import { IANAZone } from 'luxon';
import { DAY, HOUR, MINUTE } from '../../../utils/durations';
import { Invalid } from '../../imports/problems';

/** XMLTV's `YYYYMMDDhhmmss` or a prefix of it, then perhaps a zone. Some providers add ISO 8601's separators. */
const TIME =
  /^(\d{4})(?:-?(\d\d)(?:-?(\d\d)(?:[T ]?(\d\d)(?::?(\d\d)(?::?(\d\d)(?:\.\d+)?)?)?)?)?)?\s*(\D.*)?$/;
const OFFSET = /^(?:UTC|GMT)?\s*([+-])(\d\d?)(?::?([0-5]\d))?$/i;

/** Hours east of UTC. Names with rival meanings, such as IST, are left out; the North American ones are RFC 822's. */
const ZONE_NAMES = new Map(
  (
    [
      [0, 'Z UT UTC GMT WET'],
      [1, 'BST WEST CET MET MEZ WAT'],
      [2, 'CEST MEST MESZ EET SAST CAT'],
      [3, 'EEST MSK EAT'],
      [8, 'AWST HKT SGT'],
      [9, 'JST KST'],
      [9.5, 'ACST'],
      [10, 'AEST'],
      [10.5, 'ACDT'],
      [11, 'AEDT'],
      [12, 'NZST'],
      [13, 'NZDT'],
      [-2.5, 'NDT'],
      [-3, 'ADT BRT'],
      [-3.5, 'NST'],
      [-4, 'EDT'],
      [-5, 'EST CDT'],
      [-6, 'CST MDT'],
      [-7, 'MST PDT'],
      [-8, 'PST AKDT'],
      [-9, 'AKST'],
      [-10, 'HST'],
    ] as const
  ).flatMap(([hours, names]) => names.split(' ').map((name) => [name, hours * HOUR] as const)),
);

const MAX_REMEMBERED = 50_000;
const NOT_A_TIME = new Invalid('is not a time. Write it as YYYYMMDDhhmmss +0100');
const UNKNOWN_ZONE = new Invalid('has an unknown zone. Write an offset such as +0100, or pass --time-zone');

/** One instant, or two for a time that a clock change repeats. */
type Readings = readonly [number, number?];

function readWallClock([, year, month, day, hour, minute, second]: RegExpExecArray): number | undefined {
  const [y, m, d] = [Number(year), Number(month ?? 1) - 1, Number(day ?? 1)];
  const [h, min, s] = [Number(hour ?? 0), Number(minute ?? 0), Number(second ?? 0)];
  const date = new Date(Date.UTC(y, m, d));
  const dayExists = y >= 1900 && y < 3000 && date.getUTCMonth() === m && date.getUTCDate() === d;
  const timeExists = (h < 24 || (h === 24 && min + s === 0)) && min < 60 && s <= 60;
  return dayExists && timeExists ? Date.UTC(y, m, d, h, min, s) : undefined;
}

function readOffset(zone: string): number | undefined {
  const [, sign, hours, minutes = 0] = OFFSET.exec(zone) ?? [];
  if (sign === undefined || Number(hours) > 14) return ZONE_NAMES.get(zone.toUpperCase());
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
}

function inZone(wall: number, zone: IANAZone): Readings {
  const [before, later] = [wall - zone.offset(wall - DAY) * MINUTE, wall - zone.offset(wall + DAY) * MINUTE];
  const exists = (instant: number): boolean => instant + zone.offset(instant) * MINUTE === wall;
  if (before === later || !exists(later)) return [before];
  return exists(before) ? [before, later] : [later];
}

function readTime(written: string, timeZone: string | undefined): Readings | Invalid {
  const parts = written.length <= 64 ? TIME.exec(written.trim()) : null;
  const wall = parts ? readWallClock(parts) : undefined;
  if (wall === undefined) return NOT_A_TIME;
  const zone = parts?.[7];
  if (zone === undefined) return timeZone ? inZone(wall, IANAZone.create(timeZone)) : [wall];
  const offset = readOffset(zone);
  if (offset !== undefined) return [wall - offset];
  if (zone.includes('/') && IANAZone.isValidZone(zone)) return inZone(wall, IANAZone.create(zone));
  if (!/^[a-z]{2,5}$/i.test(zone)) return NOT_A_TIME;
  return timeZone ? inZone(wall, IANAZone.create(timeZone)) : UNKNOWN_ZONE;
}

/** Gives epoch milliseconds. Of a time that a clock change repeats, it takes the first that follows `after`. */
export type TimeReader = (written: string, after?: number) => number | Invalid;

/** Times without a zone are read in `timeZone`, or else as UTC. */
export function createTimeReader(timeZone?: string): TimeReader {
  // Channels share their times, and each stop is another programme's start.
  const remembered = new Map<string, Readings | Invalid>();
  return (written, after = -Infinity) => {
    let readings = remembered.get(written);
    if (!readings) {
      if (remembered.size >= MAX_REMEMBERED) remembered.clear();
      remembered.set(written, (readings = readTime(written, timeZone)));
    }
    if (readings instanceof Invalid) return readings;
    const [first, second] = readings;
    return second !== undefined && first <= after && after < second ? second : first;
  };
}
