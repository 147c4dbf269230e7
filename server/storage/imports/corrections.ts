import { sql, type RawBuilder } from 'kysely';
import { column, type Sql } from './sql';
import type { Target } from './target';

// The billing system's data wins, but repeating itself is no news. So a corrected column remembers, in
// `exported`, the value that it replaced, and an export that still has that value changes nothing.

/** The columns that an import writes to a record that exists. */
export function updatedColumns({ columns, correctable }: Target): readonly string[] {
  return correctable ? [...columns, 'exported'] : columns;
}

/** The new `exported`, for an update outside imports that corrects these columns. */
export function asCorrected(...names: string[]): RawBuilder<never> {
  const replaced = names.map((name) => sql`${sql.lit(name)}, ${sql.id(name)}`);
  return sql<never>`jsonb_build_object(${sql.join(replaced)}) || coalesce(exported, '{}')`;
}

/** Lays the rule over `given`, which is what each column of the record `t` would otherwise become. */
export function withCorrections(
  { correctable = [] }: Target,
  given: (name: string) => Sql,
  { isCorrection, absent }: { isCorrection: boolean; absent: ReadonlySet<string> },
): (name: string) => Sql {
  const names = correctable.filter((name) => !absent.has(name));
  const isRepeated = (name: string): Sql =>
    sql`t.exported -> ${sql.lit(name)} = coalesce(to_jsonb(${given(name)}), 'null')`;
  const replaced = (name: string): Sql => sql`
    case when ${given(name)} is distinct from ${column('t', name)}
      then jsonb_build_object(${sql.lit(name)}, ${column('t', name)}) else '{}' end`;
  const outdated = (name: string): Sql =>
    sql`case when ${isRepeated(name)} then '' else ${sql.lit(name)} end`;
  const exported = isCorrection
    ? sql.join([...names.map(replaced), sql`coalesce(t.exported, '{}')`], sql` || `)
    : sql.join([sql`t.exported`, ...names.map(outdated)], sql` - `);
  return (name) => {
    if (name === 'exported') return sql`nullif(${exported}, '{}')`;
    if (isCorrection || !names.includes(name)) return given(name);
    return sql`case when ${isRepeated(name)} then ${column('t', name)} else ${given(name)} end`;
  };
}
