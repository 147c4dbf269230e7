import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import chartColumn from 'lucide-static/icons/chart-no-axes-column.svg';
import receipt from 'lucide-static/icons/receipt-text.svg';
import { BRAND } from '../../shared/brand';
import { Icon } from '../../shared/ui/icon';
import { MoneyPipe, TextPipe } from '../../shared/ui/pipes';
import { BillsStore } from '../../store/account/bills.store';
import { SessionStore } from '../../store/shell/session.store';
import { spendingOf } from '../../utils/spending';
import { AutopayRow } from './autopay/autopay-row';
import { AccountServices } from './services/account-services';

/** The overview below its bills. */
@Component({
  selector: 'app-overview-rest',
  imports: [AccountServices, AutopayRow, Icon, MoneyPipe, RouterLink, TextPipe],
  template: `
    @if (spending(); as spending) {
      <div class="rows continued">
        <a class="row" routerLink="/account/bills">
          <app-icon [svg]="icons.chartColumn" />
          <span class="row-main">
            <span class="row-title">{{ 'account.allBills' | t }}</span>
            <span class="row-sub">{{
              'account.average' | t: { amount: spending.average | money: spending.currency }
            }}</span>
          </span>
        </a>
        <a class="row" routerLink="/account/statement">
          <app-icon [svg]="icons.receipt" />
          <span class="row-main row-title">{{ 'account.statement' | t }}</span>
        </a>
      </div>
    }
    @if (hasAutopay && bills.state().snapshot && session.may('pay')) {
      <app-autopay-row />
    }
    <!-- Without the bills, the overview already says why there is nothing to show. -->
    @if (bills.state().snapshot || !session.may('read-bills')) {
      <app-account-services />
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class OverviewRest {
  protected readonly session = inject(SessionStore);
  protected readonly bills = inject(BillsStore).list;

  protected readonly hasAutopay = inject(BRAND).features.autopay;
  protected readonly icons = { chartColumn, receipt };
  protected readonly spending = computed(() => spendingOf(this.bills.items()));
}
