import { inject, Injectable } from '@angular/core';
import type { Bill, BillDetail } from '../../shared/contract/bills';
import type { NewPayment, Payment } from '../../shared/contract/payments';
import type { List } from '../../shared/contract/common';
import { MAX_PAGE_SIZE } from '../../shared/limits';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class BillsApi {
  private readonly api = inject(ApiClient);

  /** The largest page, since the amount due is summed from the first. */
  list(cursor?: string): Promise<List<Bill>> {
    return this.api.get('/bills', { query: { cursor, limit: MAX_PAGE_SIZE } });
  }

  detail(id: string): Promise<BillDetail> {
    return this.api.get(`/bills/${encodeURIComponent(id)}`);
  }

  pay(id: string, order: NewPayment): Promise<Payment> {
    return this.api.post(`/bills/${encodeURIComponent(id)}/payments`, order);
  }

  payments(cursor?: string): Promise<List<Payment>> {
    return this.api.get('/payments', { query: { cursor } });
  }

  payment(id: string): Promise<Payment> {
    return this.api.get(`/payments/${encodeURIComponent(id)}`);
  }
}
