import type {
  SecondFactor,
  SecondFactorRemoval,
  SecondFactorSetup,
} from '../../../src/shared/contract/session';
import { holdOffSignIns } from '../../storage/people/people.queries';
import {
  deleteSecondFactor,
  findSecondFactor,
  lockSecondFactor,
  saveSetup,
  updateSecondFactor,
} from '../../storage/sign-in/second-factors.queries';
import { deleteSessionsExcept } from '../../storage/sign-in/sessions.queries';
import type { Db } from '../../storage/database';
import { DAY, MINUTE } from '../../utils/durations';
import { Refusal } from '../../utils/refusal';
import { SIGN_IN_TEXTS } from '../../utils/texts/sign-in.texts';
import type { Context } from '../plumbing/context';
import { forgive, spend, type Throttle } from '../plumbing/throttle';
import { confirmPassword, requirePerson, signInNameOf } from '../people/people';
import { afterCode, isRecoveryCode, longCodeHash, newSetup } from './one-time-codes';
import { alertPerson } from './alerts';
import { secondStepChanged } from './security.notifications';
import { logSecurityEvent } from './security-log';
import type { Caller } from '../accounts/caller';

const TRIES: Throttle[] = [
  { name: 'one-time-code', limit: 5, windowMs: 15 * MINUTE },
  { name: 'one-time-code-daily', limit: 20, windowMs: DAY },
];
const CONFIRMATIONS: Throttle = { name: 'second-factor-setup', limit: 10, windowMs: 15 * MINUTE };
const field = 'oneTimeCode';

function codeNeeded(): Refusal {
  return new Refusal('invalid', 'second-factor-needed', SIGN_IN_TEXTS.codeNeeded, { field });
}

export function wrongCode(): Refusal {
  return new Refusal('invalid', 'wrong-second-factor', SIGN_IN_TEXTS.wrongCode, { field });
}

function alreadyOn(): Refusal {
  return new Refusal('conflict', 'second-factor-on', SIGN_IN_TEXTS.secondStepOn);
}

/**
 * Runs a transaction for someone who has passed the first step. It commits only if the customer has no
 * second factor or `code` is good, and spends the code with it. `lock` runs first, and takes the
 * customer's row, so that a factor cannot be turned on unseen.
 */
export async function withSecondFactor<T>(
  context: Context,
  { personId, code }: { personId: number; code: string | undefined },
  lock: (trx: Db) => Promise<unknown>,
  work: (trx: Db) => Promise<T>,
): Promise<T> {
  if (code !== undefined) await countCodeTry(context, personId, code);
  const { result, spent } = await context.db.transaction().execute(async (trx) => {
    await lock(trx);
    return { spent: await spendCode(context, trx, personId, code), result: await work(trx) };
  });
  if (spent) await forgiveTries(context, personId);
  return result;
}

/**
 * Counted before the code is checked, so that guesses sent side by side cannot outrun the count. Recovery
 * codes are not counted, so whoever uses up the tries cannot shut the owner out.
 */
export async function countCodeTry(context: Context, subject: string | number, code: string): Promise<void> {
  if (!isRecoveryCode(code)) for (const throttle of TRIES) await spend(context, throttle, subject);
}

export function forgiveTries(context: Context, subject: string | number): Promise<void> {
  return forgive(context, ...TRIES.map((throttle): [Throttle, string | number] => [throttle, subject]));
}

/** False when the customer has no second factor. */
async function spendCode(context: Context, trx: Db, personId: number, code?: string): Promise<boolean> {
  const factor = await lockSecondFactor(trx, personId);
  if (!factor?.enabledAt) return false;
  if (code === undefined) {
    logSecurityEvent(context, 'second-factor-asked', personId);
    throw codeNeeded();
  }
  const spent = afterCode(factor, code, context.now());
  if (!spent) {
    logSecurityEvent(context, 'wrong-second-factor', personId);
    throw wrongCode();
  }
  if (isRecoveryCode(code)) logSecurityEvent(context, 'recovery-code-used', personId);
  await updateSecondFactor(trx, spent);
  return true;
}

export async function readSecondFactor(context: Context, caller: Caller): Promise<SecondFactor> {
  const factor = await findSecondFactor(context.db, caller.personId);
  return factor?.enabledAt
    ? { enabled: true, recoveryCodesLeft: factor.recoveryHashes.length }
    : { enabled: false, recoveryCodesLeft: 0 };
}

/** The recovery codes come now, so that a lost reply to the confirmation cannot leave anyone without them. */
export async function beginSetup(
  context: Context,
  caller: Caller,
  password: string,
): Promise<SecondFactorSetup> {
  const person = await confirmPassword(context, caller.personId, password);
  const setup = newSetup(context.operator.name, signInNameOf(person));
  const replacesEarlier = (await findSecondFactor(context.db, person.id)) !== undefined;
  if (!(await saveSetup(context.db, person.id, setup.secret, setup.recoveryCodes.map(longCodeHash))))
    throw alreadyOn();
  return { ...setup, replacesEarlier };
}

export async function confirmSetup(context: Context, caller: Caller, code: string): Promise<void> {
  const { personId } = caller;
  await spend(context, CONFIRMATIONS, personId);
  await context.db.transaction().execute(async (trx) => {
    await holdOffSignIns(trx, personId);
    const factor = await lockSecondFactor(trx, personId);
    if (factor?.enabledAt) throw alreadyOn();
    // Only the app's own code shows that it has the key.
    const spent = factor && !isRecoveryCode(code) && afterCode(factor, code, context.now());
    if (!spent) throw wrongCode();
    await updateSecondFactor(trx, { ...spent, enabledAt: context.now() });
    await deleteSessionsExcept(trx, personId, caller.sessionId);
    await alertPerson(context, trx, personId, secondStepChanged, { change: 'on' });
  });
  // Earlier guesses were not at this key.
  await forgiveTries(context, personId);
  logSecurityEvent(context, 'second-factor-on', personId);
}

export async function removeSecondFactor(
  context: Context,
  { personId, sessionId }: Caller,
  { password, oneTimeCode }: SecondFactorRemoval,
): Promise<void> {
  await confirmPassword(context, personId, password);
  await withSecondFactor(
    context,
    { personId, code: oneTimeCode },
    (trx) => holdOffSignIns(trx, personId),
    (trx) => turnOff(context, trx, personId, sessionId),
  );
  logSecurityEvent(context, 'second-factor-off', personId);
}

/** For a customer who has lost the app and the codes, or whose factor someone else turned on. */
export async function clearSecondFactorAsStaff(context: Context, username: string): Promise<void> {
  const { id } = await requirePerson(context, username);
  await context.db.transaction().execute((trx) => turnOff(context, trx, id));
  // The customer's form still holds the last code that they tried, and sends it again.
  await forgiveTries(context, id);
  logSecurityEvent(context, 'second-factor-cleared-by-staff', id);
}

/** Staff keep no session. */
async function turnOff(context: Context, trx: Db, personId: number, keptSessionId?: number): Promise<void> {
  if ((await lockSecondFactor(trx, personId))?.enabledAt)
    await alertPerson(context, trx, personId, secondStepChanged, {
      change: keptSessionId ? 'off' : 'cleared',
    });
  await deleteSecondFactor(trx, personId);
  await deleteSessionsExcept(trx, personId, keptSessionId);
}
