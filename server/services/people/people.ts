import type { Db } from '../../storage/database';
import {
  findInvitedPerson,
  findPerson,
  findPersonByUsername,
  type PersonRow,
} from '../../storage/people/people.queries';
import { MINUTE } from '../../utils/durations';
import { found, Refusal } from '../../utils/refusal';
import { SIGN_IN_TEXTS } from '../../utils/texts/sign-in.texts';
import type { Context } from '../plumbing/context';
import { forgive, spend, type Throttle } from '../plumbing/throttle';
import { matchesHash } from '../sign-in/password-hash';
import { logSecurityEvent } from '../sign-in/security-log';

const PASSWORD_TRIES: Throttle = { name: 'password-proof', limit: 10, windowMs: 15 * MINUTE };

export function noSuchCustomer(username: string): Refusal {
  return new Refusal('not-found', 'not-found', `There is no customer "${username}".`);
}

/** By username, or an invited person by their address. */
export async function findAsStaffNameThem(db: Db, name: string): Promise<PersonRow | undefined> {
  return (await findPersonByUsername(db, name)) ?? findInvitedPerson(db, name);
}

/** For staff, who may be told that a username does not exist. */
export async function requirePerson(context: Context, username: string): Promise<PersonRow> {
  const person = await findAsStaffNameThem(context.db, username);
  if (!person) throw noSuchCustomer(username);
  return person;
}

/** For a change that an unlocked phone or a stolen token alone must not make. */
export async function confirmPassword(
  context: Context,
  personId: number,
  password: string,
  field = 'password',
): Promise<PersonRow> {
  await spend(context, PASSWORD_TRIES, personId);
  const person = found(await findPerson(context.db, personId));
  if (!(await matchesHash(password, person.passwordHash))) {
    logSecurityEvent(context, 'wrong-password', personId);
    throw new Refusal('invalid', 'wrong-password', SIGN_IN_TEXTS.wrongPassword, { field });
  }
  await forgive(context, [PASSWORD_TRIES, personId]);
  return person;
}

/** An invited person's username is made up, and they know only their address. */
export function signInNameOf({ ownAccountId, username, email }: PersonRow): string {
  return ownAccountId ? username : (email ?? username);
}
