import type { Cell } from '../imports/cells/cell-type';
import { readDecimal } from '../imports/cells/numbers';
import { Invalid } from '../imports/problems';
import { centreOf, type Point } from '../imports/readers/geometry';

const SEXAGESIMAL = /^(\d{1,3})° ?(\d\d?(?:[.,]\d+)?)['′’] ?(?:(\d\d?(?:[.,]\d+)?)(?:"|″|”|''|′′))?$/;
const PAIRS = [/^([^;]+);([^;]+)$/, /^([^,]+[.°][^,]*),([^,]+[.°][^,]*)$/, /^(\S+[.,]\d+),? (\S+[.,]\d+)$/];
const NOT_DEGREES = new Invalid('is not a coordinate. Write decimal degrees, such as 52.5200');
const MAX_LENGTH = 80;

/** Degrees have no thousands, so a comma or a point is always the decimal mark. */
export function readDegrees(cell: Cell, axis: keyof Point): number | Invalid {
  if (typeof cell === 'number') return cell;
  if (cell.length > MAX_LENGTH) return NOT_DEGREES;
  const compass = axis === 'lat' ? /^[NS] ?| ?[NS]$/i : /^[EW] ?| ?[EW]$/i;
  const sign = /[SW]/i.test(compass.exec(cell.trim())?.[0] ?? '') ? -1 : 1;
  const text = cell.trim().replace(compass, '');

  const [, degrees, minutes = '', seconds = '0'] = SEXAGESIMAL.exec(text) ?? [];
  if (degrees)
    return (
      sign *
      (Number(degrees) + Number(minutes.replace(',', '.')) / 60 + Number(seconds.replace(',', '.')) / 3600)
    );
  const decimal = readDecimal(text.replace(/ ?°$/, ''), text.includes(',') ? ',' : '.');
  if (decimal instanceof Invalid || /[.,].*[.,]/.test(text)) return NOT_DEGREES;
  return sign < 0 ? -Math.abs(Number(decimal)) : Number(decimal);
}

/** Well-known text has GeoJSON's nesting, with round brackets and without brackets around a position. */
function fromWellKnownText(text: string): unknown {
  const [, name, body] = /^(?:SRID=4326;)?(POINT|POLYGON|MULTIPOLYGON) ?Z? ?(\(.+\))$/i.exec(text) ?? [];
  if (!name || !body) return undefined;
  const nested = body.replace(/[^(),]+/g, (part) =>
    part.trim() ? `[${part.trim().split(/ +/).map(Number).join()}]` : '',
  );
  const coordinates = JSON.parse(nested.replaceAll('(', '[').replaceAll(')', ']')) as unknown[];
  const type = { POINT: 'Point', POLYGON: 'Polygon', MULTIPOLYGON: 'MultiPolygon' }[name.toUpperCase()];
  return { type, coordinates: type === 'Point' ? coordinates[0] : coordinates };
}

/** Both coordinates in one cell: "lat,lng", a GeoJSON geometry, or well-known text. */
export function readPoint(cell: Cell): Point | undefined {
  const text = String(cell);
  try {
    const centre = centreOf(text.startsWith('{') ? JSON.parse(text) : fromWellKnownText(text));
    if (centre) return centre;
  } catch {
    return undefined;
  }
  if (text.length > MAX_LENGTH) return undefined;
  for (const pair of PAIRS) {
    const [, first = '', second = ''] = pair.exec(text.replace(/^\((.*)\)$/, '$1')) ?? [];
    const [lat, lng] = [readDegrees(first, 'lat'), readDegrees(second, 'lng')];
    if (typeof lat === 'number' && typeof lng === 'number') return { lat, lng };
  }
  return undefined;
}

function median(values: number[]): number {
  return values.sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? 0;
}

/** In degrees, of which one is at most 111 km. That is exact enough to tell near from far. */
const FAR = 1;
const AMONG = 5;
const SPREADS = 4;

/** A test for points that lie far from the rest of a file, but among them with latitude and longitude swapped. */
export function swapDetector(points: readonly Point[]): (point: Point) => boolean {
  if (points.length < 3) return () => false;
  const centre = { lat: median(points.map(({ lat }) => lat)), lng: median(points.map(({ lng }) => lng)) };
  const distance = (lat: number, lng: number): number => Math.hypot(lat - centre.lat, lng - centre.lng);
  const reach = SPREADS * median(points.map(({ lat, lng }) => distance(lat, lng)));
  return ({ lat, lng }) => {
    const [asWritten, swapped] = [distance(lat, lng), distance(lng, lat)];
    return asWritten > Math.max(FAR, reach) && swapped < Math.min(asWritten / 3, Math.max(AMONG, reach));
  };
}

/** In degrees of longitude. A zone's places lie up to about this far from where its clock is true. */
const ZONE_REACH = 22;

/** Whether the points as a whole lie far from a time zone's meridian, and near it when swapped. */
export function seemsSwapped(points: readonly Point[], meridian: number): boolean {
  const [lat, lng] = [median(points.map((point) => point.lat)), median(points.map((point) => point.lng))];
  const isNear = (longitude: number): boolean => Math.abs(longitude - meridian) < ZONE_REACH;
  return points.length > 0 && Math.abs(lng) <= 90 && !isNear(lng) && isNear(lat);
}
