import { inject, Injectable } from '@angular/core';
import { ContentApi } from '../services/api/content.api';
import { PagedQuery } from '../shared/query';

@Injectable()
export class NewsStore {
  private readonly api = inject(ContentApi);

  readonly news = new PagedQuery((cursor) => this.api.news(cursor), { everyMs: 30_000 });
  readonly read = this.api.newsItem;
  readonly publish = this.news.after(this.api.publishNews);
  readonly correct = this.news.after(this.api.correctNews);
  readonly withdraw = this.news.after(this.api.withdrawNews);
}
