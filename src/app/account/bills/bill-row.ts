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
        <span class="row-sub">{{ 'account.dueOn' | t: { day: it.dueDate | day: 'dayMonth' } }}</span>
      </span>
      <span class="row-end">
        <span class="figure">{{ it.amount | money: it.currency }}</span>
        <span class="lamp" [attr.data-tone]="lamp().tone">{{ lamp().text | t }}</span>
      </span>
    </a>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class BillRow {
  readonly bill = input.required<Bill>();

  protected readonly lamp = computed(() => billLamp(this.bill()));
}
