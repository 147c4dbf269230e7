import {
  findCustomer,
  findCustomerByUsername,
  type CustomerRow,
} from '../../storage/accounts/customers.queries';
import { MINUTE } from '../../utils/durations';
import { found, Refusal } from '../../utils/refusal';
import type { Context } from '../context';
import { forgive, spend, type Throttle } from '../throttle';
import { matchesHash } from './password-hash';
import { logSecurityEvent } from './security-log';

const PASSWORD_TRIES: Throttle = { name: 'password-proof', limit: 10, windowMs: 15 * MINUTE };

export function noSuchCustomer(username: string): Refusal {
  return new Refusal('not-found', 'not-found', `There is no customer "${username}".`);
}

/** For staff, who may be told that a username does not exist. */
export async function requireCustomer(context: Context, username: string): Promise<CustomerRow> {
  const customer = await findCustomerByUsername(context.db, username);
  if (!customer) throw noSuchCustomer(username);
  return customer;
}

/** For a change that an unlocked phone or a stolen token alone must not make. */
export async function confirmPassword(
  context: Context,
  customerId: number,
  password: string,
  field = 'password',
): Promise<CustomerRow> {
  await spend(context, PASSWORD_TRIES, customerId);
  const customer = found(await findCustomer(context.db, customerId));
  if (!(await matchesHash(password, customer.passwordHash))) {
    logSecurityEvent(context, 'wrong-password', customerId);
    const text = { en: 'This is not your current password.', de: 'Das ist nicht Ihr aktuelles Passwort.' };
    throw new Refusal('invalid', 'wrong-password', text, { field });
  }
  await forgive(context, [PASSWORD_TRIES, customerId]);
  return customer;
}
