import { z } from 'zod';
import { LIMITS, ONE_TIME_CODE, RESET_CODE_DIGITS } from '../limits';
import { Membership } from './accounts';
import { Id, Instant, text } from './common';

const Username = text(LIMITS.username).describe('A username, an e-mail address or a mobile number');
// Passwords are taken as typed: a space at either end is part of them.
export const Password = z.string().min(LIMITS.password.min).max(LIMITS.password.max);
export const NewPassword = z.string().min(LIMITS.newPassword.min).max(LIMITS.newPassword.max);
export const OneTimeCode = text(ONE_TIME_CODE);

export const TokenHash = z.base64url().length(43);

/** What may come with either way into a session. */
export const SessionRequest = z.object({
  oneTimeCode: OneTimeCode.optional().describe(
    "With two-step sign-in: the authenticator app's code, or a recovery code",
  ),
  deviceName: text(LIMITS.deviceName).optional(),
  installation: z
    .string()
    .min(16)
    .max(100)
    .optional()
    .describe(
      'A random name that this installation keeps. A sign-in without a known one is announced as a new device',
    ),
  replaces: TokenHash.optional().describe(
    "The SHA-256 of this device's earlier token. Its session ends, if it is this customer's",
  ),
});
export type SessionRequest = z.infer<typeof SessionRequest>;

export const Credentials = z.object({ username: Username, password: Password });
export type Credentials = z.infer<typeof Credentials>;

export const SignIn = Credentials.extend(SessionRequest.shape);
export type SignIn = z.infer<typeof SignIn>;

const Accounts = z.array(Membership).describe('The first is the one that requests are about by default');

export const Session = z.object({
  userId: Id,
  accessToken: z.string(),
  expiresAt: Instant,
  accounts: Accounts,
});
export type Session = z.infer<typeof Session>;

/** Who is signed in, and until when. Using a session moves `expiresAt` on. */
export const Profile = z.object({
  userId: Id,
  username: z.string(),
  name: z.string(),
  expiresAt: Instant,
  accounts: Accounts,
});
export type Profile = z.infer<typeof Profile>;

export const ListedSession = z.object({
  id: Id,
  deviceName: z.string().optional(),
  createdAt: Instant,
  lastSeenAt: Instant,
  current: z.boolean(),
});
export type ListedSession = z.infer<typeof ListedSession>;

export const PasswordChange = z.object({ currentPassword: Password, newPassword: NewPassword });
export type PasswordChange = z.infer<typeof PasswordChange>;

export const MailedCode = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${String(RESET_CODE_DIGITS)}}$`));

export const ResetRequest = z.object({ username: Username });
export type ResetRequest = z.infer<typeof ResetRequest>;

export const ResetConfirmation = z.object({
  username: Username,
  code: MailedCode,
  newPassword: NewPassword,
  ...SessionRequest.shape,
});
export type ResetConfirmation = z.infer<typeof ResetConfirmation>;

/** Shows that whoever holds the session is the customer. */
export const PasswordProof = z.object({ password: Password });
export type PasswordProof = z.infer<typeof PasswordProof>;

export const SecondFactor = z.object({ enabled: z.boolean(), recoveryCodesLeft: z.int() });
export type SecondFactor = z.infer<typeof SecondFactor>;

/** Shown only this once. Nothing changes until a code confirms it. */
export const SecondFactorSetup = z.object({
  secret: z.string().describe('The key in base32, for typing in'),
  uri: z.string().describe('The same as an otpauth: address, for a link or a QR code'),
  recoveryCodes: z.array(z.string()),
  replacesEarlier: z.boolean().describe('The key and codes of an unfinished setup no longer work'),
});
export type SecondFactorSetup = z.infer<typeof SecondFactorSetup>;

export const SecondFactorConfirmation = z.object({ oneTimeCode: OneTimeCode });

export const SecondFactorRemoval = PasswordProof.extend({ oneTimeCode: OneTimeCode });
export type SecondFactorRemoval = z.infer<typeof SecondFactorRemoval>;
