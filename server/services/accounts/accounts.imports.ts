import { alignHolders, HASH_UNLESS_SET } from '../../storage/accounts/holders.queries';
import { recountDiscussionsOf } from '../../storage/forum/discussions.queries';
import { email, refined, text } from '../imports/cells';
import { connectionKindField, customerField, numberField, usernameField } from '../imports/common-fields';
import type { ImportKind } from '../imports/kind';
import { Invalid } from '../imports/problems';
import { tableKind } from '../imports/table-kind';

const ARGON2ID = /^\$argon2id\$v=19\$((?:[mtp]=\d{1,7},?){3})\$[A-Za-z0-9+/]{11,}\$[A-Za-z0-9+/]{16,}$/;
/** Every sign-in pays what the hash asks for, so a file must not be able to ask for everything. */
const MAX_COST: Readonly<Record<string, number>> = { m: 262_144, t: 16, p: 16 };

const passwordHash = refined(text(500), (hash) => {
  const costs = new Map(
    ARGON2ID.exec(hash)?.[1]
      ?.split(',')
      .map((cost) => [cost[0], Number(cost.slice(2))]),
  );
  if (costs.size !== 3)
    return new Invalid('is not an Argon2id hash. Leave it empty, and the customer sets a password by e-mail');
  const isAffordable = Object.entries(MAX_COST).every(
    ([name, max]) => (costs.get(name) ?? 0) >= 1 && (costs.get(name) ?? 0) <= max,
  );
  return isAffordable ? hash : new Invalid('asks for over 256 MB, 16 passes or 16 lanes. Leave it empty');
});

const customers = tableKind({
  name: 'customers',
  scope: 'customers',
  table: 'accounts',
  noun: ['customer', 'customers'],
  key: ['username'],
  fields: {
    username: usernameField,
    name: { type: text(), aliases: ['full name', 'customer name', 'display name', 'kundenname'] },
    email: { type: email, optional: true, aliases: ['email address', 'mail', 'e-mail-adresse'] },
    passwordHash: { type: passwordHash, optional: true, secret: true },
  },
  merge: { password_hash: HASH_UNLESS_SET },
  shared: ['password_hash'],
  parts: ['people', 'memberships'],
  afterChange: alignHolders,
  afterUndo: recountDiscussionsOf,
  notices: [
    { what: 'name', columns: ['name'] },
    { what: 'e-mail address', columns: ['email'] },
    { what: 'from no password to one', columns: ['password_hash'] },
  ],
});

const connections = tableKind({
  name: 'connections',
  scope: 'customers',
  table: 'connections',
  noun: ['connection', 'connections'],
  key: ['number'],
  fields: {
    username: customerField,
    number: numberField,
    kind: connectionKindField,
    plan: { type: text(), aliases: ['plan name', 'tariff', 'package', 'product', 'tarif'] },
  },
  notices: [
    { what: 'owner', columns: ['account_id'] },
    { what: 'plan', columns: ['plan', 'kind'] },
  ],
});

export const accountsImports: ImportKind[] = [customers, connections];
