import type { List } from '../../shared/contract/common';
import type { NewReport, Report, ReportSubject } from '../../shared/contract/reports';
import type { Notice } from '../../shared/contract/status';
import { cacheKey, personalKey, privateKey } from '../storage-key';

export interface WaitingReport {
  /** Its Idempotency-Key. */
  id: string;
  report: NewReport;
  subject: ReportSubject;
  writtenAt: number;
  /** Why the server will never take it. */
  refusal?: string;
}

export const NOTICES = cacheKey<List<Notice>>('notices');
export const STATUS_PLACE = personalKey<string>('status-place');
export const REPORTS = privateKey<List<Report>>('reports');
export const WAITING_REPORTS = privateKey<WaitingReport[]>('waiting-reports');
/** A family: the fault form's text, and one for each bill line. */
export const REPORT_DRAFT = privateKey<string>('report-draft');
