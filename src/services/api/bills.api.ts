import { inject, Injectable } from '@angular/core';
import type { Bill, BillDetail } from '../../shared/contract/bills';
import type { List } from '../../shared/contract/common';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class BillsApi {
  private readonly api = inject(ApiClient);

  list(cursor?: string): Promise<List<Bill>> {
    return this.api.get('/bills', { query: { cursor } });
  }

  detail(id: string): Promise<BillDetail> {
    return this.api.get(`/bills/${encodeURIComponent(id)}`);
  }
}
