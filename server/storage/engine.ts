import type { PostgresPool } from 'kysely';
import type { ConstructorOptions } from 'pg-boss';

/** What differs between the embedded database and PostgreSQL. Everything above it is written once. */
export interface Engine {
  readonly kind: 'embedded' | 'postgres';
  readonly pool: PostgresPool;
  readonly bossOptions: ConstructorOptions;
  /** Runs `COPY <target> FROM` over rows in COPY's text format. */
  copy(target: string, rows: string): Promise<void>;
}

/** By type id. Both engines give `int8` as a number and `date` as `YYYY-MM-DD`, never as an instant. */
export const PARSERS: Record<number, (value: string) => unknown> = { 20: Number, 1082: String };
