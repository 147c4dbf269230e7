import type { ImportPreview, ImportReading } from '../../src/shared/contract/imports';

/** What a column is used for: the name of a field, or one of these two. */
export const UNMATCHED = '';
export const IGNORED = '-';

export const NO_READING: ImportReading = { map: [], set: [], ignore: [], means: [] };

type Matches = ImportPreview['fields'];

export function useOf(column: string, { ignore }: ImportReading, fields: Matches): string {
  return (
    fields.find((field) => field.column === column)?.name ?? (ignore.includes(column) ? IGNORED : UNMATCHED)
  );
}

/** Gives a column another use. A field that had it is left with none, or the server would find it again. */
export function withUse(reading: ImportReading, fields: Matches, column: string, use: string): ImportReading {
  const columns = new Map(
    reading.map.map((pair) => [pair.slice(0, pair.indexOf('=')), pair.slice(pair.indexOf('=') + 1)]),
  );
  for (const field of fields) if (field.column === column) columns.set(field.name, '');
  for (const [field, other] of columns) if (other === column) columns.set(field, '');
  if (use !== UNMATCHED && use !== IGNORED) columns.set(use, column);
  return {
    ...reading,
    map: [...columns].map((pair) => pair.join('=')),
    ignore: [...reading.ignore.filter((other) => other !== column), ...(use === IGNORED ? [column] : [])],
  };
}

/** The one kind that a file's name mentions, if there is just one. */
export function kindNamedBy(fileName: string, kinds: string[]): string | undefined {
  const named = kinds.filter((kind) => fileName.toLowerCase().includes(kind));
  return named.length === 1 ? named[0] : undefined;
}
