import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { Failure } from '../failure';
import { Dialog } from './dialog';
import { FailureBanner } from './failure-banner';
import { TextPipe } from './pipes';

/** One line of what an order costs. One without an amount is left out. */
export interface Charge {
  /** A key. */
  label: string;
  note?: string;
  amount: string | undefined;
}

/** Asks to confirm an order, with its price before the purchase. Its content stands above the charges. */
@Component({
  selector: 'app-order-sheet',
  imports: [Dialog, FailureBanner, IonButton, TextPipe],
  template: `
    <app-dialog [heading]="heading()" (dismissed)="cancelled.emit()">
      <ng-content />
      <dl>
        @for (charge of charges(); track charge.label) {
          @if (charge.amount) {
            <div>
              <dt>
                {{ charge.label | t }}
                @if (charge.note) {
                  <span class="row-sub">{{ charge.note }}</span>
                }
              </dt>
              <dd class="figure">{{ charge.amount }}</dd>
            </div>
          }
        }
      </dl>
      <app-failure [of]="failure()" />
      <div class="actions">
        <ion-button fill="outline" (click)="cancelled.emit()">{{ 'shell.cancel' | t }}</ion-button>
        <ion-button [attr.aria-busy]="busy()" (click)="confirm($event)">{{
          'services.confirm.order' | t
        }}</ion-button>
      </div>
    </app-dialog>
  `,
  styles: `
    dl {
      border-top: 1px solid var(--hairline);
    }
    dl > div {
      display: flex;
      flex-wrap: wrap;
      align-items: baseline;
      gap: 0 12px;
      padding-block: 12px;
      border-bottom: 1px solid var(--hairline);
    }
    /* Side by side, a phone is too narrow for the German words on the confirming button. */
    .actions > * {
      flex-basis: 12rem;
    }
    dt {
      display: flex;
      flex: 1 1 8rem;
      flex-direction: column;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class OrderSheet {
  readonly heading = input.required<string>();
  readonly charges = input.required<readonly Charge[]>();
  readonly busy = input(false);
  readonly failure = input<Failure>();
  readonly confirmed = output();
  readonly cancelled = output();

  /** The second half of a double tap must not accept a price that the first half only just brought up. */
  protected confirm({ detail: clicks }: MouseEvent): void {
    if (clicks <= 1) this.confirmed.emit();
  }
}
