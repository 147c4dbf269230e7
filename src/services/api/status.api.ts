import { inject, Injectable } from '@angular/core';
import type { List } from '../../shared/contract/common';
import type { NewReport, Report } from '../../shared/contract/reports';
import type { Notice } from '../../shared/contract/status';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class StatusApi {
  private readonly api = inject(ApiClient);

  notices(): Promise<List<Notice>> {
    return this.api.get('/status', { auth: 'none' });
  }

  reports(cursor?: string): Promise<List<Report>> {
    return this.api.get('/reports', { query: { cursor } });
  }

  send(report: NewReport, idempotencyKey: string): Promise<Report> {
    return this.api.post('/reports', report, { idempotencyKey });
  }
}
