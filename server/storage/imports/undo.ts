import { sql } from 'kysely';
import { Refusal } from '../../utils/refusal';
import { counted } from '../../utils/wording';
import type { Db } from '../database';
import { updatedColumns } from './corrections';
import { allLinkedTo, dependantsOf, hasAny, inWords } from './dependants';
import type { ImportRow } from './imports.tables';
import { fingerprint } from './publish';
import { column, columnList, sameKey, type Sql } from './sql';
import type { Staging } from './staging';
import type { Target } from './target';

const IN_THE_WAY = 'a later change stands in the way';
const historyOf = (target: Target): string => `${target.table}_history`;

interface Undo {
  trx: Db;
  staging: Staging;
  id: number;
  importedAt: Date;
  hashed: ImportRow['hashed'];
  /** The tables that any kind writes to. */
  imported: ReadonlySet<string>;
}

/** `h` is the import's history of a table, and `t` each record as it is now. */
async function refuseIf(
  { trx, staging, id }: Undo,
  target: Target,
  condition: Sql,
  because: string,
): Promise<void> {
  const { rows } = await sql<{ count: number; example: string }>`
    select count(*)::int as count, min(concat_ws(', ', ${columnList(target.key, 'h')})) as example
    from ${staging.table(historyOf(target))} h left join ${sql.id(target.table)} t on ${sameKey(target.key, 't', 'h')}
    where ${condition}`.execute(trx);
  const [found] = rows;
  if (!found?.count) return;
  throw new Refusal(
    'conflict',
    'undo-refused',
    `Import ${id} cannot be undone: ${because} (${counted(found.count, target.noun)}, such as "${found.example}"). Undo any later import first, or import a corrected file.`,
  );
}

async function lockAndCheck(undo: Undo, target: Target): Promise<void> {
  const { trx, staging, id, importedAt } = undo;
  const table = sql.id(target.table);
  await staging.derive(
    historyOf(target),
    sql`
      select ${columnList(target.key, 'k')}, c.action as h_action, c.fingerprint as h_fingerprint,
        case when c.action = 'changed' then c.before end as h_before, c.after as h_after
      from import_changes c, jsonb_populate_record(null::${table}, c.key) k
      where c.import_id = ${sql.lit(id)} and c.table_name = ${sql.lit(target.table)} and c.key is not null`,
    trx,
  );
  await sql`
    select count(*) from (
      select from ${table} t join ${staging.table(historyOf(target))} h on ${sameKey(target.key, 't', 'h')} for update of t
    ) locked`.execute(trx);

  const exists = sameKey(target.key, 't', 'h');
  if (target.undoBlock) {
    await refuseIf(
      undo,
      target,
      sql`${exists} and (${target.undoBlock.when(importedAt)})`,
      target.undoBlock.because,
    );
  }
  const hashed = undo.hashed[target.table]?.filter((name) => target.columns.includes(name));
  const differs = sql`${exists} and h.h_fingerprint is distinct from ${fingerprint(target, 't', hashed)}`;
  const vanished = target.expires ? sql`false` : sql`h.h_action = 'changed' and ${exists} is not true`;
  await refuseIf(undo, target, sql`(${differs}) or (${vanished})`, IN_THE_WAY);
  // A record may look untouched after later imports, as when they removed it. Undoing those would then
  // bring back what this import wrote.
  const writtenSince = sql`exists (
    select from import_changes c, jsonb_populate_record(null::${table}, coalesce(c.key, c.before)) k
    where c.import_id > ${sql.lit(id)} and c.table_name = ${sql.lit(target.table)} and ${sameKey(target.key, 'k', 'h')})`;
  await refuseIf(undo, target, writtenSince, IN_THE_WAY);
}

