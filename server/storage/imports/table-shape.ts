import { sql } from 'kysely';
import type { ErasedKey } from '../accounts/erasures.queries';
import { column, type Sql } from './sql';
import type { Target } from './target';

/** Turns a field into the id of a record in another table, as `number` becomes `connection_id`. */
export interface Reference {
  readonly table: string;
  /** The column there that holds the field's value, under a unique index. */
  readonly column: string;
  /** The column there that is stored. Defaults to `id`. */
  readonly id?: string;
  /** The column here that stores it. */
  readonly as: string;
  /** Follows the value in the message, such as `is not a customer. Import customers first`. */
  readonly unknown: string;
  /** A row whose value is unknown because its customer was erased is skipped, and blocks nothing. */
  readonly erasedAs?: ErasedKey;
}

export interface FieldStorage {
  readonly type: { readonly sql: string };
  /** Defaults to the field's name in snake case. False for one that only checks and computed columns read. */
  readonly column?: string | false;
  readonly references?: Reference;
}

/** Several rows make one record, wherever they stand in the file. One bad row rejects them all. */
export interface Grouping {
  /** The fields that belong to the row. All others belong to the record: its rows must agree, or be empty. */
  readonly perRow: readonly string[];
  /** Columns of the record, as aggregates over its rows `r`. Order lists by `r.row`. */
  readonly aggregates: Readonly<Record<string, Sql>>;
  /** Aggregates that only `checks` and `computed` read. They are not stored. */
  readonly facts?: Readonly<Record<string, Sql>>;
}

/** A condition on a staged record `s`. `reason` is SQL too, so that it can quote values. */
export interface Check {
  readonly when: Sql;
  readonly reason: Sql;
}

/** The part of a kind that is written in SQL, and so lives in storage. */
export interface TableRules extends Omit<Target, 'table' | 'noun' | 'key' | 'columns'> {
  readonly group?: Grouping;
  /** Further columns, from the staged record `s`: its fields, aggregates and references. */
  readonly computed?: Readonly<Record<string, Sql>>;
  /** Reject a record. */
  readonly checks?: readonly Check[];
  /** Leave a record aside with a warning, before any check. The import goes on without it. */
  readonly skips?: readonly Check[];
}

/** What SQL needs to know of a kind that comes as a table and goes to one. */
export interface TableShape extends TableRules, Pick<Target, 'table' | 'noun'> {
  readonly fields: Readonly<Record<string, FieldStorage>>;
  /** The fields that name a record. */
  readonly key: readonly string[];
}

/** A field's name in the staged tables. */
export function stagedColumn(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** The column of the target table that a field fills, if any. */
export function storedColumn(name: string, field: FieldStorage | undefined): string | undefined {
  if (field?.column === false) return undefined;
  return field?.references?.as ?? field?.column ?? stagedColumn(name);
}

/** The fields that belong to a record as a whole, without its key. */
export function recordFields({ fields, key, group }: TableShape): string[] {
  return Object.keys(fields).filter((name) => !key.includes(name) && !group?.perRow.includes(name));
}

export function targetOf(shape: TableShape): Target {
  const columnsOf = (names: readonly string[]): string[] =>
    names.flatMap((name) => storedColumn(name, shape.fields[name]) ?? []);
  const made = Object.keys({ ...shape.group?.aggregates, ...shape.computed });
  return {
    ...shape,
    key: columnsOf(shape.key),
    columns: [...new Set([...columnsOf(recordFields(shape)), ...made])],
  };
}

/** The id of the record that `value` refers to. */
function lookUp({ table, column: name, id = 'id' }: Reference, value: Sql): Sql {
  return sql`(select ${column('other', id)} from ${sql.id(table)} other where ${column('other', name)} = ${value})`;
}

/** The record `t` as jsonb, with what its references stand for under their fields' names. */
export function withReferences(fields: readonly (readonly [string, FieldStorage])[]): Sql {
  const referred = fields.flatMap(([name, { references }]) => {
    if (!references) return [];
    const backwards = { ...references, column: references.id ?? 'id', id: references.column };
    return sql`${sql.lit(name)}, ${lookUp(backwards, column('t', references.as))}`;
  });
  return sql`to_jsonb(t.*) || jsonb_build_object(${sql.join(referred)})`;
}

/** Whether the record `t` has this value in a field. Nothing has an undefined one. */
export function hasValue(name: string, field: FieldStorage | undefined, value: unknown): Sql {
  if (!field || value === undefined) return sql`false`;
  const typed = sql`${value}::${sql.raw(field.type.sql)}`;
  return sql`${column('t', storedColumn(name, field) ?? name)} = ${field.references ? lookUp(field.references, typed) : typed}`;
}
