import type { Job } from '../context';
import { remindOfOverdueOrders } from './orders';

export const ordersJobs: Job[] = [
  { name: 'remind-of-orders', cron: '* * * * *', run: remindOfOverdueOrders },
];
