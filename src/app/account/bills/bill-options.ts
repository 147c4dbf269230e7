import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import calendarClock from 'lucide-static/icons/calendar-clock.svg';
import repeat from 'lucide-static/icons/repeat.svg';
import { BRAND } from '../../../shared/brand';
import type { Bill } from '../../../shared/contract/bills';
import { Icon } from '../../../shared/ui/icon';
import { DayPipe, MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { AutopayStore } from '../../../store/account/autopay.store';

/** The other ways to settle an open bill: autopay, and more time. */
@Component({
  selector: 'app-bill-options',
  imports: [DayPipe, Icon, MoneyPipe, RouterLink, TextPipe],
  template: `
    @let it = bill();
    @let next = collection();
    @if (next || offersAutopay() || offersTime()) {
      <div class="rows">
        @if (next) {
          <a class="row" routerLink="/account/autopay">
            <app-icon [svg]="icons.repeat" />
            <span class="row-main">
              <span class="row-title">{{ 'account.autopay.title' | t }}</span>
              <span class="row-sub">{{
                (next.failure ? 'autopay.failure.' + next.failure : 'autopay.onBill.' + next.state)
                  | t: { amount: next.amount | money: next.currency, day: next.collectOn | day: 'dayMonth' }
              }}</span>
            </span>
          </a>
        } @else if (offersAutopay()) {
          <a class="row" routerLink="/account/autopay" [queryParams]="{ bill: it.id }">
            <app-icon [svg]="icons.repeat" />
            <span class="row-main row-title">{{ 'autopay.offer' | t }}</span>
          </a>
        }
        @if (offersTime()) {
          <a class="row" routerLink="/account/more-time">
            <app-icon [svg]="icons.calendarClock" />
            <span class="row-main">
              <span class="row-title">{{
                (it.billedDueDate ? 'agreements.yours' : 'agreements.offer') | t
              }}</span>
              @if (it.billedDueDate; as day) {
                <span class="row-sub">{{ 'agreements.wasDue' | t: { day: day | day } }}</span>
              }
            </span>
          </a>
        }
      </div>
    }
  `,
  styles: '.rows { margin-top: 16px; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class BillOptions {
  readonly bill = input.required<Bill>();

  private readonly brand = inject(BRAND);
  private readonly autopay = inject(AutopayStore).autopay;

  protected readonly icons = { calendarClock, repeat };
  private readonly isOpen = computed(
    () =>
      Number(this.bill().owed) > 0 &&
      this.bill().autopay !== 'on-its-way' &&
      this.bill().currency === this.brand.currency,
  );
  /** The next to be made, or else the last that left the bill open. */
  protected readonly collection = computed(() => {
    const own = (this.autopay.value()?.collections ?? []).filter(({ billId }) => billId === this.bill().id);
    if (!this.isOpen()) return undefined;
    return (
      own.findLast(({ state }) => state === 'held' || state === 'announced') ??
      own.find(({ state }) => state === 'failed' || state === 'skipped')
    );
  });
  protected readonly offersAutopay = computed(() => {
    const state = this.autopay.value()?.state;
    return this.isOpen() && !this.bill().checkout && (state === 'off' || state === 'failed');
  });
  protected readonly offersTime = computed(
    () => this.isOpen() && (this.brand.features.moreTime || this.bill().billedDueDate !== undefined),
  );
}
