import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import arrowUpRight from 'lucide-static/icons/arrow-up-right.svg';
import circlePlay from 'lucide-static/icons/circle-play.svg';
import globe from 'lucide-static/icons/globe.svg';
import mail from 'lucide-static/icons/mail.svg';
import phone from 'lucide-static/icons/phone.svg';
import shieldCheck from 'lucide-static/icons/shield-check.svg';
import users from 'lucide-static/icons/users.svg';
import { BRAND } from '../../shared/brand';
import { Icon } from '../../shared/ui/icon';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';
import { dialLink, shortAddress } from '../../utils/contact-links';

/** Everything here is part of the page itself, so it works offline on a fresh install. */
@Component({
  selector: 'app-contact-page',
  imports: [Icon, IonButton, Page, RouterLink, TextPipe],
  template: `
    <app-page back="/more" [heading]="'more.contact' | t">
      <section class="console">
        <h2 class="console-label">{{ 'more.reach.hotline' | t }}</h2>
        <p class="console-figure">{{ contacts.phone }}</p>
        <ion-button [href]="dial"><app-icon [svg]="icons.phone" />{{ 'more.reach.call' | t }}</ion-button>
      </section>
      <div class="rows">
        <a class="row" routerLink="/more/verify">
          <app-icon [svg]="icons.shieldCheck" />
          <span class="row-main">
            <span class="row-title">{{ 'more.reach.verify' | t }}</span>
            <span class="row-sub">{{ 'more.reach.verifyHint' | t }}</span>
          </span>
        </a>
      </div>
      <h2 class="section-label">{{ 'more.reach.write' | t }}</h2>
      <div class="rows">
        <a class="row plain" [href]="'mailto:' + contacts.email">
          <app-icon [svg]="icons.mail" />
          <span class="row-main">
            <span class="row-title">{{ 'more.mail' | t }}</span>
            <span class="row-sub">{{ contacts.email }}</span>
          </span>
          <app-icon class="leaves" [svg]="icons.arrowUpRight" />
        </a>
      </div>
      <h2 class="section-label">{{ 'more.reach.online' | t }}</h2>
      <div class="rows">
        @for (site of sites; track $index) {
          <a class="row" target="_blank" rel="noopener" [href]="site.url">
            <app-icon [svg]="site.icon" />
            <span class="row-main">
              <span class="row-title">{{ site.name || ('more.reach.website' | t) }}</span>
              <span class="row-sub">{{ shortAddress(site.url) }}</span>
            </span>
            <app-icon class="leaves" [svg]="icons.arrowUpRight" />
          </a>
        }
      </div>
    </app-page>
  `,
  styles: '.console-figure { font-size: min(2rem, 9cqi); }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ContactPage {
  protected readonly contacts = inject(BRAND).contacts;
  protected readonly icons = { arrowUpRight, mail, phone, shieldCheck };
  protected readonly dial = dialLink(this.contacts.phone);
  protected readonly shortAddress = shortAddress;
  protected readonly sites = [
    { name: '', url: this.contacts.website, icon: globe },
    ...this.contacts.social.map((profile) => ({ ...profile, icon: users })),
    ...(this.contacts.video ? [{ ...this.contacts.video, icon: circlePlay }] : []),
  ];
}
