import { sql } from 'kysely';
import { ERASED_REASON, wasErased } from '../accounts/erasures.queries';
import type { Db } from '../database';
import { column, columnList, inBulk, sameKey, type Sql } from './sql';
import { NOTED, type Staging } from './staging';
import {
  recordFields,
  stagedColumn,
  storedColumn,
  targetOf,
  type Check,
  type Grouping,
  type TableShape,
} from './table-shape';

/** The staged table of a file's rows, with `row`, `problem` and a column for each field. */
export const ROWS = 'rows';

/** Rows that repeat a record count once. Where they disagree, none of them is believed. Gives the repeats dropped. */
export async function settleRepeats(db: Db, staging: Staging, spec: TableShape): Promise<number> {
  const rows = staging.table(ROWS);
  const repeats = staging.table('repeats');
  const key = spec.key.map(stagedColumn);
  const values = sql`row(${columnList(Object.keys(spec.fields).map(stagedColumn), 'r')})::text`;
  await staging.derive(
    'repeats',
    sql`
      select ${columnList(key, 'r')}, min(r.row) as first_row, max(r.row) as last_row, count(distinct ${values}) > 1 as disagree
      from ${rows} r join (select ${columnList(key)} from ${rows} where problem is null group by ${columnList(key)} having count(*) > 1) k
        on ${sameKey(key, 'r', 'k')}
      where r.problem is null group by ${columnList(key, 'r')}`,
  );
  return inBulk(db, async (trx) => {
    const repeated = sql`${repeats} k where ${sameKey(key, 'r', 'k')} and r.problem is null`;
    const { numAffectedRows } =
      await sql`delete from ${rows} r using ${repeated} and not k.disagree and r.row > k.first_row`.execute(
        trx,
      );
    await sql`
      update ${rows} r set problem = format('The %s "%s" is also in row %s, with other values. Keep one of the rows.',
        ${sql.lit(spec.key.join(' and '))}, concat_ws(', ', ${columnList(key, 'r')}),
        case when r.row = k.first_row then k.last_row else k.first_row end)
      from ${repeated} and k.disagree`.execute(trx);
    return Number(numAffectedRows ?? 0);
  });
}

function grouped(staging: Staging, spec: TableShape, { aggregates, facts }: Grouping): Sql {
  // Byte order is several times quicker to sort by than a language's.
  const bytewise = (name: string): Sql =>
    sql`${column('r', stagedColumn(name))} ${spec.fields[name]?.type.sql === 'text' ? sql`collate "C"` : sql``}`;
  const named = (name: string, value: Sql): Sql =>
    sql`(${value}) ${spec.fields[name]?.type.sql === 'text' ? sql`collate "default"` : sql``} as ${sql.id(stagedColumn(name))}`;
  const shared = recordFields(spec);
  const disagreements = shared.map(
    (name) => sql`
      when min(${bytewise(name)}) <> max(${bytewise(name)}) then format(
        'The rows of %s "%s", from row %s to row %s, differ in %s. Make them agree.',
        ${sql.lit(spec.noun[0])}, concat_ws(', ', ${sql.join(spec.key.map(bytewise))}), min(r.row), max(r.row), ${sql.lit(name)}
      ) collate "default"`,
  );
  return sql`(
    select min(r.row) as "row",
      case when count(r.problem) > 0 then ${sql.lit(NOTED)} ${sql.join(disagreements, sql` `)} end as problem,
      ${sql.join([
        ...[...spec.key, ...shared].map((name) => named(name, sql`min(${bytewise(name)})`)),
        ...Object.entries({ ...aggregates, ...facts }).map(
          ([name, value]) => sql`${value} as ${sql.id(name)}`,
        ),
      ])}
    from ${staging.table(ROWS)} r group by ${sql.join(spec.key.map(bytewise))})`;
}

/** The records with their references looked up, their checks made and their columns named as in the target. */
function resolved(spec: TableShape, records: Sql): Sql {
  const references = Object.entries(spec.fields).flatMap(([name, { references: reference }]) =>
    reference && !spec.group?.perRow.includes(name)
      ? [{ ...reference, name, value: column('s', stagedColumn(name)) }]
      : [],
  );
  const joins = references.map(
    ({ table, column: name, as, value }) =>
      sql`left join ${sql.id(table)} ${sql.id(as)} on ${column(as, name)} = ${value}`,
  );
  // An id may be stored under the name of a field, which the staged row already has.
  const fieldColumns = Object.keys(spec.fields).map(stagedColumn);
  const found = (as: string): string => (fieldColumns.includes(as) ? `${as}_found` : as);
  const ids = references.map(({ as, id = 'id' }) => sql`${column(as, id)} as ${sql.id(found(as))}`);
  const unknown = references.map(
    ({ name, value, as, unknown: reason }) => sql`
      case when ${value} is not null and ${column('s', found(as))} is null
        then format('Column "%s": "%s" %s.', ${sql.lit(name)}, ${value}, ${sql.lit(reason)}) end`,
  );
  const reasons = (checks: readonly Check[] = []): Sql[] =>
    checks.map(({ when, reason }) => sql`case when ${when} then ${reason} end`);
  const erased = references.flatMap(({ value, as, erasedAs }) =>
    erasedAs
      ? {
          when: sql`${column('s', found(as))} is null and ${wasErased(value, erasedAs)}`,
          reason: ERASED_REASON,
        }
      : [],
  );
  const skipped = sql`coalesce(${sql.join([...reasons(erased), ...reasons(spec.skips), sql`null::text`])})`;
  const problems = [
    sql`s.problem`,
    sql`case when s.skipped is not null then ${sql.lit(NOTED)} end`,
    ...unknown,
    ...reasons(spec.checks),
  ];
  const target = targetOf(spec);

  const sources = new Map(
    Object.entries(spec.fields).map(([name, field]) => [
      storedColumn(name, field),
      field.references ? found(field.references.as) : stagedColumn(name),
    ]),
  );
  const columns = [...target.key, ...target.columns].map((name) => {
    const isAggregate = spec.group && name in spec.group.aggregates;
    return sql`${spec.computed?.[name] ?? column('s', isAggregate ? name : (sources.get(name) ?? name))} as ${sql.id(name)}`;
  });
  return sql`
    select s.row, coalesce(${sql.join(problems)}) as problem, s.skipped, ${sql.join(columns)}
    from (
      select s.*, ${skipped} as skipped
      from (select ${sql.join([sql`s.*`, ...ids])} from ${records} s ${sql.join(joins, sql` `)}) s
    ) s`;
}

/** Makes the target's staged table from the staged rows. */
export function deriveRecords(staging: Staging, spec: TableShape): Promise<void> {
  const records = spec.group ? grouped(staging, spec, spec.group) : staging.table(ROWS);
  return staging.derive(spec.table, resolved(spec, records));
}
