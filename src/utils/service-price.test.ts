import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, daysInMonth } from './dates';
import { estimateNextBill, partMonthCharge } from './service-price';

describe('the part-month charge', () => {
  test.each([
    [999, '2027-01-01', 999],
    [999, '2027-01-17', 483],
    [999, '2027-01-31', 32],
    [2900, '2028-02-29', 100],
    [2800, '2027-02-15', 1400],
    [999, '2027-04-16', 499],
    [0, '2027-01-10', 0],
  ])('%i a month from %s is %i', (price, day, charge) => {
    expect(partMonthCharge(price, day)).toBe(charge);
  });

  test('is within half a cent of the exact share, and never above the monthly price', () => {
    fc.assert(
      fc.property(fc.nat(1e9), fc.nat(3000), (price, offset) => {
        const day = addDays('2026-01-01', offset);
        const exact = (price * (daysInMonth(day) - Number(day.slice(8)) + 1)) / daysInMonth(day);
        expect(Math.abs(partMonthCharge(price, day) - exact)).toBeLessThanOrEqual(0.5);
        expect(partMonthCharge(price, day)).toBeLessThanOrEqual(price);
      }),
      { seed: 5 },
    );
  });
});

describe('the next bill', () => {
  const today = '2027-04-21';
  const arrears = { period: '2027-03', regularMinor: 5000 };
  const advance = { period: '2027-04', regularMinor: 5000 };
  const start = (day, partMinor = partMonthCharge(900, day)) => ({
    action: 'activate' as const,
    monthlyMinor: 900,
    partMinor,
    day,
  });
  const end = (day) => ({ action: 'deactivate' as const, monthlyMinor: 900, partMinor: 0, day });

  test.each([
    ['in arrears adds the part month', arrears, [start(today)], 5300],
    ['in advance adds a whole month too', advance, [start(today)], 6200],
    ['counts every order of this month', arrears, [start('2027-04-01'), start(today)], 6200],
    ['fills up a part month that the last bill had', arrears, [start('2027-03-17')], 5465],
    ['ignores what the last bill had in full', arrears, [start('2027-02-10')], 5000],
    ['still holds a service ended this month', arrears, [end(today)], 5000],
    ['drops a service ended last month', arrears, [end('2027-03-30')], 4100],
    ['in advance drops a service ended this month', advance, [end(today)], 4100],
    ['counts the same days once', arrears, [start(today), end(today), start(today, 0)], 5300],
    ['in advance counts the same days once', advance, [start(today), end(today), start(today, 0)], 6200],
    ['is never negative', { ...advance, regularMinor: 100 }, [end(today)], 0],
  ])('%s', (_name, last, changes, expected) => {
    expect(estimateNextBill(last, changes, today)).toBe(expected);
  });
});
