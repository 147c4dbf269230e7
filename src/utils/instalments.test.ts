import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from './dates';
import { latestDateOf, scheduleOf, splitIntoInstalments } from './instalments';

const TODAY = '2027-01-24';
const sum = (parts) => parts.reduce((total, { amount }) => total + amount, 0);
const debts = fc
  .array(
    fc.record({ amount: fc.integer({ min: 1, max: 50_000 }), days: fc.integer({ min: -60, max: 40 }) }),
    {
      minLength: 1,
      maxLength: 5,
    },
  )
  .map((all) => all.map(({ amount, days }, billId) => ({ billId, amount, dueDate: addDays(TODAY, days) })));

test('instalments add up to each bill, differ by a cent at most, and bring nothing forward', () => {
  fc.assert(
    fc.property(debts, fc.integer({ min: 2, max: 12 }), (open, instalments) => {
      const parts = scheduleOf(open, { instalments }, TODAY);
      for (const { billId, amount } of open)
        expect(sum(parts.filter((each) => each.billId === billId))).toBe(amount);
      expect(parts.every(({ dueDate, billedDueDate }) => dueDate >= billedDueDate && dueDate > TODAY)).toBe(
        true,
      );
      const amounts = splitIntoInstalments(open, instalments, TODAY).map(({ amount }) => amount);
      expect(Math.max(...amounts) - Math.min(...amounts)).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});

test('a short month takes its last day', () => {
  const dates = splitIntoInstalments([{ billId: 1, amount: 300, dueDate: TODAY }], 3, TODAY).map(
    ({ dueDate }) => dueDate,
  );
  expect(dates).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test('the policy limits the days, the amount and how often', () => {
  const policy = { days: 30, instalments: 3, timesAYear: 2, upTo: 5000 };
  const latest = (amount, dueDate, history = {}) =>
    latestDateOf([{ billId: 1, amount, dueDate }], policy, { count: 0, isRunning: false, ...history }, TODAY);
  expect(latest(5000, '2027-01-01')).toBe('2027-01-31');
  expect(latest(5001, '2027-01-01')).toBeUndefined();
  expect(latest(5000, '2026-12-25')).toBeUndefined();
  expect(latest(5000, TODAY, { count: 2 })).toBeUndefined();
  expect(latest(5000, TODAY, { isRunning: true })).toBeUndefined();
});
