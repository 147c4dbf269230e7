import { findCustomerByUsername, type CustomerRow } from '../../storage/accounts/customers.queries';
import { Refusal } from '../../utils/refusal';
import type { Context } from '../context';

export function noSuchCustomer(username: string): Refusal {
  return new Refusal('not-found', 'not-found', `There is no customer "${username}".`);
}

/** For staff, who may be told that a username does not exist. */
export async function requireCustomer(context: Context, username: string): Promise<CustomerRow> {
  const customer = await findCustomerByUsername(context.db, username);
  if (!customer) throw noSuchCustomer(username);
  return customer;
}
