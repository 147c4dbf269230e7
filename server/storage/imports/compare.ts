import { sql } from 'kysely';
import { counted, formatCount, inNumber } from '../../utils/wording';
import type { Db } from '../database';
import { updatedColumns, withCorrections } from './corrections';
import { dependantsOf, hasAny, inWords } from './dependants';
import { column, columnList, countOf, locking, sameKey, type Sql } from './sql';
import type { Staging } from './staging';
import type { Notice, Target } from './target';

export interface Counts {
  added: number;
  changed: number;
  unchanged: number;
  removed: number;
}

interface Comparison {
  /** Locks the records that change or go, against payments too, until the transaction ends. */
  lock: boolean;
  /** Removes what the file lacks. */
  replace: boolean;
  /** Columns in which existing records keep their values. */
  absent: ReadonlySet<string>;
  isCorrection: boolean;
}

/** What publishing would do to one table. The rows are in the staged tables named below. */
export interface Plan extends Counts {
  target: Target;
  /** Those of the changed records that could not be removed. */
  retired: number;
  notices: string[];
}

export const changedOf = (target: Target): string => `${target.table}_changed`;
export const newOf = (target: Target): string => `${target.table}_new`;
export const goneOf = (target: Target): string => `${target.table}_gone`;

async function describeChanges(trx: Db, staging: Staging, target: Target, notice: Notice): Promise<string[]> {
  const { rows } = await sql<{ count: number; some: number }>`
    select count(*)::int as count, (count(*) filter (where ${notice.ofThem?.when ?? sql`false`}))::int as "some"
    from ${staging.table(changedOf(target))} s join ${sql.id(target.table)} t on ${sameKey(target.key, 't', 's')}
    where row(${columnList(notice.columns, 't')}) is distinct from row(${columnList(notice.columns, 's')})`.execute(
    trx,
  );
  const { count = 0, some = 0 } = rows[0] ?? {};
  if (count === 0) return [];
  const ofThem = notice.ofThem && some > 0 ? `, ${formatCount(some)} of them ${notice.ofThem.are}` : '';
  return [`${counted(count, target.noun)} ${inNumber(count, 'changes', 'change')} ${notice.what}${ofThem}`];
}

interface Removal {
  removed: number;
  /** What goes with the removed records. */
  notices: string[];
  /** Why some records stay. */
  kept: string[];
}

/** Stages the keys of the records that meet `condition`, less those that a foreign key holds on to. */
export async function planRemoval(
  trx: Db,
  staging: Staging,
  target: Target,
  condition: Sql,
  lock: boolean,
): Promise<Removal> {
  const { key, noun } = target;
  const table = sql.id(target.table);
  const gone = staging.table(goneOf(target));
  await staging.derive(
    goneOf(target),
    sql`select ${columnList(key, 't')} from ${table} t where ${condition} ${locking(lock)}`,
    trx,
  );
  const removal: Removal = { removed: await countOf(trx, gone), notices: [], kept: [] };
  if (removal.removed === 0) return removal;

  const dependants = await dependantsOf(trx, target.table);
  const holders = dependants.filter(({ cascades }) => !cascades);
  const byKeys = holders.map((holder) => ({ when: hasAny(holder), what: inWords(holder.table) }));
  for (const { when, what } of [...byKeys, ...(target.holds ?? [])]) {
    const { numAffectedRows } = await sql`
      delete from ${gone} g using ${table} t where ${sameKey(key, 't', 'g')} and ${when}`.execute(trx);
    const count = Number(numAffectedRows ?? 0);
    if (count === 0) continue;
    removal.removed -= count;
    removal.kept.push(
      `${counted(count, noun)} ${inNumber(count, 'stays, since it has', 'stay, since they have')} ${what}`,
    );
  }
  if (removal.removed === 0) return removal;

  const alongside = new Set<string>();
  for (const dependant of dependants.filter(({ cascades }) => cascades)) {
    const first = sql`(select from ${gone} g join ${table} t on ${sameKey(key, 't', 'g')} where ${hasAny(dependant)} limit 1) first`;
    if ((await countOf(trx, first)) > 0) alongside.add(inWords(dependant.table));
  }
  for (const part of target.parts ?? []) alongside.delete(inWords(part));
  const others =
    alongside.size > 0
      ? `, with ${inNumber(removal.removed, 'its', 'their')} ${[...alongside].join(', ')}`
      : '';
  removal.notices.push(
    `${counted(removal.removed, noun)} ${inNumber(removal.removed, 'disappears', 'disappear')}${others}`,
  );
  return removal;
}

