import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import type { Quote, Service } from '../../../shared/contract/services';
import type { Failure } from '../../../shared/failure';
import { Banner } from '../../../shared/ui/banner';
import { OrderSheet } from '../../../shared/ui/order-sheet';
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
  imports: [Banner, DayPipe, MoneyPipe, OrderSheet, TextPipe],
  template: `
    @let service = offer().service;
    @let quote = offer().quote;
    @let price = service.monthlyPrice | money: service.currency;
    <app-order-sheet
      [heading]="'services.confirm.title' | t: { name: service.name }"
      [charges]="[
        { label: 'services.monthlyPrice', amount: price },
        {
          label: 'services.confirm.partMonth',
          note: (quote.from | day: 'short') + ' – ' + (quote.until | day: 'short'),
          amount: (quote.partMonth | money: service.currency),
        },
        {
          label: 'services.confirm.nextBill',
          note: ('services.confirm.estimate' | t),
          amount: quote.nextBill && (quote.nextBill | money: service.currency),
        },
      ]"
      [busy]="busy()"
      [failure]="failure()"
      (confirmed)="confirmed.emit()"
      (cancelled)="cancelled.emit()"
    >
      <p class="quiet">{{ 'services.confirm.line' | t: { number: number() } }}</p>
      @if (offer().formerPrice; as former) {
        <app-banner tone="waiting">
          {{ 'services.confirm.priceChanged' | t: { former: former | money: service.currency, price } }}
        </app-banner>
      }
    </app-order-sheet>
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
}
