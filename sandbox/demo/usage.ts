import type { Seed } from './seed';

export const seedUsage: Seed = () => Promise.resolve();
