import { inject, Injectable } from '@angular/core';
import type { ConnectionDetail, NewChange } from '../../shared/contract/connections';
import { ApiClient } from './api-client';

const pathOf = (id: string): string => `/connections/${encodeURIComponent(id)}`;

@Injectable({ providedIn: 'root' })
export class ConnectionsApi {
  private readonly api = inject(ApiClient);

  detail(id: string): Promise<ConnectionDetail> {
    return this.api.get(pathOf(id));
  }

  order(id: string, change: NewChange): Promise<ConnectionDetail> {
    return this.api.post(`${pathOf(id)}/orders`, change);
  }

  block(id: string): Promise<ConnectionDetail> {
    return this.api.put(`${pathOf(id)}/block`);
  }

  unblock(id: string, password: string): Promise<ConnectionDetail> {
    return this.api.delete(`${pathOf(id)}/block`, { body: { password } });
  }
}
