import fc from 'fast-check';
import { expect, test } from 'vitest';
import { afterOpenMinutes, comingDays, isOpen, openState, shopClock } from './opening-hours';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const shop = (weekdays, spans, exceptions = []) => ({
  hours: weekdays.flatMap((weekday) =>
    spans.map((span) => ({ weekday, open: span.slice(0, 5), close: span.slice(6) })),
  ),
  exceptions,
});
const at = (place, instant, zone = 'UTC') => openState(place, shopClock(Date.parse(instant), zone));

// 4 January 2027 is a Monday.
test('Monday 20:00–02:00 is open on Tuesday at 01:00, and shut from 02:00', () => {
  const late = shop([1], ['20:00-02:00']);
  expect(at(late, '2027-01-05T01:00Z')).toMatchObject({
    open: true,
    change: { time: '02:00', inMinutes: 60 },
  });
  expect(at(late, '2027-01-05T02:00Z')).toMatchObject({
    open: false,
    change: { date: '2027-01-11', time: '20:00' },
  });
  expect(at(late, '2027-01-04T01:00Z').open).toBe(false);
});

test('a shop with a lunch break is closed at 14:00, and open from the very minute it opens', () => {
  const split = shop([1], ['15:00-19:00', '09:00-13:00']);
  expect(at(split, '2027-01-04T14:00Z')).toMatchObject({
    open: false,
    change: { time: '15:00', today: true },
  });
  expect(at(split, '2027-01-04T15:00Z')).toMatchObject({ open: true, change: { time: '19:00' } });
});

test('a Nicosia shop is closed when a London phone says 15:30', () => {
  const nineToFive = shop(EVERY_DAY, ['09:00-17:00']);
  expect(at(nineToFive, '2027-01-04T15:30Z', 'Asia/Nicosia').open).toBe(false);
  expect(at(nineToFive, '2027-01-04T15:30Z', 'Europe/London').open).toBe(true);
});

test('24/7 never closes, and 24:00 is the end of the day', () => {
  expect(at(shop(EVERY_DAY, ['00:00-24:00']), '2027-01-04T00:00Z')).toEqual({ open: true });
  const evening = shop([1], ['18:00-24:00']);
  expect(at(evening, '2027-01-04T23:59Z')).toMatchObject({
    open: true,
    change: { time: '00:00', inMinutes: 1 },
  });
  expect(at(evening, '2027-01-05T00:00Z').open).toBe(false);
});

test('hours follow the wall clock on clock-change days', () => {
  const sunday = shop([0], ['09:00-17:00']);
  const open = (instant) => at(sunday, instant, 'Europe/Berlin').open;
  expect(['2027-03-28T06:59Z', '2027-03-28T07:00Z', '2027-03-28T15:00Z'].map(open)).toEqual([
    false,
    true,
    false,
  ]);
  expect(['2027-10-31T07:59Z', '2027-10-31T08:00Z', '2027-10-31T15:59Z'].map(open)).toEqual([
    false,
    true,
    true,
  ]);
});

test('a holiday replaces its day, and unknown hours are not closed', () => {
  const holidays = [
    { date: '2027-01-06', hours: [] },
    { date: '2027-02-01', hours: [{ open: '10:00', close: '12:00' }] },
  ];
  const weekdays = shop([1, 2, 3, 4, 5], ['09:00-18:00'], holidays);
  expect(at(weekdays, '2027-01-06T10:00Z')).toMatchObject({ open: false, change: { date: '2027-01-07' } });
  const days = comingDays(weekdays, shopClock(Date.parse('2027-01-05T10:00Z'), 'UTC'));
  expect(days.map(({ spans }) => spans.length)).toEqual([1, 0, 1, 1, 0, 0, 1, 1]);
  expect(days.filter(({ special }) => special).map(({ date }) => date)).toEqual(['2027-01-06', '2027-02-01']);
  expect(at({ exceptions: [] }, '2027-01-06T10:00Z')).toBeUndefined();
});

test('a long closure is one row, and gives the day of reopening', () => {
  const mondays = ['01-04', '01-11', '01-18', '01-25', '02-01'].map((day) => ({
    date: `2027-${day}`,
    hours: [],
  }));
  const shut = shop([1], ['09:00-18:00'], mondays);
  expect(at(shut, '2027-01-04T10:00Z')).toMatchObject({
    open: false,
    change: { date: '2027-02-08', time: '09:00' },
  });
  expect(comingDays(shut, shopClock(Date.parse('2027-01-04T10:00Z'), 'UTC')).slice(7)).toEqual([
    { date: '2027-01-11', until: '2027-02-01', spans: [], special: true },
  ]);
  expect(at(shop([], []), '2027-01-04T10:00Z')).toEqual({ open: false });
});

test('the state holds until the change that it announces, and flips then', () => {
  const time = fc.nat(47).map((half) => `${String(half >> 1).padStart(2, '0')}:${half % 2 ? '30' : '00'}`);
  const hours = fc.array(fc.record({ weekday: fc.nat(6), open: time, close: time }), {
    minLength: 1,
    maxLength: 12,
  });
  fc.assert(
    fc.property(hours, fc.nat(7 * 1440), (rows, minute) => {
      const place = { hours: rows, exceptions: [] };
      const clockAfter = (minutes) => shopClock(Date.UTC(2027, 0, 4, 0, minute + minutes), 'UTC');
      const { open, change } = openState(place, clockAfter(0));
      expect(isOpen(place, clockAfter(0))).toBe(open);
      if (!change) return;
      expect(isOpen(place, clockAfter(change.inMinutes - 1))).toBe(open);
      expect(isOpen(place, clockAfter(change.inMinutes))).toBe(!open);
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('opening time is counted across closed hours and days', () => {
  const desk = {
    hours: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, open: '08:00', close: '18:00' })),
    exceptions: [],
  };
  const fourHoursFrom = (now: string) => afterOpenMinutes(desk, shopClock(Date.parse(now), 'UTC'), 240);
  expect(fourHoursFrom('2027-01-05T09:00Z')).toMatchObject({ date: '2027-01-05', time: '13:00' });
  expect(fourHoursFrom('2027-01-08T17:00Z')).toMatchObject({ date: '2027-01-11', time: '11:00' });
  expect(afterOpenMinutes({ hours: [], exceptions: [] }, shopClock(0, 'UTC'), 240)).toBeUndefined();
});
