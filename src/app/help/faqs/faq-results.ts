import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import searchX from 'lucide-static/icons/search-x.svg';
import { EmptyState } from '../../../shared/ui/empty-state';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { EmptySearches } from '../../../store/help/empty-searches';
import { FaqsStore } from '../../../store/help/faqs.store';
import { FaqList } from './faq-list';

@Component({
  selector: 'app-faq-results',
  imports: [EmptyState, FaqList, ResourceView, TextPipe],
  template: `
    <app-resource [of]="store.source" [empty]="hits()?.length === 0">
      <app-empty
        role="status"
        [icon]="icons.searchX"
        [heading]="'help.noResults' | t"
        [text]="'help.noResultsHint' | t"
      />
      <h2 class="section-label" aria-live="polite">
        {{ hits() ? ('help.results' | t: { count: hits()?.length }) : ('shell.loading' | t) }}
      </h2>
      <app-faq-list [label]="'help.answers' | t" [entries]="hits() ?? []" />
    </app-resource>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class FaqResults {
  readonly query = input.required<string>();

  protected readonly store = inject(FaqsStore);
  protected readonly icons = { searchX };
  protected readonly hits = computed(() => this.store.search(this.query()));

  constructor() {
    inject(EmptySearches).watch(
      'faqs',
      () => this.store.items().length > 0 && this.hits()?.length === 0 && this.query(),
    );
  }
}
