import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../dates';
import { balancesOf } from '../ledger/balance';
import type { LedgerBill } from '../ledger/ledger';
import { planCollections, type KnownCollection } from './collections';

const TODAY = '2027-01-10';
const day = fc.integer({ min: -20, max: 40 }).map((days) => addDays(TODAY, days));
const amount = fc.integer({ min: 1, max: 9000 });
const known = fc.record({
  collectOn: day,
  amount,
  state: fc.constantFrom('held', 'announced', 'on-its-way', 'collected', 'failed', 'skipped', 'cancelled'),
  isRetry: fc.boolean(),
  failure: fc.constantFrom('no-funds', 'refused'),
});

test('a debit is within its notice, the debt and the limit, and a notice is never short', () => {
  let debits = 0;
  fc.assert(
    fc.property(
      day,
      amount,
      amount,
      amount,
      fc.array(known, { maxLength: 2 }),
      (dueDate, total, paid, limit, past) => {
        const bill = {
          ...{ id: 1, number: 'R-1', period: '2027-01', currency: 'EUR', state: 'issued', dueDate, total },
          ...{ paidElsewhere: Math.floor(paid / 4), prepaid: 0, importedAt: 0, entries: [] },
        } as unknown as LedgerBill;
        const [standing] = balancesOf({ bills: [bill], loose: [] }, TODAY)[0].bills;
        const about = { billId: 1, agreementId: null, dueDate, approvedAt: null, holdReason: null };
        const all = past.map((each) => ({ ...about, ...each })) as KnownCollection[];
        for (const step of planCollections(
          standing,
          all,
          { earlier: [] },
          { today: TODAY, noticeDays: 14, limit },
        )) {
          if (step.action === 'add') expect(step.planned.collectOn >= addDays(TODAY, 14)).toBe(true);
          if (step.action !== 'collect') continue;
          debits++;
          expect(step.amount).toBeLessThanOrEqual(Math.min(step.collection.amount, standing.owed, limit));
          expect([step.collection.state, step.collection.collectOn <= TODAY]).toEqual(['announced', true]);
          expect(all.filter(({ state }) => state === 'on-its-way' || state === 'skipped')).toEqual([]);
        }
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
  expect(debits).toBeGreaterThan(20);
});
