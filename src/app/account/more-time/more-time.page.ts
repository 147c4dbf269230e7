import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import calendarCheck from 'lucide-static/icons/calendar-check.svg';
import { Banner } from '../../../shared/ui/banner';
import { ConsoleAmount } from '../../../shared/ui/console-amount';
import { EmptyState } from '../../../shared/ui/empty-state';
import { InstalmentRows } from '../../../shared/ui/instalment-rows';
import { Page } from '../../../shared/ui/page';
import { DayPipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { AgreementsStore } from '../../../store/account/agreements.store';
import { BalanceStore } from '../../../store/account/balance.store';
import { AmountDueConsole } from '../amount-due-console';
import { WishForm } from './wish-form';

@Component({
  selector: 'app-more-time-page',
  imports: [
    AmountDueConsole,
    Banner,
    ConsoleAmount,
    DayPipe,
    EmptyState,
    InstalmentRows,
    Page,
    ResourceView,
    TextPipe,
    WishForm,
  ],
  template: `
    @let it = moreTime.value();
    <app-page back="/account" [heading]="'agreements.title' | t" [sources]="[moreTime, balance]">
      <app-resource skeleton="console" [of]="moreTime" [empty]="!running() && !it?.earliestDate">
        <app-empty [icon]="icons.calendarCheck" [heading]="'agreements.nothing' | t" />
        @if (running(); as agreement) {
          @if (balance.value()?.items?.[0]; as due) {
            <app-amount-due [balance]="due" [hasBills]="true" />
          }
          @if (agreement.endsAfter; as day) {
            <div class="pad">
              <app-banner tone="bad">{{
                'agreements.missed' | t: { day: day | day: 'dayMonth' }
              }}</app-banner>
            </div>
          }
          <h2 class="section-label">{{ 'agreements.yours' | t }}</h2>
          <app-instalment-rows [instalments]="agreement.instalments" [currency]="agreement.currency" />
          <p class="footnote">{{ 'agreements.changing' | t }}</p>
        } @else if (it?.earliestDate && it) {
          <section class="console">
            <h2 class="console-label">{{ 'agreements.open' | t }}</h2>
            <app-console-amount [amount]="it.amount" [currency]="it.currency" />
            <p class="quiet">
              {{ (it.agreement?.state === 'missed' ? 'agreements.ended' : 'agreements.intro') | t }}
            </p>
          </section>
          <app-wish-form [offer]="it" />
        }
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class MoreTimePage {
  protected readonly moreTime = inject(AgreementsStore).moreTime;
  protected readonly balance = inject(BalanceStore).balance;

  protected readonly icons = { calendarCheck };
  protected readonly running = computed(() => {
    const agreement = this.moreTime.value()?.agreement;
    return agreement?.state === 'running' ? agreement : undefined;
  });
}
