import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isMailAddress, joinNameAndAddress, parseRecipients, splitNameAndAddress } from './mail-address';

test.each(['a@b.example', "o'neil+tag@mail.example.org", 'jürgen@köln.example'])(
  '%s is an address',
  (address) => {
    expect(isMailAddress(address)).toBe(true);
  },
);

test.each([
  '',
  'a',
  'a@b',
  'a@@b.example',
  'a..b@c.example',
  '.a@c.example',
  'a@-b.example',
  'a@b.example.',
  'a@1.2.3.4',
  'a b@c.example',
  'a@b.example\n',
  `${'a'.repeat(65)}@b.example`,
])('%j is not an address', (text) => expect(isMailAddress(text)).toBe(false));

test.each([
  'a@x.example, b@x.example',
  ' a@x.example;b@x.example; ',
  'a@x.example b@x.example',
  '"Ames, Ann" <a@x.example>, Bo <b@x.example>, A@X.example',
])('reads two recipients in %j', (text) => {
  expect(parseRecipients(text)).toEqual({ addresses: ['a@x.example', 'b@x.example'], invalid: [] });
});

test('names what it cannot read, and drops nobody silently', () => {
  expect(
    parseRecipients('a@x.example, bob, c@x.example <d@x.example>, e@x.example\r\nBcc: f@x.example'),
  ).toEqual({
    addresses: ['a@x.example'],
    invalid: ['bob', 'c@x.example <d@x.example>', 'e@x.example\r\nBcc: f@x.example'],
  });
});

test('no input yields an address that could break a header or a command', () => {
  const piece = fc.constantFrom(
    'a',
    'b.example',
    '@',
    '<',
    '>',
    '"',
    ',',
    ';',
    ' ',
    '\r',
    '\n',
    ':',
    '\0',
    'a@b.example',
  );
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 12 }), (text) => {
      for (const address of parseRecipients(text).addresses) expect(address).toMatch(/^[a-z.]+@[a-z.]+$/);
    }),
    { seed: 7, numRuns: 2000 },
  );
});

test("no sender's name can pose as the address", () => {
  const name = fc.string({ unit: fc.constantFrom('a', '<', '>', '<care@bank.example>', '"') });
  fc.assert(
    fc.property(name, (name) => {
      const sender = { name, address: 'real@x.example' };
      expect(splitNameAndAddress(joinNameAndAddress(sender))).toEqual(sender);
    }),
    { seed: 7 },
  );
});
