import { sql } from 'kysely';
import { Refusal } from '../../utils/refusal';
import type { Db } from '../database';
import { changedOf, goneOf, newOf, type Plan } from './compare';
import { updatedColumns } from './corrections';
import { allLinkedTo } from './dependants';
import { column, columnList, inBulk, jsonOf, sameKey, type Sql } from './sql';
import type { Staging } from './staging';
import type { Target } from './target';

export function hashedColumns({ columns, shared = [] }: Target): string[] {
  return columns.filter((name) => !shared.includes(name));
}

/** Lets undo tell whether a record is still as the import left it, without keeping a copy. */
export function fingerprint(
  target: Target,
  alias: string,
  hashed: readonly string[] = hashedColumns(target),
): Sql {
  const owned = [...target.key, ...hashed];
  return sql`hash_record_extended(row(${columnList(owned, alias)}), 0)`;
}

/** Deadlock, and a broken foreign key or unique index: the tables are not as the comparison found them. */
const CONFLICTS = new Set(['40P01', '23001', '23503', '23505']);

export async function lockAgainstImports(trx: Db, tables: readonly string[]): Promise<void> {
  for (const table of tables.toSorted()) {
    await sql`select pg_advisory_xact_lock(hashtextextended(${`import ${table}`}, 0))`.execute(trx);
  }
}

/** One transaction, in which no other import or undo can touch these tables. */
export async function withTargetsLocked<T>(
  db: Db,
  targets: readonly Target[],
  work: (trx: Db) => Promise<T>,
): Promise<T> {
  try {
    return await inBulk(db, async (trx) => {
      await lockAgainstImports(
        trx,
        targets.map(({ table }) => table),
      );
      return work(trx);
    });
  } catch (error) {
    if (!(error instanceof Error && 'code' in error && CONFLICTS.has(String(error.code)))) throw error;
    const detail = 'detail' in error && typeof error.detail === 'string' ? error.detail : error.message;
    throw new Refusal(
      'conflict',
      'import-refused',
      `This conflicts with other records: ${detail} Check them and try again.`,
    );
  }
}

function remember(id: number, action: string, table: string, values: Record<string, Sql>, from: Sql): Sql {
  return sql`
    insert into import_changes (import_id, action, table_name, ${columnList(Object.keys(values))})
    select ${sql.lit(id)}, ${sql.lit(action)}, ${sql.lit(table)}, ${sql.join(Object.values(values))} from ${from}`;
}

async function remove(trx: Db, staging: Staging, target: Target, id: number): Promise<void> {
  const table = sql.id(target.table);
  const gone = sql`${staging.table(goneOf(target))} g`;
  const match = sameKey(target.key, 't', 'g');
  const records = sql`${gone} join ${table} t on ${match}`;
  for (const { cascades, unlinked, table: name, alias, from, where } of await allLinkedTo(
    trx,
    target.table,
  )) {
    if (!cascades && !unlinked) continue;
    const before = sql`to_jsonb(${sql.id(alias)}.*)`;
    await remember(
      id,
      cascades ? 'cascaded' : 'unlinked',
      name,
      { before },
      sql`${records}, ${from} where ${where}`,
    ).execute(trx);
  }
  await remember(
    id,
    'removed',
    target.table,
    { key: jsonOf(target.key, 't'), before: sql`to_jsonb(t.*)` },
    records,
  ).execute(trx);
  await sql`delete from ${table} t using ${gone} where ${match}`.execute(trx);
}

async function update(trx: Db, staging: Staging, target: Target, id: number, slice: Sql): Promise<void> {
  const { key, shared } = target;
  const columns = updatedColumns(target);
  const table = sql.id(target.table);
  const changed = staging.table(changedOf(target));
  const history = { key: sql`key`, before: sql`before`, after: sql`after`, fingerprint: sql`fingerprint` };
  // The table is joined a second time as `o`, which keeps the values that are being replaced.
  await sql`
    with updated as (
      update ${table} t set ${sql.join(columns.map((name) => sql`${sql.id(name)} = ${column('s', name)}`))}
      from ${changed} s join ${table} o on ${sameKey(key, 'o', 's')}
      where ${sameKey(key, 't', 's')} and ${slice}
      returning ${jsonOf(key, 't')} as key, ${jsonOf(columns, 'o')} as before,
        ${shared ? jsonOf(shared, 't') : sql`null::jsonb`} as after, ${fingerprint(target, 't')} as fingerprint
    )
    ${remember(id, 'changed', target.table, history, sql`updated`)}`.execute(trx);
}

async function insert(
  trx: Db,
  staging: Staging,
  { target, changed, unchanged }: Plan,
  id: number,
  slice: Sql,
): Promise<void> {
  const { key, columns, onInsert = {} } = target;
  const isNew =
    changed + unchanged === 0
      ? sql`true`
      : sql`exists (select from ${staging.table(newOf(target))} n where ${sameKey(key, 'n', 's')})`;
  const copied = [...key, ...columns];
  await sql`
    with added as (
      insert into ${sql.id(target.table)} as t (${columnList([...copied, ...Object.keys(onInsert)])})
      select ${sql.join([columnList(copied, 's'), ...Object.values(onInsert)])}
      from ${staging.table(target.table)} s where s.problem is null and ${isNew} and ${slice}
      returning ${jsonOf(key, 't')} as key, ${fingerprint(target, 't')} as fingerprint
    )
    ${remember(id, 'added', target.table, { key: sql`key`, fingerprint: sql`fingerprint` }, sql`added`)}`.execute(
    trx,
  );
}

/** Applies the plans, and keeps under the import's id what undoing them needs. */
export async function publish(trx: Db, staging: Staging, plans: readonly Plan[], id: number): Promise<void> {
  for (const { target, removed } of plans.toReversed()) {
    if (removed > 0) await remove(trx, staging, target, id);
  }
  for (const plan of plans) {
    const { target, changed, added } = plan;
    for (const slice of await staging.slices(changedOf(target), changed, trx))
      await update(trx, staging, target, id, slice);
    for (const slice of await staging.slices(target.table, added, trx))
      await insert(trx, staging, plan, id, slice);
  }
}

/** The keys of the records that an import added, changed or removed, as a relation. */
export function writtenKeys({ table, key }: Target, id: number): Sql {
  return sql`(
    select ${columnList(key, 'k')} from import_changes c, jsonb_populate_record(null::${sql.id(table)}, c.key) k
    where c.import_id = ${sql.lit(id)} and c.table_name = ${sql.lit(table)} and c.key is not null)`;
}
