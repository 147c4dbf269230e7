import { expect, test } from 'vitest';
import { joinedName, languageNamed, plainPostcode } from './personal-details';

test.each([
  [null, 'Ann', 'Lee', 'Ann Lee'],
  ['Müller', 'Jörg', null, 'Jörg Müller'],
  ['Müller, Jörg', 'Jörg', null, 'Müller, Jörg'],
  ['Example Ltd', 'Ann', 'Lee', 'Example Ltd'],
  [null, null, null, null],
])('the name %s, first name %s and last name %s make %s', (name, firstName, lastName, joined) => {
  expect(joinedName({ name, firstName, lastName })).toBe(joined);
});

test('a language is read from its name or its tag', () => {
  expect(['Deutsch', 'de_AT', 'EN-us', 'fr', 'denmark'].map(languageNamed)).toEqual([
    'de',
    'de',
    'en',
    null,
    null,
  ]);
});

test("a postcode loses a spreadsheet's formatting, and nothing else", () => {
  expect(['10115.0', '10,115', '10.115', '１０１１５'].map(plainPostcode)).toEqual(Array(4).fill('10115'));
  for (const postcode of ['01067', '111 22', 'SW1A 1AA', '00-950'])
    expect(plainPostcode(postcode)).toBe(postcode);
  expect(plainPostcode('10.000')).toBe('10000');
});
