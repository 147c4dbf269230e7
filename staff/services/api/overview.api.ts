import { inject, Injectable } from '@angular/core';
import type { List } from '../../../src/shared/contract/common';
import type { FaqScore } from '../../../src/shared/contract/faqs';
import type { Overview } from '../../../src/shared/contract/overview';
import type { EmptySearchCount } from '../../../src/shared/contract/searches';
import { AdminApi } from './admin-api';

const TOP = 10;

@Injectable({ providedIn: 'root' })
export class OverviewApi {
  private readonly api = inject(AdminApi);

  overview = (days: number): Promise<Overview> => this.api.get('/overview', { days });
  faqScores = (days: number): Promise<List<FaqScore>> => this.api.get('/faq-scores', { days, limit: TOP });

  emptySearches = (days: number): Promise<List<EmptySearchCount>> =>
    this.api.get('/empty-searches', { days, limit: TOP });
}
