import { inject, Injectable } from '@angular/core';
import type { OperatorEvent } from '../../../src/shared/contract/admin';
import type { BillReview } from '../../../src/shared/contract/balance';
import type { List } from '../../../src/shared/contract/common';
import type { Order, OrderResult } from '../../../src/shared/contract/orders';
import type {
  ExportedPayment,
  Finding,
  PaymentExportQuery,
  ReconciliationRequest,
} from '../../../src/shared/contract/payments';
import { AdminApi } from './admin-api';

@Injectable({ providedIn: 'root' })
export class MoneyApi {
  private readonly api = inject(AdminApi);

  reviews = (cursor?: string): Promise<List<BillReview>> => this.api.get('/bill-reviews', { cursor });
  dismissReview = (billId: string, reason: string): Promise<void> =>
    this.api.send('DELETE', `/bill-reviews/${billId}`, { reason });

  reconcile = (body: ReconciliationRequest, reason?: string): Promise<List<Finding>> =>
    this.api.send('POST', '/reconciliation', { body, reason });

  payments = (query: PaymentExportQuery): Promise<List<ExportedPayment>> => this.api.get('/payments', query);

  pendingOrders = (olderThanMinutes: number, cursor?: string): Promise<List<Order>> =>
    this.api.get('/orders', { state: 'pending', olderThanMinutes, cursor });

  remindOfOrder = (id: string): Promise<void> => this.api.send('POST', `/orders/${id}/reminder`);

  settleOrder = (id: string, body: OrderResult, reason: string): Promise<Order> =>
    this.api.send('POST', `/orders/${id}/result`, { body, reason });

  undeliveredEvents = (cursor?: string): Promise<List<OperatorEvent>> =>
    this.api.get('/events', { undelivered: true, cursor });
  resendEvent = (id: string): Promise<void> => this.api.send('POST', `/events/${id}/delivery`);
}
