import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  effect,
  inject,
  input,
  model,
  output,
  signal,
  untracked,
  viewChild,
  ViewEncapsulation,
  type ElementRef,
} from '@angular/core';
import {
  control,
  latLngBounds,
  layerGroup,
  map as createMap,
  point,
  type LatLngBounds,
  type Map as LeafletMap,
  type Marker,
} from 'leaflet/dist/leaflet-src.esm.js';
import locateFixed from 'lucide-static/icons/locate-fixed.svg';
import minus from 'lucide-static/icons/minus.svg';
import plus from 'lucide-static/icons/plus.svg';
import { cityLabels } from '../../../utils/city-labels';
import type { Point } from '../../../utils/distance';
import { PlaceClusters } from '../../../utils/place-clusters';
import { BRAND } from '../../brand';
import type { AnyPlace } from '../../contract/places';
import { Translator } from '../../i18n/translator';
import { Icon } from '../icon';
import { TextPipe } from '../pipes';
import { drawCountries, drawTiles } from './base-map';
import { cityMarks, markChosen, pinMark, positionMark } from './marks';

const MAX_ZOOM = 17;
const NEIGHBOURHOOD_ZOOM = 13;
/** Beyond this, the outline's coasts are visibly wrong: Manhattan lies in its sea. */
const MAX_OUTLINE_ZOOM = 8;
/** Keeps pins clear of the controls on the right, and of the credit below. */
const CLEAR = { paddingTopLeft: point(36, 36), paddingBottomRight: point(92, 64) };
/** How many of the places that share one spot are offered. */
const MAX_AT_ONE_SPOT = 50;

/** "1.2K" in every language: German has no short form for thousands, and a pin no room for five digits. */
const SHORT_COUNT = new Intl.NumberFormat('en', { notation: 'compact' });

