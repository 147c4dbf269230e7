import { exceededJsonLimit } from '../../../utils/json-shape';
import { formatCount } from '../../../utils/wording';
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

function overLimit(limit: keyof typeof IMPORT_LIMITS.json): ImportRefused {
  const what = limit === 'depth' ? 'levels of nesting' : limit;
  return new ImportRefused(
    `The JSON has over ${formatCount(IMPORT_LIMITS.json[limit])} ${what}. Split it, or export it as CSV.`,
    'too-large',
  );
}

/** A feature is its properties and its centre; a record with `lines` is a row for each of them. */
function* flatten(item: unknown): Generator<Members> {
  if (!isObject(item)) {
    yield {};
  } else if (item['type'] === 'Feature') {
    const properties = isObject(item['properties']) ? item['properties'] : {};
    const centre = centreOf(item['geometry']);
    // A geometry in metres gives way to properties, which may hold the degrees.
    const isDegrees = centre && Math.abs(centre.lat) <= 90;
    yield { ...centre, ...properties, ...(isDegrees && centre), 'feature id': item['id'] };
  } else if (Array.isArray(item['lines'])) {
    const { lines, ...shared } = item;
    for (const line of lines as unknown[]) if (isObject(line)) yield { ...shared, ...line };
  } else {
    yield item;
  }
}

/** Values are counted again, since each of a record's lines repeats what they share. */
function recordsOf(items: unknown[]): Members[] {
  const records: Members[] = [];
  let values = 0;
  for (const item of items) {
    for (const record of flatten(item)) {
      if (records.push(record) > IMPORT_LIMITS.json.records) throw overLimit('records');
      if ((values += Object.keys(record).length) > IMPORT_LIMITS.json.values) throw overLimit('values');
    }
  }
  return records;
}

function parseItems(text: string): unknown[] {
  const exceeded = exceededJsonLimit(text, IMPORT_LIMITS.json);
  if (exceeded) throw overLimit(exceeded);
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
  const records = recordsOf(parseItems(text));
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
