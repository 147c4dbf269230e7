import type { Generated } from 'kysely';
import type { StaffRole } from '../../../src/shared/contract/staff';

export interface StaffTables {
  staffMembers: {
    id: Generated<number>;
    name: string;
    email: string;
    role: StaffRole;
    /** Null until an invitation is accepted, which also proves the second step. */
    passwordHash: string | null;
    secret: string | null;
    recoveryHashes: Generated<string[]>;
    lastStep: Generated<number>;
    invitationHash: string | null;
    invitationExpiresAt: Date | null;
    createdAt: Date;
    signedInAt: Date | null;
    /** The row stays, so that the audit log can still be read by person. */
    removedAt: Date | null;
  };
  staffSessions: { tokenHash: string; memberId: number; expiresAt: Date };
  verifications: {
    id: Generated<number>;
    accountId: number;
    staffName: string;
    memberId: number | null;
    method: 'app' | 'email';
    /** The number that the agent says, or the hash of the mailed code. */
    secret: string;
    attempts: Generated<number>;
    state: 'waiting' | 'confirmed' | 'declined' | 'failed';
    createdAt: Date;
    expiresAt: Date;
  };
  savedReplies: { id: Generated<number>; title: string; body: string };
  /** Who has which conversation open. */
  presences: { reportId: number; name: string; isAnswering: boolean; expiresAt: Date };
  /** Records that a request is comparing and writing right now. */
  editClaims: { path: string; claimedAt: Date };
}
