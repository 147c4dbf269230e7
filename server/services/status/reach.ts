import type { MyStatus, NoticeReach, NoticeScope } from '../../../src/shared/contract/status';
import { addressPlace, areaPlace, areaReach } from '../../../src/utils/notice-areas';
import { reachOf } from '../../../src/utils/notices';
import type { Db } from '../../storage/database';
import {
  deleteFollowers,
  insertFollower,
  selectFollowedIds,
  selectNotices,
} from '../../storage/status/notices.queries';
import {
  countTouchedAccounts,
  selectAddresses,
  selectLocatedConnections,
  type Touched,
} from '../../storage/status/reach.queries';
import { inLongTransaction } from '../../storage/transactions';
import type { Caller } from '../accounts/caller';
import type { Context } from '../plumbing/context';
import { requireOpenNotice, toNotice } from './open-notice';

/** The lines that a notice touches for certain, and how many those are. */
export async function surveyReach(
  db: Db,
  scope: NoticeScope,
): Promise<{ touched: Touched; reach: NoticeReach }> {
  const { services, areas } = scope;
  const judge = reachOf(scope);
  const judged = (await selectAddresses(db, services)).map((address) => {
    const place = addressPlace(address.postcode, address.city);
    return { ...address, place, verdict: judge(undefined, place) };
  });
  const [addresses = [], uncertain = []] = ['yes', 'perhaps'].map((each) =>
    judged.filter(({ verdict }) => verdict === each),
  );
  const total = (rows: typeof judged): number => rows.reduce((sum, { count }) => sum + count, 0);
  const isKnown = (area: string): boolean => {
    const named = areaPlace(area);
    return judged.some(({ place }) => (areaReach(named, place) ?? 'no') !== 'no');
  };
  const touched = { services, addresses };
  return {
    touched,
    reach: {
      customers: await countTouchedAccounts(db, touched),
      connections: total(addresses),
      uncertain: total(uncertain),
      unmatchedAreas: areas.filter((area) => !isKnown(area)),
    },
  };
}

export function previewReach(context: Context, scope: NoticeScope): Promise<NoticeReach> {
  return inLongTransaction(context.db, async (trx) => (await surveyReach(trx, scope)).reach);
}

/** An account's connections with their addresses, and the notices that touch them and are not over. */
export async function readAccountStatus(
  context: Context,
  accountId: number,
  onlyConnectionId?: number,
): Promise<Omit<MyStatus, 'following'>> {
  const connections = (await selectLocatedConnections(context.db, accountId, onlyConnectionId)).map(
    (row) => ({
      id: String(row.id),
      kind: row.kind,
      postcode: row.postcode ?? undefined,
      city: row.city ?? undefined,
    }),
  );
  const items = (await selectNotices(context.db, context.now())).map(toNotice).flatMap((notice) => {
    const judge = reachOf(notice);
    const touched = connections.filter(
      ({ kind, postcode, city }) => judge(kind, addressPlace(postcode, city)) === 'yes',
    );
    return touched.length > 0 && !notice.resolvedAt
      ? [{ ...notice, connectionIds: touched.map(({ id }) => id) }]
      : [];
  });
  return { items, connections };
}

export async function readMyStatus(
  context: Context,
  { accountId, onlyConnectionId, personId }: Caller,
): Promise<MyStatus> {
  const status = await readAccountStatus(context, accountId, onlyConnectionId);
  return { ...status, following: await selectFollowedIds(context.db, personId) };
}

export async function followNotice(context: Context, { personId }: Caller, id: string): Promise<void> {
  await requireOpenNotice(context, context.db, id);
  await insertFollower(context.db, id, personId);
}

export function unfollowNotice(context: Context, { personId }: Caller, id: string): Promise<void> {
  return deleteFollowers(context.db, id, personId);
}
