import { ChangeDetectionStrategy, Component, inject, viewChild } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { emailAddress } from '../../../shared/email-rule';
import { submission } from '../../../shared/forms';
import { INVITATION_DAYS } from '../../../shared/limits';
import { anyPassword } from '../../../shared/password-rules';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Field } from '../../../shared/ui/field';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Toasts } from '../../../shared/ui/toasts';
import { ServicesStore } from '../../../store/account/services.store';
import { HouseholdStore } from '../../../store/more/household.store';
import { CurrentPasswordField } from '../settings/current-password-field';
import { placeControls, PlaceFields, placeOf } from './place-fields';

@Component({
  selector: 'app-invite-page',
  imports: [
    CurrentPasswordField,
    FailureBanner,
    Field,
    IonButton,
    IonInput,
    Page,
    PlaceFields,
    ReactiveFormsModule,
    ResourceView,
    TextPipe,
  ],
  template: `
    <app-page back="/more/household" [heading]="'household.invite.title' | t" [sources]="[connections]">
      <app-resource [of]="connections">
        <form class="pad stack" [formGroup]="form" (ngSubmit)="send.run()">
          <app-field [label]="'household.invite.email' | t" [hint]="'household.invite.hint' | t: { days }">
            <ion-input formControlName="email" type="email" inputmode="email" autocomplete="off" />
          </app-field>
          <app-place-fields [controls]="form.controls" />
          <app-current-password-field label="settings.password.yours" [control]="form.controls.password" />
          <app-failure [of]="send.failure()" />
          <ion-button type="submit" [attr.aria-busy]="send.busy()">{{
            'household.invite.send' | t
          }}</ion-button>
        </form>
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class InvitePage {
  private readonly store = inject(HouseholdStore);
  private readonly toasts = inject(Toasts);
  private readonly page = viewChild.required(Page);

  protected readonly connections = inject(ServicesStore).connections;
  protected readonly days = INVITATION_DAYS;
  protected readonly form = inject(NonNullableFormBuilder).group({
    email: ['', emailAddress],
    ...placeControls(),
    password: ['', anyPassword],
  });
  protected readonly send = submission(this.form, async ({ email, password, ...place }) => {
    await this.store.invite({ email, password, ...placeOf(place) });
    this.toasts.show('household.invite.sent', { email });
    await this.page().goBack();
  });
}
