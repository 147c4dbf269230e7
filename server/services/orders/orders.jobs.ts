import type { Job } from '../context';

export const ordersJobs: Job[] = [];
