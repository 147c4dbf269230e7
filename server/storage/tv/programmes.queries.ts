import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database';

/** No programme is longer, which gives every search by time a lower bound in the index. */
export const MAX_PROGRAMME_DAYS = 7;

/** The increment of the sequence `programme_ids`. */
export const PROGRAMME_ID_BLOCK = 10_000;

export interface Span {
  from: Date;
  to: Date;
}

export interface ProgrammeRow {
  id: number;
  channelId: string;
  startsAt: Date;
  endsAt: Date;
  title: string;
  subtitle: string | null;
  category: string | null;
  isSport: boolean;
  description?: string | null;
}

/** Without a stop, a programme runs to the channel's next start within a day, or else for an hour. */
const END = sql`coalesce(
  p.ends_at,
  (select min(n.starts_at) from programmes n
    where n.channel_id = p.channel_id and n.starts_at > p.starts_at
      and n.starts_at <= p.starts_at + interval '24 hours'),
  p.starts_at + interval '1 hour')`;

const BRIEF = sql`p.id, p.channel_id, p.starts_at, ${END} as ends_at, p.title, p.subtitle, p.category, p.is_sport`;

function overlapping({ from, to }: Span): RawBuilder<boolean> {
  return sql`p.starts_at < ${to}
    and p.starts_at > ${from}::timestamptz - ${MAX_PROGRAMME_DAYS * 24}::integer * interval '1 hour'
    and ${END} > ${from}`;
}

async function rowsOf<Row = ProgrammeRow>(db: Db, query: RawBuilder<unknown>): Promise<Row[]> {
  return (await query.execute(db)).rows as Row[];
}

export function selectChannelProgrammes(db: Db, channelId: string, span: Span): Promise<ProgrammeRow[]> {
  return rowsOf(
    db,
    sql`select ${BRIEF}, p.description from programmes p
      where p.channel_id = ${channelId} and ${overlapping(span)} order by p.starts_at, p.id`,
  );
}

/** Every channel's programmes. Going channel by channel needs no second index on time. */
export function selectGuide(db: Db, span: Span): Promise<ProgrammeRow[]> {
  return rowsOf(
    db,
    sql`select g.* from feed_channels c, lateral (
        select ${BRIEF} from programmes p where p.channel_id = c.id and ${overlapping(span)} order by p.starts_at
      ) g order by g.channel_id, g.starts_at, g.id`,
  );
}

export function selectSports(
  db: Db,
  span: Span,
  after: readonly [start: string, id: number] | undefined,
  limit: number,
): Promise<ProgrammeRow[]> {
  const pastCursor = after ? sql`(p.starts_at, p.id) > (${after[0]}::timestamptz, ${after[1]})` : sql`true`;
  return rowsOf(
    db,
    sql`select ${BRIEF} from programmes p where p.is_sport and ${overlapping(span)} and ${pastCursor}
      order by p.starts_at, p.id limit ${limit}`,
  );
}

export function selectProgrammes(db: Db, ids: readonly number[]): Promise<ProgrammeRow[]> {
  return rowsOf(
    db,
    sql`select ${BRIEF}, p.description from programmes p
      where p.id = any(${ids}::bigint[]) order by p.starts_at, p.id`,
  );
}

export interface Showings {
  channelId: string;
  text: string;
  /** The id, start and end of each showing, with times in epoch milliseconds. */
  showings: [id: number, start: number, end: number][];
}

export function selectShowingsByTitle(
  db: Db,
  channelIds: readonly string[],
  span: Span,
): Promise<Showings[]> {
  return rowsOf(
    db,
    sql`select p.channel_id, concat_ws(' ', p.title, p.subtitle, p.category, p.other_categories) as text, json_agg(json_build_array(
          p.id, date_part('epoch', p.starts_at) * 1000, date_part('epoch', ${END}) * 1000)) as showings
      from programmes p where p.channel_id = any(${channelIds}::text[]) and ${overlapping(span)} group by 1, 2`,
  );
}

/** The first of a block of ids that nothing else will get. */
export async function reserveProgrammeIds(db: Db): Promise<number> {
  const first = sql<number>`nextval('programme_ids')`.as('first');
  return (await db.selectNoFrom(first).executeTakeFirstOrThrow()).first;
}

export async function deleteProgrammesBefore(db: Db, channelId: string, before: Date): Promise<void> {
  await db
    .deleteFrom('programmes')
    .where('channelId', '=', channelId)
    .where('startsAt', '<', before)
    .execute();
}

/** A channel that has left the feed goes with its last programme. */
export async function deleteEmptyFeedChannels(db: Db): Promise<void> {
  await sql`delete from feed_channels c
    where not exists (select from programmes p where p.channel_id = c.id)`.execute(db);
}
