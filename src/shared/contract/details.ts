import { z } from 'zod';
import { isMailAddress } from '../../utils/mail-address';
import { LIMITS } from '../limits';
import { AccountState } from './accounts';
import { Instant, Language, text } from './common';
import { MailedCode, PasswordProof } from './session';

export const EmailAddress = text(LIMITS.email).refine(
  isMailAddress,
  'Write one address, such as name@example.com.',
);

export const PostalAddress = z.object({
  address: text(LIMITS.address).describe('The street and the number'),
  postcode: text(LIMITS.postcode),
  city: text(LIMITS.city),
});
export type PostalAddress = z.infer<typeof PostalAddress>;

/** The signed-in person's, with the open account's address for those who may read its bills. */
export const Details = z.object({
  name: z.string(),
  username: z.string().optional().describe('Only the holder of an account has one'),
  email: z.string().optional(),
  awaitedEmail: z.string().optional().describe('The new address, while its code can be entered'),
  language: Language.optional().describe('Of e-mails and notifications'),
  postal: z.object({ address: z.string(), postcode: z.string(), city: z.string() }).partial().optional(),
});
export type Details = z.infer<typeof Details>;

export const LanguageChange = z.object({ language: Language });

export const EmailChange = PasswordProof.extend({ email: EmailAddress });
export type EmailChange = z.infer<typeof EmailChange>;

export const EmailConfirmation = z.object({ email: EmailAddress, code: MailedCode });
export type EmailConfirmation = z.infer<typeof EmailConfirmation>;

/** What staff may correct. Each stands until the billing system's export changes that field. */
export const Correction = z
  .strictObject({
    name: text(LIMITS.name),
    email: EmailAddress.nullable(),
    language: Language.nullable(),
    state: AccountState,
    address: PostalAddress.shape.address.nullable(),
    postcode: PostalAddress.shape.postcode.nullable(),
    city: PostalAddress.shape.city.nullable(),
  })
  .partial();
export type Correction = z.infer<typeof Correction>;

export const CustomerDetails = z.object({
  username: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  language: Language.nullable(),
  state: AccountState,
  address: z.string().nullable(),
  postcode: z.string().nullable(),
  city: z.string().nullable(),
  corrected: z
    .array(z.string())
    .describe("The fields in which the billing system's export still says otherwise"),
  hasSignedIn: z.boolean(),
  invitedAt: Instant.optional(),
});
export type CustomerDetails = z.infer<typeof CustomerDetails>;

export const NewWelcomeRun = z.object({
  perHour: z.int().min(60).max(60_000).default(600).describe('How many e-mails go out in an hour'),
});

/** Inviting the customers who have never signed in. */
export const WelcomeRun = z.object({
  running: z.boolean(),
  perHour: z.int().optional(),
  startedAt: Instant.optional(),
  sent: z.int(),
  waiting: z.int().describe('Those who would still be written to'),
});
export type WelcomeRun = z.infer<typeof WelcomeRun>;
