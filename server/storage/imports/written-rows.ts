import { sql } from 'kysely';
import { changedOf, newOf, type Plan } from './compare';
import { sameKey, type Sql } from './sql';
import type { Staging } from './staging';

/** Two relations with a target's key and columns, as an import leaves them. */
export interface WrittenRows {
  readonly added: Sql;
  readonly changed: Sql;
  /** Under which the history has the values from before. A dry run has none, and the table still holds those. */
  readonly importId?: number | undefined;
}

export function writtenRows(staging: Staging, { target, changed, unchanged }: Plan): WrittenRows {
  const isNew =
    changed + unchanged === 0
      ? sql`true`
      : sql`exists (select from ${staging.table(newOf(target))} n where ${sameKey(target.key, 'n', 's')})`;
  return {
    added: sql`(select s.* from ${staging.table(target.table)} s where s.problem is null and ${isNew})`,
    changed: staging.table(changedOf(target)),
  };
}
