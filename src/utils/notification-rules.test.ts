import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatInstant, HOUR_MS } from './dates';
import { nextPushTime } from './notification-rules';

const NIGHT = { from: '21:00', until: '08:00' };
const next = (now: string, hours = NIGHT) =>
  new Date(nextPushTime('bills', Date.parse(now), hours, 'Europe/Berlin')).toISOString();

test.each([
  ['2027-01-05T19:59:00.000Z', '2027-01-05T19:59:00.000Z'],
  ['2027-01-05T20:00:00.000Z', '2027-01-06T07:00:00.000Z'],
  ['2027-01-06T06:59:00.000Z', '2027-01-06T07:00:00.000Z'],
  // The night on which the clocks go forward.
  ['2027-03-27T22:00:00.000Z', '2027-03-28T06:00:00.000Z'],
])('a push at %s goes out at %s', (now, expected) => expect(next(now)).toBe(expected));

test('quiet hours may lie within one day, or be off', () => {
  expect(next('2027-01-05T01:00:00Z', { from: '01:00', until: '06:00' })).toBe('2027-01-05T05:00:00.000Z');
  expect(next('2027-01-05T01:00:00Z', { from: '00:00', until: '00:00' })).toBe('2027-01-05T01:00:00.000Z');
});

test('in any zone only security is pushed at night, and nothing waits longer than the night', () => {
  const zones = fc.constantFrom('Europe/Berlin', 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Auckland');
  fc.assert(
    fc.property(fc.integer({ min: 1.79e12, max: 1.86e12 }), zones, (now, zone) => {
      const at = nextPushTime('data', now, NIGHT, zone);
      const time = formatInstant(at, 'de', 'time', zone);
      expect(time >= NIGHT.until && time < NIGHT.from).toBe(true);
      expect(at >= now && at - now <= 12 * HOUR_MS).toBe(true);
      expect(nextPushTime('security', now, NIGHT, zone)).toBe(now);
    }),
    { seed: 18, numRuns: 300 },
  );
});
