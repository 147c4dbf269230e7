import { expect, test } from 'vitest';
import type { Bill } from '../shared/contract/bills';
import { amountDue } from './amount-due';

function bill(period: string, amount: string, rest: Partial<Bill> = {}): Bill {
  const base = {
    id: period,
    number: period,
    currency: 'EUR',
    dueDate: `${period}-28`,
    status: 'unpaid',
  } as const;
  return { ...base, period, amount, owed: amount, ...rest };
}

test('the amount due sums what is owed exactly, and never across currencies', () => {
  const due = amountDue([
    bill('2026-04', '500', { currency: 'JPY' }),
    bill('2026-03', '9.00', { owed: '0.10' }),
    bill('2026-02', '0.20', { status: 'processing' }),
    bill('2026-01', '7.00', { status: 'paid', owed: '0.00' }),
  ]);
  expect(due?.totals).toEqual([
    { amount: '0.30', currency: 'EUR' },
    { amount: '500', currency: 'JPY' },
  ]);
  expect([due?.first.period, due?.count]).toEqual(['2026-03', 3]);
});

test('nothing is due when every bill is paid', () => {
  expect(amountDue([bill('2026-01', '7.00', { status: 'paid' })])).toBeUndefined();
});
