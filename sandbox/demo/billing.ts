import type { Seed } from './seed';

export const seedBilling: Seed = () => Promise.resolve();
