import { expect, test } from 'vitest';
import { earlyWarningOf } from './usage-alerts';

test.each([
  ['half in ten days runs out on the 21st', 500, '04-11', '2027-04-21'],
  ['half in fifteen days lasts', 500, '04-16', undefined],
  ['running out two days early is let pass', 500, '04-15', undefined],
  ['a third in three days says too little', 333, '04-04', undefined],
  ['at four fifths the usual warning takes over', 800, '04-11', undefined],
])('%s', (_name, usedMb, day, expected) => {
  const measuredAt = `2027-${day}T00:00:00Z`;
  const usage = { usedMb, allowanceMb: 1000, resetDate: '2027-05-01', measuredAt };
  expect(earlyWarningOf(usage, Date.parse(measuredAt), 'UTC')).toBe(expected);
});
