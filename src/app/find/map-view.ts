import { ChangeDetectionStrategy, Component, inject, linkedSignal, viewChild } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import type { AnyPlace } from '../../shared/contract/places';
import { PlaceMap } from '../../shared/ui/map/place-map';
import { PlacesStore } from '../../store/find/places.store';
import { WAKE_UPS } from '../../store/cache/wake-ups';
import { PlaceRow } from './place-row';

/** The map, and under it the places behind the pin that was chosen. */
@Component({
  selector: 'app-map-view',
  imports: [PlaceMap, PlaceRow],
  template: `
    <app-place-map
      [places]="store.shown()"
      [position]="store.position()"
      [(chosen)]="chosen"
      (locate)="store.locate()"
    />
    <div class="chosen" aria-live="polite">
      @for (place of chosen(); track place.id) {
        <app-place-row [place]="place" />
      }
    </div>
  `,
  styles: `
    :host {
      display: flex;
      flex: 1;
      flex-direction: column;
      min-height: 0;
    }
    .chosen {
      flex: none;
      max-height: 45%;
      overflow-y: auto;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class MapView {
  protected readonly store = inject(PlacesStore);
  /** A place stays chosen for as long as it is on the map. */
  protected readonly chosen = linkedSignal<readonly AnyPlace[], readonly AnyPlace[]>({
    source: this.store.shown,
    computation: (shown, before) => before?.value.filter((place) => shown.includes(place)) ?? [],
  });
  private readonly map = viewChild(PlaceMap);

  constructor() {
    inject(WAKE_UPS)
      .pipe(takeUntilDestroyed())
      .subscribe(() => this.map()?.retryTiles());
  }
}
