import { computed, effect, inject, Injectable, signal } from '@angular/core';
import { FaqsApi } from '../../services/api/faqs.api';
import { BRAND } from '../../shared/brand';
import type { FaqItem, FaqList } from '../../shared/contract/faqs';
import { Translator } from '../../shared/i18n/translator';
import { inSlices } from '../../shared/in-slices';
import { FAQ_VOTES, FAQS } from '../../storage/keys/help.keys';
import { FaqIndex, faqsIn, type FaqHit } from '../../utils/faq-search';
import { Cache } from '../cache/cache';
import { Persistence } from '../cache/persistence';

@Injectable({ providedIn: 'root' })
export class FaqsStore {
  private readonly language = inject(Translator).language;
  private readonly api = inject(FaqsApi);
  private readonly brand = inject(BRAND);
  private readonly votes = inject(Persistence).value(FAQ_VOTES, []);
  private readonly index = signal<FaqIndex | undefined>(undefined);

  readonly source = inject(Cache).resource(FAQS, (): Promise<Partial<FaqList>> => this.api.list());
  /** In the app's language. */
  readonly items = computed(() => {
    const { items = [], accountItems = [] } = this.source.value() ?? {};
    return faqsIn([...items, ...accountItems], this.language(), this.brand.languages[0]);
  });

  constructor() {
    effect((onCleanup) => {
      const [index, outdated] = [new FaqIndex(this.brand.search.synonyms), new AbortController()];
      onCleanup(() => outdated.abort());
      this.index.set(undefined);
      void inSlices(this.items(), (item) => index.add(item), outdated.signal).then((whole) => {
        if (!whole) return;
        this.index.set(index);
        // The first search compiles the code for the rest, so it is not left to a keystroke.
        index.search('e');
      });
    });
  }

  /** Undefined while the customer has not said. */
  helped({ id }: FaqItem): boolean | undefined {
    return this.votes.value().find(([votedId]) => votedId === id)?.[1];
  }

  async vote({ id, language }: FaqItem, helped: boolean): Promise<void> {
    await this.votes.update((votes) => [...votes, [id, helped]]);
    // FAQs are read most when the line is down, and a lost count is no reason to trouble the reader.
    await this.api.vote(id, { language, helped }).catch(() => undefined);
  }

  /** For a sentence, of which any telling word may point to an answer. */
  suggest(title: string): FaqHit[] {
    return this.index()?.search(title, 0) ?? [];
  }

  /** Undefined until the index is ready. */
  search(query: string): FaqHit[] | undefined {
    return this.index()?.search(query);
  }
}
