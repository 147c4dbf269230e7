import { sql } from 'kysely';
import { TITLE_LABEL } from '../../../src/utils/programme-identity';
import { DAY, HOUR } from '../../utils/durations';
import { pairMoves, type Slot } from '../../utils/programme-moves';
import type { Db } from '../database';
import { countOf, inBulk, type Sql } from '../imports/sql';
import type { TableRules } from '../imports/table-shape';
import type { Staging } from '../imports/staging';
import { CORRECTION_SPAN, coverRepeatedSpans } from './listing-spans';

/** Tomorrow's edition of a daily show is not today's, moved. A one-off can be put off by days. */
const SERIES_REACH_MS = 12 * HOUR;
const ONE_OFF_REACH_MS = 7 * DAY;
/** How far a programme may move across the edge of the time that a file covers. */
const EDGE_REACH = sql`interval '3 hours'`;
const CANDIDATES_PER_QUERY = 5000;

/** The programmes `t` that the file replaces: those that start in the time it covers on their channel. */
export function isCovered(staging: Staging): Sql {
  return sql`exists (
    select from ${staging.table('feed_channels')} c
    where c.id = t.channel_id and t.starts_at >= c.covered_from and t.starts_at < c.covered_to)`;
}

/** Stages the guide's programmes that overlap the file, each with the staged id of its exact twin, if any. */
function stageOverlap(trx: Db, staging: Staging): Promise<void> {
  return staging.derive(
    'overlap',
    sql`
      select t.id, t.channel_id, t.starts_at, t.ends_at, t.title, t.subtitle, s.id as twin,
        t.starts_at < c.covered_from as straddles
      from programmes t
      join ${staging.table('feed_channels')} c on c.id = t.channel_id and t.starts_at < c.covered_to
        and (t.starts_at >= c.covered_from or t.ends_at > c.covered_from)
      left join ${staging.table('programmes')} s
        on (s.channel_id, s.starts_at, s.title, coalesce(s.subtitle, ''))
          = (t.channel_id, t.starts_at, t.title, coalesce(t.subtitle, ''))`,
    trx,
  );
}

/** Stages what has no twin, on either side, under the titles that could have moved. */
async function stageCandidates(trx: Db, staging: Staging): Promise<void> {
  const [overlap, staged] = [staging.table('overlap'), staging.table('programmes')];
  const name = sql`lower(regexp_replace(title, ${sql.lit(TITLE_LABEL)}, '', 'gi'))`;
  await staging.derive(
    'candidates',
    sql`
      with gone as materialized (select *, ${name} as name from ${overlap} where twin is null),
      arrived as materialized (
        select id, channel_id, starts_at, title, subtitle, ${name} as name from ${staged} s
        where exists (select from gone) and not exists (select from ${overlap} o where o.twin = s.id)),
      stayed as materialized (select distinct channel_id, title, true as recurs from ${overlap} where twin is not null)
      select name, channel_id, false as is_new, id, starts_at, title, subtitle, recurs is not null as recurs,
        case when straddles then date_part('epoch', ends_at - starts_at) * 1000
          when recurs and subtitle is null then ${sql.lit(SERIES_REACH_MS)}
          else ${sql.lit(ONE_OFF_REACH_MS)} end as reach
      from gone left join stayed using (channel_id, title)
      union all
      select name, channel_id, true, id, starts_at, title, subtitle, recurs is not null, 0
      from arrived left join stayed using (channel_id, title) where name in (select name from gone)`,
    trx,
  );
  await sql`create index on ${staging.table('candidates')} (name)`.execute(trx);
}

/** A few titles at a time, so that a feed in which everything moved costs no more memory. */
async function stageMoves(trx: Db, staging: Staging): Promise<void> {
  const candidates = staging.table('candidates');
  await staging.derive('moves', sql`select id, twin from ${staging.table('overlap')} limit 0`, trx);
  const batches = await sql<{ names: string[] }>`
    select json_agg(name) as names from (
      select name, sum(count(*)) over (order by name) as so_far from ${candidates} group by name having bool_or(is_new)
    ) titles group by div(so_far, ${sql.lit(CANDIDATES_PER_QUERY)})`.execute(trx);

  for (const { names } of batches.rows) {
    const { rows } = await sql<Slot & { isNew: boolean }>`
      select channel_id, is_new, id, date_part('epoch', starts_at) * 1000 as start, title, subtitle, recurs, reach
      from ${candidates} where name = any(${names}::text[])`.execute(trx);
    const pairs = pairMoves(
      rows.filter(({ isNew }) => !isNew),
      rows.filter(({ isNew }) => isNew),
    );
    await sql`
      insert into ${staging.table('moves')}
      select * from unnest(${pairs.map(([old]) => old.id)}::bigint[], ${pairs.map(([, next]) => next.id)}::bigint[])`.execute(
      trx,
    );
  }
  await staging.analyse('moves', trx);
}

/** The programmes of `table` that are the only one of their kind around an edge of the covered time. */
function aloneAtEdges(staging: Staging, table: Sql): Sql {
  return sql`
    select e.is_start, p.channel_id, p.title, coalesce(p.subtitle, '') as subtitle,
      md5(coalesce(p.description, '')) as description, min(p.id) as id, min(p.starts_at) as starts_at
    from ${staging.table('feed_channels')} c
    cross join lateral (values (true, c.covered_from), (false, c.covered_to)) e (is_start, edge)
    join ${table} p on p.channel_id = c.id and p.starts_at > e.edge - ${EDGE_REACH} and p.starts_at < e.edge + ${EDGE_REACH}
    group by 1, 2, 3, 4, 5 having count(*) = 1`;
}

