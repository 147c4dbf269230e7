import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { IonTabs } from '@ionic/angular/ion-tabs';
import { IonTabBar } from '@ionic/angular/ion-tab-bar';
import { IonTabButton } from '@ionic/angular/ion-tab-button';
import gauge from 'lucide-static/icons/gauge.svg';
import layoutGrid from 'lucide-static/icons/layout-grid.svg';
import lifeBuoy from 'lucide-static/icons/life-buoy.svg';
import mapPin from 'lucide-static/icons/map-pin.svg';
import tv from 'lucide-static/icons/tv.svg';
import { BRAND } from '../../shared/brand';
import { Icon } from '../../shared/ui/icon';
import { TextPipe } from '../../shared/ui/pipes';
import { Badge } from '../../shared/ui/badge';
import { Badges } from '../../store/shell/badges';
import { isOffered } from '../../utils/features';

@Component({
  selector: 'app-tabs',
  imports: [Badge, Icon, IonTabBar, IonTabButton, IonTabs, TextPipe],
  template: `
    <ion-tabs>
      <!-- Before the screen, so that a keyboard need not pass a long list to reach it. -->
      <nav slot="top" class="graphite" [attr.aria-label]="'shell.brand' | t">
        <div class="brand">
          <img src="logo.svg" alt="" loading="lazy" width="32" height="32" />{{ 'shell.brand' | t }}
        </div>
        <ion-tab-bar slot="bottom">
          @for (tab of entries; track tab.name) {
            <ion-tab-button [tab]="tab.name" [href]="'/' + tab.name">
              <span class="tab">
                <app-icon [svg]="tab.icon" />
                <span class="name">{{ 'shell.tabs.' + tab.name | t }}</span>
                <app-badge [count]="unread()[tab.name]" />
              </span>
            </ion-tab-button>
          }
        </ion-tab-bar>
      </nav>
    </ion-tabs>
  `,
  styleUrl: './tabs.css',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Tabs {
  protected readonly unread = inject(Badges).byTab;
  protected readonly entries = [
    { name: 'account', icon: gauge },
    { name: 'find', icon: mapPin },
    { name: 'tv', icon: tv },
    { name: 'help', icon: lifeBuoy },
    { name: 'more', icon: layoutGrid },
  ].filter(({ name }) => isOffered(`/${name}`, inject(BRAND).features));
}
