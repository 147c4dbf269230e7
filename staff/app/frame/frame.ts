import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  viewChild,
  type ElementRef,
} from '@angular/core';
import { RouterLink, RouterLinkActive, RouterOutlet } from '@angular/router';
import logOut from 'lucide-static/icons/log-out.svg';
import settings from 'lucide-static/icons/settings-2.svg';
import { BRAND } from '../../shared/brand';
import { language } from '../../shared/language';
import { ROLES } from '../../shared/texts/common.texts';
import { ENTRY } from '../../shared/texts/entry.texts';
import { FRAME } from '../../shared/texts/frame.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Icon } from '../../shared/ui/icon';
import { SessionStore } from '../../store/session.store';
import { SignInPage } from '../entry/sign-in.page';
import { SECTIONS } from '../sections';
import { SearchBox } from './search-box';

@Component({
  selector: 'staff-frame',
  imports: [Icon, RouterLink, RouterLinkActive, RouterOutlet, SearchBox],
  template: `
    <button class="skip" type="button" (click)="main.focus()">{{ t.skip }}</button>
    <nav class="graphite" [attr.aria-label]="t.sections">
      <p class="brand"><img src="/logo.svg" alt="" width="28" height="28" />{{ brand }}</p>
      @for (section of sections(); track section.path) {
        <a routerLinkActive ariaCurrentWhenActive="page" [routerLink]="section.path">
          <staff-icon [svg]="section.icon" />{{ section.label[language()] }}
        </a>
      }
      @if (session.profile()?.member; as me) {
        <p class="me">
          {{ me.name }} <span class="quiet small">{{ roles[me.role] }}</span>
        </p>
      }
      <a routerLinkActive ariaCurrentWhenActive="page" routerLink="preferences">
        <staff-icon [svg]="icons.settings" />{{ t.preferences }}
      </a>
      <button type="button" (click)="signOut()"><staff-icon [svg]="icons.logOut" />{{ t.signOut }}</button>
    </nav>
    <div class="desk">
      @if (session.may('care')) {
        <staff-search-box />
      }
      <main #main tabindex="-1"><router-outlet (activate)="enter()" /></main>
    </div>
  `,
  styleUrl: './frame.css',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Frame {
  private readonly dialogs = inject(Dialogs);
  private readonly main = viewChild<ElementRef<HTMLElement>>('main');

  protected readonly session = inject(SessionStore);
  protected readonly t = FRAME;
  protected readonly roles = ROLES;
  protected readonly brand = BRAND.name;
  protected readonly language = language;
  protected readonly icons = { logOut, settings };
  protected readonly sections = computed(() => SECTIONS.filter(({ scopes }) => this.session.may(...scopes)));

  constructor() {
    effect(() => {
      if (this.session.hasEnded()) queueMicrotask(() => this.askToSignIn());
    });
  }

  /** A new screen starts at its top, for the eye and for the keyboard. */
  protected enter(): void {
    const main = this.main()?.nativeElement;
    main?.scrollTo(0, 0);
    main?.focus();
  }

  protected signOut(): void {
    void this.dialogs.attempt(this.session.signOut());
  }

  private askToSignIn(): void {
    void this.dialogs.open(SignInPage, {}, { label: ENTRY.signIn, size: 'cover' });
  }
}
