import { inject, Injectable } from '@angular/core';
import type { BalancePayment, NewPayment, Payment } from '../../shared/contract/payments';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class PaymentsApi {
  private readonly api = inject(ApiClient);

  payBill(id: string, order: NewPayment): Promise<Payment> {
    return this.api.post(`/bills/${encodeURIComponent(id)}/payments`, order);
  }

  payAll(order: BalancePayment): Promise<Payment> {
    return this.api.post('/payments', order);
  }

  continue(id: string, order: Pick<NewPayment, 'returnTo'>): Promise<Payment> {
    return this.api.post(`/payments/${encodeURIComponent(id)}/checkout`, order);
  }

  payment(id: string): Promise<Payment> {
    return this.api.get(`/payments/${encodeURIComponent(id)}`);
  }
}
