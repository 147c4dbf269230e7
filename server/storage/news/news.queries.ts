import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type NewsRow = Selectable<Schema['news']>;

/** Undefined when the same write has already added its item. */
export function insertNews(db: Db, item: Insertable<Schema['news']>): Promise<NewsRow | undefined> {
  return db
    .insertInto('news')
    .values(item)
    .onConflict((conflict) => conflict.column('writeId').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function findNews(db: Db, by: { id: number } | { writeId: string }): Promise<NewsRow | undefined> {
  return db
    .selectFrom('news')
    .selectAll()
    .where((eb) => eb.and(by))
    .executeTakeFirst();
}

export function lockNews(trx: Db, id: number): Promise<NewsRow | undefined> {
  return trx.selectFrom('news').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

export function updateNews(
  db: Db,
  where: Pick<NewsRow, 'id'> & Partial<Pick<NewsRow, 'state'>>,
  change: Updateable<Schema['news']>,
): Promise<NewsRow | undefined> {
  return db
    .updateTable('news')
    .set(change)
    .where((eb) => eb.and(where))
    .returningAll()
    .executeTakeFirst();
}

export function selectNews(
  db: Db,
  {
    publishedOnly,
    before,
    limit,
  }: { publishedOnly: boolean; before: [Date, number] | undefined; limit: number },
): Promise<NewsRow[]> {
  let query = db
    .selectFrom('news')
    .selectAll()
    .orderBy('publishAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit);
  if (publishedOnly) query = query.where('state', '=', 'published');
  if (before) query = query.where((eb) => eb(eb.refTuple('publishAt', 'id'), '<', eb.tuple(...before)));
  return query.execute();
}
