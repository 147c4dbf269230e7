import { expect, test } from 'vitest';
import { wordFilter } from './word-filter';

const blockedIn = wordFilter(['Café spam', 'casino*', '(.*)']);

test.each([
  ['Visit my CAFE,  spam!', 'cafe spam'],
  ['Best casinos here', 'casinos'],
  ['cas\u200bino', 'casino'],
  ['A café, and no spam', undefined],
  ['The signal is fickle', undefined],
  ['Shiitake in Scunthorpe', undefined],
])('%s', (text, word) => expect(blockedIn(text)).toBe(word));
