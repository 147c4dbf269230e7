import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import mapPinOff from 'lucide-static/icons/map-pin-off.svg';
import type { AnyPlace, PlaceKind } from '../../shared/contract/places';
import { EmptyState } from '../../shared/ui/empty-state';
import { TextPipe } from '../../shared/ui/pipes';
import { ResourceView } from '../../shared/ui/resource-view';
import { PlacesStore } from '../../store/find/places.store';

/** What a shop's and a hotspot's screen show while there is no such place. */
@Component({
  selector: 'app-place-frame',
  imports: [EmptyState, ResourceView, TextPipe],
  template: `
    <app-resource
      skeleton="console"
      [of]="list().source"
      [empty]="!place() && !list().source.state().loading"
    >
      <app-empty [icon]="icon" [heading]="'find.gone' | t" [text]="'find.goneHint' | t" />
      <ng-content />
    </app-resource>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PlaceFrame {
  readonly kind = input.required<PlaceKind>();
  readonly place = input.required<AnyPlace | undefined>();

  private readonly store = inject(PlacesStore);

  protected readonly icon = mapPinOff;
  protected readonly list = computed(() => this.store.lists[this.kind()]);

  constructor() {
    if (!this.store.position()) void this.store.locateQuietly();
  }
}
