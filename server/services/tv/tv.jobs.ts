import type { Job } from '../context';

export const tvJobs: Job[] = [];
