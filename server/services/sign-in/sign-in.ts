import ipaddr from 'ipaddr.js';
import type { Credentials, Session } from '../../../src/shared/contract/session';
import { holdPasswordHash, swapPasswordHash, type PersonRow } from '../../storage/people/people.queries';
import { HOUR, MINUTE } from '../../utils/durations';
import { Refusal } from '../../utils/refusal';
import { SIGN_IN_TEXTS } from '../../utils/texts/sign-in.texts';
import type { Context } from '../plumbing/context';
import { countUse, forgive, isSpent, spend, type Throttle } from '../plumbing/throttle';
import { alertPerson } from './alerts';
import { isNewInstallation, openSession, reopenSession, type Attempt } from './open-session';
import { hashSecret, isWeakHash, matchesHash } from './password-hash';
import { withSecondFactor } from './second-factor';
import { logSecurityEvent } from './security-log';
import { newDevice } from './security.notifications';
import { findNamed, type Named } from './sign-in-names';

// A carrier puts thousands of customers behind one address, so an address is never shut out. One that
// guesses across many accounts only gets fewer tries at each, and the right password still signs in.
const PER_NAME_AND_ADDRESS: Throttle = { name: 'sign-in', limit: 5, windowMs: 15 * MINUTE };
const PER_NAME_AND_NOISY_ADDRESS: Throttle = { ...PER_NAME_AND_ADDRESS, limit: 2 };
const FAILURES_PER_ADDRESS: Throttle = { name: 'sign-in-failures', limit: 300, windowMs: 15 * MINUTE };
const PER_NAME: Throttle = { name: 'sign-in-anywhere', limit: 50, windowMs: HOUR };

type SignInAttempt = Credentials & Attempt;
type Proven = PersonRow & { passwordHash: string };

/** One subscriber holds a whole IPv6 /64. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

/** Counted before the password is checked, so that guesses sent side by side cannot outrun the count. */
export async function spendSignIn(
  context: Context,
  { subjects }: Pick<Named, 'subjects'>,
  address: string,
): Promise<void> {
  const network = networkOf(address);
  const noisy = await isSpent(context, FAILURES_PER_ADDRESS, network);
  for (const name of subjects) {
    await spend(context, noisy ? PER_NAME_AND_NOISY_ADDRESS : PER_NAME_AND_ADDRESS, `${network} ${name}`);
    await spend(context, PER_NAME, name);
  }
}

/** For a customer who has proved who they are. */
export function forgiveSignIns(context: Context, username: string, address: string): Promise<void> {
  return forgive(context, [PER_NAME_AND_ADDRESS, `${networkOf(address)} ${username}`], [PER_NAME, username]);
}

export async function signIn(context: Context, attempt: SignInAttempt, address: string): Promise<Session> {
  const named = await findNamed(context, attempt.username);
  await spendSignIn(context, named, address);
  return checkAndOpen(context, named, attempt, address);
}

/** The one person whom the name and the password fit together. */
async function prove(
  context: Context,
  { people, exact }: Named,
  password: string,
  address: string,
): Promise<Proven> {
  const proven: Proven[] = [];
  // An unknown name costs a hash too, so that it takes as long.
  for (const person of people.length > 0 ? people : [undefined]) {
    const passwordHash = person?.passwordHash;
    if ((await matchesHash(password, passwordHash)) && passwordHash) proven.push({ ...person, passwordHash });
  }
  const [person, other] = proven;
  if (!person) {
    await countUse(context, FAILURES_PER_ADDRESS, networkOf(address));
    for (const id of people.length > 0 ? people.map(({ id }) => id) : [undefined])
      logSecurityEvent(context, 'wrong-password', id);
    throw new Refusal('unauthenticated', 'wrong-credentials', SIGN_IN_TEXTS.wrongCredentials);
  }
  const meant = other ? proven.find(({ id }) => id === exact?.id) : person;
  if (!meant)
    throw new Refusal('invalid', 'name-fits-several', SIGN_IN_TEXTS.fitsSeveral, { field: 'username' });
  return meant;
}

/** The hash changed after it was checked: to that of a new password, or to a stronger one of the same. */
class HashChanged extends Error {}

async function checkAndOpen(
  context: Context,
  named: Named,
  attempt: SignInAttempt,
  address: string,
): Promise<Session> {
  const { id, username, passwordHash } = await prove(context, named, attempt.password, address);
  await forgiveSignIns(context, username, address);
  const repeated = await reopenSession(context, id, attempt);
  if (repeated) return repeated;
  const stronger = isWeakHash(passwordHash) ? await hashSecret(attempt.password) : undefined;
  try {
    const session = await withSecondFactor(
      context,
      { personId: id, code: attempt.oneTimeCode },
      async (trx) => {
        if (!(await holdPasswordHash(trx, id, passwordHash))) throw new HashChanged();
      },
      async (trx) => {
        if (await isNewInstallation(context, trx, id, attempt)) {
          const at = context.now().toISOString();
          await alertPerson(context, trx, id, newDevice, { deviceName: attempt.deviceName, at });
        }
        return openSession(context, trx, id, attempt);
      },
    );
    if (stronger) await swapPasswordHash(context.db, id, passwordHash, stronger);
    logSecurityEvent(context, 'signed-in', id);
    return session;
  } catch (error) {
    if (!(error instanceof HashChanged)) throw error;
    return checkAndOpen(context, await findNamed(context, attempt.username), attempt, address);
  }
}
