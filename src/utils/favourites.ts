export interface Favourite {
  kind: 'channel' | 'movie';
  id: string;
  /** As it was when starred, for when the cache is gone or the operator has withdrawn it. */
  name: string;
  favOrder: number;
}

export type Starred = Omit<Favourite, 'favOrder'>;

function renumbered(favourites: readonly Starred[]): Favourite[] {
  return favourites.map((favourite, favOrder) => ({ ...favourite, favOrder }));
}

export function favouriteKey({ kind, id }: Pick<Favourite, 'kind' | 'id'>): string {
  return `${kind} ${id}`;
}

export function withoutFavourite(favourites: readonly Favourite[], item: Starred): Favourite[] {
  return renumbered(favourites.filter((each) => favouriteKey(each) !== favouriteKey(item)));
}

/** Adds or moves an item, by default to the end. */
export function withFavouriteAt(
  favourites: readonly Favourite[],
  item: Starred,
  position = Infinity,
): Favourite[] {
  const others: Starred[] = withoutFavourite(favourites, item);
  others.splice(Math.max(0, position), 0, item);
  return renumbered(others);
}
