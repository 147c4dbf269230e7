import type { Job } from '../plumbing/context';
import { releaseNews } from './archive';
import { syncDevice, tidyDevices } from './devices';
import { pushNews } from './push';

export const newsJobs: Job[] = [releaseNews, pushNews, syncDevice, tidyDevices];
