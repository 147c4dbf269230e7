import type { Attachment, Message, ReportBunch, StaffReport } from '../../../src/shared/contract/reports';

interface AboutReport {
  reportId: string;
  username: string;
}

export interface ReportsEvents {
  'report.created': StaffReport & { attachments: Attachment[] };
  /** Staff's own messages come too, so that a ticket system can mirror the staff app. */
  'report.message': AboutReport & { writtenBy?: string | undefined; message: Message };
  'report.rated': AboutReport & { helped: boolean };
  'outage.suspected': ReportBunch;
}
