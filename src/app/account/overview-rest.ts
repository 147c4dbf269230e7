import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import chartColumn from 'lucide-static/icons/chart-no-axes-column.svg';
import receipt from 'lucide-static/icons/receipt.svg';
import type { Source } from '../../shared/source';
import { Icon } from '../../shared/ui/icon';
import { MoneyPipe, TextPipe } from '../../shared/ui/pipes';
import { BillsStore } from '../../store/bills.store';
import { spendingOf } from '../../utils/spending';

/** The overview below its bills. */
@Component({
  selector: 'app-overview-rest',
  imports: [Icon, MoneyPipe, RouterLink, TextPipe],
  template: `
    @if (spending(); as spending) {
      <a class="row" routerLink="/account/bills">
        <app-icon [svg]="icons.chartColumn" />
        <span class="row-main">
          <span class="row-title">{{ 'account.allBills' | t }}</span>
          <span class="row-sub">{{
            'account.average' | t: { amount: spending.average | money: spending.currency }
          }}</span>
        </span>
      </a>
      <a class="row" routerLink="/account/payments">
        <app-icon [svg]="icons.receipt" />
        <span class="row-main row-title">{{ 'account.history' | t }}</span>
      </a>
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class OverviewRest {
  private readonly bills = inject(BillsStore).list;

  /** For the overview to load and refresh with its own. */
  readonly sources: readonly Source[] = [];

  protected readonly icons = { chartColumn, receipt };
  protected readonly spending = computed(() => spendingOf(this.bills.items()));
}
