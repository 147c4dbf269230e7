import type { Seed } from './seed';

export const seedFaqs: Seed = () => Promise.resolve();
