import { importRecords } from '../../server/cli/import-client';
import type { Seed } from './seed';

// The cities are real. The streets, shops and hotspots in them are made up.
const CITIES: [name: string, lat: number, lng: number, shops: number, hotspots: number][] = [
  ['Berlin', 52.52, 13.405, 4, 40],
  ['Hamburg', 53.551, 9.994, 2, 24],
  ['München', 48.137, 11.576, 2, 24],
  ['Köln', 50.938, 6.96, 2, 16],
  ['Frankfurt am Main', 50.111, 8.682, 1, 16],
  ['Stuttgart', 48.776, 9.183, 1, 8],
  ['Leipzig', 51.34, 12.375, 1, 8],
  ['Nürnberg', 49.452, 11.077, 1, 8],
  ['Hannover', 52.375, 9.732, 1, 8],
  ['Rostock', 54.089, 12.14, 1, 4],
];
const STREETS = ['Beispielstraße', 'Musterweg', 'Probeallee', 'Demoplatz', 'Modellufer'];
const SHOPS: [name: string, hours: string][] = [
  ['Zentrum', 'Mo-Fr 09:00-20:00; Sa 10:00-18:00; PH off'],
  ['Bahnhof', 'Mo-Su 06:00-23:00'],
  ['Nord', 'Mo-Fr 09:00-13:00,14:30-18:30; Sa 09:00-13:00; PH off'],
  ['Automat', '24/7'],
];
const SITES = [
  'Marktplatz',
  'Stadtpark',
  'Bibliothek',
  'Busbahnhof',
  'Rathaus',
  'Freibad',
  'Museum',
  'Campus',
];
const QUARTERS = ['', ' Nord', ' Ost', ' Süd', ' West'];
const GOLDEN_ANGLE = 2.39996;

const pick = <T>(choices: readonly T[], index: number): T => choices[index % choices.length] as T;

/** The nth place of a city, on a spiral around its centre. */
function site(city: string, lat: number, lng: number, nth: number, step: number): Record<string, string> {
  const radius = step * Math.sqrt(nth + 0.2);
  return {
    city,
    address: `${pick(STREETS, nth + city.length)} ${1 + ((nth * 17 + city.length * 7) % 90)}`,
    lat: (lat + radius * Math.cos(nth * GOLDEN_ANGLE)).toFixed(5),
    lng: (lng + radius * Math.sin(nth * GOLDEN_ANGLE) * 1.6).toFixed(5),
  };
}

export const seedPlaces: Seed = async ({ admin, operator }) => {
  const shops = CITIES.flatMap(([city, lat, lng, count]) =>
    SHOPS.slice(0, count).map(([name, hours], nth) => ({
      ...site(city, lat, lng, nth, 0.018),
      name: `${operator.name} ${city} ${name}`,
      hours,
      timeZone: 'Europe/Berlin',
    })),
  ).map((shop, index) => ({ ...shop, phone: `+49 30 23125${200 + index}` }));
  const hotspots = CITIES.flatMap(([city, lat, lng, , count]) =>
    Array.from({ length: count }, (_, nth) => ({
      ...site(city, lat, lng, nth, 0.007),
      name: pick(SITES, nth) + pick(QUARTERS, Math.floor(nth / SITES.length)),
    })),
  );
  await importRecords(admin, 'shops', shops);
  await importRecords(admin, 'hotspots', hotspots);
};
