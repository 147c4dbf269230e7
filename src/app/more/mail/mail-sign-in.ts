import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { LIMITS } from '../../../shared/limits';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Field } from '../../../shared/ui/field';
import { lengthWithin, submission } from '../../../shared/forms';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { Toasts } from '../../../shared/ui/toasts';
import { MailSessionStore } from '../../../store/more/mail-session.store';

/** Stands in for a mail screen's content while there is no mail token, so the customer keeps their place. */
@Component({
  selector: 'app-mail-sign-in',
  imports: [FailureBanner, Field, IonButton, IonInput, ReactiveFormsModule, TextPipe],
  template: `
    <section class="console">
      <h2 class="console-title">{{ 'mail.signIn.title' | t }}</h2>
      <p class="quiet">{{ (session.username() ? 'mail.signIn.again' : 'mail.signIn.text') | t }}</p>
    </section>
    <form class="pad stack" [formGroup]="form" (ngSubmit)="signIn.run()">
      <app-field [label]="'mail.signIn.address' | t">
        <ion-input formControlName="username" inputmode="email" autocomplete="section-mailbox username" />
      </app-field>
      <app-field [label]="'mail.signIn.password' | t">
        <ion-input
          formControlName="password"
          type="password"
          autocomplete="section-mailbox current-password"
          enterkeyhint="go"
        />
      </app-field>
      <app-failure [of]="signIn.failure()" />
      <ion-button type="submit" [attr.aria-busy]="signIn.busy()">{{ 'shell.signIn' | t }}</ion-button>
    </form>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class MailSignIn {
  private readonly page = inject(Page);
  private readonly toasts = inject(Toasts);
  protected readonly session = inject(MailSessionStore);

  protected readonly form = inject(NonNullableFormBuilder).group({
    username: [this.session.username(), lengthWithin(LIMITS.username)],
    password: ['', lengthWithin(LIMITS.password, (text) => text.length)],
  });
  protected readonly signIn = submission(this.form, async (credentials) => {
    await this.session.signIn(credentials);
    this.page.focusTitle();
    this.toasts.announce('mail.signIn.done');
  });
}
