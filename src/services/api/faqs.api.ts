import { inject, Injectable } from '@angular/core';
import type { FaqList, FaqVote } from '../../shared/contract/faqs';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class FaqsApi {
  private readonly api = inject(ApiClient);

  list = (): Promise<FaqList> => this.api.get('/faqs', { auth: 'none' });
  vote = (id: string, vote: FaqVote): Promise<void> =>
    this.api.post(`/faqs/${encodeURIComponent(id)}/votes`, vote, { auth: 'none' });
}
