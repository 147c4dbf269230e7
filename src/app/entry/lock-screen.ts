import { ChangeDetectionStrategy, Component, DestroyRef, ElementRef, inject, signal } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { Platform } from '@ionic/angular/platform';
import lockKeyhole from 'lucide-static/icons/lock-keyhole.svg';
import { action } from '../../shared/action';
import { BACK_PRIORITY } from '../../shared/back-priority';
import { submission } from '../../shared/forms';
import { Translator } from '../../shared/i18n/translator';
import { anyPassword } from '../../shared/password-rules';
import { EmptyState } from '../../shared/ui/empty-state';
import { FailureBanner } from '../../shared/ui/failure-banner';
import { TextPipe } from '../../shared/ui/pipes';
import { SessionStore } from '../../store/shell/session.store';
import { ShellStore } from '../../store/shell/shell.store';
import { UnlockStore } from '../../store/shell/unlock.store';
import { CurrentPasswordField } from '../more/settings/current-password-field';
import { closeOverlays } from '../shell/overlays';

/** Stands in for the whole app while it is locked. The phone asks first, and the password is the last resort. */
@Component({
  selector: 'app-lock-screen',
  imports: [CurrentPasswordField, EmptyState, FailureBanner, IonButton, ReactiveFormsModule, TextPipe],
  template: `
    @if (hasTexts()) {
      <h1 class="sr-only">{{ 'shell.brand' | t }}</h1>
      <app-empty [icon]="icons.lockKeyhole" [heading]="'lock.title' | t" [text]="'lock.text' | t">
        <ion-button [attr.aria-busy]="ask.busy()" (click)="ask.run()">{{ 'lock.unlock' | t }}</ion-button>
      </app-empty>
      @if (unrecognised()) {
        <form class="pad stack" [formGroup]="form" (ngSubmit)="unlock.run()">
          <app-current-password-field label="settings.password.yours" [control]="form.controls.password" />
          <app-failure [of]="unlock.failure()" />
          <ion-button type="submit" fill="outline" [attr.aria-busy]="unlock.busy()">{{
            'lock.byPassword' | t
          }}</ion-button>
          <ion-button fill="clear" (click)="session.signOut()">{{ 'settings.signOut' | t }}</ion-button>
        </form>
      }
    }
  `,
  styles: `
    :host {
      position: absolute;
      inset: 0;
      /* Above Ionic's toasts. */
      z-index: 70000;
      display: grid;
      grid-template-columns: minmax(0, 28rem);
      place-content: safe center;
      padding: var(--safe-top) 0 var(--safe-bottom);
      overflow-y: auto;
      background: var(--ground);
    }
  `,
  host: { role: 'main', tabindex: '-1' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class LockScreen {
  private readonly store = inject(UnlockStore);

  protected readonly session = inject(SessionStore);
  protected readonly icons = { lockKeyhole };
  protected readonly hasTexts = signal(false);
  protected readonly unrecognised = signal(false);
  protected readonly ask = action(async () => this.unrecognised.set(!(await this.store.byPhone())));
  protected readonly form = inject(NonNullableFormBuilder).group({ password: ['', anyPassword] });
  protected readonly unlock = submission(this.form, ({ password }) => this.store.byPassword(password));

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    const translator = inject(Translator);
    const { lifecycle } = inject(ShellStore);
    closeOverlays();
    void Promise.all([translator.load('lock'), translator.load('settings')]).then(() => {
      this.hasTexts.set(true);
      host.focus();
      return this.ask.run();
    });
    const pressed = inject(Platform).backButton.subscribeWithPriority(BACK_PRIORITY.interruption, () =>
      lifecycle.minimise(),
    );
    inject(DestroyRef).onDestroy(() => pressed.unsubscribe());
  }
}
