import { inject, Injectable } from '@angular/core';
import type { List } from '../../shared/contract/common';
import type { FaqItem } from '../../shared/contract/faqs';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class FaqsApi {
  private readonly api = inject(ApiClient);

  list = (): Promise<List<FaqItem>> => this.api.get('/faqs', { auth: 'none' });
}
