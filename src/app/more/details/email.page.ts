import { ChangeDetectionStrategy, Component, computed, inject, signal, viewChild } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import mailCheck from 'lucide-static/icons/mail-check.svg';
import { emailAddress } from '../../../shared/email-rule';
import { submission } from '../../../shared/forms';
import { anyPassword } from '../../../shared/password-rules';
import { Banner } from '../../../shared/ui/banner';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Field } from '../../../shared/ui/field';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Toasts } from '../../../shared/ui/toasts';
import { DetailsStore } from '../../../store/more/details.store';
import { digitsOf, wholeCode } from '../../entry/mailed-code';
import { CurrentPasswordField } from '../settings/current-password-field';

@Component({
  selector: 'app-email-page',
  imports: [
    Banner,
    CurrentPasswordField,
    FailureBanner,
    Field,
    IonButton,
    IonInput,
    Page,
    ReactiveFormsModule,
    ResourceView,
    TextPipe,
  ],
  template: `
    <app-page back="/more/details" [heading]="'household.email.label' | t" [sources]="[store.details]">
      <app-resource [of]="store.details">
        @if (awaited(); as email) {
          <form class="pad stack" [formGroup]="confirmation" (ngSubmit)="confirm.run()">
            <app-banner tone="accent" [icon]="icons.mailCheck">{{
              'household.email.sent' | t: { email }
            }}</app-banner>
            <app-field [label]="'entry.code.label' | t">
              <ion-input
                class="figure"
                formControlName="code"
                inputmode="numeric"
                autocomplete="one-time-code"
                enterkeyhint="go"
              />
            </app-field>
            <app-failure [of]="confirm.failure()" />
            <ion-button type="submit" [attr.aria-busy]="confirm.busy()">{{
              'household.email.confirm' | t
            }}</ion-button>
            <ion-button fill="clear" size="small" (click)="startAgain(email)">{{
              'household.email.again' | t
            }}</ion-button>
          </form>
        } @else {
          <form class="pad stack" [formGroup]="request" (ngSubmit)="begin.run()">
            <p class="quiet">{{ 'household.email.text' | t }}</p>
            <app-field [label]="'household.email.new' | t">
              <ion-input formControlName="email" type="email" inputmode="email" autocomplete="email" />
            </app-field>
            <app-current-password-field
              label="settings.password.yours"
              [control]="request.controls.password"
            />
            <app-failure [of]="begin.failure()" />
            <ion-button type="submit" [attr.aria-busy]="begin.busy()">{{ 'entry.code.send' | t }}</ion-button>
          </form>
        }
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class EmailPage {
  private readonly forms = inject(NonNullableFormBuilder);
  private readonly toasts = inject(Toasts);
  private readonly page = viewChild.required(Page);
  private readonly startsAgain = signal(false);

  protected readonly store = inject(DetailsStore);
  protected readonly icons = { mailCheck };
  /** The server knows it, so the code can be entered after a restart too. */
  protected readonly awaited = computed(() =>
    this.startsAgain() ? undefined : this.store.details.value()?.awaitedEmail,
  );

  protected readonly request = this.forms.group({ email: ['', emailAddress], password: ['', anyPassword] });
  protected readonly begin = submission(this.request, async (change) => {
    await this.store.beginEmailChange(change);
    this.startsAgain.set(false);
    this.request.reset();
    this.confirmation.reset();
    this.page().focusTitle();
  });

  protected readonly confirmation = this.forms.group({ code: ['', wholeCode] });
  protected readonly confirm = submission(this.confirmation, async ({ code }) => {
    await this.store.confirmEmailChange({ email: this.awaited() ?? '', code: digitsOf(code) });
    this.toasts.show('household.email.changed');
    await this.page().goBack();
  });

  protected startAgain(email: string): void {
    this.request.reset({ email });
    this.startsAgain.set(true);
    this.page().focusTitle();
  }
}
