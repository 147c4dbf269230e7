import { inject, Injectable } from '@angular/core';
import type { List } from '../../../src/shared/contract/common';
import type { ReportBunch, StaffReport } from '../../../src/shared/contract/reports';
import type {
  NewNotice,
  Notice,
  NoticeChange,
  NoticeReach,
  NoticeScope,
  PublishedNotice,
  Resolution,
} from '../../../src/shared/contract/status';
import { MAX_PAGE_SIZE } from '../../../src/shared/limits';
import type { Versioned } from '../../shared/versioned';
import { AdminApi } from './admin-api';

@Injectable({ providedIn: 'root' })
export class OutagesApi {
  private readonly api = inject(AdminApi);

  notices = (): Promise<List<Notice>> => this.api.get('/notices');
  notice = (id: string): Promise<Versioned<Notice>> => this.api.read(`/notices/${id}`);
  bunches = (): Promise<List<ReportBunch>> => this.api.get('/report-bunches');

  linkedReports = (noticeId: string): Promise<List<StaffReport>> =>
    this.api.get('/reports', { noticeId, limit: MAX_PAGE_SIZE });

  reach = ({ services, areas }: NoticeScope): Promise<NoticeReach> =>
    this.api.send('POST', '/notice-previews', { body: { services, areas } });

  publish = (id: string, body: NewNotice): Promise<PublishedNotice> =>
    this.api.send('PUT', `/notices/${id}`, { body });

  change = ({ value, version }: Versioned<Notice>, body: NoticeChange): Promise<PublishedNotice> =>
    this.api.send('PATCH', `/notices/${value.id}`, { body, version });

  resolve = (id: string, body: Resolution): Promise<PublishedNotice> =>
    this.api.send('POST', `/notices/${id}/resolution`, { body });

  withdraw = ({ value, version }: Versioned<Notice>, reason: string): Promise<void> =>
    this.api.send('DELETE', `/notices/${value.id}`, { version, reason });

  link = (id: string, reportIds: string[]): Promise<void> =>
    this.api.send('POST', `/notices/${id}/reports`, { body: { reportIds } });
}
