import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import navigation from 'lucide-static/icons/navigation.svg';
import phone from 'lucide-static/icons/phone.svg';
import { Clock } from '../../shared/clock';
import { Icon } from '../../shared/ui/icon';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';
import { PlacesStore } from '../../store/find/places.store';
import { formatInstant } from '../../utils/dates';
import { comingDays } from '../../utils/opening-hours';
import { HoursTable } from './hours-table';
import { OpenStatus } from './open-status';
import { PlaceFrame } from './place-frame';
import { PlaceLocation } from './place-location';
import { dialLink } from '../../utils/contact-links';

@Component({
  selector: 'app-shop-page',
  imports: [HoursTable, Icon, IonButton, OpenStatus, Page, PlaceFrame, PlaceLocation, TextPipe],
  template: `
    <app-page back="/find" [heading]="shop()?.name ?? ('find.shop' | t)" [sources]="sources">
      <app-place-frame kind="shops" [place]="shop()">
        @if (shop(); as shop) {
          <div class="console">
            <app-open-status [shop]="shop" [large]="true" />
            <div class="actions">
              <ion-button target="_blank" rel="noopener" [href]="store.directionsLink(shop)">
                <app-icon [svg]="icons.navigation" />{{ 'find.directions' | t }}
              </ion-button>
              @if (shop.phone) {
                <ion-button fill="outline" [href]="dialLink(shop.phone)"
                  ><app-icon [svg]="icons.phone" />{{ 'find.call' | t }}</ion-button
                >
              }
            </div>
          </div>
          <h2 class="section-label">{{ 'find.where' | t }}</h2>
          <div class="rows">
            <app-place-location [place]="shop" />
            @if (shop.phone) {
              <div class="row">
                <app-icon [svg]="icons.phone" /><span class="figure">{{ shop.phone }}</span>
              </div>
            }
          </div>
          @if (shop.hours) {
            <h2 class="section-label">{{ 'find.hours' | t }}</h2>
            <app-hours-table [days]="days()" />
            @if (otherTime(); as time) {
              <p class="footnote">{{ 'find.localTime' | t: { time } }}</p>
            }
          }
        }
      </app-place-frame>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ShopPage {
  readonly id = input.required<string>();

  private readonly now = inject(Clock).now;

  protected readonly store = inject(PlacesStore);
  protected readonly icons = { navigation, phone };
  protected readonly dialLink = dialLink;
  protected readonly sources = [this.store.lists.shops.source];
  protected readonly shop = computed(() => this.store.lists.shops.find(this.id()));
  protected readonly days = computed(() => {
    const shop = this.shop();
    return shop ? comingDays(shop, this.store.clockAt(shop)) : [];
  });
  /** The time at the shop, when the phone shows another. */
  protected readonly otherTime = computed(() => {
    const [there, here] = [this.shop()?.timeZone, undefined].map((zone) =>
      formatInstant(this.now(), 'en-GB', 'time', zone),
    );
    return there === here ? undefined : there;
  });
}
