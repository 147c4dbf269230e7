import { sql } from 'kysely';
import type { Db } from '../database';
import { allOf, column, type Sql } from './sql';

interface ForeignKey {
  parent: string;
  child: string;
  cascades: boolean;
  unlinks: boolean;
  pairs: [child: string, parent: string][];
}

/** Rows of another table that hang on a record `t`, directly or through rows that cascade from it. */
export interface Dependant {
  table: string;
  depth: number;
  /** Otherwise they stop the record's removal. */
  cascades: boolean;
  /** For a row that stays, with null in place of its link: that column. */
  unlinked: string | undefined;
  /** The tables on the way, of which `alias` is the last, and the condition that ties them to `t`. */
  from: Sql;
  where: Sql;
  alias: string;
}

function follow(keys: readonly ForeignKey[], path: readonly string[], via?: Dependant): Dependant[] {
  return keys
    .filter(({ parent, child }) => parent === path.at(-1) && !path.includes(child))
    .flatMap(({ child, cascades, unlinks, pairs }) => {
      const alias = `d${path.length}`;
      const table = sql`${sql.id(child)} ${sql.id(alias)}`;
      const link = pairs.map(
        ([own, other]) => sql`${column(alias, own)} = ${column(via?.alias ?? 't', other)}`,
      );
      const dependant = {
        table: child,
        depth: path.length,
        cascades,
        unlinked: unlinks ? pairs[0]?.[0] : undefined,
        alias,
        from: via ? sql`${via.from}, ${table}` : table,
        where: allOf(via ? [via.where, ...link] : link),
      };
      return [dependant, ...(cascades ? follow(keys, [...path, child], dependant) : [])];
    });
}

/** Read from the database's own foreign keys, so that a feature's new table needs no registering. */
export async function allLinkedTo(db: Db, table: string): Promise<Dependant[]> {
  const { rows } = await sql<ForeignKey>`
    select parent.relname as parent, child.relname as child, confdeltype = 'c' as cascades, confdeltype = 'n' as unlinks,
      (select jsonb_agg(jsonb_build_array(own.attname, other.attname))
        from unnest(conkey, confkey) pair (own, other)
        join pg_attribute own on (own.attrelid, own.attnum) = (conrelid, pair.own)
        join pg_attribute other on (other.attrelid, other.attnum) = (confrelid, pair.other)) as pairs
    from pg_constraint
    join pg_class child on child.oid = conrelid
    join pg_class parent on parent.oid = confrelid
    where contype = 'f' and confdeltype in ('a', 'r', 'c', 'n') and pg_table_is_visible(conrelid)
    order by child.relname, conname`.execute(db);
  return follow(rows, [table]);
}

/** The rows that go with a record, or stop its removal. */
export async function dependantsOf(db: Db, table: string): Promise<Dependant[]> {
  return (await allLinkedTo(db, table)).filter(({ unlinked }) => !unlinked);
}

export function hasAny({ from, where }: Dependant): Sql {
  return sql`exists (select from ${from} where ${where})`;
}

export function inWords(table: string): string {
  return table.replaceAll('_', ' ');
}
