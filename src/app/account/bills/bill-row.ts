import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Bill } from '../../../shared/contract/bills';
import { DayPipe, MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { billLamp } from './bill-lamp';

@Component({
  selector: 'app-bill-row',
  imports: [DayPipe, MoneyPipe, RouterLink, TextPipe],
  template: `
    @let it = bill();
    <a class="row" [routerLink]="['/account/bills', it.id]">
      <span class="row-main">
        <span class="row-title">{{ it.period | day: 'month' }}</span>
        @if (it.void || it.amount.startsWith('-')) {
          <span class="row-sub">{{ it.number }}</span>
        } @else {
          <span class="row-sub">{{ 'account.dueOn' | t: { day: it.dueDate | day: 'dayMonth' } }}</span>
        }
        @if (isPartPaid()) {
          <span class="row-sub left">{{ 'account.left' | t: { amount: it.owed | money: it.currency } }}</span>
        }
      </span>
      <span class="row-end">
        <span class="figure" [class.void]="it.void">{{ it.amount | money: it.currency }}</span>
        <span class="lamp" [attr.data-tone]="lamp().tone">{{ lamp().text | t }}</span>
      </span>
    </a>
  `,
  styles: `
    .left {
      color: var(--text);
    }
    .void {
      text-decoration: line-through;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class BillRow {
  readonly bill = input.required<Bill>();

  protected readonly lamp = computed(() => billLamp(this.bill()));
  protected readonly isPartPaid = computed(() => {
    const { owed, amount } = this.bill();
    return Number(owed) > 0 && owed !== amount;
  });
}
