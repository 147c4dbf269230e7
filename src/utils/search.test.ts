import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Search, searchText, searchWordsOf } from './search';
import { couldMean, surePartsOf } from './typos';

const TEXTS = [
  'München, Beispielstraße 2',
  'Köln, Hauptstr. 14',
  'Duesseldorf',
  'Hamburg',
  'Bonn',
  'Born',
  'Spider-Man: Far from Home',
  'Free Wi-Fi',
  'Paying by Lastschrift',
  'Ένα τραγούδι',
  'Auto-Express',
];
const SYNONYMS = [
  ['WLAN', 'Wi-Fi'],
  ['direct debit', 'Lastschrift'],
];

test.each([
  ['Muenchen', [0]],
  ['MUNCHEN', [0]],
  ['strasse munch', [0]],
  ['beispielstr.', [0]],
  ['2 Beispiel Strasse', [0]],
  ['koeln', [1]],
  ['Hauptstraße', [1]],
  ['hauptstra', [1]],
  ['Düsseldorf', [2]],
  ['Hambrug', [3]],
  ['Bonn', [4]],
  ['spiderman', [6]],
  ['spider man', [6]],
  ['spidreman', [6]],
  ['wfii', [7]],
  ['wlan', [7]],
  ['direct debit', [8]],
  ['ΤΡΑΓΟΥΔΙ', [9]],
  ['auto-express', [10]],
  ['Hauptstr 15', []],
  ['direct', []],
  ['(.*)', []],
])('"%s"', (query, found) => {
  expect(new Search(query, SYNONYMS).filter(TEXTS, searchText)).toEqual(found.map((index) => TEXTS[index]));
});

test('a text that has words is found by itself', () => {
  const check = (text) => new Search(text).matches(searchText(text)) === searchWordsOf(text).length > 0;
  fc.assert(fc.property(fc.string({ unit: 'grapheme' }), check), { seed: 1 });
  fc.assert(fc.property(fc.string({ unit: fc.constantFrom(...'aeöun-. ') }), check), { seed: 1 });
});

test.each([
  ['wfii', 'wifi', true],
  ['pasword', 'password', true],
  ['telefonnumer', 'telephonnummer', false],
  ['rechnnugen', 'rechnungen', true],
  ['direct', 'dect', false],
  ['sim', 'sms', false],
  ['10115', '10117', false],
])('"%s" for "%s" is %s', (typed, word, expected) => expect(couldMean(typed, word)).toBe(expected));

test('a word that could be meant holds one of the sure parts', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'b'), minLength: 3, maxLength: 10 });
  const check = (typed, meant) =>
    !couldMean(typed, meant) || surePartsOf(typed).some((part) => meant.includes(part));
  fc.assert(fc.property(word, word, check), { seed: 1, numRuns: 5000 });
});
