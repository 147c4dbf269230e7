import type { Job } from '../context';

export const statusJobs: Job[] = [];
