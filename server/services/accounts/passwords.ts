import type { PasswordChange } from '../../../src/shared/contract/session';
import { updatePasswordHash } from '../../storage/accounts/customers.queries';
import { deleteResetCode } from '../../storage/accounts/password-resets.queries';
import { deleteSessionsExcept } from '../../storage/accounts/sessions.queries';
import type { Db } from '../../storage/database';
import { MINUTE } from '../../utils/durations';
import type { Context } from '../plumbing/context';
import { spend, type Throttle } from '../plumbing/throttle';
import { confirmPassword, requireCustomer } from './customers';
import { hashSecret } from './password-hash';
import { requireStrongPassword } from './password-strength';
import { requireUnleakedPassword } from './pwned-passwords';
import { logSecurityEvent } from './security-log';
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
  const customer = await confirmPassword(
    context,
    caller.customerId,
    change.currentPassword,
    'currentPassword',
  );
  await requireStrongPassword(context, change.newPassword, { ...customer, field: 'newPassword' });
  await requireUnleakedPassword(context, change.newPassword, 'newPassword');
  const passwordHash = await hashSecret(change.newPassword);
  await context.db
    .transaction()
    .execute((trx) => replacePassword(trx, customer.id, passwordHash, caller.sessionId));
  logSecurityEvent(context, 'password-changed', customer.id);
}

export async function setPasswordAsStaff(
  context: Context,
  username: string,
  password: string,
): Promise<void> {
  const customer = await requireCustomer(context, username);
  await requireStrongPassword(context, password, { ...customer, field: 'password' });
  await requireUnleakedPassword(context, password, 'password');
  const passwordHash = await hashSecret(password);
  await context.db.transaction().execute((trx) => replacePassword(trx, customer.id, passwordHash));
  logSecurityEvent(context, 'password-set-by-staff', customer.id);
}
