import type { Seed } from './seed';

export const seedForum: Seed = () => Promise.resolve();
