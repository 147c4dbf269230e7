import { REPORT_TEXTS } from '../../utils/texts/report.texts';
import type { NotificationKind } from '../notifications/kind';

export const reportAnswered: NotificationKind<{ reportId: number }> = {
  name: 'report-answered',
  subject: 'requests',
  audience: 'person',
  title: () => REPORT_TEXTS.answeredTitle,
  body: () => REPORT_TEXTS.answeredBody,
  path: ({ reportId }) => `/help/status/reports/${reportId}`,
};

export const reportsNotifications: NotificationKind[] = [reportAnswered];
