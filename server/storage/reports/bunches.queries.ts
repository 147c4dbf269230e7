import { sql } from 'kysely';
import type { ConnectionKind } from '../../../src/shared/contract/common';
import type { Db } from '../database';
import { IS_OPEN } from './reports.queries';

export interface BunchRow {
  id: number;
  area: string;
  services: ConnectionKind[];
  postcodes: string[];
  reportIds: string[];
  firstAt: Date;
  lastAt: Date;
}

interface Neighbourhood {
  postcode: string | null;
  town: string | null;
  services: readonly ConnectionKind[];
  since: Date;
}

/** Recent faults nearby that nothing explains. The lock lets two that come at once see each other. */
export async function lockNeighbours(
  trx: Db,
  { postcode, town, services, since }: Neighbourhood,
): Promise<{ id: number; accountId: number; bunchId: number | null }[]> {
  await sql`select pg_advisory_xact_lock(hashtextextended('report bunches', 0))`.execute(trx);
  const { rows } = await sql<{ id: number; accountId: number; bunchId: number | null }>`
    select id, account_id, bunch_id from reports
    where created_at >= ${since} and notice_id is null and (postcode = ${postcode} or town = ${town})
      and subject->>'connectionKind' = any (${services}::text[])`.execute(trx);
  return rows;
}

export async function insertBunch(trx: Db, area: string): Promise<number> {
  return (await trx.insertInto('reportBunches').values({ area }).returning('id').executeTakeFirstOrThrow())
    .id;
}

export async function addToBunch(trx: Db, bunchId: number, reportIds: readonly number[]): Promise<void> {
  await sql`update reports set bunch_id = ${bunchId} where id = any (${reportIds}::bigint[])`.execute(trx);
}

/** Those that still have a report to be dealt with, the latest first. */
export async function selectBunches(db: Db, id?: number): Promise<BunchRow[]> {
  const { rows } = await sql<BunchRow>`
    select b.id, b.area, array_agg(distinct subject->>'connectionKind') as services,
      array_remove(array_agg(distinct upper(postcode)), null) as postcodes,
      array_agg(reports.id::text order by reports.id) as report_ids, min(created_at) as first_at, max(created_at) as last_at
    from report_bunches b join reports on reports.bunch_id = b.id
    where notice_id is null and ${IS_OPEN} and ${id === undefined ? sql`true` : sql`b.id = ${id}`}
    group by b.id order by last_at desc limit 200`.execute(db);
  return rows;
}
