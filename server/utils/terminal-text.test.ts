import fc from 'fast-check';
import { expect, test } from 'vitest';
import { forTerminal } from './terminal-text';

test('what a terminal would obey is spelled out, and lines and letters stay', () => {
  expect(forTerminal('Jürgen\t\u009b2J\u001b[0m\u202egpj\rx\r\nשלום 👨‍👩‍👧\n')).toBe(
    'Jürgen\t\\u009b2J\\u001b[0m\\u202egpj\\u000dx\r\nשלום 👨‍👩‍👧\n',
  );
});

test('JSON means the same afterwards', () => {
  const unit = fc.constantFrom(...'\\"u0\n\r\u007f\u009b\u061c\u200f\u2028\u202e\u2066ä');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const printed = forTerminal(JSON.stringify({ text }, null, 2));
      expect(JSON.parse(printed)).toEqual({ text });
      expect(printed).toMatch(/^[ -~\nä]*$/);
    }),
    { seed: 1 },
  );
});
