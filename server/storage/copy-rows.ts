import type { Engine } from './engine';
import { untilCalm } from './strain';

/** An object or array goes in as JSON. */
export type CopyValue = string | number | boolean | Date | object | null | undefined;

const ESCAPES: Record<string, string> = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };

const SPECIAL = /[\\\t\n\r]/;

function escaped(text: string): string {
  // Hardly any text has such a character, and looking is several times quicker than replacing nothing.
  if (!SPECIAL.test(text)) return text;
  return text.replace(new RegExp(SPECIAL, 'g'), (character) => ESCAPES[character] ?? character);
}

function toField(value: CopyValue): string {
  if (typeof value === 'string') return escaped(value);
  if (value === null || value === undefined) return '\\N';
  if (value instanceof Date) return value.toISOString();
  return typeof value === 'object' ? escaped(JSON.stringify(value)) : String(value);
}

/**
 * Loads one batch with COPY, outside any transaction. The table and its snake_case columns come
 * from code, never from input.
 */
export async function copyRows(
  engine: Engine,
  table: string,
  columns: readonly string[],
  rows: readonly (readonly CopyValue[])[],
): Promise<void> {
  if (rows.length === 0) return;
  await untilCalm(engine);
  const text = rows.map((row) => `${row.map(toField).join('\t')}\n`).join('');
  await engine.copy(`${table} (${columns.map((column) => `"${column}"`).join(', ')})`, text);
}
