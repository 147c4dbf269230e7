import MiniSearch, { type SearchOptions } from 'minisearch';
import type { Language } from '../shared/contract/common';
import type { FaqItem } from '../shared/contract/faqs';
import { plainText } from './rich-text';
import { indexWordsOf, queryWordsOf } from './words';

export interface FaqHit {
  readonly item: FaqItem;
  /** The folded words of the item that matched, which may differ from what was typed. */
  readonly words: readonly string[];
}

const MAX_HITS = 100;
const MAX_QUERY_WORDS = 12;
/** A letter or two begin a word in nearly every answer. */
const TOO_SHORT_FOR_ANSWERS = /^[a-z]{1,2}$/;
const FILLER = new Set(
  `a an and are can do does for how i in is it my not of on the to what when where why with
   das der die ein eine einen ich im ist kann mein meine meinen meinem mit nicht und warum was wie wo zu`.split(
    /\s+/,
  ),
);

const OPTIONS: SearchOptions = {
  boost: { question: 4 },
  prefix: true,
  // Two swapped letters are two edits. A figure is never guessed at.
  fuzzy: (word) => (word.length < 4 || /\d/.test(word) ? 0 : word.length < 6 ? 1 : 2),
  tokenize: (word) => [word],
  processTerm: (word) => word,
};

/** A category that has nothing in the language is shown in the operator's first one. */
export function faqsIn(items: readonly FaqItem[], language: Language, fallback: Language): FaqItem[] {
  const translated = new Set(items.filter((item) => item.language === language).map((item) => item.category));
  return items.filter(
    (item) => !item.language || item.language === (translated.has(item.category) ? language : fallback),
  );
}

export class FaqIndex {
  private readonly index = new MiniSearch<{ id: number; question: string; answer: string }>({
    fields: ['question', 'answer'],
    tokenize: indexWordsOf,
    processTerm: (word, field) => (field === 'answer' && FILLER.has(word) ? null : word),
    searchOptions: OPTIONS,
  });

  private readonly items: FaqItem[] = [];

  add(item: FaqItem): void {
    this.index.add({ id: this.items.length, question: item.question, answer: plainText(item.answer) });
    this.items.push(item);
  }

  /** Best first: the items that hold every word or, if there are none, those that hold any. */
  search(query: string): FaqHit[] {
    const typed = queryWordsOf(query).slice(0, MAX_QUERY_WORDS);
    const telling = typed.filter((word) => !FILLER.has(word));
    const words = telling.length > 0 ? telling : typed;
    if (words.length === 0) return [];
    const queries = words.map((word) =>
      TOO_SHORT_FOR_ANSWERS.test(word) ? { queries: [word], fields: ['question'] } : word,
    );
    const any = this.index.search({ queries });
    const every = any.filter(({ queryTerms }) => queryTerms.length === words.length);
    return (every.length > 0 ? every : any).slice(0, MAX_HITS).flatMap(({ id, terms }) => {
      const item = this.items[id as number];
      return item ? [{ item, words: terms }] : [];
    });
  }
}
