import { distanceKm, type Point } from './distance';

const CM_PER_KM = 100_000;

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

/** Nearest first, to the centimetre; ties go by name. */
export function byDistance<T extends Sortable>(places: readonly T[], from: Point, locale: string): T[] {
  const compare = comparerFor(locale);
  const { length } = places;
  // Each key holds a distance and an index: sorting plain numbers is several times quicker than comparing.
  const keys = new Float64Array(length);
  places.forEach(
    (place, index) => (keys[index] = Math.round(distanceKm(from, place) * CM_PER_KM) * length + index),
  );
  keys.sort();
  const sorted: T[] = [];
  for (let start = 0, end = 0; start < length; start = end) {
    const nextDistance = (Math.floor((keys[start] ?? 0) / length) + 1) * length;
    const tied: T[] = [];
    for (; (keys[end] ?? Infinity) < nextDistance; end++) tied.push(places[(keys[end] ?? 0) % length] as T);
    if (tied.length > 1) tied.sort((a, b) => compare(a.name, b.name));
    for (const place of tied) sorted.push(place);
  }
  return sorted;
}
