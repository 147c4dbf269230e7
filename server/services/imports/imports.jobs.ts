import type { Job } from '../context';

export const importsJobs: Job[] = [];
