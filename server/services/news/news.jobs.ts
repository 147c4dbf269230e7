import type { Job } from '../context';

export const newsJobs: Job[] = [];
