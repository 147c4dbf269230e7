import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  viewChild,
} from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import userX from 'lucide-static/icons/user-x.svg';
import { action } from '../../../shared/action';
import type { HouseholdPerson } from '../../../shared/contract/household';
import { submission } from '../../../shared/forms';
import { anyPassword } from '../../../shared/password-rules';
import { Confirm } from '../../../shared/ui/confirm';
import { EmptyState } from '../../../shared/ui/empty-state';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Toasts } from '../../../shared/ui/toasts';
import { ServicesStore } from '../../../store/account/services.store';
import { HouseholdStore } from '../../../store/more/household.store';
import { CurrentPasswordField } from '../settings/current-password-field';
import { placeControls, PlaceFields, placeOf } from './place-fields';

@Component({
  selector: 'app-person-page',
  imports: [
    CurrentPasswordField,
    EmptyState,
    FailureBanner,
    IonButton,
    Page,
    PlaceFields,
    ReactiveFormsModule,
    ResourceView,
    TextPipe,
  ],
  template: `
    <app-page
      back="/more/household"
      [heading]="person()?.name ?? ('more.household' | t)"
      [sources]="[store.household, connections]"
    >
      <app-resource [of]="store.household" [empty]="!person()">
        <app-empty [icon]="icons.userX" [heading]="'household.gone' | t" />
        @if (person(); as person) {
          <form class="pad stack" [formGroup]="form" (ngSubmit)="save.run()">
            <p class="quiet">{{ 'household.signsInAs' | t: { email: person.email ?? person.name } }}</p>
            <app-place-fields [controls]="form.controls" />
            <app-current-password-field label="settings.password.yours" [control]="form.controls.password" />
            <app-failure [of]="save.failure()" />
            <ion-button type="submit" [attr.aria-busy]="save.busy()">{{ 'household.save' | t }}</ion-button>
          </form>
          <div class="pad stack">
            <app-failure [of]="remove.failure()" />
            <ion-button
              fill="outline"
              color="danger"
              [attr.aria-busy]="remove.busy()"
              (click)="remove.run(person)"
            >
              {{ 'household.remove.action' | t }}
            </ion-button>
          </div>
        }
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PersonPage {
  readonly id = input.required<string>();

  private readonly confirm = inject(Confirm);
  private readonly toasts = inject(Toasts);
  private readonly page = viewChild.required(Page);

  protected readonly store = inject(HouseholdStore);
  protected readonly connections = inject(ServicesStore).connections;
  protected readonly icons = { userX };
  protected readonly person = computed(() =>
    this.store.household.value()?.people.find(({ id }) => id === this.id()),
  );
  protected readonly form = inject(NonNullableFormBuilder).group({
    ...placeControls(),
    password: ['', anyPassword],
  });
  protected readonly save = submission(this.form, async ({ password, ...place }) => {
    await this.store.changePlace(this.id(), { password, ...placeOf(place) });
    this.toasts.show('household.details.saved');
    await this.page().goBack();
  });
  protected readonly remove = action(async ({ id, name }: HouseholdPerson) => {
    const question = {
      title: 'household.remove.title',
      message: 'household.remove.text',
      confirm: 'household.remove.confirm',
    };
    if (!(await this.confirm.ask({ ...question, params: { name }, danger: true }))) return;
    await this.store.remove(id);
    this.toasts.show('household.remove.done', { name });
    await this.page().goBack();
  });

  constructor() {
    effect(() => {
      const person = this.person();
      if (person && this.form.pristine)
        this.form.patchValue({ role: person.role, connectionId: person.connectionId ?? '' });
    });
  }
}
