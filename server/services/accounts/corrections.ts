import type { Correction, CustomerDetails } from '../../../src/shared/contract/details';
import {
  findAccountByUsername,
  lockAccount,
  saveCorrection,
  type AccountRow,
} from '../../storage/accounts/accounts.queries';
import { alignHolder } from '../../storage/accounts/holders.queries';
import type { Db } from '../../storage/database';
import { findPerson } from '../../storage/people/people.queries';
import { found, Refusal } from '../../utils/refusal';
import { emitEvent } from '../events/events';
import { noSuchCustomer } from '../people/people';
import type { Context } from '../plumbing/context';
import { alertPerson } from '../sign-in/alerts';
import { emailChanged } from '../sign-in/security.notifications';
import { requireScope, type Staff } from '../staff/staff';

/** For staff, who may be told that a username does not exist. */
export async function requireAccount(context: Context, username: string): Promise<AccountRow> {
  const account = await findAccountByUsername(context.db, username);
  if (!account) throw noSuchCustomer(username);
  return account;
}

/** Changes what the billing system exports, and tells it so. A value that is already there changes nothing. */
export async function correctAccount(
  context: Context,
  trx: Db,
  accountId: number,
  wanted: Correction,
): Promise<void> {
  const account = found(await lockAccount(trx, accountId));
  const { username } = account;
  if (account.erasedAt) throw new Refusal('conflict', 'erased', `The customer ${username} was erased.`);
  const changes = Object.fromEntries(
    Object.entries(wanted).filter(([name, value]) => value !== account[name as keyof Correction]),
  );
  if (Object.keys(changes).length === 0) return;
  await saveCorrection(trx, accountId, changes);
  await alignHolder(trx, username);
  if ('email' in changes)
    await alertPerson(context, trx, accountId, emailChanged, { alsoMailTo: account.email });
  await emitEvent(context, trx, 'record.corrected', { kind: 'customers', key: username, username, changes });
}

export async function readCustomerDetails(context: Context, typed: string): Promise<CustomerDetails> {
  const account = await requireAccount(context, typed);
  const { username, name, email, language, state, address, postcode, city } = account;
  const holder = await findPerson(context.db, account.id);
  const differing = Object.entries(account.exported ?? {}).filter(
    ([field, value]) => value !== account[field as keyof Correction],
  );
  return {
    ...{ username, name, email, language, state, address, postcode, city },
    corrected: differing.map(([field]) => field),
    hasSignedIn: !!holder?.firstSignedInAt,
    invitedAt: holder?.invitedAt?.toISOString(),
  };
}

export async function correctAsStaff(
  context: Context,
  staff: Staff,
  username: string,
  changes: Correction,
): Promise<CustomerDetails> {
  const { id } = await requireAccount(context, username);
  await context.db.transaction().execute(async (trx) => {
    const { state } = found(await lockAccount(trx, id));
    // Those who care for customers suspend and resume. A correction outlasts the billing system's export,
    // so closing or reopening is for those who could import it.
    if (((changes.state ?? state) === 'closed') !== (state === 'closed')) requireScope(staff, 'customers');
    await correctAccount(context, trx, id, changes);
  });
  return readCustomerDetails(context, username);
}
