import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  signal,
  type OnInit,
} from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import { IonInput } from '@ionic/angular/ion-input';
import { BRAND } from '../../../shared/brand';
import type { Autopay } from '../../../shared/contract/autopay';
import type { Bill } from '../../../shared/contract/bills';
import { submission } from '../../../shared/forms';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Field } from '../../../shared/ui/field';
import { MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { Segmented } from '../../../shared/ui/segmented';
import { AutopayStore } from '../../../store/account/autopay.store';
import { limitControl, limitOf } from './limit-control';

/** The mandate's words, and the way to its checkout. */
@Component({
  selector: 'app-set-up-form',
  imports: [
    FailureBanner,
    Field,
    IonButton,
    IonCheckbox,
    IonInput,
    MoneyPipe,
    ReactiveFormsModule,
    Segmented,
    TextPipe,
  ],
  template: `
    <form class="pad stack" [formGroup]="form" (ngSubmit)="send.run()">
      @if (!bill()) {
        @if (kinds().length > 1) {
          <app-segmented [label]="'autopay.method' | t" [options]="kinds()" [(value)]="kind" />
        }
        <p class="quiet small">{{ 'autopay.check.' + kind() | t }}</p>
      }
      @if (autopay().state !== 'on') {
        <app-field [label]="'autopay.limitField' | t: { currency }" [hint]="'autopay.limitHint' | t">
          <ion-input formControlName="limit" inputmode="decimal" />
        </app-field>
      }
      <p class="terms small">{{ autopay().terms }}</p>
      <ion-checkbox
        formControlName="accepts"
        labelPlacement="end"
        justify="start"
        (ionChange)="unaccepted.set(false)"
      >
        {{ 'autopay.accept' | t }}
      </ion-checkbox>
      @if (unaccepted()) {
        <p class="small toned" data-tone="bad" role="alert">{{ 'autopay.acceptNeeded' | t }}</p>
      }
      <app-failure [of]="send.failure()" />
      <ion-button type="submit" [attr.aria-busy]="send.busy()">
        @if (bill(); as bill) {
          {{ 'autopay.payAndStart' | t: { amount: bill.owed | money: bill.currency } }}
        } @else {
          {{ 'autopay.toCheckout' | t }}
        }
      </ion-button>
    </form>
  `,
  styles: `
    .terms {
      padding: 12px;
      border: 1px solid var(--hairline);
      border-radius: 8px;
      background: var(--surface);
    }
    ion-checkbox {
      font-weight: 600;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SetUpForm implements OnInit {
  readonly autopay = input.required<Autopay>();
  /** The bill that the checkout also pays. */
  readonly bill = input<Bill>();

  private readonly store = inject(AutopayStore);

  protected readonly currency = inject(BRAND).currency;
  protected readonly kinds = computed(() =>
    this.autopay().methodKinds.map((value) => ({ value, label: `autopay.kind.${value}` })),
  );
  private readonly firstKind = computed(() => this.autopay().methodKinds[0] ?? 'card');
  protected readonly kind = linkedSignal(this.firstKind);
  protected readonly unaccepted = signal(false);
  protected readonly form = inject(NonNullableFormBuilder).group({
    limit: limitControl(this.currency),
    accepts: false,
  });

  protected readonly send = submission(this.form, async ({ limit, accepts }) => {
    this.unaccepted.set(!accepts);
    if (!accepts) return;
    const bill = this.bill();
    await this.store.setUp({
      ...(this.autopay().state === 'on' ? { newMethod: true } : { limit: limitOf(limit, this.currency) }),
      ...(bill ? { billId: bill.id, amount: bill.owed } : { methodKind: this.kind() }),
    });
  });

  ngOnInit(): void {
    this.form.controls.limit.setValue(this.autopay().limit ?? '');
  }
}
