import { expect, test } from 'vitest';
import { readTypedAmount } from './typed-amount';

test.each([
  ['5', 'EUR', 500],
  [' 12,5 ', 'EUR', 1250],
  ['0.05', 'EUR', 5],
  ['1500', 'JPY', 1500],
  ...['1,000', '1.000', '0', '-5', '', '5 €', '1e3'].map((typed) => [typed, 'EUR', undefined]),
  ['1.500', 'JPY', undefined],
])('"%s" in %s is %s', (typed, currency, minor) => expect(readTypedAmount(typed, currency)).toBe(minor));
