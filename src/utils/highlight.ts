import { searchForm } from './search';
import { indexWordsOf, nextWord } from './words';

export interface Span {
  readonly text: string;
  readonly marked: boolean;
}

/** Tells whether a folded word is one that the search found. */
export type WordTest = (word: string) => boolean;

const PLAIN_WORD = /^[A-Za-z0-9]+$/;
const LEAD_IN = 40;
const SHORTEST_STEM = 4;
const LONGEST_ENDING = 3;

function* matchesIn(text: string, test: WordTest): Generator<RegExpExecArray, undefined> {
  for (let match = nextWord(text, 0); match; match = nextWord(text, match.index + match[0].length)) {
    const [word] = match;
    // Folding is slow enough to show at each keystroke, and most words need none.
    if (PLAIN_WORD.test(word) ? test(word.toLowerCase()) : indexWordsOf(word).some(test)) yield match;
  }
}

/** Splits a text into spans that join to the same text, with the found words marked. */
export function highlight(text: string, test: WordTest): Span[] {
  const spans: Span[] = [];
  let done = 0;
  for (const { 0: word, index } of matchesIn(text, test)) {
    if (index > done) spans.push({ text: text.slice(done, index), marked: false });
    spans.push({ text: word, marked: true });
    done = index + word.length;
  }
  if (done < text.length) spans.push({ text: text.slice(done), marked: false });
  return spans;
}

/** One line of about `length` characters that starts shortly before the first found word. */
export function excerpt(text: string, test: WordTest, length: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const first = matchesIn(line, test).next().value?.index ?? 0;
  const start = first <= LEAD_IN ? 0 : Math.min(first, line.indexOf(' ', first - LEAD_IN) + 1 || first);
  const rest = line.slice(start);
  const kept = Array.from(rest).slice(0, length).join('');
  // Ends on a whole word, unless that word is very long.
  const shown = kept === rest ? kept : `${kept.replace(/ [^ ]{0,20}$/u, '')}…`;
  return start > 0 ? `…${shown}` : shown;
}

/** Finds the words and their near forms, such as "routers" for "router", where the stemmer is out of reach. */
export function resembling(words: readonly string[]): WordTest {
  const stems = words
    .map(searchForm)
    .map((word) => word.slice(0, Math.max(SHORTEST_STEM, word.length - LONGEST_ENDING)));
  return (folded) => {
    const word = searchForm(folded);
    return stems.some((stem) => (stem.length < SHORTEST_STEM ? word === stem : word.startsWith(stem)));
  };
}
