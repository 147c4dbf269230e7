import MiniSearch, { type Query } from 'minisearch';
import type { Language } from '../shared/contract/common';
import type { FaqItem } from '../shared/contract/faqs';
import { groupBy } from './group-by';
import { plainText } from './rich-text';
import { searchForm, termsOf, type Synonyms, type Term } from './search';
import { couldMean } from './typos';
import { indexWordsOf } from './words';

export interface FaqHit {
  readonly item: FaqItem;
  /** The words of the item that matched, in `searchForm`, which may differ from what was typed. */
  readonly words: readonly string[];
}

const MAX_HITS = 100;
/** A letter or two begin a word in nearly every answer. */
const TOO_SHORT_FOR_ANSWERS = /^[a-z]{1,2}$/;
const FILLER = new Set(
  `a an and are can do does for how i in is it my not of on the to what when where why with
   das der die ein eine einen ich im ist kann mein meine meinen meinem mit nicht und warum was wie wo zu`.split(
    /\s+/,
  ),
);

/** A category that has nothing in the language is shown in the operator's first one. */
export function faqsIn(items: readonly FaqItem[], language: Language, fallback: Language): FaqItem[] {
  const translated = new Set(items.filter((item) => item.language === language).map((item) => item.category));
  return items.filter(
    (item) => !item.language || item.language === (translated.has(item.category) ? language : fallback),
  );
}

export class FaqIndex {
  private readonly vocabulary = new Set<string>();
  private readonly items: FaqItem[] = [];
  private readonly index = new MiniSearch<{ id: number; question: string; answer: string }>({
    fields: ['question', 'answer'],
    tokenize: indexWordsOf,
    processTerm: (folded, field) => {
      if (field === 'answer' && FILLER.has(folded)) return null;
      const word = searchForm(folded);
      this.vocabulary.add(word);
      return word;
    },
    searchOptions: {
      boost: { question: 4 },
      prefix: true,
      tokenize: (word) => [word],
      processTerm: searchForm,
    },
  });

  constructor(private readonly synonyms?: Synonyms) {}

  add(item: FaqItem): void {
    this.index.add({ id: this.items.length, question: item.question, answer: plainText(item.answer) });
    this.items.push(item);
  }

  /** Best first: the items that hold every term or, if there are none, those that hold at least this share. */
  search(query: string, share = 0.5): FaqHit[] {
    const typed = termsOf(query, this.synonyms);
    const telling = typed.filter((term) => term.flat().some((word) => !FILLER.has(word)));
    const terms = telling.length > 0 ? telling : typed;
    const results = terms.flatMap((term) => this.index.search(this.queryFor(term)));
    const hits = [...groupBy(results, ({ id }) => id as number)].map(([id, matches]) => ({
      item: this.items[id] as FaqItem,
      words: matches.flatMap((match) => match.terms),
      held: matches.length,
      score: matches.reduce((sum, { score }) => sum + score, 0),
    }));
    const needed = hits.some(({ held }) => held === terms.length) ? terms.length : terms.length * share;
    return hits
      .filter(({ held }) => held >= needed)
      .sort((a, b) => b.held - a.held || b.score - a.score)
      .slice(0, MAX_HITS);
  }

  private queryFor(term: Term): Query {
    const phrases = term.map((phrase): Query => ({
      combineWith: 'AND',
      queries: phrase.map((word) => this.readingsOf(word)),
    }));
    return { combineWith: 'OR', queries: phrases };
  }

  /** A word is taken for a slip only when no word of the FAQs begins with it. */
  private readingsOf(folded: string): Query {
    if (TOO_SHORT_FOR_ANSWERS.test(folded)) return { queries: [folded], fields: ['question'] };
    const [word, known] = [searchForm(folded), [...this.vocabulary]];
    if (known.some((each) => each.startsWith(word))) return word;
    return { combineWith: 'OR', prefix: false, queries: known.filter((each) => couldMean(word, each)) };
  }
}
