import fc from 'fast-check';
import { expect, test } from 'vitest';
import { exceededJsonLimit } from './json-shape';

const depthOf = (value) =>
  typeof value === 'object' && value ? 1 + Math.max(0, ...Object.values(value).map(depthOf)) : 0;

test('the depth is that of the parsed value, whatever its strings hold', () => {
  const tricky = fc.string({ unit: fc.constantFrom(...'[]{},"\\a') });
  fc.assert(
    fc.property(tricky, fc.jsonValue(), (text, value) => {
      const document = [text, value, { [text]: text }];
      const over = (depth) => exceededJsonLimit(JSON.stringify(document), { depth, values: Infinity });
      expect([over(depthOf(document)), over(depthOf(document) - 1)]).toEqual([undefined, 'depth']);
    }),
    { seed: 1 },
  );
});

test('values are counted, and commas in a string are not', () => {
  const text = JSON.stringify({ list: [1, 2, 3], text: ',,,,,,' });
  expect(exceededJsonLimit(text, { depth: 2, values: 6 })).toBeUndefined();
  expect(exceededJsonLimit(text, { depth: 2, values: 5 })).toBe('values');
});
