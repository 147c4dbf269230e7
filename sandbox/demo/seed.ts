import type { AdminClient } from '../../server/cli/admin-client';
import type { Operator } from '../../src/shared/contract/operator';

export interface SeedTarget {
  readonly admin: AdminClient;
  readonly url: string;
  readonly operator: Operator;
  readonly now: Date;
}

/** Loads one feature's made-up content through the public interfaces. It runs at every start, so it must be safe to repeat. */
export type Seed = (target: SeedTarget) => Promise<void>;
