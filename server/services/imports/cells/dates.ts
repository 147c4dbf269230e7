import { DateTime, Info } from 'luxon';
import { Ambiguous, Invalid } from '../problems';
import type { Cell, CellType, Convention } from './cell-type';
import { keyword } from './text';

const YEAR_FIRST = /^(\d{4})([-/.])(\d{1,2})\2(\d{1,2})$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(?:\p{L}+,? )?(\d{1,2})(?:st|nd|rd|th|\.)?[ -]?(\p{L}+)\.?,?[ -](\d{4})$/u;
const NAME_THEN_DAY = /^(?:\p{L}+,? )?(\p{L}+)\.? (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})$/u;
const WITH_TIME =
  /^(.+?)(?:T|,? )(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(am|pm)? ?(Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?$/i;
const END_OF_RANGE = /(?<=\d{4}|\d{4}-\d\d-\d\d)(?: (?:[-–]|to|bis) |[-–](?=\d\d?[./]\d\d?[./]))\d.*$/;
const NOT_A_DAY = new Invalid('is not a date. Write it as YYYY-MM-DD');
const NOT_A_MONTH = new Invalid('is not a month. Write it as YYYY-MM');

const MONTHS = new Map(
  ['en', 'de'].flatMap((locale) =>
    (['long', 'short'] as const).flatMap((length) =>
      Info.months(length, { locale }).map((name, index) => [keyword(name), index + 1] as const),
    ),
  ),
).set('sept', 9);

function isoDay(year: unknown, month: unknown, day: unknown): string | undefined {
  const [y, m, d] = [Number(year), Number(month), Number(day)];
  const date = new Date(Date.UTC(y, m - 1, d));
  const exists = y >= 1900 && y < 2200 && date.getUTCMonth() === m - 1 && date.getUTCDate() === d;
  return exists ? date.toISOString().slice(0, 10) : undefined;
}

function plain(cell: Cell): string {
  return String(cell).slice(0, 80).normalize('NFKC').replace(/\s+/g, ' ');
}

function readDay(text: string, order: Convention | undefined): string | Invalid {
  let parts = YEAR_FIRST.exec(text);
  if (parts) return isoDay(parts[1] ?? parts[5], parts[3] ?? parts[6], parts[4] ?? parts[7]) ?? NOT_A_DAY;
  if ((parts = DAY_THEN_NAME.exec(text))) {
    return isoDay(parts[3], MONTHS.get(keyword(parts[2] ?? '')), parts[1]) ?? NOT_A_DAY;
  }
  if ((parts = NAME_THEN_DAY.exec(text))) {
    return isoDay(parts[3], MONTHS.get(keyword(parts[1] ?? '')), parts[2]) ?? NOT_A_DAY;
  }
  if (/^\d{5}(\.\d+)?$/.test(text)) {
    return new Invalid('looks like a spreadsheet’s day number. Format the column as a date, YYYY-MM-DD');
  }

  const [, first, separator, second, written] = YEAR_LAST.exec(text) ?? [];
  if (written === undefined) return NOT_A_DAY;
  if (written.length === 2 && order === undefined) {
    return new Ambiguous(
      'does not show which part is the year. Write YYYY-MM-DD, or pass --date-order dmy or mdy',
    );
  }
  const year = written.length === 2 ? `20${written}` : written;
  const dayFirst = isoDay(year, second, first);
  const monthFirst = isoDay(year, first, second);
  if (order) return (order === 'dmy' ? dayFirst : monthFirst) ?? NOT_A_DAY;
  // Wherever dates are written with points, the day comes first.
  if (separator === '.') return dayFirst ?? NOT_A_DAY;
  if (dayFirst && monthFirst && dayFirst !== monthFirst) {
    return new Ambiguous(
      `could be ${dayFirst} or ${monthFirst}. Write YYYY-MM-DD, or pass --date-order dmy or mdy`,
    );
  }
  return dayFirst ?? monthFirst ?? NOT_A_DAY;
}

function withoutTime(text: string): string {
  return WITH_TIME.exec(text)?.[1] ?? text;
}

const DATE_ORDER: CellType<unknown>['ambiguity'] = {
  flag: 'dateOrder',
  clue(text) {
    const [, first, separator, second, year] = YEAR_LAST.exec(withoutTime(plain(text))) ?? [];
    if (separator === '.') return 'dmy';
    if (year?.length !== 4) return undefined;
    if (Number(first) > 12) return 'dmy';
    return Number(second) > 12 ? 'mdy' : undefined;
  },
};

/** A calendar day, as `YYYY-MM-DD`. A time after it is dropped: the day is the one that is written. */
export const day: CellType<string> = {
  sql: 'date',
  ambiguity: DATE_ORDER,
  parse: (cell, { convention }) => readDay(withoutTime(plain(cell)), convention),
};

/** A month, as `YYYY-MM`. Spreadsheets turn one into its first day, so a whole date gives its month, and a range that of its start. */
export const month: CellType<string> = {
  sql: 'text',
  ambiguity: DATE_ORDER,
  parse(cell, { convention }) {
    // As a number, 2026.10 and 2026.1 are the same.
    if (typeof cell === 'number' && !Number.isInteger(cell)) return NOT_A_MONTH;
    const text = plain(cell).replace(END_OF_RANGE, '');
    const { year, name } =
      (
        /^(?<year>\d{4})(?:[-/. ]|(?=\d\d$))(?<name>\d\d?|\p{L}+)$/u.exec(text) ??
        /^(?<name>\d\d?|\p{L}+)\.?[-/. ](?<year>\d{4})$/u.exec(text)
      )?.groups ?? {};
    const date = name
      ? isoDay(year, MONTHS.get(keyword(name)) ?? name, 1)
      : readDay(withoutTime(text), convention);
    if (date instanceof Ambiguous) return date;
    return typeof date === 'string' ? date.slice(0, 7) : NOT_A_MONTH;
  },
};

/**
 * An instant, as ISO 8601 in UTC. Without a zone it is read in `--time-zone`, else the operator's.
 * `bareDay` says which end of the day a date without a time means.
 */
export function instant({ bareDay = 'start' }: { bareDay?: 'start' | 'end' } = {}): CellType<string> {
  return {
    sql: 'timestamptz',
    ambiguity: DATE_ORDER,
    parse(cell, { convention, timeZone }) {
      const text = plain(cell);
      const [, date = text, hours, minutes = '', seconds = '00', fraction = '0', half, zone] =
        WITH_TIME.exec(text) ?? [];
      const onDay = readDay(date, convention);
      if (onDay === NOT_A_DAY) return new Invalid('is not a time. Write it as YYYY-MM-DD HH:MM');
      if (onDay instanceof Invalid) return onDay;
      if (hours === undefined) {
        const start = DateTime.fromISO(onDay, { zone: timeZone });
        return (bareDay === 'end' ? start.endOf('day') : start).toJSDate().toISOString();
      }

      const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'pm' ? 12 : 0) : Number(hours);
      const clock = `${String(hour).padStart(2, '0')}:${minutes}:${seconds}.${fraction.slice(0, 3)}`;
      const offset = zone?.replace(/^[a-z]+$/i, 'Z');
      const time = DateTime.fromISO(`${onDay}T${clock}${offset ?? ''}`, { zone: offset ? 'utc' : timeZone });
      if (!time.isValid) return new Invalid('is not a time of day. Write it as YYYY-MM-DD HH:MM');
      if (!offset && (time.hour !== hour % 24 || time.getPossibleOffsets().length > 1)) {
        return new Invalid(
          `is skipped or repeated by a clock change in ${timeZone}. Add its offset, such as +01:00`,
        );
      }
      return time.toJSDate().toISOString();
    },
    show: (stored) => new Date(String(stored)).toISOString(),
  };
}
