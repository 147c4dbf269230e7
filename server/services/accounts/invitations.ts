import type { Language } from '../../../src/shared/contract/common';
import type { Household, NewInvitation } from '../../../src/shared/contract/household';
import { INVITATION_DAYS, MAX_HOUSEHOLD } from '../../../src/shared/limits';
import { lockAccount } from '../../storage/accounts/accounts.queries';
import {
  deleteEarlierInvitations,
  deleteOpenInvitation,
  insertInvitation,
  selectOpenInvitations,
} from '../../storage/accounts/invitations.queries';
import { selectPeopleIn } from '../../storage/accounts/memberships.queries';
import type { Db } from '../../storage/database';
import { after, DAY } from '../../utils/durations';
import { found, notFound, Refusal } from '../../utils/refusal';
import { ACCOUNT_TEXTS } from '../../utils/texts/account.texts';
import { confirmPassword } from '../people/people';
import type { Context } from '../plumbing/context';
import { sendLetter } from '../plumbing/relay';
import { spend, type Throttle } from '../plumbing/throttle';
import { newLongCode, longCodeHash } from '../sign-in/one-time-codes';
import type { Caller } from './caller';
import { lineOf, readHousehold } from './household';

const INVITATIONS: Throttle = { name: 'invitation', limit: 20, windowMs: DAY };

async function requireRoom(context: Context, trx: Db, accountId: number, email: string): Promise<void> {
  const isOther = (other: { email: string | null }): boolean =>
    other.email?.toLowerCase() !== email.toLowerCase();
  const people = await selectPeopleIn(trx, accountId);
  if (!people.every(isOther))
    throw new Refusal('invalid', 'already-in-account', ACCOUNT_TEXTS.addressInAccount, { field: 'email' });
  const invited = (await selectOpenInvitations(trx, accountId, context.now())).filter(isOther);
  if (people.length + invited.length >= MAX_HOUSEHOLD)
    throw new Refusal('conflict', 'household-full', ACCOUNT_TEXTS.householdFull(MAX_HOUSEHOLD));
}

/** Inviting an address again replaces its earlier invitation, once the new one is on its way. */
export async function invite(
  context: Context,
  caller: Caller,
  wish: NewInvitation,
  language: Language,
): Promise<Household> {
  const { accountId } = caller;
  const { email, role } = wish;
  await confirmPassword(context, caller.personId, wish.password);
  const connectionId = await lineOf(context, accountId, wish);
  await spend(context, INVITATIONS, accountId);
  const code = newLongCode();
  const expiresAt = after(context.now(), INVITATION_DAYS * DAY);
  const { account, invitation } = await context.db.transaction().execute(async (trx) => {
    const locked = found(await lockAccount(trx, accountId));
    await requireRoom(context, trx, accountId, email);
    const values = { accountId, email, role, connectionId, codeHash: longCodeHash(code), expiresAt };
    return { account: locked, invitation: await insertInvitation(trx, values) };
  });
  const operator = context.operator.name;
  // In the fragment, the code reaches no server's log.
  const link = `${context.publicUrl()}/join#${code}`;
  try {
    await sendLetter(context, {
      to: email,
      subject: ACCOUNT_TEXTS.invitationSubject(operator, account.name)[language],
      text: ACCOUNT_TEXTS.invitationMail({
        operator,
        owner: account.name,
        link,
        code,
        days: INVITATION_DAYS,
      })[language],
    });
  } catch (error) {
    await deleteOpenInvitation(context.db, accountId, invitation.id);
    throw error;
  }
  await deleteEarlierInvitations(context.db, invitation);
  return readHousehold(context, accountId);
}

export async function withdrawInvitation(context: Context, accountId: number, id: number): Promise<void> {
  if (!(await deleteOpenInvitation(context.db, accountId, id))) throw notFound();
}
