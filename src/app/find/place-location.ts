import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import mapPin from 'lucide-static/icons/map-pin.svg';
import type { AnyPlace } from '../../shared/contract/places';
import { Icon } from '../../shared/ui/icon';
import { whereabouts } from '../../utils/place-address';
import { PlaceDistance } from './place-distance';

@Component({
  selector: 'app-place-location',
  imports: [Icon, PlaceDistance],
  template: `
    <div class="row">
      <app-icon [svg]="icon" />
      <span class="row-main">
        <span class="row-title">{{ where() }}</span>
        <span class="row-sub"
          ><span class="figure">{{ place().lat.toFixed(5) }},</span>&ngsp;<span class="figure">{{
            place().lng.toFixed(5)
          }}</span></span
        >
      </span>
      <app-place-distance class="row-end figure small" [place]="place()" />
    </div>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PlaceLocation {
  readonly place = input.required<AnyPlace>();

  protected readonly icon = mapPin;
  protected readonly where = computed(() => whereabouts({ ...this.place(), name: '' }));
}
