import { inject, Injectable } from '@angular/core';
import type { Agreement, MoreTime, NewAgreement } from '../../../src/shared/contract/agreements';
import type { Autopay } from '../../../src/shared/contract/autopay';
import type { StatementRow } from '../../../src/shared/contract/balance';
import type { Bill, BillDetail } from '../../../src/shared/contract/bills';
import type { List } from '../../../src/shared/contract/common';
import type {
  CustomerLine,
  CustomerSummary,
  FoundCustomer,
  ReceivedPayment,
  TimelineItem,
} from '../../../src/shared/contract/customers';
import type { Correction, CustomerDetails } from '../../../src/shared/contract/details';
import type { NewRefund, Payment, Refund, StaffPayment } from '../../../src/shared/contract/payments';
import type { NewVerification, Verification } from '../../../src/shared/contract/verifications';
import type { Versioned } from '../../shared/versioned';
import { AdminApi } from './admin-api';

const pathOf = (username: string): string => `/customers/${encodeURIComponent(username)}`;

@Injectable({ providedIn: 'root' })
export class CustomersApi {
  private readonly api = inject(AdminApi);

  search = (search: string): Promise<List<FoundCustomer>> => this.api.get('/customers', { search });
  summary = (username: string): Promise<CustomerSummary> => this.api.get(`${pathOf(username)}/summary`);
  details = (username: string): Promise<Versioned<CustomerDetails>> => this.api.read(pathOf(username));
  bill = (username: string, id: string): Promise<BillDetail> =>
    this.api.get(`${pathOf(username)}/bills/${id}`);
  autopay = (username: string): Promise<Autopay> => this.api.get(`${pathOf(username)}/autopay`);
  moreTime = (username: string): Promise<MoreTime> => this.api.get(`${pathOf(username)}/more-time`);
  payment = (id: string): Promise<StaffPayment> => this.api.get(`/payments/${id}`);

  bills = this.list<Bill>('bills', 12);
  payments = this.list<Payment>('payments', 12);
  statement = this.list<StatementRow>('statement', 25);
  lines = this.list<CustomerLine>('connections', 10);
  timeline = this.list<TimelineItem>('timeline', 20);

  correct = (
    { value, version }: Versioned<CustomerDetails>,
    body: Correction,
    reason: string,
  ): Promise<void> => this.api.send('PATCH', pathOf(value.username), { body, version, reason });

  refund = (paymentId: string, body: NewRefund): Promise<Refund> =>
    this.api.send('POST', `/payments/${paymentId}/refunds`, { body, reason: body.reason });

  recordPayment = (username: string, record: ReceivedPayment, reason: string): Promise<void> =>
    this.api.send('POST', `${pathOf(username)}/payments`, { body: record, reason });

  grantMoreTime = (username: string, wish: NewAgreement, reason: string): Promise<Agreement> =>
    this.api.send('POST', `${pathOf(username)}/more-time`, { body: wish, reason });

  invite = this.action('POST', 'invitation');
  endSessions = this.action('DELETE', 'sessions');
  clearSecondStep = this.action('DELETE', 'second-factor');
  export = this.action<object>('POST', 'export');
  erase = this.action<{ keptAs: string }>('POST', 'erasure');

  verification = (username: string): Promise<Verification> =>
    this.api.get(`${pathOf(username)}/verification`);

  verify = (username: string, body: NewVerification): Promise<Verification> =>
    this.api.send('POST', `${pathOf(username)}/verification`, { body });

  enterCode = (username: string, code: string): Promise<Verification> =>
    this.api.send('POST', `${pathOf(username)}/verification/code`, { body: { code } });

  private list<T>(name: string, limit: number): (username: string, cursor?: string) => Promise<List<T>> {
    return (username, cursor) => this.api.get(`${pathOf(username)}/${name}`, { cursor, limit });
  }

  private action<T = void>(
    method: 'POST' | 'DELETE',
    name: string,
  ): (username: string, reason: string) => Promise<T> {
    return (username, reason) => this.api.send(method, `${pathOf(username)}/${name}`, { reason });
  }
}
