import { sql } from 'kysely';
import type { Db } from './database';

/** Counts one event in the key's window, starting a new window that ends at `resetsAt` if none runs. */
export function countEvent(
  db: Db,
  key: string,
  now: Date,
  resetsAt: Date,
): Promise<{ count: number; resetsAt: Date }> {
  const running = sql`throttles.resets_at > ${now}`;
  return db
    .insertInto('throttles')
    .values({ key, count: 1, resetsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${running} then throttles.count + 1 else 1 end`,
        resetsAt: sql`case when ${running} then throttles.resets_at else excluded.resets_at end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
}

export async function readCount(db: Db, key: string, now: Date): Promise<number> {
  const row = await db
    .selectFrom('throttles')
    .select('count')
    .where('key', '=', key)
    .where('resetsAt', '>', now)
    .executeTakeFirst();
  return row?.count ?? 0;
}

export async function deleteCounts(db: Db, keys: readonly string[]): Promise<void> {
  await db.deleteFrom('throttles').where('key', 'in', keys).execute();
}
