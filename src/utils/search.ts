import { fold } from './fold';
import { couldMean, surePartsOf } from './typos';
import { queryWordsOf, wordsOf } from './words';

/** Groups of words or phrases that mean the same, from `operator.json`. */
export type Synonyms = readonly (readonly string[])[];

/** One thing that a query asks for: the words typed, and then their synonyms. Any one phrase satisfies it. */
export type Term = readonly (readonly string[])[];

const MAX_QUERY_WORDS = 12;
/** Any shorter and "pot" finds "poet". */
const SHORTEST_RESPELT = 4;
const MAX_RESPELLINGS = 4;

/**
 * Folded text with the umlauts that were typed as two letters read as one, so that "Köln", "Koeln" and
 * "Koln" meet. It is apart from `fold`, whose results are stored as ids and must never change.
 */
export function searchForm(folded: string): string {
  return folded.replace(/([aou])e+/g, '$1');
}

/** A text's words as every search compares them: without case, accents, umlaut spellings or punctuation. */
export function searchWordsOf(text: string): string[] {
  return wordsOf(text).map(searchForm);
}

/** For an index that is not in `searchForm`: a folded word as it may stand there, with an umlaut spelt out or not. */
export function spellingsOf(word: string): string[] {
  if (word.length < SHORTEST_RESPELT) return [word];
  const plain = searchForm(word);
  const speltOut = [...plain.matchAll(/[aou]/g)].map(
    ({ index }) => `${plain.slice(0, index + 1)}e${plain.slice(index + 1)}`,
  );
  return [...new Set([word, plain, ...speltOut.slice(0, MAX_RESPELLINGS)])];
}

/** For a search that compares text as it is written, as a mail server's does: "Köln", "koeln" and "koln". */
export function writtenFormsOf(typed: string): string[] {
  const word = typed.normalize('NFC').toLowerCase();
  const joined = word.replace(/([aou])e/g, '$1\u0308').normalize('NFC');
  const speltOut = word
    .normalize('NFD')
    .replace(/\u0308/g, 'e')
    .normalize('NFC')
    .replace(/ß/g, 'ss');
  return [...new Set([word, joined, speltOut, fold(word)])].filter((form) => form !== '');
}

/** What `Search` looks through. "Hauptstr." is spelt out, since a query may hold any part of "Hauptstraße". */
export function searchText(...parts: readonly (string | null | undefined)[]): string {
  return searchForm(wordsOf(parts.join(' ')).join(' ')).replace(/str(?= |$)/g, 'strasse');
}

/** A query's terms, in folded words. A phrase that has synonyms is one term. */
export function termsOf(query: string, synonyms: Synonyms = []): Term[] {
  const words = queryWordsOf(query).slice(0, MAX_QUERY_WORDS);
  const longestFirst = synonyms
    .map((group) => group.map(queryWordsOf).filter((phrase) => phrase.length > 0))
    .flatMap((group) => group.map((phrase) => ({ phrase, others: group.filter((each) => each !== phrase) })))
    .sort((a, b) => b.phrase.length - a.phrase.length);
  const terms: Term[] = [];
  while (words.length > 0) {
    const known = longestFirst.find(({ phrase }) =>
      phrase.every((word, index) => searchForm(word) === searchForm(words[index] ?? '')),
    );
    terms.push([words.splice(0, known?.phrase.length ?? 1), ...(known?.others ?? [])]);
  }
  return terms;
}

type TextTest = (text: string) => boolean;

/** Within a word, or from a word's start across the gaps: "spiderman" is in "spider man". */
function holding(word: string): TextTest {
  // Joining "Auto Express" makes an "oe" that `searchForm` has shortened.
  const letters = Array.from(word, (letter) => ('aou'.includes(letter) ? `${letter}(?: e+)*` : letter));
  const pattern = new RegExp(`${word}|(?:^| )${letters.join(' ?')}`);
  return (text) => pattern.test(text);
}

function holdingNearly(word: string): TextTest {
  const holds = holding(word);
  // Spares most texts the comparison of each word, which would show at every keystroke in a long list.
  const hint = new RegExp(
    surePartsOf(word)
      .map((part) => part.split('').join(' ?'))
      .join('|'),
  );
  const isMeant = (each: string, at: number, all: string[]): boolean =>
    couldMean(word, each) || couldMean(word, each + (all[at + 1] ?? ''));
  return (text) => holds(text) || (hint.test(text) && text.split(' ').some(isMeant));
}

function testOf(terms: readonly Term[], testTyped: (word: string) => TextTest): TextTest {
  const tests = terms.map((term) =>
    term.map((phrase, index) => phrase.map(searchForm).map(index === 0 ? testTyped : holding)),
  );
  return (text) =>
    tests.length > 0 && tests.every((term) => term.some((phrase) => phrase.every((test) => test(text))));
}

/** Looks for every term of a query, in any order, in texts from `searchText`. No words match nothing. */
export class Search {
  readonly isEmpty: boolean;
  readonly matches: TextTest;
  /** Also forgives slips of the finger. */
  readonly nearlyMatches: TextTest;

  constructor(query: string, synonyms?: Synonyms) {
    const terms = termsOf(query, synonyms);
    this.isEmpty = terms.length === 0;
    this.matches = testOf(terms, holding);
    this.nearlyMatches = testOf(terms, holdingNearly);
  }

  /** Slips are forgiven only when nothing matches as typed, so that "Bonn" does not bring "Born". */
  filter<T>(items: readonly T[], textOf: (item: T) => string): T[] {
    const exact = items.filter((item) => this.matches(textOf(item)));
    return exact.length > 0 ? exact : items.filter((item) => this.nearlyMatches(textOf(item)));
  }
}
