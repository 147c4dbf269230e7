import type { Attachment, Message, ReportBunch, StaffReport } from '../../../src/shared/contract/reports';

interface AboutReport {
  reportId: string;
  username: string;
}

export interface ReportsEvents {
  'report.created': StaffReport & { attachments: Attachment[] };
  /** Staff's own messages come too, so that a ticket system can mirror the staff app. */
  'report.message': AboutReport & { writtenBy?: string | undefined; message: Message };
  /** The customer deleted it while it was being sent. Message 0 is the whole report. */
  'report.withdrawn': AboutReport & { messageId: string };
  'report.rated': AboutReport & { helped: boolean };
  'outage.suspected': ReportBunch;
}
