import type { Seed } from './seed';

export const seedNews: Seed = () => Promise.resolve();
