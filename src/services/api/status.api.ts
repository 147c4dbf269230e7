import { inject, Injectable } from '@angular/core';
import type { List } from '../../shared/contract/common';
import type { MyStatus, Notice } from '../../shared/contract/status';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class StatusApi {
  private readonly api = inject(ApiClient);

  notices(): Promise<List<Notice>> {
    return this.api.get('/status', { auth: 'none' });
  }

  mine(): Promise<MyStatus> {
    return this.api.get('/status/mine');
  }

  follow(id: string, isWanted: boolean): Promise<void> {
    const path = `/status/${id}/following`;
    return isWanted ? this.api.put(path) : this.api.delete(path);
  }
}
