import type { PasswordChange } from '../../../src/shared/contract/session';
import { findPerson, updatePerson } from '../../storage/people/people.queries';
import { deleteCode } from '../../storage/sign-in/mailed-codes.queries';
import { deleteSessionsExcept, findSession, updateSession } from '../../storage/sign-in/sessions.queries';
import type { Db } from '../../storage/database';
import { after, MINUTE } from '../../utils/durations';
import { Refusal } from '../../utils/refusal';
import { SIGN_IN_TEXTS } from '../../utils/texts/sign-in.texts';
import type { Context } from '../plumbing/context';
import { spend, type Throttle } from '../plumbing/throttle';
import { confirmPassword, requirePerson } from '../people/people';
import { alertPerson } from './alerts';
import { REPEAT_WINDOW_MS } from './open-session';
import { hashSecret, matchesHash } from './password-hash';
import { requireStrongPassword } from './password-strength';
import { requireUnleakedPassword } from './pwned-passwords';
import { passwordChanged } from './security.notifications';
import { logSecurityEvent } from './security-log';
import type { Caller } from '../accounts/caller';

const CHANGES: Throttle = { name: 'password-change', limit: 10, windowMs: 15 * MINUTE };

/** Whoever knew the old password, or holds a code for it, is shut out. */
export async function replacePassword(
  trx: Db,
  personId: number,
  passwordHash: string,
  keptSessionId?: number,
): Promise<void> {
  await updatePerson(trx, personId, { passwordHash });
  await deleteCode(trx, 'passwordResets', personId);
  await deleteCode(trx, 'emailChanges', personId);
  await deleteSessionsExcept(trx, personId, keptSessionId);
}

/** After a lost reply, the change comes again from the same session, and the new password is already set. */
async function isRepeat(context: Context, caller: Caller, change: PasswordChange): Promise<boolean> {
  const changedAt = (await findSession(context.db, caller.sessionId))?.passwordChangedAt;
  if (!changedAt || after(changedAt, REPEAT_WINDOW_MS) <= context.now()) return false;
  const person = await findPerson(context.db, caller.personId);
  return (
    change.newPassword !== change.currentPassword && matchesHash(change.newPassword, person?.passwordHash)
  );
}

export async function changePassword(
  context: Context,
  caller: Caller,
  change: PasswordChange,
): Promise<void> {
  const field = 'newPassword';
  await spend(context, CHANGES, caller.personId);
  if (await isRepeat(context, caller, change)) return;
  const person = await confirmPassword(context, caller.personId, change.currentPassword, 'currentPassword');
  if (await matchesHash(change.newPassword, person.passwordHash))
    throw new Refusal('invalid', 'same-password', SIGN_IN_TEXTS.samePassword, { field });
  await requireStrongPassword(context, change.newPassword, { ...person, field });
  await requireUnleakedPassword(context, change.newPassword, field);
  const passwordHash = await hashSecret(change.newPassword);
  await context.db.transaction().execute(async (trx) => {
    await replacePassword(trx, person.id, passwordHash, caller.sessionId);
    await updateSession(trx, caller.sessionId, { passwordChangedAt: context.now() });
    await alertPerson(context, trx, person.id, passwordChanged, { byStaff: false });
  });
  logSecurityEvent(context, 'password-changed', person.id);
}

export async function setPasswordAsStaff(
  context: Context,
  username: string,
  password: string,
): Promise<void> {
  const person = await requirePerson(context, username);
  await requireStrongPassword(context, password, { ...person, field: 'password' });
  await requireUnleakedPassword(context, password, 'password');
  const passwordHash = await hashSecret(password);
  await context.db.transaction().execute(async (trx) => {
    await replacePassword(trx, person.id, passwordHash);
    await alertPerson(context, trx, person.id, passwordChanged, { byStaff: true });
  });
  logSecurityEvent(context, 'password-set-by-staff', person.id);
}
