import fc from 'fast-check';
import { expect, test } from 'vitest';
import { IGNORED, kindNamedBy, NO_READING, UNMATCHED, useOf, withUse } from './import-reading';

const FIELDS = ['reference', 'amount', 'date'];

/** As the server does it: a field reads the column that `map` gives it, else the one of its own name. */
function match({ map, ignore }) {
  return FIELDS.map((name) => {
    const mapped = map.find((pair) => pair.startsWith(`${name}=`))?.slice(name.length + 1);
    const isTaken = ignore.includes(name) || map.some((pair) => pair.endsWith(`=${name}`));
    return { name, isRequired: true, column: (mapped ?? (isTaken ? '' : name)) || null };
  });
}

test('a column has the use that it was given last, and no other', () => {
  const choice = fc.tuple(
    fc.constantFrom('amount', 'date', 'Betrag', 'a=b'),
    fc.constantFrom(...FIELDS, IGNORED, UNMATCHED),
  );
  fc.assert(
    fc.property(fc.array(choice, { maxLength: 8 }), (choices) => {
      let reading = NO_READING;
      for (const [column, use] of choices) {
        reading = withUse(reading, match(reading), column, use);
        expect(useOf(column, reading, match(reading))).toBe(use);
        expect(match(reading).filter((field) => field.column === column)).toHaveLength(
          FIELDS.includes(use) ? 1 : 0,
        );
      }
    }),
    { seed: 1 },
  );
});

test('a file name settles the kind only if it names one', () => {
  expect(kindNamedBy('Bills-2026-11.csv', ['bills', 'payments'])).toBe('bills');
  expect(kindNamedBy('bills-and-payments.xlsx', ['bills', 'payments'])).toBeUndefined();
});
