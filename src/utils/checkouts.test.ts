import { expect, test } from 'vitest';
import { payableOf } from './checkouts';

test.each([
  ['nothing is due', [], [], undefined],
  ['one bill', ['1'], [], { id: '1' }],
  ['several bills', ['1', '2'], [], 'all'],
  ['one of them is in a checkout', ['1', '2', '3'], [['1']], { id: '2' }],
  ['all are in checkouts', ['1', '2'], [['2'], ['1']], undefined],
])('what can be paid when %s', (_name, bills, checkouts, expected) => {
  const balance = {
    bills: bills.map((id) => ({ id })),
    checkouts: checkouts.map((billIds) => ({ billIds })),
  };
  expect(payableOf(balance)).toEqual(expected);
});
