import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Payment } from '../../../shared/contract/payments';
import { InstantPipe, MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { paymentLamp } from './payment-lamp';
import { PaymentMethodPipe } from './payment-method.pipe';

@Component({
  selector: 'app-payment-row',
  imports: [InstantPipe, MoneyPipe, PaymentMethodPipe, RouterLink, TextPipe],
  template: `
    @let it = payment();
    <a class="row" [routerLink]="['/account/payments', it.id]">
      <span class="row-main">
        <span class="row-title">{{ it.paidAt ?? it.createdAt | instant }}</span>
        <span class="row-sub"
          >{{ (it.paidAt ? 'bills.receipt.title' : 'bills.receipt.attempt') | t }}
          @if (it.method) {
            · {{ it.method | paymentMethod }}
          }
        </span>
      </span>
      <span class="row-end">
        <span class="figure">{{ it.amount | money: it.currency }}</span>
        <span class="lamp" [attr.data-tone]="lamp().tone">{{ lamp().text | t }}</span>
      </span>
    </a>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PaymentRow {
  readonly payment = input.required<Payment>();

  protected readonly lamp = computed(() => paymentLamp(this.payment()));
}
