import { unescape } from 'node:querystring';
import { findPersonByUsername } from '../../storage/people/people.queries';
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
} from '../../storage/operations/copies.queries';
import {
  eraseLineData,
  erasePersonalData,
  hasBusinessUnderWay,
  selectPersonalData,
} from '../../storage/operations/privacy.queries';
import { canonicalLineNumber } from '../../utils/line-number';
import { Refusal } from '../../utils/refusal';
import { normaliseUsername } from '../../utils/username';
import { noSuchCustomer, requirePerson } from '../people/people';
import type { Context } from '../plumbing/context';

export async function exportCustomer(
  context: Context,
  username: string,
): Promise<Record<string, Record<string, unknown>[]>> {
  const { accounts = [], ...rest } = await selectPersonalData(
    context.db,
    (await requirePerson(context, username)).id,
  );
  return { customers: accounts, ...rest };
}

async function identify(trx: Db, typed: string): Promise<Identity> {
  const username = normaliseUsername(typed);
  const id = (await findPersonByUsername(trx, username))?.id;
  const ids = [...(id ? [id] : []), ...(await selectRemovedIds(trx, username))];
  if (ids.length === 0) throw noSuchCustomer(typed);
  return { id, ids, username, numbers: await selectNumbers(trx, ids), pseudonym: `erased-${ids[0]}` };
}

/** A path holds a username or number as staff spelt and encoded it. */
async function eraseFromAuditLog(context: Context, trx: Db, identity: Identity): Promise<void> {
  const { username, numbers, pseudonym } = identity;
  const plain = (text: string): string => text.toLowerCase().replace(/[^a-z0-9]/g, '');
  const isTheirs = (kind: string, key: string): boolean =>
    kind === 'customers'
      ? normaliseUsername(key) === username
      : numbers.includes(canonicalLineNumber(key, context.operator.country));
  const paths = await selectAuditedPaths(trx, [plain(username), ...numbers.map((n) => plain(n).slice(-5))]);
  const erased = (path: string): string =>
    path.replace(
      /\/(customers|connections|usage|subscriptions)\/([^/?]+)/,
      (whole, kind: string, key: string) => (isTheirs(kind, unescape(key)) ? `/${kind}/${pseudonym}` : whole),
    );
  await replaceAuditedPaths(trx, Object.fromEntries(paths.map((path) => [path, erased(path)])));
}

/** Gives the name under which the financial records remain. */
export function eraseCustomer(context: Context, username: string): Promise<{ keptAs: string }> {
  return context.db.transaction().execute(async (trx) => {
    await lockAgainstImports(trx, ['accounts', 'connections', 'subscriptions', 'usage']);
    const identity = await identify(trx, username);
    const { id, numbers, pseudonym } = identity;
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
    if (id) await erasePersonalData(trx, id, pseudonym);
    return { keptAs: pseudonym };
  });
}
