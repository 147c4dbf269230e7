const SHORTEST_WITH_ONE = 4;
/** Any shorter and two slips reach other words: "direct" is two letters from "dect". */
const SHORTEST_WITH_TWO = 9;

/** A figure is never guessed at. */
function allowedSlips(typed: string): number {
  if (typed.length < SHORTEST_WITH_ONE || /\d/.test(typed)) return 0;
  return typed.length < SHORTEST_WITH_TWO ? 1 : 2;
}

function isWithin(a: string, b: string, slips: number): boolean {
  if (Math.abs(a.length - b.length) > slips) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  if (at === a.length || at === b.length) return true;
  if (slips === 0) return false;
  const past = (inA: number, inB: number): boolean =>
    isWithin(a.slice(at + inA), b.slice(at + inB), slips - 1);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  return past(1, 1) || past(1, 0) || past(0, 1) || (swapped && past(2, 2));
}

/**
 * Whether `typed` is `word`, give or take a slip: a wrong, missing or extra letter, or two swapped.
 * One is forgiven from four letters on, and two from nine. Both words are already folded.
 */
export function couldMean(typed: string, word: string): boolean {
  return isWithin(typed, word, allowedSlips(typed));
}

/**
 * Parts of `typed`, of which every word that it could mean holds at least one. There is one more part
 * than slips, and a letter is left out between parts, so that not even a swap can spoil two.
 */
export function surePartsOf(typed: string): string[] {
  const count = allowedSlips(typed) + 1;
  const cut = (index: number): number => Math.round((index * (typed.length + 1)) / count);
  return Array.from({ length: count }, (_, index) => typed.slice(cut(index), cut(index + 1) - 1));
}
