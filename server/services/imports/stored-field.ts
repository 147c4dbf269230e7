import { sql } from 'kysely';
import type { Field } from './fields';
import { column, type Sql } from '../../storage/imports/sql';

/** Turns a field into the id of a record in another table, as `username` becomes `account_id`. */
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
}

export interface StoredField extends Field {
  /** Defaults to the field's name in snake case. False for one that only checks and computed columns read. */
  readonly column?: string | false;
  readonly references?: Reference;
}

/** A field's name in the staged tables. */
export function stagedColumn(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** The column of the target table that a field fills, if any. */
export function storedColumn(name: string, field: StoredField | undefined): string | undefined {
  if (field?.column === false) return undefined;
  return field?.references?.as ?? field?.column ?? stagedColumn(name);
}

/** The id of the record that `value` refers to. */
export function lookUp({ table, column: name, id = 'id' }: Reference, value: Sql): Sql {
  return sql`(select ${column('other', id)} from ${sql.id(table)} other where ${column('other', name)} = ${value})`;
}
