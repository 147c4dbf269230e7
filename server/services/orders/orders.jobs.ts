import type { Job } from '../plumbing/context';
import { remindOfOverdueOrders } from './orders';

export const ordersJobs: Job[] = [
  { name: 'remind-of-orders', cron: '* * * * *', run: remindOfOverdueOrders },
];
