import type { Job } from '../context';

export const usageJobs: Job[] = [];
