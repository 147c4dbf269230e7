import { sql } from 'kysely';
import type { Target } from '../../storage/imports/target';
import { ImportRefused, quote } from './problems';
import { REPORTED, type ImportRun } from './run';
import { column, columnList, inBulk, sameKey, type Sql } from '../../storage/imports/sql';
import { stagedColumn, storedColumn } from './stored-field';
import type { AnyTableKindSpec as Spec, Grouping } from './table-kind';
import { TableReader } from './table-reader';

const ROWS = 'rows';
const NAMES_A_TOTAL = /total|\bsum\b|summe|gesamt/i;

function recordFields({ fields, key, group }: Spec): string[] {
  return Object.keys(fields).filter((name) => !key.includes(name) && !group?.perRow.includes(name));
}

/** What a bad row means for the rest of its record. */
function groupConsequence(spec: Spec, row: number, problem: string, values: Record<string, unknown>): string {
  const key = spec.key.map((name) => values[name]);
  if (!key.includes(null)) return ` The whole ${spec.noun[0]} ${quote(key.join(', '))} is left out.`;
  // A totals row has nothing but figures and its label. Any other could be a line that some record would
  // now lack, as where a spreadsheet gives the key on a record's first row only.
  const hasOwner = recordFields(spec).some((name) => spec.fields[name]?.references && values[name] !== null);
  const texts = (spec.group?.perRow ?? [])
    .map((name) => values[name])
    .filter((value) => typeof value === 'string');
  if (!hasOwner && texts.every((text) => NAMES_A_TOTAL.test(text))) return '';
  throw new ImportRefused(
    `Row ${row} cannot be skipped, since nothing tells which ${spec.noun[0]} would lack it. ${problem}`,
  );
}

async function loadRows(run: ImportRun, spec: Spec): Promise<void> {
  const reader = await TableReader.open(run.source, spec.fields, run);
  run.notes.push(...reader.notes());
  const fields = Object.entries(spec.fields);
  for (const [name, field] of fields) {
    const stored = storedColumn(name, field);
    if (stored && !reader.has(name)) run.absent.add(stored);
  }

  const types = Object.fromEntries(fields.map(([name, { type }]) => [stagedColumn(name), type.sql]));
  const writer = await run.staging.create(ROWS, { row: 'integer', problem: 'text', ...types });
  for await (const batch of reader.batches()) {
    await writer.write(
      batch.map(({ row, cells, values, problem }) => {
        const refusal = problem === null ? spec.refine?.(values, run) : undefined;
        const reason = refusal ? reader.describe(refusal.field, cells, refusal.reason) : problem;
        if (reason)
          run.rejected.add(row, reason + (spec.group ? groupConsequence(spec, row, reason, values) : ''));
        const staged: unknown[] = [row, reason ? REPORTED : null];
        for (const [name] of fields) staged.push(values[name]);
        return staged;
      }),
    );
  }
  await writer.close();
}

/** Rows that repeat a record count once. Where they disagree, none of them is believed. */
async function settleRepeats(run: ImportRun, spec: Spec): Promise<void> {
  const rows = run.staging.table(ROWS);
  const repeats = run.staging.table('repeats');
  const key = spec.key.map(stagedColumn);
  const values = sql`row(${columnList(Object.keys(spec.fields).map(stagedColumn), 'r')})::text`;
  await run.staging.derive(
    'repeats',
    sql`
      select ${columnList(key, 'r')}, min(r.row) as first_row, max(r.row) as last_row, count(distinct ${values}) > 1 as disagree
      from ${rows} r join (select ${columnList(key)} from ${rows} where problem is null group by ${columnList(key)} having count(*) > 1) k
        on ${sameKey(key, 'r', 'k')}
      where r.problem is null group by ${columnList(key, 'r')}`,
  );
  await inBulk(run.context.db, async (trx) => {
    const repeated = sql`${repeats} k where ${sameKey(key, 'r', 'k')} and r.problem is null`;
    const { numAffectedRows } =
      await sql`delete from ${rows} r using ${repeated} and not k.disagree and r.row > k.first_row`.execute(
        trx,
      );
    if (numAffectedRows) run.notes.push(`Repeated rows, counted once: ${numAffectedRows}.`);
    await sql`
      update ${rows} r set problem = format('The %s "%s" is also in row %s, with other values. Keep one of the rows.',
        ${sql.lit(spec.key.join(' and '))}, concat_ws(', ', ${columnList(key, 'r')}),
        case when r.row = k.first_row then k.last_row else k.first_row end)
      from ${repeated} and k.disagree`.execute(trx);
  });
}

function grouped(run: ImportRun, spec: Spec, { aggregates, facts }: Grouping<string>): Sql {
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
      case when count(r.problem) > 0 then ${sql.lit(REPORTED)} ${sql.join(disagreements, sql` `)} end as problem,
      ${sql.join([
        ...[...spec.key, ...shared].map((name) => named(name, sql`min(${bytewise(name)})`)),
        ...Object.entries({ ...aggregates, ...facts }).map(
          ([name, value]) => sql`${value} as ${sql.id(name)}`,
        ),
      ])}
    from ${run.staging.table(ROWS)} r group by ${sql.join(spec.key.map(bytewise))})`;
}

/** The records with their references looked up, their checks made and their columns named as in the target. */
function resolved(spec: Spec, target: Target, records: Sql): Sql {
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
  const checks = (spec.checks ?? []).map(({ when, reason }) => sql`case when ${when} then ${reason} end`);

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
    select s.row, coalesce(${sql.join([sql`s.problem`, ...unknown, ...checks])}) as problem, ${sql.join(columns)}
    from (select ${sql.join([sql`s.*`, ...ids])} from ${records} s ${sql.join(joins, sql` `)}) s`;
}

export async function stageTable(run: ImportRun, spec: Spec, target: Target): Promise<void> {
  await loadRows(run, spec);
  if (!spec.group) await settleRepeats(run, spec);
  const records = spec.group ? grouped(run, spec, spec.group) : run.staging.table(ROWS);
  await run.staging.derive(target.table, resolved(spec, target, records));
}
