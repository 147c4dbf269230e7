import type { Job } from '../plumbing/context';
import { queueReversedPayments, sweepPayments } from './sweep';

export const paymentsJobs: Job[] = [
  { name: 'sweep-payments', cron: '* * * * *', run: sweepPayments },
  { name: 'find-reversed-payments', cron: '*/15 * * * *', run: queueReversedPayments },
];
