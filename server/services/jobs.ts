import { sendResetCode } from './accounts/password-reset';
import type { Job } from './context';
import { importsJobs } from './imports/imports.jobs';
import { billingJobs } from './billing/billing.jobs';
import { ordersJobs } from './orders/orders.jobs';
import { usageJobs } from './usage/usage.jobs';
import { tvJobs } from './tv/tv.jobs';
import { statusJobs } from './status/status.jobs';
import { newsJobs } from './news/news.jobs';
import { mailJobs } from './mail/mail.jobs';
import { pruneRecords } from './pruning';
import { deliverEvent } from './staff/events';

export const JOBS: readonly Job[] = [
  sendResetCode,
  deliverEvent,
  pruneRecords,
  ...importsJobs,
  ...billingJobs,
  ...ordersJobs,
  ...usageJobs,
  ...tvJobs,
  ...statusJobs,
  ...newsJobs,
  ...mailJobs,
];
