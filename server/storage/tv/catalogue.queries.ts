import { sql } from 'kysely';
import type { Db } from '../database';
import type { ChannelRow, TvTables } from './tv.tables';

export function selectStaffChannels(db: Db): Promise<ChannelRow[]> {
  return db.selectFrom('channels').selectAll().orderBy('name').orderBy('id').execute();
}

export function selectFeedChannels(db: Db): Promise<ChannelRow[]> {
  return db.selectFrom('feedChannels').selectAll().orderBy('position').orderBy('id').execute();
}

export async function selectSpareNumbers(db: Db): Promise<Map<string, number>> {
  const rows = await db.selectFrom('spareChannelNumbers').selectAll().execute();
  return new Map(rows.map(({ id, number }) => [id, number]));
}

export async function saveSpareNumbers(db: Db, numbers: ReadonlyMap<string, number>): Promise<void> {
  await sql`
    insert into spare_channel_numbers (id, number)
    select * from unnest(${[...numbers.keys()]}::text[], ${[...numbers.values()]}::integer[])
    on conflict (id) do update set number = excluded.number`.execute(db);
}

export async function channelExists(db: Db, id: string): Promise<boolean> {
  const row = await db
    .selectFrom('channels')
    .select('id')
    .where('id', '=', id)
    .unionAll(db.selectFrom('feedChannels').select('id').where('id', '=', id))
    .executeTakeFirst();
  return row !== undefined;
}

export function selectMovies(db: Db): Promise<TvTables['movies'][]> {
  return db.selectFrom('movies').selectAll().orderBy('availableFrom', 'desc').orderBy('title').execute();
}
