import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import receipt from 'lucide-static/icons/receipt-text.svg';
import { ConsoleAmount } from '../../../shared/ui/console-amount';
import { EmptyState } from '../../../shared/ui/empty-state';
import { LoadMore } from '../../../shared/ui/load-more';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { StatementStore } from '../../../store/account/statement.store';
import { unsigned } from '../../../utils/amount-sums';
import { MovementRow } from './movement-row';

@Component({
  selector: 'app-statement-page',
  imports: [ConsoleAmount, EmptyState, LoadMore, MovementRow, Page, ResourceView, Row, TextPipe, VirtualList],
  template: `
    <app-page back="/account" [heading]="'account.statement' | t" [sources]="[rows]">
      <app-resource skeleton="console" [of]="rows" [empty]="rows.items().length === 0">
        <app-empty
          [icon]="icons.receipt"
          [heading]="'bills.statement.none' | t"
          [text]="'bills.statement.hint' | t"
        />
        @if (rows.items()[0]; as latest) {
          <section class="console">
            <h2 class="console-label">
              {{
                (latest.balance.startsWith('-') ? 'bills.statement.credit' : 'bills.statement.balance') | t
              }}
            </h2>
            <app-console-amount [amount]="unsigned(latest.balance)" [currency]="latest.currency" />
            <p class="quiet small">{{ 'bills.statement.hint' | t }}</p>
          </section>
        }
        <h2 class="section-label">{{ 'bills.statement.movements' | t }}</h2>
        <app-virtual-list [label]="'bills.statement.movements' | t">
          <app-movement-row *appRow="let row of rows.items()" [movement]="row" [balance]="row.balance" />
        </app-virtual-list>
        <app-load-more [of]="rows" />
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class StatementPage {
  protected readonly icons = { receipt };
  protected readonly rows = inject(StatementStore).rows;
  protected readonly unsigned = unsigned;
}
