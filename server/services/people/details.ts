import type { Language } from '../../../src/shared/contract/common';
import type {
  Details,
  EmailChange,
  EmailConfirmation,
  PostalAddress,
} from '../../../src/shared/contract/details';
import { RESET_CODE_MINUTES } from '../../../src/shared/limits';
import { may } from '../../../src/utils/permissions';
import { findAccount } from '../../storage/accounts/accounts.queries';
import type { Db } from '../../storage/database';
import { findPerson, updatePerson, type PersonRow } from '../../storage/people/people.queries';
import { deleteCode, findCode } from '../../storage/sign-in/mailed-codes.queries';
import { HOUR } from '../../utils/durations';
import { found, Refusal } from '../../utils/refusal';
import { ACCOUNT_TEXTS } from '../../utils/texts/account.texts';
import { SIGN_IN_TEXTS } from '../../utils/texts/sign-in.texts';
import type { Caller } from '../accounts/caller';
import { correctAccount } from '../accounts/corrections';
import type { Context } from '../plumbing/context';
import { spend, type Throttle } from '../plumbing/throttle';
import { alertPerson } from '../sign-in/alerts';
import { emailChanged } from '../sign-in/security.notifications';
import { checkCode, mailCode, wrongMailedCode } from '../sign-in/mailed-codes';
import { logSecurityEvent } from '../sign-in/security-log';
import { confirmPassword } from './people';

const EMAIL_CODES: Throttle = { name: 'email-change', limit: 5, windowMs: HOUR };
/** Each is an event that someone at the operator may have to act on. */
const CHANGES: Throttle = { name: 'details-change', limit: 20, windowMs: HOUR };

export async function readDetails(context: Context, caller: Caller): Promise<Details> {
  const { db } = context;
  const person = found(await findPerson(db, caller.personId));
  const account = may('read-bills', caller) ? await findAccount(db, caller.accountId) : undefined;
  const awaited = await findCode(db, 'emailChanges', person.id);
  return {
    name: person.name,
    username: person.ownAccountId ? person.username : undefined,
    email: person.email ?? undefined,
    awaitedEmail: awaited && awaited.expiresAt > context.now() ? awaited.email : undefined,
    language: person.language ?? undefined,
    postal: account && {
      address: account.address ?? undefined,
      postcode: account.postcode ?? undefined,
      city: account.city ?? undefined,
    },
  };
}

/** A holder's details are their account's, and the billing system hears of them. */
async function changePerson(
  context: Context,
  trx: Db,
  { id, ownAccountId, email }: PersonRow,
  changes: { email: string } | { language: Language },
): Promise<void> {
  if (ownAccountId) return correctAccount(context, trx, ownAccountId, changes);
  await updatePerson(trx, id, changes);
  if ('email' in changes) await alertPerson(context, trx, id, emailChanged, { alsoMailTo: email });
}

export async function changeLanguage(context: Context, caller: Caller, language: Language): Promise<Details> {
  await spend(context, CHANGES, caller.personId);
  const person = found(await findPerson(context.db, caller.personId));
  await context.db.transaction().execute((trx) => changePerson(context, trx, person, { language }));
  return readDetails(context, caller);
}

export async function changeAddress(
  context: Context,
  caller: Caller,
  address: PostalAddress,
): Promise<Details> {
  await spend(context, CHANGES, caller.personId);
  await context.db.transaction().execute((trx) => correctAccount(context, trx, caller.accountId, address));
  return readDetails(context, caller);
}

/** Nothing changes until the code from the new address comes back. */
export async function beginEmailChange(
  context: Context,
  caller: Caller,
  { email, password }: EmailChange,
  language: Language,
): Promise<Details> {
  const person = await confirmPassword(context, caller.personId, password);
  if (email === person.email)
    throw new Refusal('invalid', 'same-email', ACCOUNT_TEXTS.sameEmail, { field: 'email' });
  await spend(context, EMAIL_CODES, person.id);
  const operator = context.operator.name;
  await mailCode(context, 'emailChanges', person.id, (code) => ({
    to: email,
    subject: SIGN_IN_TEXTS.codeSubject(operator)[language],
    text: ACCOUNT_TEXTS.emailCodeMail(operator, code, RESET_CODE_MINUTES)[language],
  }));
  return readDetails(context, caller);
}

export async function confirmEmailChange(
  context: Context,
  caller: Caller,
  { email, code }: EmailConfirmation,
): Promise<Details> {
  const person = found(await findPerson(context.db, caller.personId));
  // After a lost reply, the address is the person's already.
  if (person.email === email) return readDetails(context, caller);
  const mailed = await checkCode(context, 'emailChanges', person.id, code);
  if (mailed?.email !== email) throw wrongMailedCode();
  await context.db.transaction().execute(async (trx) => {
    await changePerson(context, trx, person, { email });
    if (!(await deleteCode(trx, 'emailChanges', person.id, mailed.codeHash))) throw wrongMailedCode();
  });
  logSecurityEvent(context, 'email-changed', person.id);
  return readDetails(context, caller);
}
