import { sendWelcomes } from './people/welcome';
import { sendResetCode } from './sign-in/password-reset';
import type { Job } from './plumbing/context';
import { importsJobs } from './imports/imports.jobs';
import { billsJobs } from './bills/bills.jobs';
import { paymentsJobs } from './payments/payments.jobs';
import { warnOfEndings } from './connections/endings';
import { autopayJobs } from './autopay/autopay.jobs';
import { agreementsJobs } from './agreements/following';
import { ordersJobs } from './orders/orders.jobs';
import { usageJobs } from './usage/usage.jobs';
import { tvJobs } from './tv/tv.jobs';
import { pruneTallies } from './searches/tallies';
import { countAccountsInUse } from './overview/overview';
import { pruneWithdrawals } from './reports/withdrawals';
import { statusJobs } from './status/status.jobs';
import { newsJobs } from './news/news.jobs';
import { notificationsJobs } from './notifications/notifications.jobs';
import { pushJobs } from './push/push-tokens';
import { mailJobs } from './mail/mail.jobs';
import { pruneRecords } from './plumbing/pruning';
import { deliverEvent } from './events/events';

export const JOBS: readonly Job[] = [
  sendResetCode,
  sendWelcomes,
  deliverEvent,
  pruneRecords,
  ...importsJobs,
  ...billsJobs,
  ...paymentsJobs,
  ...autopayJobs,
  ...agreementsJobs,
  ...ordersJobs,
  warnOfEndings,
  ...usageJobs,
  ...tvJobs,
  pruneTallies,
  countAccountsInUse,
  ...statusJobs,
  pruneWithdrawals,
  ...newsJobs,
  ...notificationsJobs,
  ...pushJobs,
  ...mailJobs,
];
