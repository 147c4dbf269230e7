import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { Quote, Service } from '../../../shared/contract/services';
import type { Failure } from '../../../shared/failure';
import { Banner } from '../../../shared/ui/banner';
import { Dialog } from '../../../shared/ui/dialog';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { DayPipe, MoneyPipe, TextPipe } from '../../../shared/ui/pipes';

export interface Offer {
  service: Service;
  quote: Quote;
  /** The price that the customer saw before, if it has changed. */
  formerPrice?: string;
}

/** The price before the purchase. */
@Component({
  selector: 'app-activation-dialog',
  imports: [Banner, DayPipe, Dialog, FailureBanner, IonButton, MoneyPipe, TextPipe],
  template: `
    @let service = offer().service;
    @let quote = offer().quote;
    @let price = service.monthlyPrice | money: service.currency;
    <app-dialog
      [heading]="'services.confirm.title' | t: { name: service.name }"
      (dismissed)="cancelled.emit()"
    >
      <p class="quiet">{{ 'services.confirm.line' | t: { number: number() } }}</p>
      @if (offer().formerPrice; as former) {
        <app-banner tone="waiting">
          {{ 'services.confirm.priceChanged' | t: { former: former | money: service.currency, price } }}
        </app-banner>
      }
      <dl>
        <div>
          <dt>{{ 'services.monthlyPrice' | t }}</dt>
          <dd class="figure">{{ price }}</dd>
        </div>
        <div>
          <dt>
            {{ 'services.confirm.partMonth' | t }}
            <span class="row-sub">{{ quote.from | day: 'short' }} – {{ quote.until | day: 'short' }}</span>
          </dt>
          <dd class="figure">{{ quote.partMonth | money: service.currency }}</dd>
        </div>
        @if (quote.nextBill) {
          <div>
            <dt>
              {{ 'services.confirm.nextBill' | t }}
              <span class="row-sub">{{ 'services.confirm.estimate' | t }}</span>
            </dt>
            <dd class="figure">{{ quote.nextBill | money: service.currency }}</dd>
          </div>
        }
      </dl>
      <app-failure [of]="failure()" />
      <div class="actions">
        <ion-button fill="outline" (click)="cancelled.emit()">{{ 'shell.cancel' | t }}</ion-button>
        <ion-button [attr.aria-busy]="busy()" (click)="confirm($event)">
          {{ 'services.confirm.order' | t }}
        </ion-button>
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
export class ActivationDialog {
  readonly offer = input.required<Offer>();
  readonly number = input<string>();
  readonly busy = input(false);
  readonly failure = input<Failure>();
  readonly confirmed = output();
  readonly cancelled = output();

  /** The second half of a double tap must not accept a price that the first half only just brought up. */
  protected confirm({ detail: clicks }: MouseEvent): void {
    if (clicks <= 1) this.confirmed.emit();
  }
}
