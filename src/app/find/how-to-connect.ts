import { ChangeDetectionStrategy, Component, inject, input, output, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import type { Hotspot } from '../../shared/contract/places';
import { Dialog } from '../../shared/ui/dialog';
import { TextPipe } from '../../shared/ui/pipes';
import { PlacesStore } from '../../store/find/places.store';
import { SettingsStore } from '../../store/more/settings.store';

@Component({
  selector: 'app-how-to-connect',
  imports: [Dialog, IonButton, IonRouterLink, RouterLink, TextPipe],
  template: `
    <app-dialog [heading]="'find.connect.title' | t" (dismissed)="dismissed.emit()">
      <ol class="stack">
        <li>{{ 'find.connect.join' | t: { ssid: hotspot().ssid } }}</li>
        <li>{{ 'find.connect.open' | t }}</li>
        <li>{{ 'find.connect.logIn' | t }}</li>
      </ol>
      <div class="cluster spread username">
        @if (username(); as username) {
          <span class="row-main">
            <span class="console-label">{{ 'find.connect.username' | t }}</span>
            <span class="figure">{{ username }}</span>
          </span>
          <ion-button fill="clear" size="small" aria-live="polite" (click)="copy(username)">
            {{ 'find.connect.' + copying() | t }}
          </ion-button>
        } @else {
          <ion-button fill="clear" size="small" routerLink="/more/settings">{{
            'find.connect.save' | t
          }}</ion-button>
        }
      </div>
      <div class="actions">
        <ion-button fill="outline" (click)="dismissed.emit()">{{ 'find.close' | t }}</ion-button>
        <ion-button (click)="store.openLoginPage(hotspot())">
          {{ 'find.connect.loginPage' | t }}
        </ion-button>
      </div>
    </app-dialog>
  `,
  styles: `
    ol {
      --gap: 8px;
      margin: 0;
      padding-inline-start: 1.75rem;
    }
    li::marker {
      color: var(--accent);
      font-family: var(--mono);
    }
    .username {
      padding-block: 8px;
      border-block: 1px solid var(--hairline);
    }
    .username .row-main {
      min-width: 7rem;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class HowToConnect {
  readonly hotspot = input.required<Hotspot>();
  readonly dismissed = output();

  protected readonly store = inject(PlacesStore);
  protected readonly username = inject(SettingsStore).hotspotUsername.value;
  protected readonly copying = signal<'copy' | 'copied' | 'failed'>('copy');

  protected async copy(username: string): Promise<void> {
    this.copying.set(await this.store.copy(username));
  }
}
