import { z } from 'zod';
import { LIMITS } from '../limits';
import { Role } from './accounts';
import { Id, Instant, text } from './common';
import { EmailAddress } from './details';
import { NewPassword, PasswordProof, SessionRequest } from './session';

/** A place in someone else's account. */
export const Place = z.object({
  role: Role.exclude(['owner']),
  connectionId: Id.optional().describe("The person's own line. A member needs one, and sees no other"),
});
export type Place = z.infer<typeof Place>;

export const HouseholdPerson = Place.extend({ id: Id, name: z.string(), email: z.string().optional() });
export type HouseholdPerson = z.infer<typeof HouseholdPerson>;

export const Invitation = Place.extend({ id: Id, email: z.string(), expiresAt: Instant });
export type Invitation = z.infer<typeof Invitation>;

/** Everyone in an account but its owner, and the invitations that are still open. */
export const Household = z.object({ people: z.array(HouseholdPerson), invitations: z.array(Invitation) });
export type Household = z.infer<typeof Household>;

export const NewInvitation = Place.extend({ email: EmailAddress, ...PasswordProof.shape });
export type NewInvitation = z.infer<typeof NewInvitation>;

export const PlaceChange = Place.extend(PasswordProof.shape);
export type PlaceChange = z.infer<typeof PlaceChange>;

export const InvitationCode = z.object({ code: text(LIMITS.invitationCode) });

/** What the holder of a code is invited to. */
export const OpenedInvitation = z.object({
  accountName: z.string(),
  role: Place.shape.role,
  email: z.string(),
  hasSignIn: z.boolean().describe('Someone signs in with this address already, and should do so to accept'),
});
export type OpenedInvitation = z.infer<typeof OpenedInvitation>;

export const SignUp = InvitationCode.extend({
  name: text(LIMITS.name),
  newPassword: NewPassword,
  ...SessionRequest.omit({ oneTimeCode: true }).shape,
});
export type SignUp = z.infer<typeof SignUp>;
