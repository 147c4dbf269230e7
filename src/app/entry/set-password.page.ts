import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  signal,
  viewChild,
} from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { Router } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import mailCheck from 'lucide-static/icons/mail-check.svg';
import { LIMITS } from '../../shared/limits';
import { Banner } from '../../shared/ui/banner';
import { ContactUs } from '../../shared/ui/contact-us';
import { FailureBanner } from '../../shared/ui/failure-banner';
import { Field } from '../../shared/ui/field';
import { lengthWithin, submission } from '../../shared/forms';
import { Page } from '../../shared/ui/page';
import { newPassword } from '../../shared/password-rules';
import { TextPipe } from '../../shared/ui/pipes';
import { Toasts } from '../../shared/ui/toasts';
import { SignInStore } from '../../store/shell/sign-in.store';
import { returnPath } from '../../utils/app-path';
import { digitsOf, wholeCode } from './mailed-code';
import { OneTimeCodeField } from './one-time-code-field';
import { SecondStep } from './second-step';

/** A forgotten password and a first one are set the same way, by a one-time code. */
@Component({
  selector: 'app-set-password-page',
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
  templateUrl: './set-password.page.html',
  host: { class: 'narrow' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SetPasswordPage {
  readonly why = input<string>();
  readonly returnUrl = input<string>();

  private readonly store = inject(SignInStore);
  private readonly router = inject(Router);
  private readonly toasts = inject(Toasts);
  private readonly forms = inject(NonNullableFormBuilder);
  private readonly codeField = viewChild<Field>('code');

  protected readonly icons = { mailCheck };
  protected readonly limits = LIMITS;
  protected readonly back = computed(
    () => `/sign-in?returnUrl=${encodeURIComponent(returnPath(this.returnUrl()))}`,
  );
  /** The username for which a code was asked. */
  protected readonly sentFor = signal('');
  protected readonly justSent = signal(false);

  protected readonly request = this.forms.group({
    username: [this.store.takeTypedUsername(), lengthWithin(LIMITS.username)],
  });
  protected readonly sendCode = submission(this.request, async ({ username }) => {
    await this.store.requestCode(username);
    if (this.sentFor()) this.toasts.show('entry.code.sentAgain');
    this.justSent.set(true);
    this.sentFor.set(username.trim());
  });
  protected readonly haveCode = submission(this.request, ({ username }) =>
    Promise.resolve(this.resume(username)),
  );

  protected readonly secondStep = new SecondStep();
  protected readonly confirmation = this.forms.group({
    code: ['', wholeCode],
    newPassword: ['', newPassword],
    oneTimeCode: this.secondStep.control,
  });
  protected readonly save = submission(this.confirmation, async (typed) => {
    const reset = { ...typed, username: this.sentFor(), code: digitsOf(typed.code) };
    if (!(await this.secondStep.attempt((oneTimeCode) => this.store.setPassword({ ...reset, oneTimeCode }))))
      return;
    this.toasts.show('entry.code.saved');
    await this.router.navigateByUrl(returnPath(this.returnUrl()), { replaceUrl: true });
  });

  constructor() {
    afterRenderEffect(() => void this.codeField()?.focus());
    void this.store.codeAwaitedFor().then((username) => {
      const typed = this.request.controls.username.value.trim();
      if (username && [username.trim(), ''].includes(typed)) this.resume(username);
    });
  }

  private resume(username: string): void {
    this.request.setValue({ username });
    this.justSent.set(false);
    this.sentFor.set(username.trim());
  }
}
