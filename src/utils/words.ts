import { fold } from './fold';

const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const HYPHENATED = /[\p{L}\p{N}]+(?:[-‑][\p{L}\p{N}]+)*/gu;
const HYPHEN = /[-‑]/;

/** The folded words of a text, in order. */
export function wordsOf(text: string): string[] {
  return fold(text).match(WORD) ?? [];
}

/** The words under which a text is found: "Wi-Fi" under "wi", "fi" and "wifi". */
export function indexWordsOf(text: string): string[] {
  return (fold(text).match(HYPHENATED) ?? []).flatMap((word) => {
    const parts = word.split(HYPHEN);
    return parts.length > 1 ? [...parts, parts.join('')] : parts;
  });
}

/** The words that a search looks for: "Wi-Fi" as "wifi", which finds both spellings. */
export function queryWordsOf(query: string): string[] {
  return [...new Set((fold(query).match(HYPHENATED) ?? []).map((word) => word.split(HYPHEN).join('')))];
}
