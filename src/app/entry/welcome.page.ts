import { ChangeDetectionStrategy, Component, inject, input, signal } from '@angular/core';
import { Router } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import bell from 'lucide-static/icons/bell-ring.svg';
import mapPin from 'lucide-static/icons/map-pin.svg';
import { action } from '../../shared/action';
import { BRAND } from '../../shared/brand';
import { EmptyState } from '../../shared/ui/empty-state';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';
import { PermissionsStore } from '../../store/shell/permissions.store';
import { SettingsStore } from '../../store/more/settings.store';
import { returnPath } from '../../utils/app-path';
import { isOffered } from '../../utils/features';

/** The two prompts of the first launch. Each says why before the system asks, and can be skipped. */
@Component({
  selector: 'app-welcome-page',
  imports: [EmptyState, IonButton, Page, TextPipe],
  template: `
    <app-page [heading]="'entry.welcome.title' | t">
      <div class="prompt">
        <section class="console" aria-live="polite">
          <p class="cluster spread">
            <img src="logo.svg" alt="" width="32" height="32" />
            @if (needsLocation) {
              <span class="console-label">{{
                'entry.welcome.step' | t: { step: step() === 'notifications' ? 1 : 2 }
              }}</span>
            }
          </p>
          <app-empty
            [icon]="icons[step()]"
            [heading]="'entry.welcome.' + step() + '.title' | t"
            [text]="'entry.welcome.' + step() + '.text' | t"
          />
        </section>
        <div class="pad stack">
          <ion-button [attr.aria-busy]="allow.busy()" (click)="allow.run()">
            {{ 'entry.welcome.' + step() + '.allow' | t }}
          </ion-button>
          <ion-button fill="clear" (click)="leave(step())">
            {{ 'entry.welcome.skip' | t }}
          </ion-button>
        </div>
      </div>
    </app-page>
  `,
  styles: `
    .prompt {
      display: flex;
      flex-direction: column;
      min-height: min(100dvh - 80px - var(--safe-top) - var(--safe-bottom), 46rem);
      --gap: 4px;
    }
    .console {
      flex: 1 0 auto;
    }
    .console::before {
      display: none;
    }
    app-empty {
      margin-block: auto;
      padding: 0 0 24px;
      --rings: min(252px, 30dvh);
      --heading: min(1.5rem, 12cqi);
    }
  `,
  host: { class: 'narrow' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class WelcomePage {
  readonly returnUrl = input<string>();

  private readonly router = inject(Router);
  private readonly permissions = inject(PermissionsStore);
  private readonly settings = inject(SettingsStore);

  protected readonly needsLocation = isOffered('/find', inject(BRAND).features);
  protected readonly icons = { notifications: bell, location: mapPin };
  protected readonly step = signal<'notifications' | 'location'>('notifications');
  protected readonly allow = action(async () => {
    const step = this.step();
    await (step === 'notifications'
      ? this.permissions.askForNotifications()
      : this.permissions.askForLocation());
    await this.leave(step);
  });

  /** Names the step, because a browser's prompt may be answered long after that step was skipped. */
  protected async leave(step: 'notifications' | 'location'): Promise<void> {
    if (step === 'notifications' && this.needsLocation) return this.step.set('location');
    if (!this.router.url.startsWith('/welcome')) return;
    await this.settings.welcomed.set(true);
    await this.router.navigateByUrl(returnPath(this.returnUrl()), { replaceUrl: true });
  }
}
