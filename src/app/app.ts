import { afterNextRender, ChangeDetectionStrategy, Component, effect, inject, Injector } from '@angular/core';
import { NavigationEnd, NavigationError, Router, RouterOutlet } from '@angular/router';
import { IonApp } from '@ionic/angular/ion-app';
import { first } from 'rxjs';
import { Translator } from '../shared/i18n/translator';
import { LockStore } from '../store/shell/lock.store';
import { ShellStore } from '../store/shell/shell.store';
import { Background } from './background/background';
import { LockScreen } from './entry/lock-screen';
import { Faults } from './shell/faults';
import { Interruption } from './shell/interruption';
import { followAppEvents } from './shell/navigation';
import { Tabs } from './shell/tabs';

/**
 * The outlet here is Angular's own, which keeps nothing. Leaving the tabs for Sign in therefore destroys
 * every tab's back stack, and with it whatever a customer's screens held.
 */
@Component({
  selector: 'app-root',
  imports: [Background, Interruption, IonApp, LockScreen, RouterOutlet],
  template: `
    @let interrupted = shell.mustUpdate() || faults.current() !== undefined;
    <ion-app id="app">
      <div class="ion-page" [inert]="interrupted || locked()" [style.opacity]="locked() ? 0 : null">
        <router-outlet (activate)="shell.tabBarShows.set(isTabs($event))" />
      </div>
      @if (interrupted) {
        <app-interruption />
      } @else if (locked()) {
        @defer (on immediate) {
          <app-lock-screen />
        }
      }
      @if (shell.started()) {
        @defer (on idle) {
          <app-background />
        } @error {
          <!-- A browser that lost its connection this early does without. The screens still work. -->
        }
      }
    </ion-app>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class App {
  protected readonly shell = inject(ShellStore);
  protected readonly faults = inject(Faults);
  protected readonly locked = inject(LockStore).locked;

  constructor() {
    const { language } = inject(Translator);
    const root = document.documentElement;
    effect(() => (root.lang = language()));
    effect(() => {
      root.dataset['theme'] = this.shell.theme();
      if (!this.shell.started()) return;
      const ground = getComputedStyle(root).getPropertyValue('--ground');
      document.querySelector('meta[name="theme-color"]')?.setAttribute('content', ground);
    });
    followAppEvents();
    this.startAfterFirstScreen();
  }

  private startAfterFirstScreen(): void {
    const injector = inject(Injector);
    const start = (): void => {
      document.getElementById('splash')?.remove();
      performance.mark('first-screen');
      this.shell.start();
    };
    inject(Router)
      .events.pipe(first((event) => event instanceof NavigationEnd || event instanceof NavigationError))
      .subscribe(() => afterNextRender(start, { injector }));
  }

  protected isTabs(screen: unknown): boolean {
    return screen instanceof Tabs;
  }
}
