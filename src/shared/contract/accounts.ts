import { z } from 'zod';
import { Id } from './common';

export const AccountState = z.enum(['active', 'suspended', 'closed']);
export type AccountState = z.infer<typeof AccountState>;

export const Role = z.enum(['owner', 'manager', 'member']);
export type Role = z.infer<typeof Role>;

/** An account that a person belongs to. */
export const Membership = z.object({
  id: Id.describe("The account's id, for the Telecare-Account header"),
  name: z.string(),
  state: AccountState,
  role: Role,
  connectionId: Id.optional().describe("The person's own line"),
});
export type Membership = z.infer<typeof Membership>;

export const UsernameParams = z.object({ username: Id });
