import { inject, Injectable } from '@angular/core';
import type { List } from '../../shared/contract/common';
import type { Channel, Movie, Programme } from '../../shared/contract/tv';
import { MAX_PROGRAMME_LOOKUP } from '../../shared/limits';
import type { Span } from '../../utils/tv-guide';
import { ApiClient, type RequestOptions } from './api-client';

@Injectable({ providedIn: 'root' })
export class TvApi {
  private readonly api = inject(ApiClient);

  channels(): Promise<Channel[]> {
    return this.all('/channels');
  }

  movies(): Promise<Movie[]> {
    return this.all('/movies');
  }

  sports(): Promise<Programme[]> {
    return this.all('/sports');
  }

  /** Every channel, for a day in the operator's time zone. */
  guide(day: string): Promise<Programme[]> {
    return this.all(`/guide/${day}`);
  }

  schedule(channelId: string, { from, to }: Span): Promise<Programme[]> {
    const query = { from: new Date(from).toISOString(), to: new Date(to).toISOString() };
    return this.all(`/channels/${encodeURIComponent(channelId)}/programmes`, query);
  }

  search(q: string): Promise<Programme[]> {
    return this.all('/programmes/search', { q });
  }

  /** Those that were dropped from the schedule are missing from the answer. */
  async programmes(ids: readonly string[]): Promise<Programme[]> {
    const found: Programme[] = [];
    for (let start = 0; start < ids.length; start += MAX_PROGRAMME_LOOKUP) {
      const query = { ids: ids.slice(start, start + MAX_PROGRAMME_LOOKUP).join(',') };
      found.push(...(await this.all<Programme>('/programmes', query)));
    }
    return found;
  }

  private async all<T>(path: string, query?: RequestOptions['query']): Promise<T[]> {
    let items: T[] = [];
    let cursor: string | undefined;
    do {
      const page: List<T> = await this.api.get(path, { auth: 'none', query: { ...query, cursor } });
      items = items.concat(page.items);
      cursor = page.next;
    } while (cursor);
    return items;
  }
}
