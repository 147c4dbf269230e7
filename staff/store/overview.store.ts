import { computed, inject, Injectable, signal } from '@angular/core';
import { OverviewApi } from '../services/api/overview.api';
import { PagedQuery, Query } from '../shared/query';
import { SessionStore } from './session.store';

@Injectable()
export class OverviewStore {
  private readonly api = inject(OverviewApi);

  readonly seesContent = inject(SessionStore).may('content');
  readonly days = signal(30);
  readonly overview = new Query(() => this.api.overview(this.days()));
  readonly faqScores = new PagedQuery(() => (this.seesContent ? this.api.faqScores(this.days()) : undefined));
  /** An FAQ has one id in all its languages, and a table needs one for each row. */
  readonly unhelpfulFaqs = computed(() =>
    this.faqScores
      .items()
      .filter(({ notHelped }) => notHelped > 0)
      .map((faq) => ({ ...faq, id: `${faq.id} ${faq.language}` })),
  );
  readonly emptySearches = new PagedQuery(() =>
    this.seesContent ? this.api.emptySearches(this.days()) : undefined,
  );
}
