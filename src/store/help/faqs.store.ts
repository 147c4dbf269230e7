import { computed, effect, inject, Injectable, signal } from '@angular/core';
import { FaqsApi } from '../../services/api/faqs.api';
import { BRAND } from '../../shared/brand';
import { Translator } from '../../shared/i18n/translator';
import { inSlices } from '../../shared/in-slices';
import { FAQS } from '../../storage/keys/help.keys';
import { FaqIndex, faqsIn, type FaqHit } from '../../utils/faq-search';
import { Cache } from '../cache/cache';

@Injectable({ providedIn: 'root' })
export class FaqsStore {
  private readonly language = inject(Translator).language;
  private readonly firstLanguage = inject(BRAND).languages[0];
  private readonly index = signal<FaqIndex | undefined>(undefined);

  readonly source = inject(Cache).resource(FAQS, inject(FaqsApi).list);
  /** In the app's language. */
  readonly items = computed(() =>
    faqsIn(this.source.value()?.items ?? [], this.language(), this.firstLanguage),
  );

  constructor() {
    effect((onCleanup) => {
      const [index, outdated] = [new FaqIndex(), new AbortController()];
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

  /** Undefined until the index is ready. */
  search(query: string): FaqHit[] | undefined {
    return this.index()?.search(query);
  }
}
