import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Operator } from '../../../../src/shared/contract/operator';
import { Ambiguous, Invalid } from '../problems';
import {
  boolean,
  currency,
  day,
  email,
  identifier,
  instant,
  integer,
  money,
  month,
  number,
  text,
  url,
} from '.';
import type { Cell, CellContext, CellType } from './cell-type';

const operator = { currency: 'EUR', country: 'DE' } as Operator;
const parse = (type: CellType<unknown>, cell: Cell, context: Partial<CellContext> = {}) =>
  type.parse(cell, { operator, timeZone: 'Europe/Berlin', row: {}, ...context });
const seeded = { seed: 7, numRuns: 300 };

describe('money', () => {
  test.each([
    ['16.10', 1610],
    ['16,1', 1610],
    ['1,234.50', 123450],
    ['1.234,50', 123450],
    ['1\u00a0234,5', 123450],
    ["1'234.50", 123450],
    ['1.234.567', 123456700],
    ['−3.10', -310],
    ['(3.10)', -310],
    ['3.10-', -310],
    ['-€3.10', -310],
    ['3,10 €', 310],
    ['EUR 3', 300],
    ['1.2345E+3', 123450],
    ['１２.５', 1250],
    ['0.500', 50],
    [0.1 + 0.2, 30],
  ])('%s is %i cents', (cell, cents) => expect(parse(money(), cell)).toBe(cents));

  test.each(['$5', '0.005', '1,23,4', '12 50', 'NaN', 'about 5', '--5', '.', '1e99', '5 XR'])(
    '%s is rejected',
    (cell) => expect(parse(money(), cell)).toBeInstanceOf(Invalid),
  );

  test('1.234 waits for its column', () => {
    expect(parse(money(), '1.234')).toBeInstanceOf(Ambiguous);
    expect(parse(money(), '1.234', { convention: ',' })).toBe(123400);
    expect(parse(money(), '1.234', { convention: '.' })).toMatchObject({
      reason: expect.stringContaining('not exact'),
    });
  });

  test("follows the row's currency", () => {
    expect(parse(money(), '¥1200', { row: { currency: 'JPY' } })).toBe(1200);
    expect(parse(money(), '12.5', { row: { currency: 'JPY' } })).toBeInstanceOf(Invalid);
    expect(parse(money(), '0.125', { row: { currency: 'KWD' } })).toBe(125);
  });

  test('any amount survives the way that a locale prints it', () =>
    fc.assert(
      fc.property(
        fc.integer({ min: -1e11, max: 1e11 }),
        fc.constantFrom('en', 'de', 'fr', 'de-CH', 'en-IN', 'sv', 'nl'),
        (cents, locale) => {
          const printed = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format(
            cents / 100,
          );
          expect(parse(money(), printed)).toBe(cents);
        },
      ),
      seeded,
    ));
});

describe('dates', () => {
  test.each([
    '2026-11-20',
    '2026/11/20',
    '20261120',
    '20.11.2026',
    '20/11/2026',
    '11/20/2026',
    '20 Nov 2026',
    '20-Nov-2026',
    'November 20, 2026',
    '20. November 2026',
    '2026-11-20T23:30:00-10:00',
  ])('%s is 20 November', (cell) => expect(parse(day, cell)).toBe('2026-11-20'));
  test.each(['2026-02-30', '46346', '13/13/2026', 'soon'])('%s is no day', (cell) =>
    expect(parse(day, cell)).toBeInstanceOf(Invalid),
  );
  test.each(['01/02/2027', '20/11/26'])('%s is ambiguous', (cell) =>
    expect(parse(day, cell)).toBeInstanceOf(Ambiguous),
  );
  test.each(['2026-10', '202610', '10/2026', '10.2026', 'Oct 2026', 'Oktober 2026', '2026-10-01'])(
    '%s is October',
    (cell) => expect(parse(month, cell)).toBe('2026-10'),
  );

  test.each([
    ['2027-07-01 12:00', '2027-07-01T10:00:00.000Z'],
    ['2027-01-15T12:00:00+02:00', '2027-01-15T10:00:00.000Z'],
    ['1/15/2027 12:30 AM UTC', '2027-01-15T00:30:00.000Z'],
    ['2027-01-15', '2027-01-14T23:00:00.000Z'],
  ])('%s is %s', (cell, iso) => expect(parse(instant(), cell)).toBe(iso));
  test.each(['2027-03-28 02:30', '2027-10-31 02:30', '2027-01-15 25:00'])('%s is not one instant', (cell) =>
    expect(parse(instant(), cell)).toBeInstanceOf(Invalid),
  );
});

test('text loses what cannot be printed, and nothing else', () => {
  expect(parse(text(), 'Noe\u0308\u00a0<b>\0\n👨‍💻')).toBe('Noë <b> 👨‍💻');
  expect(parse(text(9, { multiline: true }), 'a\r\nb')).toBe('a\nb');
});

test.each([
  [identifier(), '4.91511E+12'],
  [identifier(), 1.2345678901234568e18],
  [text(), '#REF!'],
  [text(2), 'abc'],
  [url, 'javascript:alert(1)'],
  [email, 'a@b.example, c@d.example'],
  [currency, 'Euros'],
  [integer(), '1.5'],
  [number({ unit: 'MB' }), '5 GB'],
  [boolean, 'maybe'],
])('rejects case %#', (type, cell) => expect(parse(type, cell)).toBeInstanceOf(Invalid));

test('no text makes a parser throw', () =>
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d ,.:/eT+-]{1,24}$/)),
      (cell) => {
        for (const type of [money(), number(), day, month, instant(), text(), currency])
          expect(parse(type, cell)).toBeDefined();
      },
    ),
    seeded,
  ));
