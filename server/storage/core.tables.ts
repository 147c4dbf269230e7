import type { Generated } from 'kysely';
import type { AdminScope } from '../../src/shared/contract/admin';

export interface CoreTables {
  throttles: { key: string; count: number; resetsAt: Date };
  idempotentWrites: {
    id: string;
    /** Whose write it is, so that its reply can be erased with them. */
    personId: number | null;
    fingerprint: string;
    claimedAt: Date;
    status: number | null;
    body: string | null;
  };
  contentVersions: { name: string; version: number };
  adminTokens: {
    name: string;
    tokenHash: string;
    scopes: AdminScope[];
    createdAt: Date;
    expiresAt: Date | null;
    revokedAt: Date | null;
  };
  auditLog: {
    id: Generated<number>;
    at: Date;
    tokenName: string;
    memberId: number | null;
    accountId: number | null;
    reason: string | null;
    method: string;
    path: string;
    status: number | null;
  };
  events: {
    id: Generated<number>;
    messageId: string;
    type: string;
    data: Record<string, unknown>;
    createdAt: Date;
    deliveredAt: Date | null;
    lastError: string | null;
  };
}
