import { AdminRefusal, type AdminClient } from '../../server/cli/admin-client';
import type { Operator } from '../../src/shared/contract/operator';
import type { Authenticator } from '../stand-ins/authenticator';
import type { Mollie } from '../stand-ins/mollie';
import type { Relay } from '../stand-ins/relay';
import type { StaffRole } from '../../src/shared/contract/staff';

export interface SeedTarget {
  readonly admin: AdminClient;
  readonly url: string;
  readonly operator: Operator;
  readonly now: Date;
  readonly authenticator: Authenticator;
  readonly relay: Relay;
  readonly mollie: Mollie;
  /** Sets the clock so far behind the present. Zero brings it back. */
  readonly turnBack: (milliseconds: number) => void;
  /** The admin API as the made-up member of each role, once `seedStaff` has run. */
  readonly staff: Partial<Record<StaffRole, AdminClient>>;
}

/** Loads one feature's made-up content through the public interfaces. It runs at every start, so it must be safe to repeat. */
export type Seed = (target: SeedTarget) => Promise<void>;

export async function hasRecord(admin: AdminClient, kind: string, key: string): Promise<boolean> {
  try {
    await admin.get(`/records/${kind}/${key}`);
    return true;
  } catch (error) {
    if (error instanceof AdminRefusal && error.problem.status === 404) return false;
    throw error;
  }
}
