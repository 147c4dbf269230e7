import type { Job } from '../context';

export const mailJobs: Job[] = [];
