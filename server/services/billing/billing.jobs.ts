import type { Job } from '../context';

export const billingJobs: Job[] = [];
