import { randomUUID } from 'node:crypto';
import type { Membership } from '../../../src/shared/contract/accounts';
import type { OpenedInvitation, SignUp } from '../../../src/shared/contract/household';
import type { Session } from '../../../src/shared/contract/session';
import { findAccount } from '../../storage/accounts/accounts.queries';
import { findInvitation, markAccepted, type InvitationRow } from '../../storage/accounts/invitations.queries';
import { insertMembership, selectAccountsOf } from '../../storage/accounts/memberships.queries';
import type { Db } from '../../storage/database';
import {
  findInvitedPerson,
  findPerson,
  insertPerson,
  selectPeopleNamed,
  updatePerson,
} from '../../storage/people/people.queries';
import { deleteSecondFactor } from '../../storage/sign-in/second-factors.queries';
import { found, Refusal } from '../../utils/refusal';
import { ACCOUNT_TEXTS } from '../../utils/texts/account.texts';
import { normaliseUsername } from '../../utils/username';
import { notify } from '../notifications/notify';
import type { Context } from '../plumbing/context';
import { longCodeHash } from '../sign-in/one-time-codes';
import { isNewInstallation, openSession, repeatWithNewPassword, type Attempt } from '../sign-in/open-session';
import { hashSecret } from '../sign-in/password-hash';
import { requireStrongPassword } from '../sign-in/password-strength';
import { replacePassword } from '../sign-in/passwords';
import { requireUnleakedPassword } from '../sign-in/pwned-passwords';
import { logSecurityEvent } from '../sign-in/security-log';
import type { Caller } from './caller';
import { personJoined } from './household.notifications';
import { toMembership } from './memberships';

function noSuchInvitation(): Refusal {
  return new Refusal('invalid', 'wrong-invitation', ACCOUNT_TEXTS.wrongInvitation, { field: 'code' });
}

/** A code has 120 random bits, so its tries need no limit. */
async function invitationOf(context: Context, code: string): Promise<InvitationRow> {
  const invitation = await findInvitation(context.db, longCodeHash(code), context.now());
  if (!invitation) throw noSuchInvitation();
  return invitation;
}

/** A holder who never chose a password counts too, since a mailed code gives them one. */
async function hasSignIn(db: Db, email: string): Promise<boolean> {
  return (await selectPeopleNamed(db, normaliseUsername(email), '', 1)).length > 0;
}

export async function openInvitation(context: Context, code: string): Promise<OpenedInvitation> {
  const { accountId, email, role, personId } = await invitationOf(context, code);
  if (personId)
    throw new Refusal('invalid', 'invitation-used', ACCOUNT_TEXTS.invitationUsed, { field: 'code' });
  const { name } = found(await findAccount(context.db, accountId));
  return { accountName: name, role, email, hasSignIn: await hasSignIn(context.db, email) };
}

async function join(context: Context, trx: Db, invitation: InvitationRow, personId: number): Promise<void> {
  const { id, accountId, email, role, connectionId } = invitation;
  if (!(await markAccepted(trx, id, personId))) throw noSuchInvitation();
  if (!(await insertMembership(trx, { personId, accountId, role, connectionId })))
    throw new Refusal('conflict', 'already-in-account', ACCOUNT_TEXTS.alreadyInAccount);
  const { name } = found(await findPerson(trx, personId));
  await notify(context, trx, personJoined, {
    to: { accountId },
    key: id,
    data: { about: personId, name, email },
  });
  logSecurityEvent(context, 'joined-account', personId);
}

export async function acceptInvitation(
  context: Context,
  { personId }: Caller,
  code: string,
): Promise<Membership> {
  const invitation = await invitationOf(context, code);
  if (invitation.personId !== personId)
    await context.db.transaction().execute((trx) => join(context, trx, invitation, personId));
  const accounts = await selectAccountsOf(context.db, personId);
  const joined = accounts.find(({ accountId }) => accountId === invitation.accountId);
  if (!joined) throw noSuchInvitation();
  return toMembership(joined);
}

/** Someone who has left every account comes back as who they were, with a new way in. */
async function enrol(
  trx: Db,
  details: { email: string; name: string },
  passwordHash: string,
): Promise<number> {
  if (await hasSignIn(trx, details.email))
    throw new Refusal('conflict', 'sign-in-first', ACCOUNT_TEXTS.signInFirst);
  const former = await findInvitedPerson(trx, details.email);
  if (!former) return insertPerson(trx, { ...details, passwordHash, username: `invited-${randomUUID()}` });
  await updatePerson(trx, former.id, details);
  await replacePassword(trx, former.id, passwordHash);
  await deleteSecondFactor(trx, former.id);
  return former.id;
}

export async function signUp(context: Context, request: SignUp & Attempt): Promise<Session> {
  const { name, newPassword } = request;
  const invitation = await invitationOf(context, request.code);
  if (invitation.personId) {
    const repeated = await repeatWithNewPassword(
      context,
      found(await findPerson(context.db, invitation.personId)),
      request,
    );
    if (!repeated) throw noSuchInvitation();
    return repeated;
  }
  const { email } = invitation;
  await requireStrongPassword(context, newPassword, { username: email, field: 'newPassword' });
  await requireUnleakedPassword(context, newPassword, 'newPassword');
  const passwordHash = await hashSecret(newPassword);
  return context.db.transaction().execute(async (trx) => {
    const personId = await enrol(trx, { email, name }, passwordHash);
    await join(context, trx, invitation, personId);
    await isNewInstallation(context, trx, personId, request);
    return openSession(context, trx, personId, request);
  });
}
