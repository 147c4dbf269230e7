import type { Seed } from './seed';

export const seedTv: Seed = () => Promise.resolve();
