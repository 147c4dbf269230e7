import { z } from 'zod';
import { LIMITS } from '../limits';
import { AdminScope } from './admin';
import { Decimal, Id, Instant, text } from './common';
import { NewPassword, OneTimeCode, Password, SecondFactorSetup } from './session';

export const StaffRole = z.enum(['agent', 'billing', 'editor', 'moderator', 'admin']);
export type StaffRole = z.infer<typeof StaffRole>;

export const NewStaffMember = z.object({
  name: text(LIMITS.staffName).describe('Shown to colleagues and in the audit log. No two members share one'),
  email: z.email().max(LIMITS.username.max).toLowerCase().describe('What they sign in with'),
  role: StaffRole,
});
export type NewStaffMember = z.infer<typeof NewStaffMember>;

export const StaffMemberChange = NewStaffMember.pick({ role: true });
export type StaffMemberChange = z.infer<typeof StaffMemberChange>;

export const StaffMember = z.object({
  id: Id,
  name: z.string(),
  email: z.string(),
  role: StaffRole,
  state: z.enum(['invited', 'active', 'removed']),
  createdAt: Instant,
  signedInAt: Instant.optional(),
});
export type StaffMember = z.infer<typeof StaffMember>;

export const Colleague = StaffMember.pick({ name: true });
export type Colleague = z.infer<typeof Colleague>;

export const StaffInvitation = z.object({
  member: StaffMember,
  url: z.string().describe('Shown only this once. Whoever opens it sets the password and the second step'),
  expiresAt: Instant,
});
export type StaffInvitation = z.infer<typeof StaffInvitation>;

export const InvitationProof = z.object({ token: Id.describe("What follows # in the invitation's address") });

export const InvitationSetup = SecondFactorSetup.pick({
  secret: true,
  uri: true,
  recoveryCodes: true,
}).extend({ member: StaffMember });
export type InvitationSetup = z.infer<typeof InvitationSetup>;

export const InvitationAcceptance = InvitationProof.extend({
  newPassword: NewPassword,
  oneTimeCode: OneTimeCode,
});
export type InvitationAcceptance = z.infer<typeof InvitationAcceptance>;

export const StaffSignIn = z.object({
  email: text(LIMITS.username),
  password: Password,
  oneTimeCode: OneTimeCode.describe("The authenticator app's code, or a recovery code"),
});
export type StaffSignIn = z.infer<typeof StaffSignIn>;

/** Who is signed in, and what they may do. */
export const StaffProfile = z.object({
  member: StaffMember,
  scopes: z.array(AdminScope),
  refundCeiling: Decimal.optional().describe('The most that they may refund of one payment. Absent if none'),
});
export type StaffProfile = z.infer<typeof StaffProfile>;

export const StaffSession = StaffProfile.extend({ accessToken: z.string() });
export type StaffSession = z.infer<typeof StaffSession>;
