import { unescape } from 'node:querystring';
import { forgetErased, noteErased } from '../../storage/accounts/erasures.queries';
import { inLongTransaction } from '../../storage/transactions';
import { after, DAY } from '../../utils/durations';
import type { Db } from '../../storage/database';
import { lockForum } from '../../storage/forum/posts.queries';
import { lockAgainstImports } from '../../storage/imports/publish';
import {
  eraseCopies,
  replaceAuditedPaths,
  selectAuditedPaths,
  selectNumbers,
  selectRemovedIds,
  type Identity,
} from '../../storage/people/copies.queries';
import {
  eraseLineData,
  erasePersonalData,
  hasBusinessUnderWay,
  selectPersonalData,
} from '../../storage/operations/privacy.queries';
import { canonicalLineNumber } from '../../utils/line-number';
import { Refusal } from '../../utils/refusal';
import { normaliseUsername } from '../../utils/username';
import { findAsStaffNameThem, noSuchCustomer, requirePerson } from './people';
import type { Context } from '../plumbing/context';

/** After this, an erased customer's number may be another's. */
const NUMBER_REST_MS = 90 * DAY;

export async function exportCustomer(
  context: Context,
  username: string,
): Promise<Record<string, Record<string, unknown>[]>> {
  const { id } = await requirePerson(context, username);
  const { accounts = [], ...rest } = await inLongTransaction(context.db, (trx) =>
    selectPersonalData(trx, id),
  );
  return { customers: accounts, ...rest };
}

async function identify(trx: Db, typed: string): Promise<Identity> {
  const person = await findAsStaffNameThem(trx, typed);
  const { id, username = normaliseUsername(typed), email } = person ?? {};
  const ids = [...(id ? [id] : []), ...(await selectRemovedIds(trx, username))];
  if (ids.length === 0) throw noSuchCustomer(typed);
  return {
    id,
    ids,
    username,
    email: email?.toLowerCase(),
    numbers: await selectNumbers(trx, ids),
    pseudonym: `erased-${ids[0]}`,
  };
}

/** A path holds a username or number as staff spelt and encoded it. */
async function eraseFromAuditLog(context: Context, trx: Db, identity: Identity): Promise<void> {
  const { username, email = username, numbers, pseudonym } = identity;
  const plain = (text: string): string => text.toLowerCase().replace(/[^a-z0-9]/g, '');
  const isTheirs = (kind: string, key: string): boolean =>
    kind === 'customers'
      ? [username, email].includes(normaliseUsername(key))
      : numbers.includes(canonicalLineNumber(key, context.operator.country));
  const paths = await selectAuditedPaths(trx, [
    plain(username),
    plain(email),
    ...numbers.map((n) => plain(n).slice(-5)),
  ]);
  const erased = (path: string): string =>
    path.replace(
      /\/(customers|connections|usage|subscriptions)\/([^/?]+)/,
      (whole, kind: string, key: string) => (isTheirs(kind, unescape(key)) ? `/${kind}/${pseudonym}` : whole),
    );
  await replaceAuditedPaths(trx, Object.fromEntries(paths.map((path) => [path, erased(path)])));
}

/** Gives the name under which the financial records remain. */
export function eraseCustomer(context: Context, typed: string): Promise<{ keptAs: string }> {
  return inLongTransaction(context.db, async (trx) => {
    await lockAgainstImports(trx, ['accounts', 'connections', 'subscriptions', 'usage']);
    const identity = await identify(trx, typed);
    const { id, username, numbers, pseudonym } = identity;
    await eraseFromAuditLog(context, trx, identity);
    await lockForum(trx);
    if (id && (await hasBusinessUnderWay(trx, id))) {
      throw new Refusal(
        'conflict',
        'business-under-way',
        'The customer has an open payment or a pending order. Erase them when it has ended.',
      );
    }
    await eraseCopies(trx, identity);
    await eraseLineData(trx, numbers);
    if (id) await erasePersonalData(trx, id, pseudonym, context.now());
    await noteErased(trx, 'username', [username]);
    await noteErased(trx, 'number', numbers, after(context.now(), NUMBER_REST_MS));
    return { keptAs: pseudonym };
  });
}

/** For someone who comes back, or a username that is given out anew. The erased records stay apart. */
export async function readmitCustomer(context: Context, username: string): Promise<void> {
  if (await forgetErased(context.db, normaliseUsername(username))) return;
  throw new Refusal('not-found', 'not-found', `No customer "${username}" was erased.`);
}
