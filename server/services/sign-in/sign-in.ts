import ipaddr from 'ipaddr.js';
import type { Session, SignIn } from '../../../src/shared/contract/session';
import {
  findPersonByUsername,
  holdPasswordHash,
  swapPasswordHash,
} from '../../storage/people/people.queries';
import { HOUR, MINUTE } from '../../utils/durations';
import { Refusal } from '../../utils/refusal';
import { normaliseUsername } from '../../utils/username';
import { SIGN_IN_TEXTS } from '../../utils/texts/sign-in.texts';
import type { Context } from '../plumbing/context';
import { countUse, forgive, isSpent, spend, type Throttle } from '../plumbing/throttle';
import { hashSecret, isWeakHash, matchesHash } from './password-hash';
import { withSecondFactor } from './second-factor';
import { logSecurityEvent } from './security-log';
import { openSession } from './sessions';

// A carrier puts thousands of customers behind one address, so an address is never shut out. One that
// guesses across many accounts only gets fewer tries at each, and the right password still signs in.
const PER_NAME_AND_ADDRESS: Throttle = { name: 'sign-in', limit: 5, windowMs: 15 * MINUTE };
const PER_NAME_AND_NOISY_ADDRESS: Throttle = { ...PER_NAME_AND_ADDRESS, limit: 2 };
const FAILURES_PER_ADDRESS: Throttle = { name: 'sign-in-failures', limit: 300, windowMs: 15 * MINUTE };
const PER_NAME: Throttle = { name: 'sign-in-anywhere', limit: 50, windowMs: HOUR };

/** One subscriber holds a whole IPv6 /64. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

function wrongCredentials(): Refusal {
  return new Refusal('unauthenticated', 'wrong-credentials', SIGN_IN_TEXTS.wrongCredentials);
}

export async function signIn(context: Context, attempt: SignIn, address: string): Promise<Session> {
  const name = normaliseUsername(attempt.username);
  const network = networkOf(address);
  const noisy = await isSpent(context, FAILURES_PER_ADDRESS, network);
  // Counted before the password is checked, so that guesses sent side by side cannot outrun the count.
  await spend(context, noisy ? PER_NAME_AND_NOISY_ADDRESS : PER_NAME_AND_ADDRESS, `${network} ${name}`);
  await spend(context, PER_NAME, name);
  return checkAndOpen(context, attempt, address);
}

/** The hash changed after it was checked: to that of a new password, or to a stronger one of the same. */
class HashChanged extends Error {}

async function checkAndOpen(context: Context, attempt: SignIn, address: string): Promise<Session> {
  const person = await findPersonByUsername(context.db, attempt.username);
  const passwordHash = person?.passwordHash;
  if (!(await matchesHash(attempt.password, passwordHash)) || !person || !passwordHash) {
    await countUse(context, FAILURES_PER_ADDRESS, networkOf(address));
    logSecurityEvent(context, 'wrong-password', person?.id);
    throw wrongCredentials();
  }
  const { id } = person;
  await forgiveSignIns(context, person.username, address);
  const stronger = isWeakHash(passwordHash) ? await hashSecret(attempt.password) : undefined;
  try {
    const session = await withSecondFactor(
      context,
      { personId: id, code: attempt.oneTimeCode },
      async (trx) => {
        if (!(await holdPasswordHash(trx, id, passwordHash))) throw new HashChanged();
      },
      (trx) => openSession(context, trx, id, attempt),
    );
    if (stronger) await swapPasswordHash(context.db, id, passwordHash, stronger);
    logSecurityEvent(context, 'signed-in', id);
    return session;
  } catch (error) {
    if (error instanceof HashChanged) return checkAndOpen(context, attempt, address);
    throw error;
  }
}

/** For a customer who has proved who they are. */
export function forgiveSignIns(context: Context, username: string, address: string): Promise<void> {
  return forgive(context, [PER_NAME_AND_ADDRESS, `${networkOf(address)} ${username}`], [PER_NAME, username]);
}
