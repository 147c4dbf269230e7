import type { Generated } from 'kysely';

export interface UsageTables {
  usage: {
    number: string;
    usedMb: number;
    allowanceMb: number | null;
    resetDate: string;
    measuredAt: Date;
    /** Who held the number when this was measured. */
    accountId: number | null;
  };
  usagePeriods: {
    connectionId: number;
    accountId: number;
    resetDate: string;
    usedMb: number;
    allowanceMb: number | null;
    days: (number | null)[];
  };
  /** No two rows hold the same address and port. */
  mobileSessions: {
    id: Generated<number>;
    /** An IPv4 address, or an IPv6 /64. */
    network: string;
    /** One IPv6 address of that /64. Null when the session has the whole network. */
    host: string | null;
    portFrom: number;
    portTo: number;
    number: string;
    startedAt: Date | null;
    expiresAt: Date;
  };
}
