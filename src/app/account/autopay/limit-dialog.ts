import { ChangeDetectionStrategy, Component, inject, output } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { BRAND } from '../../../shared/brand';
import { submission } from '../../../shared/forms';
import { Dialog } from '../../../shared/ui/dialog';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Field } from '../../../shared/ui/field';
import { TextPipe } from '../../../shared/ui/pipes';
import { AutopayStore } from '../../../store/account/autopay.store';
import { limitControl, limitOf } from './limit-control';

@Component({
  selector: 'app-limit-dialog',
  imports: [Dialog, FailureBanner, Field, IonButton, IonInput, ReactiveFormsModule, TextPipe],
  template: `
    <app-dialog [heading]="'autopay.limit' | t" (dismissed)="closed.emit()">
      <form class="stack" [formGroup]="form" (ngSubmit)="save.run()">
        <app-field [label]="'autopay.limitField' | t: { currency }" [hint]="'autopay.limitHint' | t">
          <ion-input formControlName="limit" inputmode="decimal" />
        </app-field>
        <app-failure [of]="save.failure()" />
        <div class="actions">
          <ion-button fill="outline" (click)="closed.emit()">{{ 'shell.cancel' | t }}</ion-button>
          <ion-button type="submit" [attr.aria-busy]="save.busy()">{{ 'autopay.save' | t }}</ion-button>
        </div>
      </form>
    </app-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class LimitDialog {
  readonly closed = output();

  private readonly store = inject(AutopayStore);

  protected readonly currency = inject(BRAND).currency;
  protected readonly form = inject(NonNullableFormBuilder).group({ limit: limitControl(this.currency) });
  protected readonly save = submission(this.form, async ({ limit }) => {
    await this.store.setLimit(limitOf(limit, this.currency));
    this.closed.emit();
  });

  constructor() {
    this.form.setValue({ limit: this.store.autopay.value()?.limit ?? '' });
  }
}
