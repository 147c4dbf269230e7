import { z } from 'zod';
import { Id, Instant } from './common';

export const NewVerification = z.object({
  method: z
    .enum(['app', 'email'])
    .describe("A prompt in the holder's app, or a code to their e-mail address"),
});
export type NewVerification = z.infer<typeof NewVerification>;

/** A check that a caller holds the account. It counts only for the member of staff who began it. */
export const Verification = NewVerification.extend({
  id: Id,
  state: z.enum(['waiting', 'confirmed', 'declined', 'failed', 'expired']),
  number: z.string().optional().describe('For the app: tell the caller, who types it in there'),
  expiresAt: Instant.describe('When the wait ends or, once confirmed, when it no longer counts'),
});
export type Verification = z.infer<typeof Verification>;

export const VerificationCode = z.object({ code: z.string().min(1).max(20) });

/** What the customer's app shows. */
export const VerificationPrompt = z.object({ id: Id, createdAt: Instant, expiresAt: Instant });
export type VerificationPrompt = z.infer<typeof VerificationPrompt>;

export const VerificationAnswer = z.object({
  number: VerificationCode.shape.code
    .nullable()
    .describe('As the agent said it. Null for "I am not calling"'),
});
export type VerificationAnswer = z.infer<typeof VerificationAnswer>;
