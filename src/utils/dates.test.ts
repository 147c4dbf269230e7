import fc from 'fast-check';
import { DateTime } from 'luxon';
import { afterEach, expect, it, vi } from 'vitest';
import {
  addDays,
  addMonths,
  dayOf,
  daysInMonth,
  formatDay,
  formatInstant,
  formatRelative,
  startOfDay,
} from './dates';

afterEach(() => vi.unstubAllEnvs());

it.each(['Pacific/Honolulu', 'Pacific/Tongatapu'])('shows a day as itself in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  expect(formatDay('2026-11-20', 'en-GB')).toBe('20 November 2026');
  expect(formatDay('2026-11', 'de', 'month')).toBe('November 2026');
});

it('follows a device into another time zone', () => {
  vi.stubEnv('TZ', 'Europe/London');
  expect(formatInstant('2027-01-05T20:00:00Z', 'en-GB', 'time')).toBe('20:00');
  vi.stubEnv('TZ', 'Asia/Nicosia');
  expect(formatInstant('2027-01-05T20:00:00Z', 'en-GB', 'time')).toBe('22:00');
});

it('agrees with Luxon about the day of an instant, and starts each day at its first instant', () => {
  const zones = fc.constantFrom('Europe/Berlin', 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Kiritimati');
  const instants = fc.integer({ min: Date.parse('2020'), max: Date.parse('2035') });
  const check = (zone, instant) => {
    const day = dayOf(instant, zone);
    expect(day).toBe(DateTime.fromMillis(instant, { zone }).toISODate());
    const start = startOfDay(day, zone);
    expect([dayOf(start - 1, zone), dayOf(start, zone)]).toEqual([addDays(day, -1), day]);
  };
  // Berlin's two clock changes, and a day on which Santiago has no midnight.
  const examples = [
    ['Europe/Berlin', Date.parse('2027-03-28T12:00Z')],
    ['Europe/Berlin', Date.parse('2027-10-31T12:00Z')],
    ['America/Santiago', Date.parse('2026-09-06T15:00Z')],
  ];
  fc.assert(fc.property(zones, instants, check), { seed: 1, examples });
});

it('counts in months across years and leap days', () => {
  expect(addMonths('2027-01-31', -2)).toBe('2026-11');
  expect(['2027-02', '2028-02-10', '2027-12'].map(daysInMonth)).toEqual([28, 29, 31]);
});

it.each([
  ['2027-01-15T11:59:30Z', 'now'],
  ['2027-01-15T11:55:00Z', '5 minutes ago'],
  ['2027-01-15T14:30:00Z', 'in 2 hours'],
  ['2027-01-14T09:00:00Z', 'yesterday'],
  ['2027-01-02T09:00:00Z', '2 Jan 2027'],
])('words %s as "%s"', (instant, words) => {
  vi.stubEnv('TZ', 'UTC');
  expect(formatRelative(instant, Date.parse('2027-01-15T12:00:00Z'), 'en-GB')).toBe(words);
});
