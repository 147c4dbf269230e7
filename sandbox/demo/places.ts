import type { Seed } from './seed';

export const seedPlaces: Seed = () => Promise.resolve();
