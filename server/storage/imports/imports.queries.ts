import { sql } from 'kysely';
import type { Db } from '../database';
import type { ImportRow } from './imports.tables';
import { column, columnList, countOf, locking, type Sql } from './sql';
import type { Target } from './target';

export async function insertImport(
  db: Db,
  entry: Omit<ImportRow, 'id' | 'undoneAt' | 'undoable'>,
): Promise<number> {
  const { id } = await db.insertInto('imports').values(entry).returning('id').executeTakeFirstOrThrow();
  return id;
}

export function findImport(db: Db, id: number): Promise<ImportRow | undefined> {
  return db.selectFrom('imports').selectAll().where('id', '=', id).executeTakeFirst();
}

export function selectImports(
  db: Db,
  kinds: string[],
  beforeId: number | undefined,
  limit: number,
): Promise<ImportRow[]> {
  return db
    .selectFrom('imports')
    .selectAll()
    .where('kind', 'in', kinds)
    .where('id', '<', beforeId ?? Number.MAX_SAFE_INTEGER)
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

export function markUndone(db: Db, id: number, undoneAt: Date): Promise<ImportRow> {
  return db
    .updateTable('imports')
    .set({ undoneAt, undoable: false })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteChanges(db: Db, id: number): Promise<void> {
  await db.deleteFrom('importChanges').where('importId', '=', id).execute();
}

/** Of a kind's imports, only the latest `kept` can still be undone afterwards. */
export async function forgetChangesBeyond(db: Db, kind: string, kept: number): Promise<void> {
  await sql`
    with old as (
      update imports set undoable = false
      where id in (select id from imports where kind = ${kind} and undoable order by id desc offset ${kept})
      returning id)
    delete from import_changes where import_id = any (array(select id from old))`.execute(db);
}

export async function deleteImportsBefore(db: Db, time: Date): Promise<void> {
  await sql`
    with old as (delete from imports where created_at < ${time} returning id)
    delete from import_changes where import_id in (select id from old)`.execute(db);
}

/** The first staged rows to which SQL gave a reason in that column, and how many there are. */
export async function selectNotes(
  db: Db,
  staged: Sql,
  name: 'problem' | 'skipped',
  limit: number,
): Promise<{ first: { row: number; reason: string }[]; total: number }> {
  const faulty = sql`${staged} s where ${column('s', name)} <> ''`;
  const { rows } = await sql<{ row: number; reason: string }>`
    select s.row, ${column('s', name)} as reason from ${faulty} order by s.row limit ${limit}`.execute(db);
  return { first: rows, total: rows.length < limit ? rows.length : await countOf(db, faulty) };
}

export function countRecords(db: Db, { table }: Target): Promise<number> {
  return countOf(db, sql.id(table));
}

/** Without it, queries run on the plans for an empty table until the next automatic analysis. */
export async function refreshStatistics(db: Db, { table }: Target): Promise<void> {
  await sql`analyze ${sql.id(table)}`.execute(db);
}

export type StoredRecord = Record<string, unknown>;

export interface RecordQuery {
  select: Sql;
  where?: Sql;
  /** The `position` of the last record of the page before. */
  after?: readonly string[];
  limit: number;
  /** Holds the records until the transaction ends. */
  lock?: boolean;
}

/** Records that have every one of these words in some value, whatever its case. It reads the whole table. */
export function holdsWords(words: readonly string[]): Sql {
  return sql`not exists (
    select from unnest(${sql.val(words)}::text[]) word
    where not exists (select from jsonb_each_text(to_jsonb(t)) where strpos(lower(value), lower(word)) > 0))`;
}

export async function selectRecords(
  db: Db,
  { table, key }: Target,
  { select, where = sql`true`, after, limit, lock = false }: RecordQuery,
): Promise<{ record: StoredRecord; position: string[] }[]> {
  const order = columnList(key, 't');
  const { rows } = await sql<{ record: StoredRecord; position: string[] }>`
    select ${select} as record, jsonb_build_array(${sql.join(key.map((name) => sql`${sql.id('t', name)}::text`))}) as position
    from ${sql.id(table)} t where ${where} ${after ? sql`and (${order}) > (${sql.join(after)})` : sql``}
    order by ${order} limit ${limit} ${locking(lock)}`.execute(db);
  return rows;
}
