import type { AnyPlace } from '../../shared/contract/places';
import { cacheKey, deviceKey } from '../storage-key';

/** A place with its search text, worked out once when the list arrives. */
export type Listed<T = AnyPlace> = T & { text: string };

export interface WholeList<T> {
  etag: string | undefined;
  /** The locale in whose city order the items are. */
  locale: string;
  items: Listed<T>[];
}

/** The first screenful, which is quick to read however long the list is. */
export interface ListStart<T> {
  count: number;
  items: Listed<T>[];
}

export type PlaceSort = 'city' | 'distance';

/** Both are families, by kind of place. */
export const WHOLE_PLACES = cacheKey<WholeList<AnyPlace>>('places');
export const FIRST_PLACES = cacheKey<ListStart<AnyPlace>>('first-places');
export const PLACE_SORT = deviceKey<PlaceSort>('place-sort');
