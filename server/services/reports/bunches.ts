import type { ConnectionKind, List } from '../../../src/shared/contract/common';
import type { ReportBunch } from '../../../src/shared/contract/reports';
import { phaseOf, reachOf } from '../../../src/utils/notices';
import type { Place } from '../../../src/utils/notice-areas';
import type { Db } from '../../storage/database';
import {
  addToBunch,
  insertBunch,
  lockNeighbours,
  selectBunches,
  type BunchRow,
} from '../../storage/reports/bunches.queries';
import { selectNotices } from '../../storage/status/notices.queries';
import { after, MINUTE } from '../../utils/durations';
import { found } from '../../utils/refusal';
import { emitEvent } from '../events/events';
import type { Context } from '../plumbing/context';
import { toNotice } from '../status/open-notice';

/** These share a cable, so one cut takes them all. */
const WIRED: ConnectionKind[] = ['fixed', 'internet', 'tv'];

/** Where a fault is. */
export interface FaultSite {
  kind: ConnectionKind;
  place: Place;
  /** For staff to read. */
  area: string;
  postcode: string | null;
  town: string | null;
}

function toBunch({ id, firstAt, lastAt, ...bunch }: BunchRow): ReportBunch {
  return { id: String(id), ...bunch, firstAt: firstAt.toISOString(), lastAt: lastAt.toISOString() };
}

/** Raises one event when a new fault makes a bunch. Later ones join that bunch quietly, for as long as they keep coming. */
export async function noticeBunching(
  context: Context,
  trx: Db,
  reportId: number,
  site: FaultSite,
): Promise<void> {
  const now = context.now();
  const isExplained = (await selectNotices(trx, now))
    .map(toNotice)
    .some(
      (notice) =>
        phaseOf(notice, now.getTime()) === 'ongoing' && reachOf(notice)(site.kind, site.place) === 'yes',
    );
  if (isExplained) return;

  const { customers, minutes } = context.operator.support.bunch;
  const services = WIRED.includes(site.kind) ? WIRED : [site.kind];
  const neighbours = await lockNeighbours(trx, { ...site, services, since: after(now, -minutes * MINUTE) });
  const existing = neighbours.find(({ bunchId }) => bunchId !== null)?.bunchId;
  if (existing) return addToBunch(trx, existing, [reportId]);
  if (new Set(neighbours.map(({ accountId }) => accountId)).size < customers) return;

  const id = await insertBunch(trx, site.area);
  await addToBunch(
    trx,
    id,
    neighbours.map((report) => report.id),
  );
  await emitEvent(context, trx, 'outage.suspected', toBunch(found((await selectBunches(trx, id))[0])));
}

export async function listBunches(context: Context): Promise<List<ReportBunch>> {
  return { items: (await selectBunches(context.db)).map(toBunch) };
}
