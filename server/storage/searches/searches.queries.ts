import { sql } from 'kysely';
import type { EmptySearch, EmptySearchCount } from '../../../src/shared/contract/searches';
import type { Db } from '../database';

/** Once a day has `maxQueries` different ones, only those are counted further. */
export async function countEmptySearch(
  db: Db,
  day: string,
  { area, query }: EmptySearch,
  maxQueries: number,
): Promise<void> {
  await sql`
    insert into empty_searches as s (day, area, query, count)
    select ${day}::date, ${area}, ${query}, 1
    where (select count(*) from empty_searches where day = ${day} and (area, query) <> (${area}, ${query})) < ${maxQueries}
    on conflict (day, area, query) do update set count = s.count + 1`.execute(db);
}

/** The commonest first. */
export function selectEmptySearches(db: Db, since: string, limit: number): Promise<EmptySearchCount[]> {
  return db
    .selectFrom('emptySearches')
    .select(({ fn }) => ['area', 'query', fn.sum<number>('count').as('count')])
    .where('day', '>=', since)
    .groupBy(['area', 'query'])
    .orderBy('count', 'desc')
    .orderBy('query')
    .limit(limit)
    .execute();
}

export async function deleteEmptySearchesBefore(db: Db, day: string): Promise<void> {
  await db.deleteFrom('emptySearches').where('day', '<', day).execute();
}
