import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { Dialog } from '../../../shared/ui/dialog';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { submission } from '../../../shared/forms';
import { anyPassword } from '../../../shared/password-rules';
import { TextPipe } from '../../../shared/ui/pipes';
import { Toasts } from '../../../shared/ui/toasts';
import { SecurityStore } from '../../../store/more/security.store';
import { CurrentPasswordField } from './current-password-field';

@Component({
  selector: 'app-end-session-dialog',
  imports: [CurrentPasswordField, Dialog, FailureBanner, IonButton, ReactiveFormsModule, TextPipe],
  template: `
    <app-dialog [heading]="'settings.sessions.question' | t: { name: name() }" (dismissed)="closed.emit()">
      <form class="stack" [formGroup]="form" (ngSubmit)="signOut.run()">
        <p class="quiet">{{ 'settings.sessions.effect' | t }}</p>
        <app-current-password-field [control]="form.controls.password" />
        <app-failure [of]="signOut.failure()" />
        <div class="actions">
          <ion-button fill="outline" (click)="closed.emit()">{{ 'shell.cancel' | t }}</ion-button>
          <ion-button type="submit" fill="outline" color="danger" [attr.aria-busy]="signOut.busy()">{{
            'settings.signOut' | t
          }}</ion-button>
        </div>
      </form>
    </app-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class EndSessionDialog {
  readonly sessionId = input.required<string>();
  readonly name = input.required<string>();
  readonly closed = output();

  private readonly store = inject(SecurityStore);
  private readonly toasts = inject(Toasts);

  protected readonly form = inject(NonNullableFormBuilder).group({ password: ['', anyPassword] });
  protected readonly signOut = submission(this.form, async ({ password }) => {
    await this.store.endSession(this.sessionId(), password);
    this.toasts.show('settings.sessions.done', { name: this.name() });
    this.closed.emit();
  });
}
