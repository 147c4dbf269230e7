import { randomBytes, randomInt } from 'node:crypto';
import type { ConnectionKind } from '../../src/shared/contract/common';
import { hashSecret } from '../services/sign-in/password-hash';
import { openSession } from '../services/sign-in/open-session';
import type { Context } from '../services/plumbing/context';
import { alignHolder } from '../storage/accounts/holders.queries';
import { insertMembership } from '../storage/accounts/memberships.queries';
import { insertPerson } from '../storage/people/people.queries';

const password = 'a password for tests';
let passwordHash: Promise<string> | undefined;

/** A new customer, already signed in, with one connection of each kind asked for. */
export async function addCustomer(context: Context, kinds: ConnectionKind[] = ['mobile']) {
  const username = `customer-${randomBytes(5).toString('hex')}`;
  const details = { username, name: `Test ${username}`, email: `${username}@example.test` };
  const { id } = await context.db
    .insertInto('accounts')
    .values({ ...details, passwordHash: await (passwordHash ??= hashSecret(password)) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await alignHolder(context.db, username);
  const connections = [];
  for (const kind of kinds) {
    const connection = {
      accountId: id,
      kind,
      number: `+49151${randomInt(1e7, 1e8)}`,
      plan: `Test ${kind} plan`,
    };
    connections.push(
      await context.db.insertInto('connections').values(connection).returningAll().executeTakeFirstOrThrow(),
    );
  }
  const session = await openSession(context, context.db, id);
  return { id, ...details, password, connections, session, token: session.accessToken };
}

/** A new person in the customer's account, already signed in. They hold no account of their own. */
export async function addToHousehold(
  context: Context,
  account: { id: number },
  role: 'manager' | 'member',
  connection?: { id: number },
) {
  const username = `invited-${randomBytes(5).toString('hex')}`;
  const details = { username, name: `Test ${role}`, email: `${username}@example.test` };
  const id = await insertPerson(context.db, {
    ...details,
    passwordHash: await (passwordHash ??= hashSecret(password)),
  });
  await insertMembership(context.db, {
    personId: id,
    accountId: account.id,
    role,
    connectionId: connection?.id ?? null,
  });
  const session = await openSession(context, context.db, id);
  return { id, ...details, password, session, token: session.accessToken };
}
