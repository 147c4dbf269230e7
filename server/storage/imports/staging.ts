import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { copyRows, type CopyValue } from '../copy-rows';
import type { Db } from '../database';
import type { Engine } from '../engine';
import { countOf, inBulk, type Sql } from './sql';

const SCHEMA = 'staging';
const BATCH_ROWS = 2000;
const BATCHES_IN_FLIGHT = 2;
const SLICE_ROWS = 2500;
/** Each slice may read a whole table for its join. */
const MAX_SLICES = 20;

/** The `problem` of a staged row that is already among an import's rejected rows or warnings. */
export const NOTED = '';

export interface StagedWriter {
  /** Values in the order of the table's columns. Await each call: that is what bounds memory. */
  write(rows: Iterable<readonly unknown[]>): Promise<void>;
  close(): Promise<void>;
}

/**
 * The scratch tables of one import. They are unlogged and not temporary, since a temporary table would
 * tie up a connection, and the embedded database has only one.
 */
export class Staging {
  private readonly prefix: string;
  private readonly names = new Set<string>();
  private readonly copies: Promise<void>[] = [];

  constructor(private readonly context: { db: Db; engine: Engine; now(): Date }) {
    this.prefix = `i${context.now().getTime()}_${randomBytes(4).toString('hex')}`;
  }

  table(name: string): Sql {
    return sql.id(SCHEMA, `${this.prefix}_${name}`);
  }

  /** `columns` gives each column's PostgreSQL type. */
  async create(
    name: string,
    columns: Readonly<Record<string, string>>,
    batchRows = BATCH_ROWS,
  ): Promise<StagedWriter> {
    const { db } = this.context;
    const definitions = Object.entries(columns).map(
      ([column, type]) => sql`${sql.id(column)} ${sql.raw(type)}`,
    );
    this.names.add(name);
    await sql`create unlogged table ${this.table(name)} (${sql.join(definitions)})`.execute(db);

    return this.appendTo(name, Object.keys(columns), batchRows);
  }

  appendTo(name: string, columns: readonly string[], batchRows = BATCH_ROWS): StagedWriter {
    const { db } = this.context;
    let batch: (readonly unknown[])[] = [];
    // The database loads earlier batches while the caller parses the next.
    const flush = async (): Promise<void> => {
      const rows = batch;
      batch = [];
      if (this.copies.length >= BATCHES_IN_FLIGHT) await this.copies.shift();
      const copy = copyRows(
        this.context.engine,
        `${SCHEMA}.${this.prefix}_${name}`,
        columns,
        rows as CopyValue[][],
      );
      // A failure is met when its turn comes to be awaited.
      copy.catch(() => undefined);
      this.copies.push(copy);
    };
    return {
      write: async (rows) => {
        for (const row of rows) if (batch.push(row) >= batchRows) await flush();
      },
      close: async () => {
        await flush();
        await Promise.all(this.copies);
        await this.analyse(name, db);
      },
    };
  }

  /** From a tenth of the usual sample, which is enough to plan joins of whole tables. */
  async analyse(name: string, db: Db): Promise<void> {
    await sql`
      set local default_statistics_target = 10; analyze ${this.table(name)};
      set local default_statistics_target = default`.execute(db);
  }

  /** Makes a staged table from a query. Inside `match`, pass its transaction. */
  async derive(name: string, query: Sql, trx?: Db): Promise<void> {
    this.names.add(name);
    const create = async (db: Db): Promise<void> => {
      await sql`create unlogged table ${this.table(name)} as ${query}`.execute(db);
      await this.analyse(name, db);
    };
    await (trx ? create(trx) : inBulk(this.context.db, create));
  }

  /** As `derive`, for a query that takes each row of the staged table `source` by itself, and so can run in slices. */
  async deriveByRow(name: string, source: string, query: (rows: Sql) => Sql, trx: Db): Promise<void> {
    const of = (slice: Sql): Sql => query(sql`(select * from ${this.table(source)} s where ${slice})`);
    const [first = sql`true`, ...others] = await this.slices(
      source,
      await countOf(trx, this.table(source)),
      trx,
    );
    await this.derive(name, of(first), trx);
    for (const slice of others) await sql`insert into ${this.table(name)} ${of(slice)}`.execute(trx);
    if (others.length > 0) await this.analyse(name, trx);
  }

  /**
   * Conditions that together cover a staged table `s`, for writing about `rows` records from it. The embedded
   * database answers others only between statements, so there they are several.
   */
  async slices(name: string, rows: number, trx: Db): Promise<Sql[]> {
    if (rows === 0) return [];
    const count = Math.min(MAX_SLICES, Math.ceil(rows / SLICE_ROWS));
    if (this.context.engine.kind !== 'embedded' || count < 2) return [sql`true`];
    const measured = await sql<{ pages: number }>`
      select pg_relation_size(format('%I.%I', ${SCHEMA}::text, ${`${this.prefix}_${name}`}::text))
        / current_setting('block_size')::int as pages`.execute(trx);
    const step = Math.ceil((measured.rows[0]?.pages ?? 0) / count);
    const start = (slice: number): Sql => sql`${sql.lit(`(${slice * step},0)`)}::tid`;
    return Array.from(
      { length: count },
      (_, slice) => sql`s.ctid >= ${start(slice)} and s.ctid < ${start(slice + 1)}`,
    );
  }

  async drop(): Promise<void> {
    await Promise.allSettled(this.copies);
    if (this.names.size === 0) return;
    await sql`drop table if exists ${sql.join([...this.names].map((name) => this.table(name)))}`.execute(
      this.context.db,
    );
  }
}

/** Drops what a killed server left behind. A table's name holds the time at which its import began. */
export async function dropStagingBefore(db: Db, time: number): Promise<void> {
  const { rows } = await sql<{
    name: string;
  }>`select tablename as name from pg_tables where schemaname = ${SCHEMA}`.execute(db);
  for (const { name } of rows) {
    if (Number.parseInt(name.slice(1)) < time)
      await sql`drop table if exists ${sql.id(SCHEMA, name)}`.execute(db);
  }
}
