import fc from 'fast-check';
import { expect, test } from 'vitest';
import { summariseUsage } from './data-usage';

const ZONE = 'Europe/Berlin';
// Ten days into a period of thirty.
const measuredAt = '2027-04-11T00:00:00+02:00';
const summary = (figures, now = measuredAt) =>
  summariseUsage({ resetDate: '2027-05-01', measuredAt, ...figures }, Date.parse(now), ZONE);

test('negative usage shows 0', () => {
  expect(summary({ usedMb: -40, allowanceMb: 1000 })).toMatchObject({ usedMb: 0, share: 0, leftMb: 1000 });
});

test('130% fills the bar to 100% and names the overage', () => {
  const over = summary({ usedMb: 1300, allowanceMb: 1000 });
  expect(over).toMatchObject({ usedMb: 1300, share: 1, leftMb: 0, overMb: 300 });
  expect(over.forecast).toBeUndefined();
});

test('a zero allowance does not divide by zero, and is not unlimited', () => {
  expect(summary({ usedMb: 0, allowanceMb: 0 })).toMatchObject({ allowanceMb: 0, share: 0, overMb: 0 });
  expect(summary({ usedMb: 5, allowanceMb: 0 })).toMatchObject({ share: 1, overMb: 5 });
});

test('an unlimited plan has no share, overage or forecast', () => {
  expect(summary({ usedMb: 90_000 })).toEqual({
    usedMb: 90_000,
    overMb: 0,
    daysToReset: 20,
    outdated: false,
  });
});

test('the pace runs from the start of the period to the time of measurement', () => {
  const half = { usedMb: 500, allowanceMb: 1000 };
  expect(summary(half).forecast).toEqual({ lasts: false, runsOutOn: '2027-04-21' });
  expect(summary(half, '2027-04-15T12:00:00Z').forecast).toEqual({ lasts: false, runsOutOn: '2027-04-21' });
  expect(summary(half, '2027-04-25T12:00:00Z').forecast).toEqual({ lasts: false, runsOutOn: '2027-04-25' });
  expect(summary({ usedMb: 300, allowanceMb: 1000 }).forecast).toEqual({ lasts: true });
  expect(summary({ usedMb: 0, allowanceMb: 1000 }).forecast).toEqual({ lasts: true });
});

test('the first two days of a period give no forecast, also when it began in a shorter month', () => {
  const figures = { usedMb: 500, allowanceMb: 1000, resetDate: '2027-03-31' };
  const at = (time) => summary({ ...figures, measuredAt: time }, time).forecast;
  expect(at('2027-03-01T23:00:00+01:00')).toBeUndefined();
  expect(at('2027-03-02T00:00:00+01:00')).toEqual({ lasts: false, runsOutOn: '2027-03-04' });
});

test("figures are outdated from the operator's midnight on the reset day", () => {
  const figures = { usedMb: 500, allowanceMb: 1000 };
  expect(summary(figures, '2027-04-30T21:59:00Z').outdated).toBe(false);
  expect(summary(figures, '2027-04-30T22:00:00Z')).toMatchObject({ outdated: true, daysToReset: 0 });
});

test('any figures give a share from 0 to 1, and parts that are never negative', () => {
  const megabytes = fc.double({ min: -1e9, max: 1e9, noNaN: true });
  fc.assert(
    fc.property(megabytes, megabytes, (usedMb, allowanceMb) => {
      const { share, leftMb, overMb } = summary({ usedMb, allowanceMb });
      expect(share).toBeLessThanOrEqual(1);
      expect(Math.min(share!, leftMb!, overMb)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 5 },
  );
});
