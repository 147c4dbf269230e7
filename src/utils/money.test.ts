import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, parseMinor, toDecimal, toMinor } from './money';

test.each([
  [1610, 'EUR', '16.10'],
  [123450, 'EUR', '1234.50'],
  [-5, 'EUR', '-0.05'],
  [0, 'EUR', '0.00'],
  [1500, 'JPY', '1500'],
  [1500, 'KWD', '1.500'],
  [1500, 'ISK', '1500'],
  [499000, 'HUF', '4990.00'],
  [129950, 'RSD', '1299.50'],
])('%i minor units of %s are %s', (minor, currency, decimal) => {
  expect(toDecimal(minor, currency)).toBe(decimal);
  expect(toMinor(decimal, currency)).toBe(minor);
});

test.each(['1.005', '1,50', '', '1e3', ' 1', '.5', '99999999999999999'])(
  '"%s" is not rounded into euros',
  (text) => {
    expect(parseMinor(text, 'EUR')).toBeUndefined();
  },
);

test('every amount survives the trip over the wire', () => {
  fc.assert(
    fc.property(fc.maxSafeInteger(), fc.constantFrom('EUR', 'JPY', 'KWD'), (minor, currency) => {
      expect(toMinor(toDecimal(minor, currency), currency)).toBe(minor);
    }),
    { seed: 1 },
  );
});

test('amounts follow the locale', () => {
  expect(formatMoney('1234.50', 'EUR', 'en')).toBe('€1,234.50');
  expect(formatMoney('1234.50', 'EUR', 'de')).toBe('1.234,50\u00a0€');
});

test('an amount is shown unrounded, also where people usually drop the decimals', () => {
  expect(formatMoney('4990.50', 'HUF', 'en')).toBe('HUF\u00a04,990.50');
  expect(formatMoney('1500', 'JPY', 'en')).toBe('¥1,500');
});
