import type { FieldStorage } from '../../storage/imports/table-shape';
import type { CellType } from './cells/cell-type';

export interface Field<T = unknown> {
  readonly type: CellType<T>;
  /** An optional field may lack its column, and its empty cells are null. */
  readonly optional?: true;
  /** An optional field's column is still needed in a file that lacks this other one. */
  readonly neededWithout?: string;
  /** For an optional field whose column must be there all the same. */
  readonly needsColumn?: true;
  /** What a missing column or an empty cell means, written as in a file. */
  readonly default?: string;
  /** Other headers, best first. Case, accents, spaces and punctuation never matter. */
  readonly aliases?: readonly string[];
  /** Take the first filled cell among all matching columns, as `phone` and `contact:phone` need. */
  readonly anyColumn?: true;
  /** Never quoted in a message, nor shown by the admin API. */
  readonly secret?: true;
}

export function isRequired(field: Field): boolean {
  return field.needsColumn ?? (!field.optional && field.default === undefined);
}

export type Fields = Readonly<Record<string, Field>>;

export type StoredField = Field & Omit<FieldStorage, 'type'>;

export type StoredFields = Readonly<Record<string, StoredField>>;

/** A valid row of these fields. */
export type RowOf<F extends Fields> = {
  -readonly [Name in keyof F]: F[Name] extends Field<infer T>
    ? F[Name] extends { optional: true }
      ? T | null
      : T
    : never;
};
