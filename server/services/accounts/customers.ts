import {
  findCustomer,
  findCustomerByUsername,
  type CustomerRow,
} from '../../storage/accounts/customers.queries';
import { MINUTE } from '../../utils/durations';
import { found, Refusal } from '../../utils/refusal';
import { SIGN_IN_TEXTS } from '../../utils/texts/sign-in.texts';
import type { Context } from '../plumbing/context';
import { forgive, spend, type Throttle } from '../plumbing/throttle';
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
    throw new Refusal('invalid', 'wrong-password', SIGN_IN_TEXTS.wrongPassword, { field });
  }
  await forgive(context, [PASSWORD_TRIES, customerId]);
  return customer;
}
