import { NgTemplateOutlet } from '@angular/common';
import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { StatementRow } from '../../../shared/contract/balance';
import { DayPipe, MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { unsigned } from '../../../utils/amount-sums';
import { PaymentMethodPipe } from '../payments/payment-method.pipe';

/** One charge, payment, credit or refund. It leads to its receipt, or else to its bill. */
@Component({
  selector: 'app-movement-row',
  imports: [DayPipe, MoneyPipe, NgTemplateOutlet, PaymentMethodPipe, RouterLink, TextPipe],
  template: `
    @let it = movement();
    <ng-template #content>
      <span class="row-main">
        <span class="row-title">{{
          'bills.movement.' + it.kind | t: { month: it.bill && (it.bill.period | day: 'month') }
        }}</span>
        <span class="row-sub">
          {{
            (it.kind === 'other-payment' ? 'bills.statement.by' : 'bills.statement.on')
              | t: { day: it.date | day: 'short' }
          }}
          @if (it.method) {
            · {{ it.method | paymentMethod }}
          }
          @if (!it.paymentId && (it.reference ?? it.bill?.number); as reference) {
            · {{ reference }}
          }
        </span>
      </span>
      <span class="row-end">
        @let lowers = it.amount.startsWith('-');
        <span class="figure" [class.toned]="lowers" data-tone="good">{{
          (lowers ? '−' : '+') + (unsigned(it.amount) | money: it.currency)
        }}</span>
        @if (balance(); as balance) {
          <span class="row-sub">{{
            (balance.startsWith('-') ? 'bills.statement.creditAfter' : 'bills.statement.balanceAfter')
              | t: { amount: unsigned(balance) | money: it.currency }
          }}</span>
        }
      </span>
    </ng-template>
    @if (link(); as link) {
      <a class="row" [routerLink]="link"><ng-container *ngTemplateOutlet="content" /></a>
    } @else {
      <div class="row"><ng-container *ngTemplateOutlet="content" /></div>
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class MovementRow {
  readonly movement = input.required<Omit<StatementRow, 'balance'>>();
  /** The account's balance after it. Without one, the row stands on its own bill's screen. */
  readonly balance = input<string>();

  protected readonly unsigned = unsigned;
  protected readonly link = computed(() => {
    const { paymentId, bill } = this.movement();
    if (paymentId) return ['/account/payments', paymentId];
    return bill && this.balance() !== undefined ? ['/account/bills', bill.id] : undefined;
  });
}
