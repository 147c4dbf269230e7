import type { Seed } from './seed';

export const seedCustomers: Seed = () => Promise.resolve();
