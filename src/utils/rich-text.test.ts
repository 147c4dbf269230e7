import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseRichText } from './rich-text';

const inlines = (text, links) => parseRichText(text, links).flatMap((block) => block.lines.flat());

test('reads paragraphs, steps and bullets', () => {
  const blocks = parseRichText(
    'Try this:\r\n1. One\n2) Two\n7. Seven\n- Dot\n\nDial *21#\nand wait.',
    'labelled',
  );
  expect(
    blocks.map(({ kind, start, lines }) => [kind, start, lines.flat().map((part) => part.text)]),
  ).toEqual([
    ['paragraph', 1, ['Try this:']],
    ['steps', 1, ['One', 'Two']],
    ['steps', 7, ['Seven']],
    ['bullets', 1, ['Dot']],
    ['paragraph', 1, ['Dial *21#', 'and wait.']],
  ]);
});

test('a link leaves the full stop behind', () => {
  expect(inlines('[Call](tel:+4930) or see https://example.test/a?b=1.', 'labelled')).toEqual([
    { text: 'Call', href: 'tel:+4930' },
    { text: ' or see ' },
    { text: 'https://example.test/a?b=1', href: 'https://example.test/a?b=1' },
    { text: '.' },
  ]);
});

test('any text keeps its characters as a post, and no other scheme becomes a link', () => {
  const pieces = fc.constantFrom(
    '[',
    ']',
    '(',
    ')',
    '[a](',
    'javascript:',
    'data:',
    'https://',
    'tel:',
    '<script>',
    'x',
    '/',
  );
  fc.assert(
    fc.property(fc.string({ unit: pieces, maxLength: 12 }), (text) => {
      const post = inlines(text, 'bare');
      expect(post.map((part) => part.text).join('')).toBe(text);
      for (const { text: shown, href = shown } of post) expect(href).toBe(shown);
      for (const { href = 'tel:' } of inlines(text, 'labelled')) expect(href).toMatch(/^(https:|tel:)/);
    }),
    { seed: 6, numRuns: 500 },
  );
});

test("an address of the app's own web view stays text", () => {
  expect(inlines('See https://localhost/account', 'bare')).toEqual([
    { text: 'See https://localhost/account' },
  ]);
});
