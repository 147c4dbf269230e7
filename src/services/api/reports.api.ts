import { inject, Injectable } from '@angular/core';
import type { List } from '../../shared/contract/common';
import type {
  Conversation,
  NewMessage,
  NewReport,
  Report,
  SupportTimes,
  Withdrawal,
} from '../../shared/contract/reports';
import { MINUTE_MS } from '../../utils/dates';
import { ApiClient, type RequestOptions } from './api-client';

const pathOf = (id: string): string => `/reports/${encodeURIComponent(id)}`;

/** The server is silent while photos go up a slow line. */
function sending({ attachments }: NewReport | NewMessage, idempotencyKey: string): RequestOptions {
  return { idempotencyKey, timeoutMs: attachments?.length ? 5 * MINUTE_MS : undefined };
}

@Injectable({ providedIn: 'root' })
export class ReportsApi {
  private readonly api = inject(ApiClient);

  supportTimes(): Promise<SupportTimes> {
    return this.api.get('/support', { auth: 'none' });
  }

  list(cursor?: string): Promise<List<Report>> {
    return this.api.get('/reports', { query: { all: true, cursor } });
  }

  conversation(id: string): Promise<Conversation> {
    return this.api.get(pathOf(id));
  }

  file(report: NewReport, key: string): Promise<Conversation> {
    return this.api.post('/reports', report, sending(report, key));
  }

  write(id: string, message: NewMessage, key: string): Promise<Conversation> {
    return this.api.post(`${pathOf(id)}/messages`, message, sending(message, key));
  }

  withdraw(withdrawal: Withdrawal): Promise<void> {
    return this.api.post('/report-withdrawals', withdrawal);
  }

  markRead(id: string, upTo: string): Promise<void> {
    return this.api.post(`${pathOf(id)}/read`, { upTo });
  }

  rate(id: string, helped: boolean | null): Promise<void> {
    return this.api.put(`${pathOf(id)}/rating`, { helped });
  }

  attachment(id: string, attachmentId: string): Promise<Blob> {
    return this.api.getFile(`${pathOf(id)}/attachments/${attachmentId}`);
  }
}
