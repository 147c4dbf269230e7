import type { Job } from '../context';
import { queueReversedPayments, sweepPayments } from './sweep';

export const billingJobs: Job[] = [
  { name: 'sweep-payments', cron: '* * * * *', run: sweepPayments },
  { name: 'find-reversed-payments', cron: '*/15 * * * *', run: queueReversedPayments },
];
