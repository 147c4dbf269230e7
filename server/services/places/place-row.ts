import type { Operator } from '../../../src/shared/contract/operator';
import { fold } from '../../../src/utils/fold';
import type { PlaceRow } from '../../storage/places/places.tables';
import { sha256 } from '../../utils/tokens';
import { identifier, text } from '../imports/cells';
import type { Cell, CellType } from '../imports/cells/cell-type';
import type { Fields, RowOf } from '../imports/fields';
import { Invalid, RowProblem } from '../imports/problems';
import type { Point } from '../imports/readers/geometry';
import { readDegrees, readPoint } from './coordinates';

/** A cell that is read together with others of its row. */
export const unread: CellType<Cell> = { sql: 'text', parse: (cell) => cell };

function inWgs84(...names: string[]): string[] {
  return names.flatMap((name) => [`${name} wgs84`, `wgs84 ${name}`]);
}

// The aliases are OpenStreetMap's tags and the headers of open-data portals in several languages.
export const PLACE_FIELDS = {
  id: {
    type: identifier(),
    optional: true,
    aliases: [
      'osm id',
      'shop id',
      'store id',
      'hotspot id',
      'site id',
      'register id',
      'store number',
      'feature id',
    ],
  },
  name: {
    type: text(300),
    optional: true,
    aliases: [
      'shop name',
      'store name',
      'hotspot name',
      'site name',
      'location name',
      'place name',
      'title',
      'store',
      'site',
      'venue',
      'nom',
      'nom du site',
      'lieu',
      'nombre',
      'nome',
      'naam',
      'bezeichnung',
      'filiale',
      'standort',
    ],
  },
  city: {
    type: text(),
    anyColumn: true,
    aliases: [
      'addr:city',
      'town',
      'addr:town',
      'addresses town',
      'municipality',
      'locality',
      'stadt',
      'ort',
      'ville',
      'commune',
      'ciudad',
      'municipio',
      'città',
      'comune',
      'plaats',
      'gemeinde',
      'gemeente',
      'localidad',
      'cidade',
      'suburb',
    ],
  },
  address: {
    type: text(500),
    optional: true,
    anyColumn: true,
    aliases: [
      'addr:full',
      'addr:street_address',
      'street address',
      'full address',
      'address 1',
      'address line 1',
      'street address line 1',
      'endereço',
      'domicilio',
      'adresse',
      'anschrift',
      'dirección',
      'adreça',
      'indirizzo',
      'adres',
      'location',
    ],
  },
  street: {
    type: text(),
    optional: true,
    aliases: ['addr:street', 'street name', 'addresses road name', 'straße', 'rue', 'calle', 'straat'],
  },
  houseNumber: {
    type: text(),
    optional: true,
    aliases: [
      'addr:housenumber',
      'street number',
      'addresses start street number',
      'hausnummer',
      'hausnr',
      'huisnummer',
      'civico',
    ],
  },
  lat: {
    type: unread,
    optional: true,
    aliases: [
      'latitude',
      'breitengrad',
      'breite',
      'latitud',
      'latitudine',
      'geo lat',
      'gps lat',
      'breedtegraad',
      ...inWgs84('lat', 'latitude', 'y'),
      'point y',
      'y',
    ],
  },
  lng: {
    type: unread,
    optional: true,
    aliases: [
      'longitude',
      'lon',
      'long',
      'längengrad',
      'länge',
      'longitud',
      'longitudine',
      'geo lng',
      'geo lon',
      'gps lng',
      'gps lon',
      'lengtegraad',
      ...inWgs84('lng', 'lon', 'long', 'longitude', 'x'),
      'point x',
      'x',
    ],
  },
  coordinates: {
    type: unread,
    optional: true,
    aliases: [
      'lat lng',
      'lat lon',
      'lat long',
      'geo point 2d',
      'geo point',
      'coords',
      'coordonnées',
      'koordinaten',
      'gps',
      'geolocation',
      'position',
      'geo shape',
      'geometry',
      'the geom',
      'geom',
      'wkt',
    ],
  },
} as const satisfies Fields;

