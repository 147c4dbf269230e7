import { inject, Injectable } from '@angular/core';
import type { List } from '../../../src/shared/contract/common';
import type { StaffContest, Winner } from '../../../src/shared/contract/contests';
import type { NewNews, NewsChange, StaffNews } from '../../../src/shared/contract/news';
import { MAX_PAGE_SIZE } from '../../../src/shared/limits';
import type { ContentKind, ContentRecord, RecordFields } from '../../shared/records';
import type { Versioned } from '../../shared/versioned';
import { AdminApi } from './admin-api';

const pathOf = (kind: ContentKind, key: string): string => `/records/${kind}/${encodeURIComponent(key)}`;
const drawOf = (id: string): string => `/draws/${encodeURIComponent(id)}`;

@Injectable({ providedIn: 'root' })
export class ContentApi {
  private readonly api = inject(AdminApi);

  news = (cursor?: string): Promise<List<StaffNews>> => this.api.get('/news', { cursor });
  newsItem = (id: string): Promise<Versioned<StaffNews>> => this.api.read(`/news/${id}`);
  publishNews = (body: NewNews): Promise<StaffNews> => this.api.send('POST', '/news', { body });

  correctNews = ({ value, version }: Versioned<StaffNews>, body: NewsChange): Promise<StaffNews> =>
    this.api.send('PATCH', `/news/${value.id}`, { body, version });

  withdrawNews = ({ value, version }: Versioned<StaffNews>): Promise<void> =>
    this.api.send('DELETE', `/news/${value.id}`, { version });

  records = <Row>(kind: ContentKind, q?: string, cursor?: string): Promise<List<Row>> =>
    this.api.get(`/records/${kind}`, { q, cursor, limit: MAX_PAGE_SIZE });

  record = (kind: ContentKind, key: string): Promise<Versioned<ContentRecord>> =>
    this.api.read(pathOf(kind, key));

  add = (kind: ContentKind, body: RecordFields): Promise<unknown> =>
    this.api.send('POST', `/records/${kind}`, { body, query: { onlyNew: true } });

  change = (
    kind: ContentKind,
    { value, version }: Versioned<ContentRecord>,
    body: RecordFields,
  ): Promise<unknown> => this.api.send('PATCH', pathOf(kind, value.key), { body, version });

  remove = (kind: ContentKind, { value, version }: Versioned<ContentRecord>): Promise<void> =>
    this.api.send('DELETE', pathOf(kind, value.key), { version });

  contests = (): Promise<List<StaffContest>> => this.api.get('/draws');
  /** Once a contest is drawn, this gives the same winners again. */
  draw = (id: string): Promise<List<Winner>> => this.api.send('POST', drawOf(id));
  drawRecord = async (id: string): Promise<Blob> => (await this.api.fetch(drawOf(id))).blob();
  entries = async (id: string): Promise<Blob> => (await this.api.fetch(`${drawOf(id)}/entries`)).blob();
}
