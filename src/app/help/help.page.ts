import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Icon } from '../../shared/ui/icon';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';
import { ResourceView } from '../../shared/ui/resource-view';
import { SearchField } from '../../shared/ui/search-field';
import { FaqsStore } from '../../store/help/faqs.store';
import { ReportsStore } from '../../store/help/reports.store';
import { SessionStore } from '../../store/shell/session.store';
import { StatusStore } from '../../store/help/status.store';
import { ACCOUNT_CATEGORIES, CATEGORY_ICONS, FAQ_CATEGORIES } from './categories';
import { FaqResults } from './faqs/faq-results';
import { MoreHelp } from './more-help';
import { StatusSummary } from './status/status-summary';

@Component({
  selector: 'app-help-page',
  imports: [FaqResults, Icon, MoreHelp, Page, ResourceView, RouterLink, SearchField, StatusSummary, TextPipe],
  template: `
    <app-page #page [heading]="'shell.tabs.help' | t" [sources]="sources()">
      <app-search
        pageToolbar
        [label]="'help.search' | t"
        [(value)]="query"
        (valueChange)="page.scrollToTop()"
      />
      @if (query().trim()) {
        <app-faq-results [query]="query()" />
      } @else {
        <app-status-summary />
        <h2 class="section-label">{{ 'help.answers' | t }}</h2>
        <app-resource [of]="store.source">
          <div class="rows categories">
            @for (category of categories(); track category.name) {
              <a class="row plain" [routerLink]="['/help/faqs', category.name]">
                <app-icon [svg]="category.icon" />
                <span class="row-main"
                  ><span class="row-title">{{ 'help.category.' + category.name | t }}</span
                  ><span class="row-sub">{{ 'help.questions' | t: { count: category.count } }}</span></span
                >
              </a>
            }
          </div>
        </app-resource>
      }
      <app-more-help />
    </app-page>
  `,
  styles: `
    @container page (min-width: 22rem) {
      .categories {
        display: grid;
        grid-template-columns: 1fr 1fr;
      }
      .row {
        padding-inline-end: 8px;
      }
      .row:nth-child(odd) {
        border-inline-end: 1px solid var(--hairline);
      }
      .row:nth-child(even) {
        border-inline-start: 0;
      }
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class HelpPage {
  private readonly status = inject(StatusStore);
  private readonly reports = inject(ReportsStore).sent;
  private readonly signedIn = inject(SessionStore).signedIn;

  protected readonly store = inject(FaqsStore);
  protected readonly sources = computed(() => [
    this.store.source,
    ...this.status.sources(),
    ...(this.signedIn() ? [this.reports] : []),
  ]);
  protected readonly query = signal('');
  protected readonly categories = computed(() =>
    FAQ_CATEGORIES.map((name) => ({
      name,
      icon: CATEGORY_ICONS[name],
      count: this.store.items().filter((item) => item.category === name).length,
    })).filter(({ name, count }) => count > 0 || !ACCOUNT_CATEGORIES.includes(name)),
  );
}
