import { LRUCache } from 'lru-cache';
import OpeningHours, { type nominatim_object } from 'opening_hours';
import { searchText } from '../../../src/utils/search';

/** Whose public holidays `PH` means. */
export interface HolidayArea {
  country: string;
  region: string | null;
}

/** The library knows a region by its ISO 3166-2 code, or by its own name spelt exactly. These are other names. */
const REGION_NAMES = {
  'DE-BB': 'Brandenburg',
  'DE-BE': 'Berlin',
  'DE-BW': 'Baden-Württemberg',
  'DE-BY': 'Bayern, Freistaat Bayern, Bavaria',
  'DE-HB': 'Bremen',
  'DE-HE': 'Hessen, Hesse',
  'DE-HH': 'Hamburg',
  'DE-MV': 'Mecklenburg-Vorpommern, Mecklenburg-Western Pomerania, Mecklenburg-West Pomerania',
  'DE-NI': 'Niedersachsen, Lower Saxony',
  'DE-NW': 'Nordrhein-Westfalen, NRW, North Rhine-Westphalia',
  'DE-RP': 'Rheinland-Pfalz, RLP, Rhineland-Palatinate',
  'DE-SH': 'Schleswig-Holstein',
  'DE-SL': 'Saarland',
  'DE-SN': 'Sachsen, Saxony',
  'DE-ST': 'Sachsen-Anhalt, Saxony-Anhalt',
  'DE-TH': 'Thüringen, Thuringia',
};
const REGION_CODES = new Map(
  Object.entries(REGION_NAMES).flatMap(([code, names]) =>
    names.split(',').map((name) => [searchText(code.slice(0, 2), name), code] as const),
  ),
);

export function parseRules(rules: string, { country, region }: HolidayArea): OpeningHours {
  const address = {
    country_code: country.toLowerCase(),
    state: region ?? undefined,
    'ISO3166-2-lvl4': REGION_CODES.get(searchText(country, region)) ?? region ?? undefined,
  };
  return new OpeningHours(rules, { address } as unknown as nominatim_object);
}

/** A year's public holidays as one text, to be compared. Empty where none are known. */
const holidaysOf = new LRUCache<string, string, HolidayArea>({
  max: 1000,
  memoMethod(_key, _stale, { context: area }) {
    try {
      const holidays = parseRules('PH 10:00-11:00', area);
      return holidays.getOpenIntervals(new Date(2027, 0), new Date(2028, 0)).join();
    } catch {
      return '';
    }
  },
});

function holidaysIn(area: HolidayArea): string {
  return holidaysOf.memo(`${area.country} ${area.region ?? ''}`, { context: area });
}

export function knowsHolidays(area: HolidayArea): boolean {
  return holidaysIn(area) !== '';
}

/** False for a region that the library does not know, which it passes over in silence. */
export function hasOwnHolidays(area: HolidayArea): boolean {
  return holidaysIn(area) !== holidaysIn({ ...area, region: null });
}
