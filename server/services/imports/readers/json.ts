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

/** Members in which Overpass, ArcGIS, Opendatasoft and store locators keep a record's own values. */
const WRAPPERS = new Set([
  ...['tags', 'center', 'attributes', 'geometry', 'fields', 'geo_point_2d'],
  ...['address', 'location', 'coordinates', 'position'],
]);

/** A nested value is a column `outer.inner`, or plain `inner` when it is in a wrapper and that name is free. */
function unnest(record: Members): Members {
  if (!Object.values(record).some(isObject)) return record;
  const lifted: [string, unknown][] = [];
  const own = Object.entries(record).filter(([outer, value]) => {
    if (!isObject(value)) return true;
    for (const [inner, nested] of Object.entries(centreOf(value) ?? value)) {
      const isFree = WRAPPERS.has(outer) && (record[inner] === undefined || isObject(record[inner]));
      lifted.push([isFree ? inner : `${outer}.${inner}`, nested]);
    }
    return false;
  });
  return Object.fromEntries([...own, ...lifted]);
}

/** A feature is its properties and its centre; a record with `lines` is a row for each of them. */
function* flatten(item: unknown): Generator<Members> {
  if (!isObject(item)) {
    yield {};
  } else if (item['type'] === 'Feature' || (isObject(item['properties']) && 'geometry' in item)) {
    const properties = isObject(item['properties']) ? unnest(item['properties']) : {};
    const centre = centreOf(item['geometry']);
    // A geometry in metres gives way to properties, which may hold the degrees.
    const isDegrees = centre && Math.abs(centre.lat) <= 90;
    yield { ...centre, ...properties, ...(isDegrees && centre), 'feature id': item['id'] };
  } else if (Array.isArray(item['lines'])) {
    const { lines, ...shared } = item;
    for (const line of lines as unknown[]) if (isObject(line)) yield { ...shared, ...line };
  } else {
    yield unnest(item);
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

/** Overpass also lists the bare nodes of each outline, and numbers nodes and ways apart. */
function fromOverpass(elements: unknown): unknown {
  if (!Array.isArray(elements)) return undefined;
  return elements
    .filter(isObject)
    .filter(({ tags }) => tags)
    .map(({ type, id, ...element }) => ({ ...element, id: `${String(type)}/${String(id)}` }));
}

function parseJson(text: string, subject: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = error instanceof Error ? error.message : '';
    throw new ImportRefused(`${subject} is not valid JSON, or was cut off (${cause}). Export it again.`);
  }
}

function parseItems(text: string): unknown[] {
  const exceeded = exceededJsonLimit(text, IMPORT_LIMITS.json);
  if (exceeded) throw overLimit(exceeded);
  // In one document, no object can follow another without a comma.
  if (/\}[ \t\r]*\n\s*\{/.test(text)) {
    return Array.from(text.matchAll(/\S[^\n]*/g), ([line], index) => parseJson(line, `Record ${index + 1}`));
  }
  const document = parseJson(text, 'The file');
  const items = isObject(document)
    ? (document['features'] ?? document['items'] ?? fromOverpass(document['elements']) ?? [document])
    : document;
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
