import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import navigation from 'lucide-static/icons/navigation.svg';
import wifi from 'lucide-static/icons/wifi.svg';
import { Icon } from '../../shared/ui/icon';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';
import { PlacesStore } from '../../store/find/places.store';
import { HowToConnect } from './how-to-connect';
import { PlaceFrame } from './place-frame';
import { PlaceLocation } from './place-location';

@Component({
  selector: 'app-hotspot-page',
  imports: [HowToConnect, Icon, IonButton, Page, PlaceFrame, PlaceLocation, TextPipe],
  template: `
    <app-page back="/find" [heading]="hotspot()?.name ?? ('find.hotspot' | t)" [sources]="sources">
      <app-place-frame kind="hotspots" [place]="hotspot()">
        @if (hotspot(); as hotspot) {
          <div class="console">
            <h2 class="console-label">{{ 'find.network' | t }}</h2>
            <p class="console-title">{{ hotspot.ssid }}</p>
            <p class="quiet small">{{ 'find.free' | t }}</p>
            <div class="actions">
              <ion-button target="_blank" rel="noopener" [href]="store.directionsLink(hotspot)">
                <app-icon [svg]="icons.navigation" />{{ 'find.directions' | t }}
              </ion-button>
              <ion-button fill="outline" (click)="connecting.set(true)">
                <app-icon [svg]="icons.wifi" />{{ 'find.connect.title' | t }}
              </ion-button>
            </div>
          </div>
          <h2 class="section-label">{{ 'find.where' | t }}</h2>
          <div class="rows"><app-place-location [place]="hotspot" /></div>
          @if (connecting()) {
            <app-how-to-connect [hotspot]="hotspot" (dismissed)="connecting.set(false)" />
          }
        }
      </app-place-frame>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class HotspotPage {
  readonly id = input.required<string>();

  protected readonly store = inject(PlacesStore);
  protected readonly icons = { navigation, wifi };
  protected readonly sources = [this.store.lists.hotspots.source];
  protected readonly hotspot = computed(() => this.store.lists.hotspots.find(this.id()));
  protected readonly connecting = signal(false);
}
