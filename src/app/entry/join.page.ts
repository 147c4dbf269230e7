import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { ActivatedRoute, Router } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { action } from '../../shared/action';
import type { OpenedInvitation } from '../../shared/contract/household';
import { lengthWithin, submission } from '../../shared/forms';
import { LIMITS } from '../../shared/limits';
import { newPassword } from '../../shared/password-rules';
import { FailureBanner } from '../../shared/ui/failure-banner';
import { Field } from '../../shared/ui/field';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';
import { Toasts } from '../../shared/ui/toasts';
import { HouseholdStore } from '../../store/more/household.store';
import { SessionStore } from '../../store/shell/session.store';
import { SignInStore } from '../../store/shell/sign-in.store';

/** Accepts an invitation: with a new sign-in, or with the one that the person has. */
@Component({
  selector: 'app-join-page',
  imports: [FailureBanner, Field, IonButton, IonInput, Page, ReactiveFormsModule, TextPipe],
  templateUrl: './join.page.html',
  host: { class: 'narrow' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class JoinPage {
  private readonly store = inject(HouseholdStore);
  private readonly signInStore = inject(SignInStore);
  private readonly router = inject(Router);
  private readonly toasts = inject(Toasts);
  private readonly forms = inject(NonNullableFormBuilder);

  protected readonly session = inject(SessionStore);
  protected readonly limits = LIMITS;
  protected readonly invitation = signal<OpenedInvitation | undefined>(undefined);

  protected readonly request = this.forms.group({
    code: [
      inject(ActivatedRoute).snapshot.fragment ?? this.store.typedCode,
      lengthWithin(LIMITS.invitationCode),
    ],
  });
  protected readonly lookUp = submission(this.request, async ({ code }) => {
    this.invitation.set(await this.store.lookUp(code));
  });

  protected readonly person = this.forms.group({
    name: ['', lengthWithin(LIMITS.name)],
    newPassword: ['', newPassword],
  });
  protected readonly signUp = submission(this.person, async (person) => {
    await this.signInStore.signUp({ ...person, ...this.request.getRawValue() });
    await this.enter();
  });
  protected readonly accept = action(async () => {
    await this.store.accept(this.request.controls.code.value);
    await this.enter();
  });

  constructor() {
    this.store.typedCode = '';
    if (this.request.valid) void this.lookUp.run();
  }

  protected signInFirst({ email, hasSignIn }: OpenedInvitation): void {
    this.store.typedCode = this.request.controls.code.value;
    this.signInStore.typedUsername = hasSignIn ? email : '';
    void this.router.navigate(['/sign-in'], { queryParams: { returnUrl: '/join' }, replaceUrl: true });
  }

  private async enter(): Promise<void> {
    this.toasts.show('household.join.done', { name: this.invitation()?.accountName ?? '' });
    await this.router.navigateByUrl('/account', { replaceUrl: true });
  }
}
