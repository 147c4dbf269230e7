import type { PasswordChange } from '../../../src/shared/contract/session';
import { updatePasswordHash } from '../../storage/people/people.queries';
import { deleteResetCode } from '../../storage/sign-in/password-resets.queries';
import { deleteSessionsExcept } from '../../storage/sign-in/sessions.queries';
import type { Db } from '../../storage/database';
import { MINUTE } from '../../utils/durations';
import type { Context } from '../plumbing/context';
import { spend, type Throttle } from '../plumbing/throttle';
import { confirmPassword, requirePerson } from '../people/people';
import { hashSecret } from './password-hash';
import { requireStrongPassword } from './password-strength';
import { requireUnleakedPassword } from './pwned-passwords';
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
  await updatePasswordHash(trx, personId, passwordHash);
  await deleteResetCode(trx, personId);
  await deleteSessionsExcept(trx, personId, keptSessionId);
}

export async function changePassword(
  context: Context,
  caller: Caller,
  change: PasswordChange,
): Promise<void> {
  await spend(context, CHANGES, caller.personId);
  const person = await confirmPassword(context, caller.personId, change.currentPassword, 'currentPassword');
  await requireStrongPassword(context, change.newPassword, { ...person, field: 'newPassword' });
  await requireUnleakedPassword(context, change.newPassword, 'newPassword');
  const passwordHash = await hashSecret(change.newPassword);
  await context.db
    .transaction()
    .execute((trx) => replacePassword(trx, person.id, passwordHash, caller.sessionId));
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
  await context.db.transaction().execute((trx) => replacePassword(trx, person.id, passwordHash));
  logSecurityEvent(context, 'password-set-by-staff', person.id);
}
