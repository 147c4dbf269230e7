import type { Seed } from './seed';

export const seedContests: Seed = () => Promise.resolve();
