import {
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  effect,
  ElementRef,
  inject,
  input,
  output,
  untracked,
  ViewEncapsulation,
} from '@angular/core';
import {
  circleMarker,
  control,
  latLngBounds,
  layerGroup,
  map as createMap,
  polygon,
  tileLayer,
  type LatLngBounds,
} from 'leaflet';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { Point } from '../../../src/utils/distance';
import { outlinesOf } from '../../../src/utils/outlines';
import { BRAND } from '../brand';
import { CONTENT } from '../texts/content.texts';

const TOWN_ZOOM = 13;
const BELOW_TILES = '150';

/** Leaflet would read a string as markup. */
function textElement(textContent: string): HTMLElement {
  return Object.assign(document.createElement('span'), { textContent });
}

/** Places as dots, over the operator's tiles or the coasts that ship with the app. The keyboard uses the list beside it. */
@Component({
  selector: 'staff-place-map',
  template: '',
  styleUrl: './place-map.css',
  encapsulation: ViewEncapsulation.None,
  host: { role: 'region', '[attr.aria-label]': 't.map' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PlaceMap<Place extends Point & { name: string }> {
  readonly places = input.required<readonly Place[]>();
  /** What the view first holds. */
  readonly around = input.required<readonly Point[]>();
  readonly chosen = output<Place>();
  readonly picked = output<Point>();
  readonly moved = output<(point: Point) => boolean>();

  protected readonly t = CONTENT;
  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  // Leaflet's zoom animation ends on a timer, which fails if the map has gone by then.
  private readonly map = createMap(this.host, { zoomControl: false, zoomAnimation: false, maxZoom: 19 });
  private readonly pins = layerGroup();
  private isGone = false;
  private isFitted = false;

  constructor() {
    const { map } = this;
    map.setView([30, 10], 2).attributionControl.setPrefix(false);
    control.zoom({ zoomInTitle: CONTENT.zoomIn, zoomOutTitle: CONTENT.zoomOut }).addTo(map);
    if (BRAND.map) {
      const { tileUrl, maxZoom, attribution } = BRAND.map;
      tileLayer(tileUrl, { maxNativeZoom: maxZoom, referrerPolicy: 'strict-origin' }).addTo(map);
      map.attributionControl.getContainer()?.append(attribution);
    }
    this.pins.addTo(map);
    map.on('click', ({ latlng }) => this.picked.emit(latlng.wrap()));
    map.on('moveend', () => this.report(map.getBounds()));
    void this.drawCoasts();
    effect(() => this.drawPins(this.places()));

    const resizes = new ResizeObserver(() => this.resize());
    resizes.observe(this.host);
    inject(DestroyRef).onDestroy(() => {
      this.isGone = true;
      resizes.disconnect();
      map.remove();
    });
  }

  private report(bounds: LatLngBounds): void {
    this.moved.emit((point) => bounds.contains(point));
  }

  private resize(): void {
    if (this.host.clientWidth === 0) return;
    this.map.invalidateSize();
    if (!this.isFitted) this.fit(this.around());
    this.isFitted = true;
  }

  private fit(points: readonly Point[]): void {
    const options = { maxZoom: TOWN_ZOOM, padding: [24, 24] as [number, number], animate: false };
    if (points.length > 0) this.map.fitBounds(latLngBounds([...points]), options);
  }

  private drawPins(places: readonly Place[]): void {
    this.pins.clearLayers();
    for (const place of places) {
      circleMarker(place, {
        className: 'pin',
        radius: 7,
        weight: 2,
        fillOpacity: 1,
        bubblingMouseEvents: false,
      })
        .bindTooltip(() => textElement(place.name))
        .on('click', () => this.chosen.emit(place))
        .addTo(this.pins);
    }
    const isInView = places.some((place) => this.map.getBounds().contains(place));
    if (this.isFitted && !isInView) untracked(() => this.fit(places));
  }

  private async drawCoasts(): Promise<void> {
    const atlas = await import('world-atlas/countries-50m.json');
    if (this.isGone) return;
    const world = atlas.default as unknown as Topology<{ countries: GeometryCollection }>;
    this.map.createPane('land').style.zIndex = BELOW_TILES;
    const style = { pane: 'land', className: 'land', interactive: false, weight: 0.75, fillOpacity: 1 };
    for (const country of world.objects.countries.geometries)
      polygon(outlinesOf(world, country), style).addTo(this.map);
  }
}
