import { z } from 'zod';
import { Id, Instant, PageQuery } from './common';

export const AdminScope = z.enum([
  'care',
  'customers',
  'billing',
  'orders',
  'network',
  'content',
  'moderation',
  'support',
  'erasure',
  'system',
]);
export type AdminScope = z.infer<typeof AdminScope>;

export const NewAdminToken = z.object({
  name: z.string().regex(/^[\w.-]{1,60}$/, 'Use up to 60 letters, digits, dots and dashes.'),
  scopes: z.array(AdminScope).min(1).max(AdminScope.options.length),
  days: z.int().min(1).max(730).default(365).describe('How long it works'),
});
export type NewAdminToken = z.infer<typeof NewAdminToken>;

export const AdminToken = NewAdminToken.omit({ days: true }).extend({
  createdAt: Instant,
  expiresAt: Instant.optional(),
  revokedAt: Instant.optional(),
});
export type AdminToken = z.infer<typeof AdminToken>;

export const IssuedAdminToken = AdminToken.extend({ token: z.string().describe('Shown only this once') });
export type IssuedAdminToken = z.infer<typeof IssuedAdminToken>;

export const AuditEntry = z.object({
  id: Id,
  at: Instant,
  tokenName: z.string().describe('The name of the token, or of the member of staff'),
  memberId: Id.optional(),
  username: z.string().optional().describe('The customer whom it concerned'),
  reason: z.string().optional(),
  method: z.string(),
  path: z.string(),
  status: z.int().optional().describe('Absent while the request runs, or if the server died during it'),
});
export type AuditEntry = z.infer<typeof AuditEntry>;

export const AuditQuery = PageQuery.extend({
  memberId: Id.optional(),
  username: Id.optional(),
  writesOnly: z.stringbool().default(false),
});
export type AuditQuery = z.infer<typeof AuditQuery>;

export const EventQuery = PageQuery.extend({ undelivered: z.stringbool().default(false) });
export type EventQuery = z.infer<typeof EventQuery>;

export const OperatorEvent = z.object({
  id: Id,
  type: z.string(),
  timestamp: Instant,
  data: z.record(z.string(), z.unknown()),
  deliveredAt: Instant.optional(),
  lastError: z.string().optional(),
});
export type OperatorEvent = z.infer<typeof OperatorEvent>;

export const Check = z.object({
  name: z.string(),
  result: z.enum(['ok', 'failed', 'not set']),
  detail: z.string().optional(),
});
export type Check = z.infer<typeof Check>;
