import { ChangeDetectionStrategy, Component, inject, viewChild } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { lengthWithin, submission } from '../../../shared/forms';
import { LIMITS } from '../../../shared/limits';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Field } from '../../../shared/ui/field';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Toasts } from '../../../shared/ui/toasts';
import { Drafts } from '../../../store/cache/drafts';
import { DetailsStore } from '../../../store/more/details.store';

@Component({
  selector: 'app-address-page',
  imports: [FailureBanner, Field, IonButton, IonInput, Page, ReactiveFormsModule, ResourceView, TextPipe],
  template: `
    <app-page back="/more/details" [heading]="'household.address.label' | t" [sources]="[store.details]">
      <app-resource [of]="store.details">
        <form class="pad stack" [formGroup]="form" (ngSubmit)="save.run()">
          <p class="quiet">{{ 'household.address.text' | t }}</p>
          <app-field [label]="'household.address.street' | t">
            <ion-input formControlName="address" autocomplete="street-address" autocapitalize="words" />
          </app-field>
          <app-field [label]="'household.address.postcode' | t">
            <ion-input formControlName="postcode" autocomplete="postal-code" autocapitalize="characters" />
          </app-field>
          <app-field [label]="'household.address.city' | t">
            <ion-input
              formControlName="city"
              autocomplete="address-level2"
              autocapitalize="words"
              enterkeyhint="done"
            />
          </app-field>
          <app-failure [of]="save.failure()" />
          <ion-button type="submit" [attr.aria-busy]="save.busy()">{{ 'household.save' | t }}</ion-button>
        </form>
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class AddressPage {
  private readonly toasts = inject(Toasts);
  private readonly page = viewChild.required(Page);

  protected readonly store = inject(DetailsStore);
  protected readonly form = inject(NonNullableFormBuilder).group({
    address: ['', lengthWithin(LIMITS.address)],
    postcode: ['', lengthWithin(LIMITS.postcode)],
    city: ['', lengthWithin(LIMITS.city)],
  });
  private readonly kept = inject(Drafts).keep(
    this.form,
    () => 'address',
    () => this.store.details.value()?.postal,
  );
  protected readonly save = submission(this.form, async (address) => {
    await this.store.changeAddress(address);
    await this.kept.discard();
    this.toasts.show('household.details.saved');
    await this.page().goBack();
  });
}
