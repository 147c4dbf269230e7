import type { PostgresPool } from 'kysely';
import type { ConstructorOptions } from 'pg-boss';

/** What differs between the embedded database and PostgreSQL. Everything above it is written once. */
export interface Engine {
  readonly kind: 'embedded' | 'postgres';
  readonly pool: PostgresPool;
  readonly bossOptions: ConstructorOptions;
  /** How many statements and transactions wait for a connection. */
  waiting(): number;
  /** Runs `COPY <target> FROM` over rows in COPY's text format. */
  copy(target: string, rows: string): Promise<void>;
  /** Vacuums now, where the database does not do that by itself. */
  tidy?(): Promise<void>;
  /** Throws while writes are refused for want of room. */
  checkRoom?(): void;
  /** Lends `use` the folder of a copy, taken at one moment, of an embedded database that is on disk. */
  withCopy?(use: (folder: string) => Promise<void>): Promise<void>;
}

/** The first statement of a long transaction, by which each engine knows one. */
export const LONG_WORK = 'set local statement_timeout = 0; set local lock_timeout = 0';

/** By type id. Both engines give `int8` as a number and `date` as `YYYY-MM-DD`, never as an instant. */
export const PARSERS: Record<number, (value: string) => unknown> = { 20: Number, 1082: String };
