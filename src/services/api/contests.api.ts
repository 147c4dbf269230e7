import { inject, Injectable } from '@angular/core';
import type { List } from '../../shared/contract/common';
import type { Contest } from '../../shared/contract/contests';
import { ApiClient } from './api-client';

const contestPath = (id: string): string => `/contests/${encodeURIComponent(id)}`;

@Injectable({ providedIn: 'root' })
export class ContestsApi {
  private readonly api = inject(ApiClient);

  list = (): Promise<List<Contest>> => this.api.get('/contests', { auth: 'optional' });
  detail = (id: string): Promise<Contest> => this.api.get(contestPath(id), { auth: 'optional' });
  enter = (id: string): Promise<Contest> => this.api.post(`${contestPath(id)}/entry`);
  recordUrl = (id: string): string => this.api.resolve(`/v1${contestPath(id)}/draw`);
}
