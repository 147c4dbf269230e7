import { ChangeDetectionStrategy, Component, inject, QueryList, ViewChild } from '@angular/core';
import { IonTabs } from '@ionic/angular/common';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { IonTabBar } from '@ionic/angular/ion-tab-bar';
import { IonTabButton } from '@ionic/angular/ion-tab-button';
import gauge from 'lucide-static/icons/gauge.svg';
import layoutGrid from 'lucide-static/icons/layout-grid.svg';
import lifeBuoy from 'lucide-static/icons/life-buoy.svg';
import mapPin from 'lucide-static/icons/map-pin.svg';
import tv from 'lucide-static/icons/tv.svg';
import { Icon } from '../../shared/ui/icon';
import { TextPipe } from '../../shared/ui/pipes';
import { UNREAD_NEWS } from '../../store/more/unread-news';

/**
 * Ionic's tabs, in a template of our own. `<ion-tabs>` imports a list of all Ionic's components, and so
 * brings those of the lazy screens into the first download.
 */
@Component({
  selector: 'app-tabs',
  imports: [IonRouterOutlet, IonTabBar, IonTabButton, Icon, TextPipe],
  template: `
    <!-- Before the screen, so that a keyboard need not pass a long list to reach it. -->
    <nav class="graphite" [attr.aria-label]="'shell.brand' | t">
      <div class="brand">
        <img src="logo.svg" alt="" loading="lazy" width="32" height="32" />{{ 'shell.brand' | t }}
      </div>
      <ion-tab-bar slot="bottom">
        @for (tab of entries; track tab.name) {
          <ion-tab-button [tab]="tab.name" [href]="'/' + tab.name">
            <span class="tab">
              <app-icon [svg]="tab.icon" />
              <span class="name">{{ 'shell.tabs.' + tab.name | t }}</span>
              @if (tab.name === 'more' && unread() > 0) {
                <span class="badge" aria-hidden="true">{{ unread() > 99 ? '99+' : unread() }}</span>
                <span class="sr-only">{{ 'shell.unread' | t: { count: unread() } }}</span>
              }
            </span>
          </ion-tab-button>
        }
      </ion-tab-bar>
    </nav>
    <div class="screens">
      <ion-router-outlet tabs="true" (stackDidChange)="onStackDidChange($event)" />
    </div>
  `,
  styleUrl: './tabs.css',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Tabs extends IonTabs {
  @ViewChild(IonRouterOutlet) outlet!: IonRouterOutlet;
  @ViewChild(IonTabBar) tabBar!: IonTabBar;
  /** Empty, because the bar never moves and the router fills the tabs. */
  readonly tabBars = new QueryList<IonTabBar>();
  readonly tabs = new QueryList<never>();

  protected readonly unread = inject(UNREAD_NEWS);
  protected readonly entries = [
    { name: 'account', icon: gauge },
    { name: 'find', icon: mapPin },
    { name: 'tv', icon: tv },
    { name: 'help', icon: lifeBuoy },
    { name: 'more', icon: layoutGrid },
  ];
}
