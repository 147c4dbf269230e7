import { fold } from './fold';

interface Searchable {
  readonly name: string;
  readonly city: string;
  readonly address: string;
}

export function searchText({ name, city, address }: Searchable): string {
  return fold(`${name} ${city} ${address}`);
}

/** Keeps the places whose search text holds every word of the query. */
export function searchPlaces<T extends { readonly text: string }>(
  places: readonly T[],
  query: string,
): readonly T[] {
  const words = fold(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  return words.length === 0
    ? places
    : places.filter(({ text }) => words.every((word) => text.includes(word)));
}
