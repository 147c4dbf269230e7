import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { AnyPlace } from '../../shared/contract/places';
import { whereabouts } from '../../utils/place-address';
import { OpenStatus } from './open-status';
import { PlaceDistance } from './place-distance';

@Component({
  selector: 'app-place-row',
  imports: [OpenStatus, PlaceDistance, RouterLink],
  template: `
    <a class="row" [routerLink]="['/find', shop() ? 'shops' : 'hotspots', place().id]">
      <span class="row-main">
        <span class="row-title">{{ place().name }}</span>
        @if (where()) {
          <span class="row-sub">{{ where() }}</span>
        }
        @if (shop(); as shop) {
          <app-open-status [shop]="shop" />
        }
      </span>
      <app-place-distance class="row-end figure small" [place]="place()" />
    </a>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PlaceRow {
  readonly place = input.required<AnyPlace>();
  readonly withCity = input(true);

  protected readonly shop = computed(() => {
    const place = this.place();
    return 'exceptions' in place ? place : undefined;
  });
  protected readonly where = computed(() =>
    whereabouts({ ...this.place(), ...(!this.withCity() && { city: '' }) }),
  );
}