export type PlaceCells = RowOf<typeof PLACE_FIELDS>;
/** What only shops or only hotspots have, by field. */
export type Details = Record<string, string | null>;

function locate({ lat, lng, coordinates, address }: PlaceCells): Point | RowProblem {
  if (lat === null || lng === null || (lat === lng && readPoint(lat))) {
    const point = [coordinates, lat, lng, address].reduce<Point | undefined>(
      (found, cell) => found ?? (cell === null ? undefined : readPoint(cell)),
      undefined,
    );
    if (point) return point;
    return coordinates === null
      ? new RowProblem(lat === null ? 'lat' : 'lng', 'is empty. Fill in both coordinates')
      : new RowProblem(
          'coordinates',
          'is not a position. Write latitude, then longitude, such as "52.5200,13.4050"',
        );
  }
  const point = { lat: readDegrees(lat, 'lat'), lng: readDegrees(lng, 'lng') };
  if (point.lat instanceof Invalid) return new RowProblem('lat', point.lat.reason);
  if (point.lng instanceof Invalid) return new RowProblem('lng', point.lng.reason);
  // X and Y are often a national grid's metres, beside a cell that has the degrees.
  const inDegrees = Math.abs(point.lat) > 180 && coordinates !== null ? readPoint(coordinates) : undefined;
  return inDegrees ?? { lat: point.lat, lng: point.lng };
}

function checkRange(point: Point, cells: PlaceCells): RowProblem | undefined {
  const at = (axis: keyof Point): string => (cells[axis] === null ? 'coordinates' : axis);
  const projected =
    'is out of range. Use WGS 84 degrees, and name their columns with --map lat=COLUMN --map lng=COLUMN';
  if (!(Math.abs(point.lat) <= 180)) return new RowProblem(at('lat'), projected);
  if (!(Math.abs(point.lng) <= 180)) return new RowProblem(at('lng'), projected);
  if (Math.abs(point.lat) > 90)
    return new RowProblem(at('lat'), 'is beyond the pole. Check whether latitude and longitude are swapped');
  if (point.lat === 0 && point.lng === 0)
    return new RowProblem(at('lat'), 'with longitude 0 stands for an unknown position. Fill in the real one');
  return undefined;
}

/** Countries that write the house number before the street. */
const NUMBER_FIRST = new Set(['AU', 'CA', 'FR', 'GB', 'IE', 'IN', 'LU', 'NZ', 'SG', 'US', 'ZA']);

function addressOf({ address, street, houseNumber }: PlaceCells, country: string): string | null {
  // Some portals keep coordinates in a column named "location".
  if (address !== null && !readPoint(address)) return address;
  if (street === null || houseNumber === null) return street;
  return NUMBER_FIRST.has(country) ? `${houseNumber} ${street}` : `${street} ${houseNumber}`;
}

/** Equal for rows that name one site. Six decimals are about ten centimetres. */
export function siteOf({ name, lat, lng }: Pick<PlaceRow, 'name' | 'lat' | 'lng'>): string {
  return `${fold(name)} ${Math.round(lat * 1e6)} ${Math.round(lng * 1e6)}`;
}

export function toPlace(cells: PlaceCells, details: Details, operator: Operator): PlaceRow | RowProblem {
  const point = locate(cells);
  if (point instanceof RowProblem) return point;
  const address = addressOf(cells, details['country'] ?? operator.country);
  const name = cells.name ?? address ?? details['ssid'] ?? operator.name;
  // Seven decimals are about a centimetre. More would only lengthen the list that every phone loads.
  const site = { name, lat: Number(point.lat.toFixed(7)), lng: Number(point.lng.toFixed(7)) };
  return (
    checkRange(point, cells) ?? {
      ...site,
      id: cells.id ?? sha256(siteOf(site)).slice(0, 16),
      city: cells.city,
      address,
    }
  );
}
