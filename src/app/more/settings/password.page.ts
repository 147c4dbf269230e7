import { ChangeDetectionStrategy, Component, inject, viewChild } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { LIMITS } from '../../../shared/limits';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Field } from '../../../shared/ui/field';
import { submission } from '../../../shared/forms';
import { Page } from '../../../shared/ui/page';
import { anyPassword, newPassword } from '../../../shared/password-rules';
import { TextPipe } from '../../../shared/ui/pipes';
import { Toasts } from '../../../shared/ui/toasts';
import { SecurityStore } from '../../../store/more/security.store';
import { CurrentPasswordField } from './current-password-field';

@Component({
  selector: 'app-password-page',
  imports: [
    CurrentPasswordField,
    FailureBanner,
    Field,
    IonButton,
    IonInput,
    Page,
    ReactiveFormsModule,
    TextPipe,
  ],
  template: `
    <app-page back="/more/settings" [heading]="'settings.password.title' | t">
      <form class="pad stack" [formGroup]="form" (ngSubmit)="save.run()">
        <p class="quiet">{{ 'settings.password.text' | t }}</p>
        <app-current-password-field [control]="form.controls.currentPassword" />
        <app-field
          [label]="'entry.newPassword' | t"
          [hint]="'entry.newPasswordHint' | t: { count: limits.newPassword.min }"
        >
          <ion-input formControlName="newPassword" type="password" autocomplete="new-password" />
        </app-field>
        <app-failure [of]="save.failure()" />
        <ion-button type="submit" [attr.aria-busy]="save.busy()">
          {{ 'settings.password.title' | t }}
        </ion-button>
      </form>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PasswordPage {
  private readonly store = inject(SecurityStore);
  private readonly toasts = inject(Toasts);
  private readonly page = viewChild.required(Page);

  protected readonly limits = LIMITS;
  protected readonly form = inject(NonNullableFormBuilder).group({
    currentPassword: ['', anyPassword],
    newPassword: ['', newPassword],
  });
  protected readonly save = submission(this.form, async (change) => {
    await this.store.changePassword(change);
    this.form.reset();
    this.toasts.show('settings.password.changed');
    if (this.page().active()) await this.page().goBack();
  });
}
