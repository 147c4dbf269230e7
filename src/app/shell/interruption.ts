import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  ElementRef,
  inject,
} from '@angular/core';
import { Router } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { Platform } from '@ionic/angular/platform';
import circleArrowUp from 'lucide-static/icons/circle-arrow-up.svg';
import circleAlert from 'lucide-static/icons/circle-alert.svg';
import { BACK_PRIORITY } from '../../shared/back-priority';
import { ContactUs } from '../../shared/ui/contact-us';
import { EmptyState } from '../../shared/ui/empty-state';
import { TextPipe } from '../../shared/ui/pipes';
import { ShellStore } from '../../store/shell/shell.store';
import { Faults } from './faults';
import { closeOverlays } from './overlays';

/** "Please update" and the error screen. They ship with the shell, as loading may be what failed. */
@Component({
  selector: 'app-interruption',
  imports: [ContactUs, EmptyState, IonButton, TextPipe],
  template: `
    <h1 class="sr-only">{{ 'shell.brand' | t }}</h1>
    @if (shell.mustUpdate()) {
      <app-empty
        [icon]="icons.circleArrowUp"
        [heading]="'shell.update.title' | t"
        [text]="'shell.update.text' | t"
      >
        @if (shell.updates.storeUrl; as url) {
          <ion-button target="_blank" rel="noopener" [href]="url">{{ 'shell.update.action' | t }}</ion-button>
        } @else {
          <ion-button (click)="shell.updates.reloadNewest()">
            {{ 'shell.update.action' | t }}
          </ion-button>
        }
        <app-contact-us />
      </app-empty>
    } @else {
      <app-empty
        role="alert"
        [icon]="icons.circleAlert"
        [heading]="heading() | t"
        [text]="(faults.current()?.url ? 'shell.offlineHint' : 'shell.fault.text') | t"
      >
        <ion-button (click)="reload()">{{ 'shell.retry' | t }}</ion-button>
        <ion-button fill="clear" (click)="dismiss()">{{ 'shell.fault.back' | t }}</ion-button>
      </app-empty>
    }
  `,
  styles: `
    :host {
      position: absolute;
      inset: 0;
      z-index: 10;
      display: grid;
      align-items: center;
      padding: var(--safe-top) 0 var(--safe-bottom);
      overflow-y: auto;
      background: var(--ground);
    }
  `,
  host: { role: 'main', tabindex: '-1' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Interruption {
  private readonly router = inject(Router);
  protected readonly shell = inject(ShellStore);
  protected readonly faults = inject(Faults);
  protected readonly icons = { circleAlert, circleArrowUp };

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterNextRender(() => {
      document.getElementById('splash')?.remove();
      closeOverlays();
      host.focus();
    });
    const onBack = (): void =>
      this.shell.mustUpdate() ? void this.shell.lifecycle.minimise() : this.dismiss();
    const pressed = inject(Platform).backButton.subscribeWithPriority(BACK_PRIORITY.interruption, onBack);
    inject(DestroyRef).onDestroy(() => pressed.unsubscribe());
  }

  protected heading(): string {
    if (!this.faults.current()?.url) return 'shell.failed';
    return navigator.onLine ? 'shell.fault.unopened' : 'shell.noConnection';
  }

  /** A browser remembers a module that failed to load, so only a new page can fetch it again. */
  protected reload(): void {
    const url = this.faults.current()?.url;
    if (url) history.replaceState(null, '', url);
    location.reload();
  }

  protected dismiss(): void {
    if (this.router.navigated) this.faults.current.set(undefined);
    else location.assign('/');
  }
}
