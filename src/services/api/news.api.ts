import { inject, Injectable } from '@angular/core';
import type { List } from '../../shared/contract/common';
import type { NewsItem } from '../../shared/contract/news';
import { ApiClient } from './api-client';

const PAGE_SIZE = 30;

@Injectable({ providedIn: 'root' })
export class NewsApi {
  private readonly api = inject(ApiClient);

  list(cursor?: string): Promise<List<NewsItem>> {
    return this.api.get('/news', { auth: 'none', query: { cursor, limit: PAGE_SIZE } });
  }

  item(id: string): Promise<NewsItem> {
    return this.api.get(`/news/${encodeURIComponent(id)}`, { auth: 'none' });
  }
}
