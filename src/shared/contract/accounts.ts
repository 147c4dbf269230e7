import { z } from 'zod';

export const AccountState = z.enum(['active', 'suspended', 'closed']);
export type AccountState = z.infer<typeof AccountState>;

export const Role = z.enum(['owner', 'manager', 'member']);
export type Role = z.infer<typeof Role>;
