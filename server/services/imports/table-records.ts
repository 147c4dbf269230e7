import { sql } from 'kysely';
import type { StoredRecord } from '../../storage/imports/imports.queries';
import type { RecordAccess } from './kind';
import { Invalid } from './problems';
import { allOf, column } from '../../storage/imports/sql';
import { lookUp, storedColumn } from './stored-field';
import type { AnyTableKindSpec } from './table-kind';

/** Runs a kind's fields backwards: from a stored row to the record that a file would hold. */
export function recordAccess(
  spec: Pick<AnyTableKindSpec, 'fields' | 'key' | 'group' | 'show'>,
): RecordAccess {
  const fields = Object.entries(spec.fields).filter(
    ([name, { secret }]) => !secret && !spec.group?.perRow.includes(name),
  );
  const referred = fields.flatMap(([name, { references }]) => {
    if (!references) return [];
    const backwards = { ...references, column: references.id ?? 'id', id: references.column };
    return sql`${sql.lit(name)}, ${lookUp(backwards, column('t', references.as))}`;
  });

  return {
    key: spec.key,
    select: sql`to_jsonb(t.*) || jsonb_build_object(${sql.join(referred)})`,
    find: (key, operator) =>
      allOf(
        spec.key.map((name, index) => {
          const field = spec.fields[name];
          const value = field?.type.parse(key[index] ?? '', {
            operator,
            timeZone: operator.timeZone,
            row: {},
          });
          if (!field || value instanceof Invalid) return sql`false`;
          const typed = sql`${value}::${sql.raw(field.type.sql)}`;
          return sql`${column('t', storedColumn(name, field) ?? name)} = ${field.references ? lookUp(field.references, typed) : typed}`;
        }),
      ),
    show(stored, operator) {
      const shown: StoredRecord = {};
      for (const [name, field] of fields) {
        const source = field.references ? name : storedColumn(name, field);
        if (source === undefined) continue;
        const value = stored[source] ?? null;
        shown[name] = value !== null && field.type.show ? field.type.show(value, shown, operator) : value;
      }
      return spec.show?.(shown, stored, operator) ?? shown;
    },
  };
}
