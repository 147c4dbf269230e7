import { ChangeDetectionStrategy, Component, inject, viewChild } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { ONE_TIME_CODE } from '../../../shared/limits';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Field } from '../../../shared/ui/field';
import { lengthWithin, submission } from '../../../shared/forms';
import { Page } from '../../../shared/ui/page';
import { anyPassword } from '../../../shared/password-rules';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Toasts } from '../../../shared/ui/toasts';
import { SecurityStore } from '../../../store/more/security.store';
import { OneTimeCodeField } from '../../entry/one-time-code-field';
import { CurrentPasswordField } from './current-password-field';
import { TwoStepSetup } from './two-step-setup';

@Component({
  selector: 'app-two-step-page',
  imports: [
    CurrentPasswordField,
    FailureBanner,
    Field,
    IonButton,
    IonInput,
    OneTimeCodeField,
    Page,
    ReactiveFormsModule,
    ResourceView,
    TextPipe,
    TwoStepSetup,
  ],
  templateUrl: './two-step.page.html',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class TwoStepPage {
  private readonly forms = inject(NonNullableFormBuilder);
  private readonly toasts = inject(Toasts);
  private readonly page = viewChild.required(Page);

  protected readonly store = inject(SecurityStore);

  protected readonly start = this.forms.group({ password: ['', anyPassword] });
  protected readonly begin = submission(this.start, async ({ password }) => {
    await this.store.setUpSecondFactor(password);
    this.showNext();
  });

  protected readonly confirmation = this.forms.group({ oneTimeCode: ['', lengthWithin(ONE_TIME_CODE)] });
  protected readonly turnOn = submission(this.confirmation, async ({ oneTimeCode }) => {
    await this.store.turnOnSecondFactor(oneTimeCode);
    this.finish('settings.twoStep.turnedOn');
  });

  protected readonly removal = this.forms.group({
    password: ['', anyPassword],
    oneTimeCode: ['', lengthWithin(ONE_TIME_CODE)],
  });
  protected readonly turnOff = submission(this.removal, async (removal) => {
    await this.store.turnOffSecondFactor(removal);
    this.finish('settings.twoStep.turnedOff');
  });

  protected async cancel(): Promise<void> {
    await this.store.setup.clear();
    this.showNext();
  }

  private finish(message: string): void {
    this.showNext();
    this.toasts.show(message);
  }

  /** The form that had the focus is about to go. */
  private showNext(): void {
    for (const form of [this.start, this.confirmation, this.removal]) form.reset();
    this.page().scrollToTop();
    this.page().focusTitle();
  }
}
