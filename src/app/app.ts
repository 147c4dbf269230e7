import { ChangeDetectionStrategy, Component, effect, inject } from '@angular/core';
import { RouterOutlet } from '@angular/router';
import { APP_PAINTED } from '../shared/app-start';
import { Translator } from '../shared/i18n/translator';
import { ToastOutlet } from '../shared/ui/toast-outlet';
import { ShellStore } from '../store/shell/shell.store';
import { Faults } from './shell/faults';
import { Interruption } from './shell/interruption';
import { followAppEvents } from './shell/navigation';
import { afterFirstScreen } from './shell/start';
import { Tabs } from './shell/tabs';

/**
 * The outlet here is Angular's own, which keeps nothing. Leaving the tabs for Sign in therefore destroys
 * every tab's back stack, and with it whatever a customer's screens held.
 */
@Component({
  selector: 'app-root',
  imports: [RouterOutlet, Interruption, ToastOutlet],
  template: `
    @let interrupted = shell.mustUpdate() || faults.current() !== undefined;
    <div class="ion-page" [inert]="interrupted">
      <router-outlet (activate)="shell.tabBarShows.set(isTabs($event))" />
    </div>
    @if (interrupted) {
      <app-interruption />
    }
    <app-toast-outlet />
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class App {
  protected readonly shell = inject(ShellStore);
  protected readonly faults = inject(Faults);

  constructor() {
    const { language } = inject(Translator);
    const painted = inject(APP_PAINTED);
    const root = document.documentElement;
    effect(() => (root.lang = language()));
    effect(() => {
      root.dataset['theme'] = this.shell.theme();
      if (!painted()) return;
      const ground = getComputedStyle(root).getPropertyValue('--ground');
      document.querySelector('meta[name="theme-color"]')?.setAttribute('content', ground);
    });
    followAppEvents();
    afterFirstScreen();
  }

  protected isTabs(screen: unknown): boolean {
    return screen instanceof Tabs;
  }
}