@Component({
  selector: 'app-place-map',
  imports: [Icon, TextPipe],
  template: `
    <div #canvas class="map-canvas" role="group" [attr.aria-label]="'find.map' | t"></div>
    <div class="map-controls">
      <button type="button" class="icon-btn" [attr.aria-label]="'find.zoomIn' | t" (click)="map()?.zoomIn()">
        <app-icon [svg]="icons.plus" />
      </button>
      <button
        type="button"
        class="icon-btn"
        [attr.aria-label]="'find.zoomOut' | t"
        (click)="map()?.zoomOut()"
      >
        <app-icon [svg]="icons.minus" />
      </button>
      <button type="button" class="icon-btn" [attr.aria-label]="'find.showMe' | t" (click)="showMe()">
        <app-icon [svg]="icons.locateFixed" />
      </button>
    </div>
    <p class="map-credit">
      {{ tiled() ? tiles?.attribution : ((isClose() ? 'find.noStreets' : 'find.outlineCredit') | t) }}
    </p>
  `,
  host: { '[class.close]': 'isClose()' },
  styleUrl: './place-map.css',
  // Leaflet makes its own elements, which scoped styles would not reach.
  encapsulation: ViewEncapsulation.None,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PlaceMap {
  readonly places = input.required<readonly AnyPlace[]>();
  readonly position = input<Point>();
  readonly chosen = model<readonly AnyPlace[]>([]);
  /** The customer wants to see where they are. */
  readonly locate = output();

  private readonly translator = inject(Translator);
  private readonly destroyed = inject(DestroyRef);
  private readonly canvas = viewChild.required<ElementRef<HTMLElement>>('canvas');
  private readonly moves = signal(0);
  private readonly following = signal(false);
  private readonly drawnPins = signal<readonly Marker[]>([]);
  /** The cities' names follow the outline, so that the pins do not wait for them. */
  private readonly outlined = signal(false);
  private readonly closing = new AbortController();
  private retry?: () => void;
  // "Open now" makes a new list at each tick of the clock, which must not move the map.
  private readonly steadyPlaces = computed(() => this.places(), {
    equal: (a, b) => a.length === b.length && a.every((place, index) => place === b[index]),
  });
  private readonly cities = computed(() => cityLabels(this.steadyPlaces()));
  private readonly zoom = computed(() => {
    this.moves();
    return Math.round(this.map()?.getZoom() ?? 0);
  });
  // Only the level in view: clustering all of them would hold up the first pin of a long list.
  private readonly clusters = computed(() => new PlaceClusters(this.steadyPlaces(), this.zoom()));

  protected readonly icons = { locateFixed, minus, plus };
  protected readonly tiles = inject(BRAND).map;
  protected readonly map = signal<LeafletMap | undefined>(undefined);
  protected readonly tiled = signal(false);
  protected readonly isClose = computed(() => this.zoom() > MAX_OUTLINE_ZOOM);

  constructor() {
    afterNextRender(() => this.openOnceShown(this.canvas().nativeElement));

    effect(() => {
      const places = this.steadyPlaces();
      if (places.length === 0) return;
      this.map()?.fitBounds(boundsOf(places), {
        ...CLEAR,
        maxZoom: NEIGHBOURHOOD_ZOOM,
        animate: false,
      });
    });
    effect(() => {
      const position = this.position();
      if (!position || !this.following()) return;
      untracked(() => this.map()?.setView([position.lat, position.lng], NEIGHBOURHOOD_ZOOM));
      this.following.set(false);
    });
    effect((onCleanup) => {
      this.moves();
      const map = this.map();
      if (!map) return;
      const position = this.position();
      const here = position ? [positionMark(position, this.translator.t('find.youAreHere'))] : [];
      const pins = [...here, ...this.pins(map)];
      const marks = layerGroup(pins).addTo(map);
      this.drawnPins.set(pins);
      onCleanup(() => {
        // A pin that has the keyboard's focus is about to go.
        if (document.activeElement?.closest('.leaflet-marker-icon')) map.getContainer().focus();
        marks.remove();
      });
    });
    effect(() =>
      markChosen(
        this.drawnPins(),
        this.chosen().map(({ id }) => id),
      ),
    );
    effect((onCleanup) => {
      const map = this.map();
      if (!map || !this.outlined() || this.tiled()) return;
      const labels = layerGroup(cityMarks(map, this.cities(), this.drawnPins())).addTo(map);
      onCleanup(() => labels.remove());
    });
  }

  retryTiles(): void {
    this.retry?.();
  }

  protected showMe(): void {
    this.following.set(true);
    this.locate.emit();
  }

  /** Leaflet lays itself out for good when it starts, and while its list loads the element is not in the page. */
  private openOnceShown(element: HTMLElement): void {
    const resizing = new ResizeObserver(() => {
      if (element.clientHeight === 0) return;
      const map = this.map();
      if (!map) return this.map.set(this.open(element));
      map.invalidateSize({ pan: false });
      // A chosen place's card takes room from the map, perhaps where its pin was.
      const [chosen] = this.chosen();
      if (chosen) map.panInside([chosen.lat, chosen.lng], { ...CLEAR, animate: false });
    });
    resizing.observe(element);
    this.destroyed.onDestroy(() => {
      this.closing.abort();
      resizing.disconnect();
      this.map()?.remove();
    });
  }

  private open(element: HTMLElement): LeafletMap {
    // Leaflet's animations end on timers that throw once the map has been removed.
    const calm = { zoomAnimation: false, fadeAnimation: false };
    const map = createMap(element, {
      ...calm,
      zoomControl: false,
      attributionControl: false,
      // With whole steps, a country may fill only half of a phone's screen.
      zoomSnap: 0.25,
      minZoom: 2,
      maxZoom: MAX_ZOOM,
      worldCopyJump: true,
    })
      .setView([30, 0], 2)
      .on('moveend', () => this.moves.update((count) => count + 1));
    control.scale({ imperial: false, position: 'topleft' }).addTo(map);
    if (this.tiles) this.retry = drawTiles(map, this.tiles, (showing) => this.tiled.set(showing));
    // Pins and tiles work without the outline, which a browser may not have stored yet.
    void drawCountries(map, this.closing.signal)
      .catch(() => undefined)
      .then(() => this.outlined.set(true));
    return map;
  }

  private pins(map: LeafletMap): Marker[] {
    const view = map.getBounds();
    const inView = this.clusters().within([view.getWest(), view.getSouth(), view.getEast(), view.getNorth()]);
    return inView.map((pin) => {
      const { count, places } = pin;
      const [only] = count === 1 ? places() : [];
      if (only) return pinMark(only, only.name, '', () => this.chosen.set([only]), only.id);
      const label = this.translator.t('find.results', { count });
      return pinMark(pin, label, SHORT_COUNT.format(count), () => this.zoomTo(map, places()));
    });
  }

  /** Places that no zoom would part are offered as a list. */
  private zoomTo(map: LeafletMap, places: AnyPlace[]): void {
    const bounds = boundsOf(places);
    const fitting = map.getBoundsZoom(bounds, false, CLEAR.paddingTopLeft.add(CLEAR.paddingBottomRight));
    if (fitting > map.getZoom()) map.fitBounds(bounds, CLEAR);
    else map.setView(bounds.getCenter(), map.getZoom() + 1);
    if (fitting >= MAX_ZOOM) this.chosen.set(places.slice(0, MAX_AT_ONE_SPOT));
  }
}

function boundsOf(places: readonly Point[]): LatLngBounds {
  let [south, west, north, east] = [90, 180, -90, -180];
  for (const { lat, lng } of places) {
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lng < west) west = lng;
    if (lng > east) east = lng;
  }
  return latLngBounds([south, west], [north, east]);
}
