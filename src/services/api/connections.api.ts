import { inject, Injectable } from '@angular/core';
import type { ConnectionDetail, NewChange } from '../../shared/contract/connections';
import { ApiClient } from './api-client';
import type { List } from '../../shared/contract/common';
import type { ContractRequest, NewContractRequest } from '../../shared/contract/contract-requests';
import type { CheckAction } from '../../shared/contract/orders';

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

  check(id: string, action: CheckAction): Promise<ConnectionDetail> {
    return this.api.post(`${pathOf(id)}/checks`, { action });
  }

  requestContractChange(id: string, request: NewContractRequest): Promise<void> {
    return this.api.post(`${pathOf(id)}/contract-requests`, request);
  }

  contractRequests(cursor?: string): Promise<List<ContractRequest>> {
    return this.api.get('/contract-requests', { query: { cursor } });
  }

  block(id: string): Promise<ConnectionDetail> {
    return this.api.put(`${pathOf(id)}/block`);
  }

  unblock(id: string, password: string): Promise<ConnectionDetail> {
    return this.api.delete(`${pathOf(id)}/block`, { body: { password } });
  }
}
