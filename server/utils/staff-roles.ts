import { AdminScope } from '../../src/shared/contract/admin';
import type { StaffRole } from '../../src/shared/contract/staff';

/** A role is a set of the scopes that tokens have, so one check on each route serves people and systems. */
export const ROLE_SCOPES: Record<StaffRole, readonly AdminScope[]> = {
  agent: ['care', 'support'],
  billing: ['care', 'billing', 'orders'],
  editor: ['content'],
  moderator: ['moderation'],
  admin: AdminScope.options,
};