async function removeAdded(undo: Undo, target: Target): Promise<void> {
  for (const dependant of await dependantsOf(undo.trx, target.table)) {
    // What only the app made and cascades, such as a session, goes with its record.
    if (dependant.cascades && !undo.imported.has(dependant.table)) continue;
    const because = `what it added now has ${inWords(dependant.table)}`;
    await refuseIf(undo, target, sql`h.h_action = 'added' and ${hasAny(dependant)}`, because);
  }
  for (const { when, what } of target.holds ?? [])
    await refuseIf(undo, target, sql`h.h_action = 'added' and ${when}`, `what it added now has ${what}`);
  await sql`
    delete from ${sql.id(target.table)} t using ${undo.staging.table(historyOf(target))} h
    where ${sameKey(target.key, 't', 'h')} and h.h_action = 'added'`.execute(undo.trx);
}

async function revertChanged({ trx, staging }: Undo, target: Target): Promise<void> {
  if (target.columns.length === 0) return;
  const table = sql.id(target.table);
  const assignments = updatedColumns(target).map((name) => {
    const [now, before, after] = [column('t', name), column('b', name), column('a', name)];
    const value = target.shared?.includes(name)
      ? sql`case when ${now} is not distinct from ${after} then ${before} else ${now} end`
      : before;
    return sql`${sql.id(name)} = case when h.h_before -> ${sql.lit(name)} is null then ${now} else ${value} end`;
  });
  await sql`
    update ${table} t set ${sql.join(assignments)}
    from ${staging.table(historyOf(target))} h,
      jsonb_populate_record(null::${table}, h.h_before) b, jsonb_populate_record(null::${table}, h.h_after) a
    where ${sameKey(target.key, 't', 'h')} and h.h_action = 'changed'`.execute(trx);
}

async function restore(
  { trx, id }: Undo,
  table: string,
  action: 'removed' | 'cascaded' | 'unlinked',
  onConflict: Sql = sql``,
): Promise<void> {
  const saved = sql`c.import_id = ${sql.lit(id)} and c.table_name = ${sql.lit(table)} and c.action = ${sql.lit(action)}`;
  // A column that a later release added takes its default.
  const { rows } = await sql<{ name: string }>`
    select attname as name from pg_attribute
    where attrelid = ${table}::regclass and attnum > 0 and not attisdropped and attgenerated = ''
      and (select c.before from import_changes c where ${saved} limit 1) -> attname::text is not null`.execute(
    trx,
  );
  if (rows.length === 0) return;
  const columns = rows.map(({ name }) => name);
  await sql`
    insert into ${sql.id(table)} (${columnList(columns)}) overriding system value
    select ${columnList(columns, 'b')} from import_changes c, jsonb_populate_record(null::${sql.id(table)}, c.before) b
    where ${saved} ${onConflict}`.execute(trx);
}

async function restoreRemoved(undo: Undo, target: Target): Promise<void> {
  await restore(undo, target.table, 'removed');
  const links = (await allLinkedTo(undo.trx, target.table)).filter((link) => link.cascades || link.unlinked);
  // Parents first. An unlinked row may be one, as a discussion is to its posts.
  links.sort((a, b) => a.depth - b.depth || Number(a.cascades) - Number(b.cascades));
  for (const link of links) {
    const { table, unlinked } = link;
    if (unlinked) {
      const name = sql.id(unlinked);
      const relink = sql`on conflict on constraint ${sql.id(`${table}_pkey`)}
        do update set ${name} = excluded.${name} where ${sql.id(table)}.${name} is null`;
      await restore(undo, table, 'unlinked', relink);
    } else if (link === links.findLast((other) => other.table === table)) {
      // A row that hung on two removed records was saved twice.
      await restore(undo, table, 'cascaded', sql`on conflict do nothing`);
    }
  }
}

/** Puts back what an import changed, or refuses. */
export async function revert(undo: Undo, targets: readonly Target[]): Promise<void> {
  for (const target of targets) await lockAndCheck(undo, target);
  for (const target of targets.toReversed()) await removeAdded(undo, target);
  for (const target of targets) {
    await revertChanged(undo, target);
    await restoreRemoved(undo, target);
  }
}
