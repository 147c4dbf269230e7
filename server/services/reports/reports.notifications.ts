import { IS_STILL_RESOLVED } from '../../storage/reports/messages.queries';
import { REPORT_TEXTS } from '../../utils/texts/report.texts';
import type { NotificationKind } from '../notifications/kind';

interface AboutReport {
  reportId: number;
  /** The conversation's last message at that time. */
  messageId: number;
}

const path = ({ reportId }: AboutReport): string => `/help/status/reports/${reportId}`;

export const reportAnswered: NotificationKind<AboutReport & { excerpt: string }> = {
  name: 'report-answered',
  subject: 'requests',
  audience: 'participant',
  title: () => REPORT_TEXTS.answeredTitle,
  body: ({ reportId, excerpt }) => REPORT_TEXTS.answeredBody(reportId, excerpt),
  path,
};

export const reportResolved: NotificationKind<AboutReport> = {
  name: 'report-resolved',
  subject: 'requests',
  audience: 'participant',
  title: () => REPORT_TEXTS.resolvedTitle,
  body: ({ reportId }) => REPORT_TEXTS.resolvedBody(reportId),
  path,
  stillTrue: () => IS_STILL_RESOLVED,
};

export const reportsNotifications: NotificationKind[] = [reportAnswered, reportResolved];
