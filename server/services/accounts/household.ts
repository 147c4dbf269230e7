import type { Household, Place, PlaceChange } from '../../../src/shared/contract/household';
import { findAccount, hasConnection } from '../../storage/accounts/accounts.queries';
import { selectOpenInvitations } from '../../storage/accounts/invitations.queries';
import {
  deleteMembership,
  selectPeopleIn,
  updateMembership,
} from '../../storage/accounts/memberships.queries';
import type { Db } from '../../storage/database';
import { rowId } from '../../utils/ids';
import { found, notFound, Refusal } from '../../utils/refusal';
import { ACCOUNT_TEXTS } from '../../utils/texts/account.texts';
import { confirmPassword } from '../people/people';
import type { Context } from '../plumbing/context';
import { alertPerson } from '../sign-in/alerts';
import { logSecurityEvent } from '../sign-in/security-log';
import type { Caller } from './caller';
import { accessChanged } from './household.notifications';

export async function readHousehold(context: Context, accountId: number): Promise<Household> {
  const people = await selectPeopleIn(context.db, accountId);
  const invitations = await selectOpenInvitations(context.db, accountId, context.now());
  return {
    people: people.flatMap(({ personId, name, email, role, connectionId }) =>
      role === 'owner'
        ? []
        : {
            id: String(personId),
            name,
            email: email ?? undefined,
            role,
            connectionId: connectionId?.toString(),
          },
    ),
    invitations: invitations.map(({ id, email, role, connectionId, expiresAt }) => ({
      id: String(id),
      email,
      role,
      connectionId: connectionId?.toString(),
      expiresAt: expiresAt.toISOString(),
    })),
  };
}

/** The place's line, which must be one of the account's. */
export async function lineOf(context: Context, accountId: number, place: Place): Promise<number | null> {
  if (place.connectionId === undefined && place.role === 'manager') return null;
  const id = place.connectionId === undefined ? 0 : rowId(place.connectionId);
  if (await hasConnection(context.db, accountId, id)) return id;
  throw new Refusal('invalid', 'line-needed', ACCOUNT_TEXTS.lineNeeded, { field: 'connectionId' });
}

async function tellOfAccess(
  context: Context,
  trx: Db,
  accountId: number,
  personId: number,
  role: Place['role'] | 'none',
): Promise<void> {
  const { name } = found(await findAccount(trx, accountId));
  await alertPerson(context, trx, personId, accessChanged, { about: accountId, accountName: name, role });
}

/** Takes the password, since those whom it concerns may have the owner's unlocked phone at hand. */
export async function changePlace(
  context: Context,
  caller: Caller,
  personId: number,
  change: PlaceChange,
): Promise<Household> {
  const { accountId } = caller;
  await confirmPassword(context, caller.personId, change.password);
  const connectionId = await lineOf(context, accountId, change);
  await context.db.transaction().execute(async (trx) => {
    const before = found(
      (await selectPeopleIn(trx, accountId)).find((person) => person.personId === personId),
    );
    if (before.role === change.role && before.connectionId === connectionId) return;
    if (!(await updateMembership(trx, { personId, accountId, role: change.role, connectionId })))
      throw notFound();
    await tellOfAccess(context, trx, accountId, personId, change.role);
  });
  logSecurityEvent(context, 'role-changed', personId);
  return readHousehold(context, accountId);
}

/** Every request looks the membership up, so this holds from the next one. */
export async function removePerson(context: Context, accountId: number, personId: number): Promise<void> {
  await context.db.transaction().execute(async (trx) => {
    if (!(await deleteMembership(trx, accountId, personId))) throw notFound();
    await tellOfAccess(context, trx, accountId, personId, 'none');
  });
  logSecurityEvent(context, 'left-account', personId);
}
