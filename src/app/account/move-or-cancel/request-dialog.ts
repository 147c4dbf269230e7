import { ChangeDetectionStrategy, Component, inject, input, output, type OnInit } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import type { ContractAction } from '../../../shared/contract/orders';
import type { Connection } from '../../../shared/contract/services';
import { lengthWithin, submission } from '../../../shared/forms';
import { LIMITS } from '../../../shared/limits';
import { Dialog } from '../../../shared/ui/dialog';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Field } from '../../../shared/ui/field';
import { TextPipe } from '../../../shared/ui/pipes';
import { ContractStore } from '../../../store/account/contract.store';
import { Drafts } from '../../../store/cache/drafts';

@Component({
  selector: 'app-request-dialog',
  imports: [Dialog, FailureBanner, Field, IonButton, IonInput, ReactiveFormsModule, TextPipe],
  template: `
    @let texts = 'contract.' + action();
    <app-dialog
      [heading]="texts + '.question' | t: { number: line().displayNumber }"
      (dismissed)="closed.emit()"
    >
      <form class="stack" [formGroup]="form" (ngSubmit)="send.run()">
        <p class="quiet">{{ texts + '.about' | t }}</p>
        @if (action() === 'move') {
          <app-field [label]="'contract.address' | t"
            ><ion-input formControlName="address" autocomplete="street-address" autocapitalize="words"
          /></app-field>
          <app-field [label]="'contract.postcode' | t"
            ><ion-input formControlName="postcode" autocomplete="postal-code"
          /></app-field>
          <app-field [label]="'contract.city' | t"
            ><ion-input formControlName="city" autocomplete="address-level2" autocapitalize="words"
          /></app-field>
        }
        <app-field [label]="texts + '.day' | t" [hint]="texts + '.dayHint' | t"
          ><ion-input type="date" formControlName="wantedOn"
        /></app-field>
        <app-failure [of]="send.failure()" />
        <ion-button type="submit" [attr.aria-busy]="send.busy()">{{ texts + '.send' | t }}</ion-button>
        <ion-button fill="clear" (click)="closed.emit()">{{ 'contract.notNow' | t }}</ion-button>
      </form>
    </app-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class RequestDialog implements OnInit {
  readonly action = input.required<ContractAction>();
  readonly line = input.required<Connection>();
  readonly closed = output();
  readonly sent = output();

  private readonly store = inject(ContractStore);

  protected readonly form = inject(NonNullableFormBuilder).group({
    address: '',
    postcode: '',
    city: '',
    wantedOn: '',
  });
  private readonly kept = inject(Drafts).keep(this.form, () => `${this.action()}-${this.line().id}`);

  protected readonly send = submission(this.form, async ({ wantedOn, ...newAddress }) => {
    await this.store.request(
      this.line().id,
      this.action() === 'move'
        ? { action: 'move', wantedOn, newAddress }
        : { action: 'cancel', wantedOn: wantedOn || undefined },
    );
    await this.kept.discard();
    this.sent.emit();
  });

  ngOnInit(): void {
    if (this.action() !== 'move') return;
    const { controls } = this.form;
    for (const name of ['address', 'postcode', 'city'] as const)
      controls[name].setValidators(lengthWithin(LIMITS[name]));
    controls.wantedOn.setValidators(lengthWithin({ min: 1, max: Infinity }));
  }
}
