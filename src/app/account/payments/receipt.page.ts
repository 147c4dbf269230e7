import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { ConsoleAmount } from '../../../shared/ui/console-amount';
import { Page } from '../../../shared/ui/page';
import { DayPipe, InstantPipe, MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { PaymentsStore } from '../../../store/account/payments.store';
import { paymentLamp } from './payment-lamp';
import { PaymentMethodPipe } from './payment-method.pipe';

@Component({
  selector: 'app-receipt-page',
  imports: [
    ConsoleAmount,
    PaymentMethodPipe,
    DayPipe,
    InstantPipe,
    MoneyPipe,
    Page,
    ResourceView,
    RouterLink,
    TextPipe,
  ],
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

  protected readonly lampOf = paymentLamp;
  protected readonly source = computed(() => this.payments.receipt(this.id()));
}
