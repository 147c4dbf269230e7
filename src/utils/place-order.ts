import { distanceKm, type Point } from './distance';

interface Sortable extends Point {
  readonly name: string;
  readonly city: string;
}

/** Letter case makes no difference, so "BARCELONA" and "Barcelona" are one city. */
function comparerFor(locale: string): (one: string, other: string) => number {
  const collator = new Intl.Collator(locale, { sensitivity: 'accent', numeric: true });
  return (one, other) => collator.compare(one, other);
}

/** By city and then by name, in the language's order. Places with no city come last. */
export function byCity<T extends Sortable>(places: readonly T[], locale: string): T[] {
  const compare = comparerFor(locale);
  return places.toSorted(
    (a, b) =>
      (a.city === b.city ? 0 : Number(!a.city) - Number(!b.city) || compare(a.city, b.city)) ||
      compare(a.name, b.name),
  );
}

/** Nearest first; ties go by name. */
export function byDistance<T extends Sortable>(places: readonly T[], from: Point, locale: string): T[] {
  const compare = comparerFor(locale);
  return places
    .map((place) => ({ place, km: distanceKm(from, place) }))
    .sort((a, b) => a.km - b.km || compare(a.place.name, b.place.name))
    .map(({ place }) => place);
}
