import type { Job } from '../plumbing/context';
import { releaseNews } from './archive';
import { pushNews } from './push';

export const newsJobs: Job[] = [releaseNews, pushNews];