/** Stages, as changes, what becomes of the `missing` records that cannot be removed. */
async function retire(
  trx: Db,
  staging: Staging,
  target: Target,
  missing: Sql,
  lock: boolean,
): Promise<number> {
  if (!target.insteadOfRemoval) return 0;
  const { set } = target.insteadOfRemoval;
  const values = [...target.key, ...updatedColumns(target)].map((name) => set[name] ?? column('t', name));
  const { numAffectedRows } = await sql`
    insert into ${staging.table(changedOf(target))}
    select ${sql.join(values)} from ${sql.id(target.table)} t
    where ${missing} and row(${columnList(Object.keys(set), 't')}) is distinct from row(${sql.join(Object.values(set))})
      and not exists (select from ${staging.table(goneOf(target))} g where ${sameKey(target.key, 't', 'g')})
    ${locking(lock)}`.execute(trx);
  return Number(numAffectedRows ?? 0);
}

async function compareMissing(
  trx: Db,
  staging: Staging,
  target: Target,
  { replace, lock }: Comparison,
): Promise<Pick<Plan, 'removed' | 'retired' | 'notices'>> {
  if (target.isSupporting || !(replace || target.covers)) return { removed: 0, retired: 0, notices: [] };
  const scope = target.covers?.(staging) ?? sql`true`;
  const inFile = sql`exists (select from ${staging.table(target.table)} s where ${sameKey(target.key, 't', 's')})`;
  const missing = sql`(${scope}) and not ${inFile} and (${target.spared ?? sql`false`}) is not true`;
  const { removed, notices, kept } = await planRemoval(trx, staging, target, missing, lock);
  const retired = await retire(trx, staging, target, missing, lock);
  const instead = retired > 0 && target.insteadOfRemoval?.notice;
  const told = instead ? [`${counted(retired, target.noun)} ${inNumber(retired, ...instead)}`] : [];
  return { removed, retired, notices: [...notices, ...kept, ...told] };
}

export async function compare(
  trx: Db,
  staging: Staging,
  target: Target,
  comparison: Comparison,
): Promise<Plan> {
  const { key, noun } = target;
  const columns = updatedColumns(target);
  const staged = staging.table(target.table);
  const table = sql.id(target.table);
  const { lock, absent } = comparison;
  const given = (name: string): Sql =>
    !target.isSupporting && absent.has(name)
      ? (target.whenAbsent?.[name] ?? column('t', name))
      : (target.merge?.[name] ?? column('s', name));
  const next = withCorrections(target, given, comparison);

  const valid = await countOf(trx, sql`${staged} s where s.problem is null`);
  // Found before the insert and not by it: planned for an empty table, that would scan it anew for every row it adds.
  await staging.derive(
    newOf(target),
    sql`
    select ${columnList(key, 's')} from ${staged} s
    where s.problem is null and not exists (select from ${table} t where ${sameKey(key, 't', 's')})`,
    trx,
  );
  const added = await countOf(trx, staging.table(newOf(target)));
  // A file of nothing but new records, such as a month's bills, needs no second pass over the table.
  await staging.derive(
    changedOf(target),
    sql`
      select ${sql.join([columnList(key, 't'), ...columns.map((name) => sql`${next(name)} as ${sql.id(name)}`)])}
      from ${staged} s join ${table} t on ${sameKey(key, 't', 's')}
      where ${sql.lit(added < valid)} and s.problem is null
        and row(${columnList([...key, ...columns], 't')}) is distinct from row(${sql.join([columnList(key, 't'), ...columns.map(next)])})
      ${locking(lock)}`,
    trx,
  );
  const changed = await countOf(trx, staging.table(changedOf(target)));

  const notices = added > 0 ? [`${counted(added, noun)} ${inNumber(added, 'is', 'are')} new`] : [];
  if (changed > 0) {
    if (!target.notices) notices.push(`${counted(changed, noun)} ${inNumber(changed, 'changes', 'change')}`);
    for (const notice of target.notices ?? [])
      notices.push(...(await describeChanges(trx, staging, target, notice)));
  }
  const { removed, retired, ...removal } = await compareMissing(trx, staging, target, comparison);
  notices.push(...removal.notices);
  return {
    target,
    added,
    changed: changed + retired,
    unchanged: valid - added - changed,
    removed,
    retired,
    notices,
  };
}
