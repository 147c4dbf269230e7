import { CamelCasePlugin, Kysely, PostgresDialect, sql, type RawBuilder } from 'kysely';
import type { Logger } from 'pino';
import type { Engine } from './engine';
import { migrate } from './migrate';
import type { Schema } from './schema';

/**
 * The database or a transaction on it. Inside a transaction use only the transaction, and call no
 * outside service: the embedded database has one connection, which the transaction holds.
 */
export type Db = Kysely<Schema>;

export interface DatabaseLocation {
  url?: string | undefined;
  poolSize: number;
  /** The embedded database's folder. With neither this nor `url`, data lives in memory. */
  folder?: string | undefined;
  /** The migration to stop at, for loading an older backup. */
  upTo?: string;
}

export async function openDatabase(
  where: DatabaseLocation,
  log: Logger,
): Promise<{ db: Db; engine: Engine }> {
  const engine = where.url
    ? await (await import('./postgres/postgres')).openPostgres(where.url, where.poolSize, log)
    : await (await import('./embedded/embedded')).openEmbedded(where.folder, log);
  const db = new Kysely<Schema>({
    dialect: new PostgresDialect({ pool: engine.pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await migrate(db, where.upTo);
  } catch (error) {
    await engine.pool.end();
    throw error;
  }
  return { db, engine };
}

/** A `jsonb` value. Passed bare, an array would be sent as a PostgreSQL array. */
export function jsonb<T>(value: T): RawBuilder<T> {
  return sql<T>`${JSON.stringify(value)}::text::jsonb`;
}
