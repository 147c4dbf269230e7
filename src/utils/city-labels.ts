import type { Point } from './distance';
import { groupBy } from './group-by';

export interface CityLabel extends Point {
  readonly name: string;
}

/** Each city at the middle one of its places by latitude, so never out at sea. The largest come first. */
export function cityLabels(places: readonly (Point & { city: string })[]): CityLabel[] {
  const cities = groupBy(places, ({ city }) => city.toLowerCase());
  cities.delete('');
  return [...cities.values()]
    .sort((a, b) => b.length - a.length)
    .flatMap((group) => group.sort((a, b) => a.lat - b.lat).slice(group.length >> 1, (group.length >> 1) + 1))
    .map(({ city, lat, lng }) => ({ name: city, lat, lng }));
}
