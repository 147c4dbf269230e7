import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import arrowLeftRight from 'lucide-static/icons/arrow-left-right.svg';
import idCard from 'lucide-static/icons/id-card.svg';
import users from 'lucide-static/icons/users.svg';
import bell from 'lucide-static/icons/bell.svg';
import chartPie from 'lucide-static/icons/chart-pie.svg';
import headset from 'lucide-static/icons/headset.svg';
import mail from 'lucide-static/icons/mail.svg';
import megaphone from 'lucide-static/icons/megaphone.svg';
import settings from 'lucide-static/icons/settings-2.svg';
import { BRAND } from '../../shared/brand';
import { Translator } from '../../shared/i18n/translator';
import { Icon } from '../../shared/ui/icon';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';
import { SessionStore } from '../../store/shell/session.store';
import { Badge } from '../../shared/ui/badge';
import { Badges } from '../../store/shell/badges';
import { isOffered } from '../../utils/features';
import { SignInGate } from '../sign-in-gate';

@Component({
  selector: 'app-more-page',
  imports: [Badge, Icon, IonButton, Page, RouterLink, TextPipe],
  template: `
    <app-page [heading]="'shell.tabs.more' | t">
      <section class="console">
        @if (session.signedIn()) {
          <p class="console-label">{{ 'more.signedIn' | t }}</p>
          <h2 class="console-title">{{ session.customer()?.name ?? brand.name }}</h2>
          <p class="quiet">{{ session.customer()?.username }}</p>
        } @else {
          <h2 class="console-title">{{ brand.name }}</h2>
          <p class="quiet">{{ brand.tagline[language()] }}</p>
          <ion-button (click)="gate.pass('/account')">
            {{ 'shell.signIn' | t }}
          </ion-button>
        }
      </section>
      @if (session.signedIn()) {
        <div class="rows">
          @for (entry of own(); track entry.name) {
            <a class="row" [routerLink]="entry.path">
              <app-icon [svg]="entry.icon" />
              <span class="row-main">
                <span class="row-title">{{ 'more.' + entry.name | t }}</span>
                <span class="row-sub">{{ 'more.about.' + entry.name | t }}</span>
              </span>
            </a>
          }
        </div>
      }
      <div class="rows">
        @for (entry of entries; track entry.name) {
          <a class="row" [routerLink]="'/more/' + entry.name">
            <app-icon [svg]="entry.icon" />
            <span class="row-main">
              <span class="row-title">{{ 'more.' + entry.name | t }}</span>
              <span class="row-sub">{{ 'more.about.' + entry.name | t }}</span>
            </span>
            <app-badge [count]="entry.unread?.()" />
          </a>
        }
      </div>
    </app-page>
  `,
  styles: '.rows { margin-top: 20px; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class MorePage {
  protected readonly brand = inject(BRAND);
  protected readonly language = inject(Translator).language;
  protected readonly session = inject(SessionStore);
  protected readonly gate = inject(SignInGate);
  protected readonly own = computed(() => [
    { name: 'details', icon: idCard, path: '/more/details' },
    ...(this.session.may('manage-account')
      ? [{ name: 'household', icon: users, path: '/more/household' }]
      : []),
    { name: 'accounts', icon: arrowLeftRight, path: '/accounts' },
  ]);
  private readonly badges = inject(Badges);
  protected readonly entries = [
    { name: 'notifications', icon: bell, unread: this.badges.notifications },
    { name: 'news', icon: megaphone, unread: this.badges.news },
    { name: 'usage', icon: chartPie },
    { name: 'mail', icon: mail },
    { name: 'contact', icon: headset },
    { name: 'settings', icon: settings },
  ].filter(({ name }) => isOffered(`/more/${name}`, this.brand.features));
}
