import { z } from 'zod';
import { LIMITS, RESET_CODE_DIGITS } from '../limits';
import { Id, Instant, text } from './common';

const Username = text(LIMITS.username);
// Passwords are taken as typed: a space at either end is part of them.
const Password = z.string().min(LIMITS.password.min).max(LIMITS.password.max);
export const NewPassword = z.string().min(LIMITS.newPassword.min).max(LIMITS.newPassword.max);
const DeviceName = text(LIMITS.deviceName).optional();

export const Credentials = z.object({ username: Username, password: Password });
export type Credentials = z.infer<typeof Credentials>;

export const SignIn = Credentials.extend({ deviceName: DeviceName });
export type SignIn = z.infer<typeof SignIn>;

export const Session = z.object({ userId: Id, accessToken: z.string(), expiresAt: Instant });
export type Session = z.infer<typeof Session>;

/** Who is signed in, and until when. Using a session moves `expiresAt` on. */
export const Profile = z.object({ userId: Id, username: z.string(), name: z.string(), expiresAt: Instant });
export type Profile = z.infer<typeof Profile>;

export const SignedInDevice = z.object({
  id: Id,
  deviceName: z.string().optional(),
  createdAt: Instant,
  lastSeenAt: Instant,
  current: z.boolean(),
});
export type SignedInDevice = z.infer<typeof SignedInDevice>;

export const PasswordChange = z.object({ currentPassword: Password, newPassword: NewPassword });
export type PasswordChange = z.infer<typeof PasswordChange>;

export const ResetRequest = z.object({ username: Username });
export type ResetRequest = z.infer<typeof ResetRequest>;

export const ResetConfirmation = z.object({
  username: Username,
  code: z
    .string()
    .trim()
    .regex(new RegExp(`^\\d{${String(RESET_CODE_DIGITS)}}$`)),
  newPassword: NewPassword,
  deviceName: DeviceName,
});
export type ResetConfirmation = z.infer<typeof ResetConfirmation>;
