import type { AnyPlace } from '../../shared/contract/places';
import { cacheKey, deviceKey } from '../storage-key';

/** A place with its search text, worked out once when the list arrives. */
export type Listed<T = AnyPlace> = T & { text: string };

export interface SavedPlaces<T> {
  etag: string | undefined;
  /** The locale in whose city order the items are. */
  locale: string;
  items: Listed<T>[];
}

export type PlaceSort = 'city' | 'distance';

/** A family, by kind of place. */
export const PLACES = cacheKey<SavedPlaces<AnyPlace>>('places', 2);
/** Version 1.0.0 kept each list and its time stamp in two files. */
export const OLD_PLACES = cacheKey<SavedPlaces<AnyPlace>>('places');
export const OLD_PLACE_STAMPS = cacheKey<{ fetchedAt: number }>('first-places');
export const PLACE_SORT = deviceKey<PlaceSort>('place-sort');
