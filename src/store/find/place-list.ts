import { computed, inject, signal, untracked } from '@angular/core';
import { PlacesApi } from '../../services/api/places.api';
import type { PlaceKind, Places } from '../../shared/contract/places';
import { Translator } from '../../shared/i18n/translator';
import { DeviceStorage } from '../../storage/device-storage';
import {
  FIRST_PLACES,
  WHOLE_PLACES,
  type Listed,
  type ListStart,
  type WholeList,
} from '../../storage/keys/places.keys';
import { memberKey, type StorageKey } from '../../storage/storage-key';
import { byCity } from '../../utils/place-order';
import { searchText } from '../../utils/place-search';
import { Cache } from '../cache/cache';
import type { Resource } from '../cache/resource';

const FIRST_ROWS = 40;
/** Long enough for the first rows to be drawn before a long list is parsed. */
const AFTER_PAINT_MS = 300;

/**
 * Shops or hotspots. The cached resource holds only the first rows, so they show as quickly with
 * 20,000 places as with 200. The whole list is a second file, rewritten only when it has changed.
 */
export class PlaceList<K extends PlaceKind> {
  private readonly api = inject(PlacesApi);
  private readonly storage = inject(DeviceStorage);
  private readonly locale = inject(Translator).locale;
  private readonly whole = signal<WholeList<Places[K]> | undefined>(undefined);

  readonly source: Resource<ListStart<Places[K]>>;

  /** In city order. */
  readonly items = computed<readonly Listed<Places[K]>[]>(() => {
    const whole = this.whole();
    if (!whole) return this.source.value()?.items ?? [];
    return whole.locale === this.locale() ? whole.items : byCity(whole.items, this.locale());
  });

  /** False while the rest is being read, and when its file was lost and cannot be fetched. */
  readonly complete = computed(
    () => this.whole() !== undefined || this.items().length === this.source.value()?.count,
  );

  constructor(private readonly kind: K) {
    const key = memberKey(FIRST_PLACES, kind) as StorageKey<ListStart<Places[K]>>;
    this.source = inject(Cache).resource(key, () => this.fetch());
  }

  find(id: string): Places[K] | undefined {
    return this.items().find((place) => place.id === id);
  }

  private async fetch(): Promise<ListStart<Places[K]>> {
    const key = memberKey(WHOLE_PLACES, this.kind) as StorageKey<WholeList<Places[K]>>;
    if (!untracked(this.whole)) {
      await this.source.restore();
      if (this.source.value()) await new Promise((resolve) => setTimeout(resolve, AFTER_PAINT_MS));
      this.whole.set(await this.storage.read(key));
    }
    const locale = untracked(this.locale);
    const saved = untracked(this.whole);
    const { body, etag } = await this.api.list(this.kind, saved?.locale === locale ? saved.etag : undefined);
    if (body) {
      const items = byCity(body.items, locale).map((place) => ({ ...place, text: searchText(place) }));
      this.whole.set({ etag, locale, items });
      await this.storage.write(key, { etag, locale, items });
    }
    const all = this.items();
    return { count: all.length, items: all.slice(0, FIRST_ROWS) };
  }
}
