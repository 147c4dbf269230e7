import { expect, test } from 'vitest';
import { matchesLine } from './line-search';

test.each([
  ['', true],
  ['0171 / 392', true],
  ['+49 171', true],
  ['GROSS', true],
  ['0172', false],
  ['klein', false],
])('"%s" finds the line: %s', (query, found) => {
  expect(matchesLine(query)('+491713920001', 'Mobil Groß')).toBe(found);
});
