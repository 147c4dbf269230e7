import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { AnyPlace } from '../../shared/contract/places';
import { NumberPipe, TextPipe } from '../../shared/ui/pipes';
import { PlacesStore } from '../../store/find/places.store';

/** Empty until the customer's position is known. */
@Component({
  selector: 'app-place-distance',
  imports: [NumberPipe, TextPipe],
  template: `
    @let distance = km();
    @if (distance !== undefined) {
      {{ (store.position()?.approximate ? 'find.aboutKm' : 'find.km') | t: { km: distance | num: 1 } }}
    }
  `,
  styles: `
    :host {
      white-space: nowrap;
    }
    :host(:empty) {
      display: none;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PlaceDistance {
  readonly place = input.required<AnyPlace>();

  protected readonly store = inject(PlacesStore);
  protected readonly km = computed(() => this.store.distanceTo(this.place()));
}
