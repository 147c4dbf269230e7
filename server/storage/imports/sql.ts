import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database';
import { inLongTransaction } from '../transactions';

export type Sql = RawBuilder<unknown>;

export function column(alias: string, name: string): Sql {
  return sql.id(alias, name);
}

export function columnList(names: readonly string[], alias?: string): Sql {
  return sql.join(names.map((name) => (alias ? column(alias, name) : sql.id(name))));
}

export function allOf(conditions: readonly Sql[]): Sql {
  return sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

export function sameKey(key: readonly string[], left: string, right: string): Sql {
  return allOf(key.map((name) => sql`${column(left, name)} = ${column(right, name)}`));
}

export function jsonOf(names: readonly string[], alias: string): Sql {
  return sql`jsonb_build_object(${sql.join(names.map((name) => sql`${sql.lit(name)}, ${column(alias, name)}`))})`;
}

export function locking(lock: boolean): Sql {
  return lock ? sql`for update of t` : sql``;
}

export async function countOf(db: Db, from: Sql): Promise<number> {
  const { rows } = await sql<{ count: number }>`select count(*)::int as count from ${from}`.execute(db);
  return rows[0]?.count ?? 0;
}

/** A transaction for statements over millions of rows. */
export function inBulk<T>(db: Db, work: (trx: Db) => Promise<T>): Promise<T> {
  return inLongTransaction(db, async (trx) => {
    // The history keeps rows as JSON, in which a time follows the session's zone.
    await sql`
      select set_config('work_mem', '64MB', true),
        set_config('jit', 'off', true), set_config('timezone', 'UTC', true)`.execute(trx);
    return work(trx);
  });
}

/** Takes back whatever `work` writes, and keeps its result. */
export async function tentatively<T>(trx: Db, work: () => Promise<T>): Promise<T> {
  await sql`savepoint tentative`.execute(trx);
  const result = await work();
  await sql`rollback to savepoint tentative`.execute(trx);
  return result;
}
