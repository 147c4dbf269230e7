import type { Seed } from './seed';

export const seedOrders: Seed = () => Promise.resolve();
