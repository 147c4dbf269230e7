import { sql } from 'kysely';
import type { Db } from '../database';
import type { Staging } from '../imports/staging';

/** A file that covers less than this on a channel is a correction, and not an instalment of the guide. */
export const CORRECTION_SPAN = sql`interval '6 hours'`;

/**
 * XMLTV does not say what time a file is for. So a day that is sent again without its first or last
 * programme looks like a shorter day, and only the span of the earlier file shows what was dropped.
 * This widens the staged spans to those of the files that they repeat, and stages them to be kept.
 */
export async function coverRepeatedSpans(trx: Db, staging: Staging, now: Date): Promise<void> {
  const channels = staging.table('feed_channels');
  const isInstalment = sql`c.covered_to - c.covered_from >= ${CORRECTION_SPAN}`;
  await sql`
    with earlier as (
      select c.id, e.covered_from, e.covered_to, c.covered_from as file_from, c.covered_to as file_to,
        least(e.covered_to, c.covered_to) - greatest(e.covered_from, c.covered_from)
          > (e.covered_to - e.covered_from) / 2 as is_repeated
      from ${channels} c join listing_spans e on e.channel_id = c.id where ${isInstalment}
    ), edges as (
      -- The neighbouring files keep their time, and a rolling feed leaves what has already begun.
      select id,
        greatest(
          coalesce(min(covered_from) filter (where is_repeated and covered_from >= file_from - ${CORRECTION_SPAN}), file_from),
          max(covered_to) filter (where not is_repeated and covered_from < file_from), ${now}) as earliest,
        least(
          coalesce(max(covered_to) filter (where is_repeated and covered_to <= file_to + ${CORRECTION_SPAN}), file_to),
          min(covered_from) filter (where not is_repeated and covered_to > file_to)) as latest
      from earlier group by id, file_from, file_to
    )
    update ${channels} c set
      covered_from = least(c.covered_from,
        (select min(starts_at) from programmes t where t.channel_id = c.id and t.starts_at >= edges.earliest)),
      covered_to = greatest(c.covered_to, edges.latest)
    from edges where edges.id = c.id`.execute(trx);
  await sql`
    insert into ${staging.table('listing_spans')} (row, channel_id, covered_from, covered_to)
    select row, id, covered_from, covered_to from ${channels} c where ${isInstalment}`.execute(trx);
}

export async function deleteListingSpansBefore(db: Db, before: Date): Promise<void> {
  await db.deleteFrom('listingSpans').where('coveredTo', '<', before).execute();
}
