import { sql } from 'kysely';
import type { Db } from '../database';

// Tables are read from the catalogue, so a new one is in every backup without being listed here.

const ROWS_PER_FETCH = 500;

export async function listTables(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select tablename::text as name from pg_tables
    where schemaname = 'public' and tablename not like 'kysely_migration%' order by 1
  `.execute(db);
  return rows.map(({ name }) => name);
}

/** With it, whoever read a backup could sign links to the live server's bills. A restore makes a new one. */
export const UNSAVED_TABLE = 'bill_link_key';

export async function ensureLinkKey(trx: Db): Promise<void> {
  await sql`
    insert into bill_link_key select gen_random_uuid()::text || gen_random_uuid()::text
    where not exists (select from bill_link_key)`.execute(trx);
}

export async function latestMigration(db: Db): Promise<string> {
  const { rows } = await sql<{ name: string }>`select max(name) as name from kysely_migration`.execute(db);
  return rows[0]?.name ?? '';
}

/** Batches of rows, each the text of a JSON array: parsed here, a 64-bit number would lose digits. */
export async function* readTable(trx: Db, table: string): AsyncGenerator<string> {
  await sql`declare snapshot no scroll cursor for select to_jsonb(t)::text as json from ${sql.id(table)} t`.execute(
    trx,
  );
  for (;;) {
    const { rows } = await sql<{ json: string }>`fetch ${sql.lit(ROWS_PER_FETCH)} from snapshot`.execute(trx);
    if (rows.length === 0) break;
    yield `[${rows.map(({ json }) => json).join(',')}]`;
  }
  await sql`close snapshot`.execute(trx);
}

export async function readSequences(db: Db): Promise<Record<string, number>> {
  const { rows } = await sql<{ name: string; value: number }>`
    select sequencename::text as name, last_value as value from pg_sequences
    where schemaname = 'public' and last_value is not null
  `.execute(db);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export interface UnfinishedJob {
  name: string;
  data: object | null;
  startAfter: Date;
}

export async function readUnfinishedJobs(db: Db): Promise<UnfinishedJob[]> {
  const jobs = sql<UnfinishedJob>`select name, data, start_after from pgboss.job where state < 'completed'`;
  return (await jobs.execute(db)).rows;
}

/** A database that was only started, and never fed, holds nothing that a restore could destroy. */
export async function isUnused(db: Db): Promise<boolean> {
  // The tables have the version of the backup, and 1.0.0 had another name for this one.
  const accounts = (await listTables(db)).includes('accounts') ? 'accounts' : 'customers';
  const { rows } = await sql<{ used: boolean }>`
    select exists (select from ${sql.id(accounts)}) or exists (select from audit_log) as used
  `.execute(db);
  return rows[0]?.used === false;
}

/**
 * Empties the tables and lifts foreign keys and triggers, so rows can come in any order. Gives the
 * function that puts them back, which checks every key.
 */
export async function prepareForLoading(trx: Db, tables: string[]): Promise<() => Promise<void>> {
  const { rows } = await sql<{ lift: string; restore: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
    union all
    select format('alter table %I disable trigger user', name), format('alter table %I enable trigger user', name)
    from unnest(${tables}::text[]) name
  `.execute(trx);
  for (const { lift } of rows) await sql.raw(lift).execute(trx);
  await sql`truncate ${sql.join(tables.map((table) => sql.id(table)))}`.execute(trx);
  return async () => {
    for (const { restore } of rows) await sql.raw(restore).execute(trx);
    await sql`analyze ${sql.join(tables.map((table) => sql.id(table)))}`.execute(trx);
  };
}

export async function loadRows(trx: Db, table: string, json: string): Promise<void> {
  const name = sql.id(table);
  await sql`insert into ${name} select * from jsonb_populate_recordset(null::${name}, ${json}::text::jsonb)`.execute(
    trx,
  );
}

export async function setSequences(trx: Db, values: Record<string, number>): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await sql`select setval(quote_ident(${name})::regclass, ${value})`.execute(trx);
  }
}
