import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromWallTime, toWallTime } from './wall-time';

test("a time is shown and read in the operator's zone", () => {
  expect(toWallTime('2027-07-01T22:00:00.000Z', 'Europe/Berlin')).toBe('2027-07-02T00:00');
  expect(fromWallTime('2027-01-05T16:00', 'Europe/Berlin')).toBe('2027-01-05T15:00:00.000Z');
  expect(toWallTime(undefined, 'Europe/Berlin')).toBe('');
});

test('a time that is saved as it was shown is shown the same again', () => {
  const instants = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  const zones = fc.constantFrom('Europe/Berlin', 'America/Sao_Paulo', 'Asia/Kathmandu');
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const shown = toWallTime(instant.toISOString(), zone);
      expect(toWallTime(fromWallTime(shown, zone), zone)).toBe(shown);
    }),
    { seed: 1 },
  );
});
