import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { Router } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { LIMITS } from '../../shared/limits';
import { Banner } from '../../shared/ui/banner';
import { ContactUs } from '../../shared/ui/contact-us';
import { FailureBanner } from '../../shared/ui/failure-banner';
import { Field } from '../../shared/ui/field';
import { lengthWithin, submission } from '../../shared/forms';
import { Page } from '../../shared/ui/page';
import { anyPassword } from '../../shared/password-rules';
import { TextPipe } from '../../shared/ui/pipes';
import { SignInStore } from '../../store/shell/sign-in.store';
import { returnPath, tabOf } from '../../utils/app-path';
import { OneTimeCodeField } from './one-time-code-field';
import { SecondStep } from './second-step';

@Component({
  selector: 'app-sign-in-page',
  imports: [
    Banner,
    ContactUs,
    FailureBanner,
    Field,
    IonButton,
    IonInput,
    OneTimeCodeField,
    Page,
    ReactiveFormsModule,
    TextPipe,
  ],
  template: `
    <app-page [back]="back()" [heading]="'shell.signIn' | t">
      <section class="console">
        <p class="cluster console-title">
          <img src="logo.svg" alt="" width="36" height="36" />{{ 'shell.brand' | t }}
        </p>
        <p class="quiet">{{ 'entry.signIn.text' | t }}</p>
      </section>
      <form class="pad stack" [formGroup]="form" (ngSubmit)="signIn.run()">
        @if (!signIn.failure() && reasons[reason() ?? '']; as text) {
          <app-banner>{{ text | t }}</app-banner>
        }
        <app-field [label]="'entry.username' | t" [hint]="'entry.usernameHint' | t">
          <ion-input formControlName="username" autocomplete="username" />
        </app-field>
        <app-field [label]="'entry.password' | t">
          <ion-input
            formControlName="password"
            type="password"
            autocomplete="current-password"
            enterkeyhint="go"
          />
        </app-field>
        @if (secondStep.asked()) {
          <app-one-time-code-field [control]="secondStep.control" [takesFocus]="true" />
        }
        <app-failure [of]="signIn.failure()" />
        <ion-button type="submit" [attr.aria-busy]="signIn.busy()">{{ 'shell.signIn' | t }}</ion-button>
        <div class="actions">
          <ion-button fill="clear" size="small" (click)="choosePassword('forgotten')">
            {{ 'entry.signIn.forgot' | t }}
          </ion-button>
          <ion-button fill="clear" size="small" (click)="choosePassword('first')">
            {{ 'entry.signIn.first' | t }}
          </ion-button>
          <ion-button fill="clear" size="small" (click)="join()">{{ 'entry.signIn.invited' | t }}</ion-button>
        </div>
      </form>
      <app-contact-us />
    </app-page>
  `,
  host: { class: 'narrow' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SignInPage {
  readonly returnUrl = input<string>();
  /** A screen that a guest may see, to go back to. */
  readonly from = input<string>();
  readonly reason = input<string>();

  private readonly store = inject(SignInStore);
  private readonly router = inject(Router);

  // The screen to return to may need an account, so without `from` the way back is to its tab.
  protected readonly back = computed(() =>
    this.from() ? returnPath(this.from()) : `/${tabOf(returnPath(this.returnUrl())) ?? 'account'}`,
  );
  protected readonly reasons: Partial<Record<string, string>> = {
    expired: 'entry.signIn.expired',
    'signed-out': 'entry.signIn.signedOut',
    removed: 'entry.signIn.removed',
  };
  protected readonly secondStep = new SecondStep();
  protected readonly form = inject(NonNullableFormBuilder).group({
    username: [this.store.takeTypedUsername(), lengthWithin(LIMITS.username)],
    password: ['', anyPassword],
    oneTimeCode: this.secondStep.control,
  });
  protected readonly signIn = submission(this.form, async (credentials) => {
    if (!(await this.secondStep.attempt((oneTimeCode) => this.store.signIn({ ...credentials, oneTimeCode }))))
      return;
    await this.router.navigateByUrl(returnPath(this.returnUrl()), { replaceUrl: true });
  });

  protected join(): void {
    void this.router.navigateByUrl('/join', { replaceUrl: true });
  }

  protected choosePassword(why: 'forgotten' | 'first'): void {
    this.store.typedUsername = this.form.controls.username.value;
    const queryParams = { why, returnUrl: this.returnUrl() };
    void this.router.navigate(['/sign-in/password'], { queryParams, replaceUrl: true });
  }
}
