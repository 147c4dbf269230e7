import { computed, effect, inject, Injectable, signal } from '@angular/core';
import { FaqsApi } from '../services/api/faqs.api';
import { BRAND } from '../shared/brand';
import type { FaqItem } from '../shared/contract/faqs';
import { Translator } from '../shared/i18n/translator';
import { FAQS } from '../storage/keys/help.keys';
import { FaqIndex, faqsIn, type FaqHit } from '../utils/faq-search';
import { Cache } from './cache';

/** Few enough to index between two frames on a slow phone. */
const INDEXED_AT_ONCE = 40;

function sameItems(these: FaqItem[], those: FaqItem[]): boolean {
  const fields = ['id', 'category', 'question', 'answer'] as const;
  return (
    these.length === those.length &&
    these.every((item, index) => fields.every((field) => item[field] === those[index]?.[field]))
  );
}

@Injectable({ providedIn: 'root' })
export class FaqsStore {
  private readonly language = inject(Translator).language;
  private readonly firstLanguage = inject(BRAND).languages[0];
  private readonly index = signal<FaqIndex | undefined>(undefined);

  readonly source = inject(Cache).resource(FAQS, inject(FaqsApi).list);
  /** In the app's language. A refresh that changes nothing keeps them, and so the index. */
  readonly items = computed(
    () => faqsIn(this.source.value()?.items ?? [], this.language(), this.firstLanguage),
    { equal: sameItems },
  );

  constructor() {
    effect((onCleanup) => {
      const index = new FaqIndex(this.items());
      let timer: ReturnType<typeof setTimeout> | undefined;
      const step = (): void => {
        index.addNext(INDEXED_AT_ONCE);
        this.index.set(index.complete ? index : undefined);
        if (!index.complete) timer = setTimeout(step);
      };
      step();
      onCleanup(() => clearTimeout(timer));
    });
  }

  /** Undefined until the index is ready. */
  search(query: string): FaqHit[] | undefined {
    return this.index()?.search(query);
  }
}
