import type { StoredRecord } from '../../storage/imports/imports.queries';
import { allOf } from '../../storage/imports/sql';
import { hasValue, storedColumn, withReferences, type TableShape } from '../../storage/imports/table-shape';
import type { StoredFields } from './fields';
import type { RecordAccess } from './kind';
import { Invalid } from './problems';

/** Mends what the admin API shows of a record. A list named `lines` is read back as a row for each item. */
export type ShowRecord = (shown: StoredRecord, ...stored: Parameters<RecordAccess['show']>) => StoredRecord;

/** Runs a kind's fields backwards: from a stored row to the record that a file would hold. */
export function recordAccess(
  spec: Pick<TableShape, 'key' | 'group'> & { readonly fields: StoredFields; readonly show?: ShowRecord },
): RecordAccess {
  const fields = Object.entries(spec.fields).filter(
    ([name, { secret }]) => !secret && !spec.group?.perRow.includes(name),
  );
  return {
    key: spec.key,
    select: withReferences(fields),
    find: (key, operator) =>
      allOf(
        spec.key.map((name, index) => {
          const field = spec.fields[name];
          const value = field?.type.parse(key[index] ?? '', {
            operator,
            timeZone: operator.timeZone,
            row: {},
          });
          return hasValue(name, field, value instanceof Invalid ? undefined : value);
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
