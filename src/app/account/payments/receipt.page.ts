import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { Page } from '../../../shared/ui/page';
import { DayPipe, InstantPipe, MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { PaymentsStore } from '../../../store/account/payments.store';
import { paymentLamp } from './payment-lamp';

/** By Mollie's id: those that the texts name, and those that are brands. Any other shows its id. */
const NAMED_METHODS = ['creditcard', 'banktransfer', 'directdebit'];
const METHOD_BRANDS: Partial<Record<string, string>> = {
  applepay: 'Apple Pay',
  bancontact: 'Bancontact',
  eps: 'EPS',
  ideal: 'iDEAL',
  klarna: 'Klarna',
  paypal: 'PayPal',
  przelewy24: 'Przelewy24',
  twint: 'TWINT',
};

@Component({
  selector: 'app-receipt-page',
  imports: [DayPipe, InstantPipe, MoneyPipe, Page, ResourceView, RouterLink, TextPipe],
  templateUrl: './receipt.page.html',
  styles: `
    dl {
      margin-top: 16px;
    }
    dl .row {
      flex-wrap: wrap;
      justify-content: space-between;
    }
    dt {
      color: var(--quiet);
    }
    dd,
    .row-sub {
      white-space: normal;
    }
    dd {
      min-width: 0;
      margin: 0;
      user-select: text;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ReceiptPage {
  readonly id = input.required<string>();

  private readonly payments = inject(PaymentsStore);

  protected readonly namedMethods = NAMED_METHODS;
  protected readonly methodBrands = METHOD_BRANDS;
  protected readonly lampOf = paymentLamp;
  protected readonly source = computed(() => this.payments.receipt(this.id()));
}