/**
 * A move can take the edge of a file with it, and so leave the old slot outside. The next day's file may
 * also open with the show that closed this one's, but it is long, and the guide has nothing past that show.
 */
async function stageMovesAcrossEdges(trx: Db, staging: Staging): Promise<void> {
  const [moves, overlap] = [staging.table('moves'), staging.table('overlap')];
  await sql`
    with known as (
      select channel_id, min(starts_at) as first, max(starts_at) as last from ${overlap} where not straddles group by 1)
    insert into ${moves}
    select distinct on (s.id) t.id, s.id
    from ${staging.table('neighbours')} t
    join (${aloneAtEdges(staging, staging.table('programmes'))}) s using (is_start, channel_id, title, subtitle, description)
    join ${staging.table('feed_channels')} c on c.id = t.channel_id
    left join known k on k.channel_id = c.id
    where greatest(s.starts_at - t.starts_at, t.starts_at - s.starts_at) < ${EDGE_REACH}
      and (c.covered_to - c.covered_from < ${CORRECTION_SPAN}
        or case when is_start then k.last >= s.starts_at else k.first <= s.starts_at end)
      and not exists (select from ${moves} m where m.id = t.id)
      and not exists (select from ${moves} m where m.twin = s.id)
      and not exists (select from ${overlap} o where o.twin = s.id)
    order by s.id, t.starts_at`.execute(trx);
}

/** XMLTV has no ids, so this gives each staged programme the id that it has in the guide, moved or not. */
export async function keepIds(trx: Db, staging: Staging, now: Date): Promise<void> {
  const table = (name: string): Sql => staging.table(name);
  await coverRepeatedSpans(trx, staging, now);
  await stageOverlap(trx, staging);
  await staging.derive(
    'neighbours',
    sql`
      select t.* from (${aloneAtEdges(staging, sql`programmes`)}) t join ${table('feed_channels')} c on c.id = t.channel_id
      where case when is_start then t.starts_at < c.covered_from else t.starts_at >= c.covered_to end`,
    trx,
  );
  const hasNeighbours = (await countOf(trx, table('neighbours'))) > 0;
  if (!hasNeighbours && (await countOf(trx, table('overlap'))) === 0) return;
  await stageCandidates(trx, staging);
  await stageMoves(trx, staging);
  if (hasNeighbours) await stageMovesAcrossEdges(trx, staging);
  await sql`
    update ${table('programmes')} s set id = known.id
    from (select id, twin from ${table('overlap')} union all select id, twin from ${table('moves')}) known
    where s.id = known.twin`.execute(trx);
  // A programme that began before the file's first one, and did not move, now ends where that starts.
  await sql`
    insert into ${table('programmes')} (row, id, channel_id, starts_at, ends_at, title, subtitle, category, other_categories, description, is_sport)
    select c.row, t.id, t.channel_id, t.starts_at, c.covered_from, t.title, t.subtitle, t.category, t.other_categories, t.description, t.is_sport
    from ${table('overlap')} o join programmes t using (id) join ${table('feed_channels')} c on c.id = o.channel_id
    where o.straddles and not exists (select from ${table('moves')} m where m.id = o.id)`.execute(trx);
  await staging.analyse('programmes', trx);
}

/** Of entries with the same channel, start, title and subtitle, the last one counts. Gives how many went. */
export async function dropRepeats(db: Db, staging: Staging, channelIds: readonly string[]): Promise<number> {
  if (channelIds.length === 0) return 0;
  const staged = staging.table('programmes');
  const { numAffectedRows } = await inBulk(db, (trx) =>
    sql`
      delete from ${staged} s using (
        select channel_id, starts_at, title, coalesce(subtitle, '') as subtitle, max(id) as last
        from ${staged} where channel_id = any(${channelIds}::text[]) group by 1, 2, 3, 4 having count(*) > 1
      ) r
      where (s.channel_id, s.starts_at, s.title, coalesce(s.subtitle, ''))
        = (r.channel_id, r.starts_at, r.title, r.subtitle) and s.id <> r.last`.execute(trx),
  );
  return Number(numAffectedRows ?? 0);
}

/** A channel that has programmes but no record. A foreign key would say so too, at a check for every row. */
export async function findOrphanedChannel(db: Db): Promise<string | undefined> {
  const { rows } = await sql<{ id: string }>`
    with recursive used as (
      select min(channel_id) as id from programmes
      union all
      select (select min(channel_id) from programmes where channel_id > used.id) from used where id is not null)
    select id from used where id is not null and not exists (select from feed_channels c where c.id = used.id)
    limit 1`.execute(db);
  return rows[0]?.id;
}

export const feedChannelRules = {
  onInsert: { position: sql`s.position + (select coalesce(max(position) + 1, 0) from feed_channels)` },
  // A file that uses a channel without declaring it leaves what an earlier file said.
  merge: {
    name: sql`case when s.name = s.id then t.name else s.name end`,
    number: sql`coalesce(s.number, t.number)`,
    logo_url: sql`coalesce(s.logo_url, t.logo_url)`,
  },
} satisfies TableRules;
