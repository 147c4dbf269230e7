import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import fileText from 'lucide-static/icons/file-text.svg';
import { Translator } from '../../../shared/i18n/translator';
import { BarChart, type Bar } from '../../../shared/ui/bar-chart';
import { ConsoleAmount } from '../../../shared/ui/console-amount';
import { EmptyState } from '../../../shared/ui/empty-state';
import { LoadMore } from '../../../shared/ui/load-more';
import { Page } from '../../../shared/ui/page';
import { MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { BillsStore } from '../../../store/account/bills.store';
import { formatDay } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { spendingOf } from '../../../utils/spending';
import { BillRow } from './bill-row';

@Component({
  selector: 'app-bills-page',
  imports: [
    BarChart,
    BillRow,
    ConsoleAmount,
    EmptyState,
    LoadMore,
    MoneyPipe,
    Page,
    ResourceView,
    Row,
    TextPipe,
    VirtualList,
  ],
  template: `
    <app-page back="/account" [heading]="'account.bills' | t" [sources]="[bills]">
      <app-resource skeleton="console" [of]="bills" [empty]="bills.items().length === 0">
        <app-empty [icon]="icons.fileText" [heading]="'bills.none' | t" [text]="'bills.noneHint' | t" />
        @if (spending(); as spending) {
          <section class="console">
            <h2 class="console-label">{{ 'bills.spending.average' | t }}</h2>
            <app-console-amount [amount]="spending.average" [currency]="spending.currency" />
            <p class="quiet">
              {{ 'bills.spending.total' | t: { amount: spending.total | money: spending.currency } }}
            </p>
            <app-bar-chart [bars]="bars()" [label]="'bills.spending.chart' | t" />
          </section>
        }
        <h2 class="section-label">{{ 'bills.all' | t }}</h2>
        <app-virtual-list [label]="'bills.all' | t">
          <app-bill-row *appRow="let bill of bills.items()" [bill]="bill" />
        </app-virtual-list>
        <app-load-more [of]="bills" />
      </app-resource>
    </app-page>
  `,
  styles: 'app-bar-chart { margin: 4px -12px -8px; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class BillsPage {
  private readonly translator = inject(Translator);

  protected readonly icons = { fileText };
  protected readonly bills = inject(BillsStore).list;
  protected readonly spending = computed(() => spendingOf(this.bills.items()));
  protected readonly bars = computed((): Bar[] => {
    const { months = [], currency = '' } = this.spending() ?? {};
    const locale = this.translator.locale();
    return months.map(({ period, amount, billId }) => {
      const month = formatDay(period, locale, 'month');
      const sum = amount ? formatMoney(amount, currency, locale) : this.translator.t('bills.spending.noBill');
      return {
        value: Number(amount ?? 0),
        figure: amount ? Math.round(Number(amount)).toLocaleString(locale) : '',
        tick: formatDay(period, locale, 'monthShort'),
        text: `${month}: ${sum}`,
        link: billId ? ['/account/bills', billId] : undefined,
      };
    });
  });
}
