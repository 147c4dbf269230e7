import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import type { FaqCategory } from '../../../shared/contract/faqs';
import { EmptyState } from '../../../shared/ui/empty-state';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { SearchField } from '../../../shared/ui/search-field';
import { FaqsStore } from '../../../store/help/faqs.store';
import { CATEGORY_ICONS } from '../categories';
import { MoreHelp } from '../more-help';
import { FaqList } from './faq-list';
import { FaqResults } from './faq-results';

@Component({
  selector: 'app-faq-category-page',
  imports: [EmptyState, FaqList, FaqResults, MoreHelp, Page, ResourceView, SearchField, TextPipe],
  template: `
    @let heading = 'help.category.' + category() | t;
    <app-page #page back="/help" [heading]="heading" [sources]="[store.source]">
      <app-search
        pageToolbar
        [label]="'help.search' | t"
        [(value)]="query"
        (valueChange)="page.scrollToTop()"
      />
      @if (query().trim()) {
        <app-faq-results [query]="query()" />
      } @else {
        <app-resource [of]="store.source" [empty]="entries().length === 0">
          <app-empty [icon]="icons[category()]" [heading]="'help.none' | t" [text]="'help.noneHint' | t" />
          <app-faq-list [label]="heading" [entries]="entries()" />
        </app-resource>
      }
      <app-more-help />
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class FaqCategoryPage {
  readonly category = input.required<FaqCategory>();

  protected readonly store = inject(FaqsStore);
  protected readonly icons = CATEGORY_ICONS;
  protected readonly query = signal('');
  protected readonly entries = computed(() =>
    this.store
      .items()
      .filter((item) => item.category === this.category())
      .map((item) => ({ item })),
  );
}
