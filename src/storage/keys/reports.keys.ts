import type { List } from '../../shared/contract/common';
import type {
  Conversation,
  NewMessage,
  NewReport,
  Report,
  ReportSubject,
} from '../../shared/contract/reports';
import { keptFileKey, privateKey } from '../storage-key';

/** An attachment that waits on the device. */
export interface KeptFile {
  id: string;
  name: string;
  type: string;
  size: number;
  secret: string;
}

interface Unsent {
  /** Its Idempotency-Key. */
  id: string;
  writtenAt: number;
  files?: KeptFile[];
  /** Why the server will never take it. */
  refusal?: string;
  /** Deleted by the customer. It stays until the server has heard, since an attempt may have got through. */
  isWithdrawn?: true;
}

export interface WaitingReport extends Unsent {
  report: NewReport;
  subject: ReportSubject;
}

export interface WaitingMessage extends Unsent {
  reportId: string;
  message: NewMessage;
}

export const REPORTS = privateKey<List<Report>>('reports');
/** A family. */
export const CONVERSATION = privateKey<Conversation>('conversation');
/** Oldest first. 1.0.0 kept only reports in it. */
export const OUTBOX = privateKey<(WaitingReport | WaitingMessage)[]>('waiting-reports');
/** A family: the fault form, and one for each bill line. 1.0.0 kept only the description. */
export const REPORT_DRAFT = privateKey<string | object>('report-draft');
/** A family. */
export const REPORT_FILE = keptFileKey<string>('report-file');
