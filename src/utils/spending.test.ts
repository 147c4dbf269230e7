import { expect, test } from 'vitest';
import type { Bill } from '../shared/contract/bills';
import { spendingOf } from './spending';

const bill = (period: string, amount: string, rest: Partial<Bill> = {}) =>
  ({ id: `${period} ${amount}`, period, amount, currency: 'EUR', ...rest }) as Bill;

test('spending covers twelve months, adds bills of one month and leaves gaps out of the average', () => {
  const spending = spendingOf([
    bill('2026-03', '10.00'),
    bill('2026-03', '5.00'),
    bill('2025-04', '-3.00'),
    bill('2025-03', '99.00'),
  ]);
  expect(spending).toMatchObject({ total: '12.00', average: '6.00' });
  expect(spending?.months.map(({ amount }) => amount)).toEqual([
    '-3.00',
    ...Array(10).fill(undefined),
    '15.00',
  ]);
});

test('a month holds neither a carried balance nor a void bill, and leads to its largest bill', () => {
  const months = spendingOf([
    bill('2026-04', '99.00', { void: true }),
    bill('2026-03', '-5.00'),
    bill('2026-03', '80.00', { carried: '40.00' }),
    bill('2026-02', '-30.00'),
  ])?.months;
  expect(months?.slice(-2)).toEqual([
    { period: '2026-02', amount: '-30.00', billId: '2026-02 -30.00', isCredit: true },
    { period: '2026-03', amount: '35.00', billId: '2026-03 80.00', isCredit: false },
  ]);
});
