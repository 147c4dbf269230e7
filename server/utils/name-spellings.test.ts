import fc from 'fast-check';
import { expect, test } from 'vitest';
import { couldMean } from '../../src/utils/typos';
import { spellingsOf } from './name-spellings';

test.each([
  ['meier', 'mayer'],
  ['shmit', 'schmidt'],
  ['filip', 'philip'],
  ['hofman', 'hoffmann'],
  ['brnadt', 'brandt'],
])('%s may be %s', (typed, meant) => expect(spellingsOf(typed)).toContain(meant));

test('every slip that the other searches forgive in a short word is forgiven here too', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'b', 'r'), minLength: 4, maxLength: 5 });
  fc.assert(
    fc.property(word, word, (typed, meant) => !couldMean(typed, meant) || spellingsOf(typed).includes(meant)),
    { seed: 19, numRuns: 500 },
  );
});

test('figures and initials are not guessed at, and the longest word stays cheap', () => {
  expect([spellingsOf('k1234'), spellingsOf('jo')]).toEqual([['k1234'], ['jo']]);
  expect(spellingsOf('stiftstiftstiftstiftstif').length).toBeLessThan(5000);
});
