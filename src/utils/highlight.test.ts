import fc from 'fast-check';
import { expect, test } from 'vitest';
import { excerpt, highlight, resembling } from './highlight';

test('marks words as they are written', () => {
  const spans = highlight('Störungen im Wi-Fi, im TV und im Tvind', resembling(['storung', 'wifi', 'tv']));
  expect(spans.filter((span) => span.marked).map((span) => span.text)).toEqual(['Störungen', 'Wi-Fi', 'TV']);
});

test('the spans always join to the text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const spans = highlight(text, (word) => word.length % 2 === 1);
      expect(spans.map((span) => span.text).join('')).toBe(text);
    }),
    { seed: 6 },
  );
});

test('an excerpt starts near the match and splits no emoji', () => {
  const text = `${'filler '.repeat(30)}router\n${'📶'.repeat(50)}`;
  const cut = (length) => excerpt(text, resembling(['router']), length);
  expect(cut(45)).toBe(`…${'filler '.repeat(5)}router…`);
  expect(cut(67)).toBe(`…${'filler '.repeat(5)}router ${'📶'.repeat(25)}…`);
});
