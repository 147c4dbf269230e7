import { computed, inject, untracked } from '@angular/core';
import { PlacesApi } from '../../services/api/places.api';
import type { PlaceKind, Places } from '../../shared/contract/places';
import { Translator } from '../../shared/i18n/translator';
import { DeviceStorage } from '../../storage/device-storage';
import {
  OLD_PLACE_STAMPS,
  OLD_PLACES,
  PLACES,
  type Listed,
  type SavedPlaces,
} from '../../storage/keys/places.keys';
import { memberKey, type StorageKey } from '../../storage/storage-key';
import { byCity } from '../../utils/place-order';
import { searchText } from '../../utils/search';
import { Cache } from '../cache/cache';
import type { Resource } from '../cache/resource';

function listed<T extends Places[PlaceKind]>(place: T): Listed<T> {
  return { ...place, text: searchText(place.name, place.city, place.address) };
}

/** Shops or hotspots, sorted and made searchable once for each version of the list. */
export class PlaceList<K extends PlaceKind> {
  private readonly api = inject(PlacesApi);
  private readonly storage = inject(DeviceStorage);
  private readonly locale = inject(Translator).locale;

  readonly source: Resource<SavedPlaces<Places[K]>>;

  /** In city order. */
  readonly items = computed<readonly Listed<Places[K]>[]>(() => {
    const saved = this.source.value();
    if (!saved) return [];
    return saved.locale === this.locale() ? saved.items : byCity(saved.items, this.locale());
  });

  constructor(private readonly kind: K) {
    const key = memberKey(PLACES, kind) as StorageKey<SavedPlaces<Places[K]>>;
    this.source = inject(Cache).resource(key, () => this.fetch());
  }

  find(id: string): Places[K] | undefined {
    return this.items().find((place) => place.id === id);
  }

  private async fetch(): Promise<SavedPlaces<Places[K]>> {
    await this.source.restore();
    if (!untracked(this.source.value)) await this.convertOldFiles();
    const [locale, saved] = [untracked(this.locale), untracked(this.source.value)];
    const { body, etag } = await this.api.list(this.kind, saved?.locale === locale ? saved.etag : undefined);
    if (!body && saved) return saved;
    return { etag, locale, items: byCity(body?.items ?? [], locale).map(listed) };
  }

  private async convertOldFiles(): Promise<void> {
    const stampKey = memberKey(OLD_PLACE_STAMPS, this.kind);
    const stamp = await this.storage.read(stampKey);
    if (!stamp) return;
    const old = await this.storage.read(memberKey(OLD_PLACES, this.kind));
    const snapshot = old && { value: { ...old, items: old.items.map(listed) }, fetchedAt: stamp.fetchedAt };
    if (snapshot) await this.storage.write(memberKey(PLACES, this.kind) as StorageKey<unknown>, snapshot);
    await this.storage.remove(stampKey);
    await this.source.restore();
  }
}
