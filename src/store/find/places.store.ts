import { computed, inject, Injectable, signal } from '@angular/core';
import { directionsLink } from '../../services/device/directions';
import { Links } from '../../services/device/links';
import { DeviceLocation, type DevicePosition, type LocationRefusal } from '../../services/device/location';
import { Sharing } from '../../services/device/sharing';
import { BRAND } from '../../shared/brand';
import type { AnyPlace, Hotspot, PlaceKind, Shop } from '../../shared/contract/places';
import { Translator } from '../../shared/i18n/translator';
import { Clock } from '../../shared/clock';
import { PLACE_SORT, type Listed, type PlaceSort } from '../../storage/keys/places.keys';
import { distanceKm } from '../../utils/distance';
import { isOpen, shopClock, type ShopClock } from '../../utils/opening-hours';
import { byDistance } from '../../utils/place-order';
import { Search } from '../../utils/search';
import { Persistence } from '../cache/persistence';
import { PlaceList } from './place-list';
import { WAKE_UPS } from '../cache/wake-ups';

export type { PlaceSort };

@Injectable({ providedIn: 'root' })
export class PlacesStore {
  private readonly location = inject(DeviceLocation);
  private readonly links = inject(Links);
  private readonly sharing = inject(Sharing);
  private readonly locale = inject(Translator).locale;
  private readonly synonyms = inject(BRAND).search.synonyms;
  private readonly now = inject(Clock).now;
  private readonly wantedSort = inject(Persistence).value(PLACE_SORT, 'city');
  private readonly fix = signal<DevicePosition | { refused: LocationRefusal } | undefined>(undefined);
  private readonly clocks = computed(() => ({ now: this.now(), byZone: new Map<string, ShopClock>() }));
  /** The lists are also saved in the background, which is no reason to look where the customer is. */
  private wantsPosition = false;

  readonly lists = { shops: new PlaceList('shops'), hotspots: new PlaceList('hotspots') };
  /** Those that the operator has. */
  readonly kinds = (['shops', 'hotspots'] as const).filter((kind) => inject(BRAND).features[kind]);
  readonly kind = signal<PlaceKind>(this.kinds[0] ?? 'shops');
  readonly query = signal('');
  readonly openOnly = signal(false);
  readonly locating = signal(false);
  readonly directionsLink = directionsLink;

  readonly list = computed(() => this.lists[this.kind()]);
  readonly position = computed(() => {
    const fix = this.fix();
    return fix && 'lat' in fix ? fix : undefined;
  });
  readonly refusal = computed(() => {
    const fix = this.fix();
    return fix && 'refused' in fix ? fix.refused : undefined;
  });
  /** Falls back to City when there is no position and none is on its way. */
  readonly sort = computed(() => (this.position() || this.locating() ? this.wantedSort.value() : 'city'));

  private readonly nearestFirst = computed(() => {
    const position = this.position();
    return position && byDistance<Listed>(this.list().items(), position, this.locale());
  });
  private readonly ordered = computed(
    () => (this.sort() === 'distance' && this.nearestFirst()) || this.list().items(),
  );

  /** What the search finds, open or not. */
  readonly found = computed(() => {
    const search = new Search(this.query(), this.synonyms);
    return search.isEmpty ? this.ordered() : search.filter<Listed>(this.ordered(), ({ text }) => text);
  });
  /** What the list and the map show. */
  readonly shown = computed(() => this.filtered(this.found()));
  readonly inCityOrder = computed(() => this.ordered() === this.list().items());

  constructor() {
    // The customer may have moved, or come back from the system's settings.
    inject(WAKE_UPS).subscribe(() => {
      if (this.wantsPosition) void this.locateQuietly();
    });
  }

  /** Never prompts. */
  async locateQuietly(): Promise<void> {
    this.wantsPosition = true;
    const permission = await this.location.permission();
    if (permission === 'granted') await this.locate();
    else if (permission !== 'prompt') this.fix.set({ refused: permission });
  }

  /** Asks for permission where it is missing. */
  async locate(): Promise<void> {
    this.locating.set(true);
    this.fix.set(await this.location.locate());
    this.locating.set(false);
  }

  async sortBy(sort: PlaceSort): Promise<void> {
    await Promise.all([this.wantedSort.set(sort), sort === 'distance' && !this.position() && this.locate()]);
  }

  /** The closest place to where the customer is now, whatever is being searched for. */
  async findNearest(): Promise<AnyPlace | undefined> {
    const list = this.list();
    await Promise.all([this.locate(), list.source.value() ?? list.source.refresh()]);
    return this.filtered(this.nearestFirst() ?? [])[0];
  }

  distanceTo(place: AnyPlace): number | undefined {
    const position = this.position();
    return position && distanceKm(position, place);
  }

  clockAt({ timeZone }: Shop): ShopClock {
    const { now, byZone } = this.clocks();
    const clock = byZone.get(timeZone) ?? shopClock(now, timeZone);
    byZone.set(timeZone, clock);
    return clock;
  }

  /** Never held back for being offline: behind a hotspot's portal, phones say that they are. */
  openLoginPage({ loginUrl }: Hotspot): Promise<void> {
    return this.links.open(loginUrl);
  }

  copy(text: string): Promise<'copied' | 'failed'> {
    return this.sharing.copy(text);
  }

  private filtered(places: readonly Listed[]): readonly Listed[] {
    if (this.kind() !== 'shops' || !this.openOnly()) return places;
    return (places as readonly Listed<Shop>[]).filter((shop) => isOpen(shop, this.clockAt(shop)));
  }
}
