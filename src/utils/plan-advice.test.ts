import fc from 'fast-check';
import { expect, test } from 'vitest';
import { advisePlan } from './plan-advice';

const [S, M, L] = [
  { price: 1000, allowanceMb: 5000 },
  { price: 2000, allowanceMb: 20_000 },
  { price: 3500, allowanceMb: undefined },
];
const PACKS = [
  { price: 400, allowanceMb: 1000 },
  { price: 900, allowanceMb: 5000 },
];

test.each([
  ['a cheaper plan for a light user', M, [3000, 4000, 5000], PACKS, { plan: S, saving: 3000 }],
  [
    'a cheaper plan, counting the packs that it needed',
    M,
    [3000, 5500, 9000],
    PACKS,
    { plan: S, saving: 1700 },
  ],
  ['a larger plan where packs cost more', M, [40_000, 40_000], PACKS, { plan: L, saving: 4200 }],
  ['staying', M, [15_000, 18_000], PACKS, { plan: undefined, saving: 0 }],
  ['no plan that would have run out', M, [3000, 5001], [], { plan: undefined, saving: 0 }],
  ['nothing after one period', M, [10], PACKS, undefined],
  ['nothing where an overrun has no price', M, [25_000, 10], [], undefined],
])('advises %s', (_name, present, used, packs, expected) => {
  expect(advisePlan(present, used, [S, M, L], packs)).toEqual(expected);
});

test('after following the advice, the advice is to stay', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(60_000), { minLength: 2, maxLength: 6 }),
      fc.constantFrom(S, M, L),
      (used, present) => {
        const next = advisePlan(present, used, [S, M, L], PACKS)!.plan ?? present;
        expect(advisePlan(next, used, [S, M, L], PACKS)).toEqual({ plan: undefined, saving: 0 });
      },
    ),
    { seed: 21 },
  );
});
