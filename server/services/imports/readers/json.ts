import type { Cell } from '../cells/cell-type';
import { IMPORT_LIMITS } from '../limits';
import { ImportRefused } from '../problems';
import { centreOf } from './geometry';
import { inBatches, type Grid, type GridRow } from './grid';

type Members = Record<string, unknown>;

function isObject(value: unknown): value is Members {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function toCell(value: unknown): Cell | undefined {
  if (typeof value === 'boolean') return String(value);
  return typeof value === 'string' || typeof value === 'number' ? value : undefined;
}

/** A feature is its properties and its centre; a record with `lines` is a row for each of them. */
function flatten(item: unknown): Members[] {
  if (!isObject(item)) return [{}];
  if (item['type'] === 'Feature') {
    const properties = isObject(item['properties']) ? item['properties'] : {};
    const centre = centreOf(item['geometry']);
    // A geometry in metres gives way to properties, which may hold the degrees.
    const isDegrees = centre && Math.abs(centre.lat) <= 90;
    return [{ ...centre, ...properties, ...(isDegrees && centre), 'feature id': item['id'] }];
  }
  const { lines, ...shared } = item;
  return Array.isArray(lines) ? lines.filter(isObject).map((line) => ({ ...shared, ...line })) : [item];
}

function parseItems(text: string): unknown[] {
  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch (error) {
    const cause = error instanceof Error ? error.message : '';
    throw new ImportRefused(`The file is not valid JSON, or was cut off (${cause}). Export it again.`);
  }
  const items = isObject(document) ? (document['features'] ?? document['items'] ?? [document]) : document;
  if (!Array.isArray(items)) throw new ImportRefused('The JSON must be GeoJSON, or a list of records.');
  return items;
}

/** GeoJSON, or plain records with a kind's fields as their members. */
export function jsonGrid(text: string): Grid {
  const records = parseItems(text).flatMap(flatten);
  if (records.length === 0) throw new ImportRefused('The file is empty: it has no records. Export it again.');
  const names = new Set<string>();
  for (const record of records) {
    for (const [name, value] of Object.entries(record)) if (value !== undefined) names.add(name);
  }
  if (names.size > IMPORT_LIMITS.columns) {
    throw new ImportRefused(
      `The file has over ${IMPORT_LIMITS.columns} property names. Export fewer.`,
      'too-large',
    );
  }
  const header = [...names];
  return {
    isKeyed: true,
    top: [header],
    *rows(): Generator<GridRow[]> {
      yield [header];
      for (const batch of inBatches(records))
        yield batch.map((record) => header.map((name) => toCell(record[name])));
    },
  };
}
