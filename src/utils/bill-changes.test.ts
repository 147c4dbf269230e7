import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareBills } from './bill-changes';
import { chargeKind, sumOf, type Charge } from './charges';

const line = (description: string, amount: number, category?: string, connection?: string): Charge => ({
  description,
  amount,
  category,
  connection,
});
const causes = (before: Charge[], after: Charge[]) =>
  compareBills(before, after).map(({ cause, amount }) => [cause, amount]);

const anyBill = fc.array(
  fc.record({
    description: fc.oneof(
      fc.constantFrom('Plan', 'plan', 'Calls, 3 min', 'Calls, 9 min', 'Plan March'),
      fc.string(),
    ),
    amount: fc.oneof(fc.constantFrom(0, 500, -500), fc.integer({ min: -1e9, max: 1e9 })),
    connection: fc.constantFrom(undefined, 'A', 'B'),
    category: fc.constantFrom(undefined, 'usage', 'discount', 'one-off', 'tax', 'other'),
  }),
  { maxLength: 25 },
);

test('for any two bills, the changes sum to the difference', () => {
  const property = fc.property(anyBill, anyBill, (before, after) => {
    const changes = compareBills(before, after);
    expect(sumOf(changes)).toBe(sumOf(after) - sumOf(before));
    expect(
      changes.filter((change) => change.amount === 0 || change.after - change.before !== change.amount),
    ).toEqual([]);
  });
  fc.assert(property, { seed: 5, numRuns: 500 });
});

test('the order of lines is no change', () => {
  fc.assert(
    fc.property(anyBill, (bill) => compareBills(bill, [...bill].reverse()).length === 0),
    { seed: 5 },
  );
});

test('names each cause, largest first', () => {
  const before = [
    line('Plan', 2000),
    line('Welcome', -1000),
    line('Insurance', 499),
    line('Calls, 3 min', 66, 'usage'),
  ];
  const after = [
    line('Plan', 2200),
    line('Sports', 999),
    line('Calls, 19 min', 418, 'usage'),
    line('Loyalty', -100),
  ];
  expect(causes(before, after)).toEqual([
    ['ended-discount', 1000],
    ['new-charge', 999],
    ['ended-charge', -499],
    ['usage', 352],
    ['price-change', 200],
    ['new-discount', -100],
  ]);
});

test('a second line like the first is a new charge, not a higher price', () => {
  expect(causes([line('SIM', 399)], [line('SIM', 399), line('SIM', 399)])).toEqual([['new-charge', 399]]);
});

test('the same plan on two connections is compared on each', () => {
  const bill = (a: number, b: number) => [line('Plan', a, undefined, 'A'), line('Plan', b, undefined, 'B')];
  expect(
    compareBills(bill(1000, 2000), bill(2000, 1000)).map(({ connection, amount }) => [connection, amount]),
  ).toEqual([
    ['A', 1000],
    ['B', -1000],
  ]);
});

test.each([
  ['Fibre 300, February 2026', 'Fibre 300, March 2026'],
  ['Grundpreis 01.02.2026 - 28.02.2026', 'Grundpreis 01.03.2026 - 31.03.2026'],
  ['Plan 2026-02', 'PLAN 2026-03'],
  ['Handset 3 of 24', 'Handset 4 of 24'],
  ['Handset (23/24)', 'Handset (24/24)'],
])('"%s" continues as "%s"', (before, after) => {
  expect(causes([line(before, 999)], [line(after, 999)])).toEqual([]);
});

test.each([
  ['Fibre 300', 'Fibre 1000'],
  ['VDSL 50/10', 'VDSL 100/40'],
  ['Data 1.5 GB', 'Data 15 GB'],
  ['TV', 'TV+'],
])('"%s" to "%s" is another plan, not a price change', (before, after) => {
  expect(causes([line(before, 3999)], [line(after, 5999)])).toEqual([
    ['new-charge', 5999],
    ['ended-charge', -3999],
  ]);
});

test.each([
  ['Roaming', 100, 'usage'],
  ['Roaming discount', -100, 'discount'],
  ['Non-recurring', 100, 'one-off'],
  ['Gutschrift', -100, 'one-off'],
  ['Umsatzsteuer', 100, 'tax'],
  ['Anything else', 100, 'recurring'],
  [undefined, -100, 'discount'],
])('the category %s with %i is %s', (category, amount, kind) => {
  expect(chargeKind({ category, amount })).toBe(kind);
});
