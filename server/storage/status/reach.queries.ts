import { sql, type RawBuilder } from 'kysely';
import type { ConnectionKind } from '../../../src/shared/contract/common';
import { jsonb, type Db } from '../database';
import type { Causes, Recheck } from '../notifications/writing.queries';

export interface Address {
  postcode: string | null;
  city: string | null;
}

export interface LocatedRow extends Address {
  id: number;
  number: string;
  kind: ConnectionKind;
}

/** A connection that names any part of an address of its own takes none from its account, so that two are never mixed. */
const LOCATED = sql`(
  select c.id, c.account_id, c.number, c.kind, a.state,
    case when coalesce(c.postcode, c.city) is null then a.postcode else c.postcode end as postcode,
    case when coalesce(c.postcode, c.city) is null then a.city else c.city end as city
  from connections c join accounts a on a.id = c.account_id)`;

export async function selectLocatedConnections(
  db: Db,
  accountId: number,
  onlyId?: number,
): Promise<LocatedRow[]> {
  const { rows } = await sql<LocatedRow>`
    select id, number, kind, postcode, city from ${LOCATED} l
    where account_id = ${accountId} and ${onlyId === undefined ? sql`true` : sql`id = ${onlyId}`} order by id`.execute(
    db,
  );
  return rows;
}

const inService = (services: readonly ConnectionKind[]): RawBuilder<unknown> =>
  sql`${LOCATED} l where state <> 'closed' and kind = any (${services}::text[])`;

/** A million connections have some thousands of addresses between them, which the rule can judge one by one. */
export async function selectAddresses(
  db: Db,
  services: readonly ConnectionKind[],
): Promise<(Address & { count: number })[]> {
  const addresses = sql<Address & { count: number }>`
    select postcode, city, count(*)::int as count from ${inService(services)} group by 1, 2`;
  return (await addresses.execute(db)).rows;
}

/** The connections of these kinds at these addresses. */
export interface Touched {
  services: readonly ConnectionKind[];
  addresses: readonly Address[];
}

function touched({ services, addresses }: Touched): RawBuilder<unknown> {
  const keys = addresses.map(({ postcode, city }) => `${postcode ?? ''}\t${city ?? ''}`);
  return sql`${inService(services)}
    and coalesce(postcode, '') || E'\\t' || coalesce(city, '') in (select unnest(${keys}::text[]))`;
}

export async function countTouchedAccounts(db: Db, lines: Touched): Promise<number> {
  const { rows } = await sql<{
    count: number;
  }>`select count(distinct account_id)::int as count from ${touched(lines)}`.execute(db);
  return rows[0]?.count ?? 0;
}

export interface Word {
  key: string;
  data: object;
  at: Date;
}

const columnsOf = ({ key, data, at }: Word): RawBuilder<unknown> =>
  sql`${key}::text as key, ${jsonb(data)} as data, ${at}::timestamptz as at`;

/** With `onlyIfTold`, only for accounts in which someone has heard what that key names. */
export function causesForLines(lines: Touched, word: Word, onlyIfTold?: string): Causes {
  const wasTold = sql`exists (
    select from memberships m join notifications n on n.person_id = m.person_id
    where m.account_id = l.account_id and n.kind = 'outage' and n.key = ${onlyIfTold})`;
  return sql`
    select account_id, id as connection_id, ${columnsOf(word)} from ${touched(lines)}
      and ${onlyIfTold === undefined ? sql`true` : wasTold}`;
}

export function causesForFollowers(noticeId: string, word: Word): Causes {
  return sql`select person_id, ${columnsOf(word)} from notice_followers where notice_id = ${noticeId}`;
}

/** What was said of a notice holds while the notice is in the same episode, phase and times. */
export function isNoticeAsTold(now: Date): Recheck {
  return sql`exists (
    select from notices t where t.id = n.data->>'noticeId' and t.episode::text = n.data->>'episode'
      and (n.data->>'news' = 'over') = (t.resolved_at is not null or coalesce(t.kind = 'planned' and t.ends_at <= ${now}, false))
      and (n.data->>'news' <> 'planned' or t.starts_at = (n.data->>'startsAt')::timestamptz)
      and (n.data->>'news' <> 'estimate' or t.ends_at is not distinct from (n.data->>'endsAt')::timestamptz))`;
}

export async function deleteNotificationsOfEpisode(trx: Db, episode: string): Promise<void> {
  await sql`delete from notifications where kind = 'outage' and starts_with(key, ${episode})`.execute(trx);
}
