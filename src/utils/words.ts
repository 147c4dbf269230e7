import { fold } from './fold';

const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const HYPHENATED = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:[-‑][\p{L}\p{N}][\p{L}\p{M}\p{N}]*)*/gu;
const HYPHEN = /[-‑]/;

const unhyphenated = (word: string): string => word.split(HYPHEN).join('');

/** The folded words of a text, in order. */
export function wordsOf(text: string): string[] {
  return fold(text).match(WORD) ?? [];
}

/** The next word as it is written, hyphens and all. `matchAll` would compile its own copy of the pattern. */
export function nextWord(text: string, from: number): RegExpExecArray | null {
  HYPHENATED.lastIndex = from;
  return HYPHENATED.exec(text);
}

/** The words under which a text is found: "Wi-Fi" under "wi", "fi" and "wifi". */
export function indexWordsOf(text: string): string[] {
  const words: string[] = [];
  for (const word of fold(text).match(HYPHENATED) ?? []) {
    if (HYPHEN.test(word)) words.push(...word.split(HYPHEN), unhyphenated(word));
    else words.push(word);
  }
  return words;
}

/** The words that a search looks for: "Wi-Fi" as "wifi", which finds both spellings. */
export function queryWordsOf(query: string): string[] {
  return [...new Set((fold(query).match(HYPHENATED) ?? []).map(unhyphenated))];
}
