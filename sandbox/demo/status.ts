import type { Seed } from './seed';

export const seedStatus: Seed = () => Promise.resolve();
