import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import chartPie from 'lucide-static/icons/chart-pie.svg';
import lifeBuoy from 'lucide-static/icons/life-buoy.svg';
import mapPin from 'lucide-static/icons/map-pin.svg';
import tv from 'lucide-static/icons/tv.svg';
import { BRAND } from '../../shared/brand';
import { Icon } from '../../shared/ui/icon';
import { TextPipe } from '../../shared/ui/pipes';
import { isOffered } from '../../utils/features';

/** What a guest sees on the Account tab. */
@Component({
  selector: 'app-sign-in-invitation',
  imports: [Icon, IonButton, IonRouterLink, RouterLink, TextPipe],
  template: `
    <section class="console">
      <p class="brand"><img src="logo.svg" alt="" width="32" height="32" />{{ 'shell.brand' | t }}</p>
      <h2 class="console-title">{{ 'shell.invitation.title' | t }}</h2>
      <p class="quiet">{{ 'shell.invitation.text' | t }}</p>
      <ion-button routerLink="/sign-in">{{ 'shell.signIn' | t }}</ion-button>
    </section>
    <h2 class="section-label">{{ 'shell.invitation.open' | t }}</h2>
    <div class="rows">
      @for (link of links; track link.path) {
        <a class="row" [routerLink]="link.path">
          <app-icon [svg]="link.icon" />
          <span class="row-main row-title">{{ link.label | t }}</span>
        </a>
      }
    </div>
  `,
  styles: `
    .brand {
      display: flex;
      align-items: center;
      gap: 8px;
      margin-bottom: 32px;
      font-weight: 700;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SignInInvitation {
  private readonly features = inject(BRAND).features;

  protected readonly links = [
    { path: '/more/usage', icon: chartPie, label: 'shell.invitation.usage' },
    { path: '/find', icon: mapPin, label: 'shell.invitation.find' },
    { path: '/tv', icon: tv, label: 'shell.invitation.tv' },
    { path: '/help', icon: lifeBuoy, label: 'shell.invitation.help' },
  ].filter(({ path }) => isOffered(path, this.features));
}
