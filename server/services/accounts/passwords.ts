import type { PasswordChange } from '../../../src/shared/contract/session';
import { findCustomer, updatePasswordHash } from '../../storage/accounts/customers.queries';
import { deleteResetCode } from '../../storage/accounts/password-resets.queries';
import { deleteSessionsExcept } from '../../storage/accounts/sessions.queries';
import type { Db } from '../../storage/database';
import { MINUTE } from '../../utils/durations';
import { found, Refusal } from '../../utils/refusal';
import type { Context } from '../context';
import { spend, type Throttle } from '../throttle';
import { requireCustomer } from './customers';
import { hashSecret, matchesHash } from './password-hash';
import { requireStrongPassword } from './password-strength';
import type { Caller } from './sessions';

const CHANGES: Throttle = { name: 'password-change', limit: 10, windowMs: 15 * MINUTE };

/** Whoever knew the old password, or holds a code for it, is shut out. */
export async function replacePassword(
  trx: Db,
  customerId: number,
  passwordHash: string,
  keptSessionId?: number,
): Promise<void> {
  await updatePasswordHash(trx, customerId, passwordHash);
  await deleteResetCode(trx, customerId);
  await deleteSessionsExcept(trx, customerId, keptSessionId);
}

export async function changePassword(
  context: Context,
  caller: Caller,
  change: PasswordChange,
): Promise<void> {
  await spend(context, CHANGES, caller.customerId);
  const customer = found(await findCustomer(context.db, caller.customerId));
  if (!(await matchesHash(change.currentPassword, customer.passwordHash))) {
    const text = { en: 'This is not your current password.', de: 'Das ist nicht Ihr aktuelles Passwort.' };
    throw new Refusal('invalid', 'wrong-password', text, { field: 'currentPassword' });
  }
  await requireStrongPassword(context, change.newPassword, { ...customer, field: 'newPassword' });
  const passwordHash = await hashSecret(change.newPassword);
  await context.db
    .transaction()
    .execute((trx) => replacePassword(trx, customer.id, passwordHash, caller.sessionId));
}

export async function setPasswordAsStaff(
  context: Context,
  username: string,
  password: string,
): Promise<void> {
  const customer = await requireCustomer(context, username);
  await requireStrongPassword(context, password, { ...customer, field: 'password' });
  const passwordHash = await hashSecret(password);
  await context.db.transaction().execute((trx) => replacePassword(trx, customer.id, passwordHash));
}
