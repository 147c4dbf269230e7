import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { Translator } from '../../shared/i18n/translator';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';
import { ResourceView } from '../../shared/ui/resource-view';
import { BalanceStore } from '../../store/account/balance.store';
import { BillsStore } from '../../store/account/bills.store';
import { ServicesStore } from '../../store/account/services.store';
import { SessionStore } from '../../store/shell/session.store';
import { ShellStore } from '../../store/shell/shell.store';
import { MyOutages } from '../help/status/my-outages';
import { AccountNote } from './account-note';
import { AmountDueConsole } from './amount-due-console';
import { BillRow } from './bills/bill-row';
import { OverviewRest } from './overview-rest';
import { DataLeft } from './connections/data-left';
import { SignInInvitation } from './sign-in-invitation';

const LATEST_SHOWN = 3;
const MOST_SHOWN = 8;

@Component({
  selector: 'app-overview-page',
  imports: [
    AccountNote,
    AmountDueConsole,
    BillRow,
    DataLeft,
    MyOutages,
    OverviewRest,
    Page,
    ResourceView,
    SignInInvitation,
    TextPipe,
  ],
  template: `
    <app-page [heading]="'shell.tabs.account' | t" [sources]="sources()">
      @if (session.signedIn()) {
        @defer (when needsNote()) {
          <app-account-note />
        } @error {}
        @if (session.may('read-bills')) {
          <app-resource skeleton="console" [of]="shownSources()">
            @for (item of balance.value()?.items; track item.currency) {
              <app-amount-due [balance]="item" [hasBills]="bills.items().length > 0" />
            } @empty {
              <section class="console">
                <h2 class="console-label">{{ 'account.due' | t: { count: 1 } }}</h2>
                <p class="quiet">
                  {{ (balance.state().failure ? 'account.dueUnknown' : 'shell.loading') | t }}
                </p>
              </section>
            }
            @defer (when showsRest()) {
              <app-my-outages />
              <app-data-left />
            } @error {}
            @if (shown().length > 0) {
              <h2 class="section-label">{{ 'account.bills' | t }}</h2>
              <div class="rows">
                @for (bill of shown(); track bill.id) {
                  <app-bill-row [bill]="bill" />
                }
              </div>
            }
          </app-resource>
        } @else {
          @defer (when showsRest()) {
            <app-my-outages />
            <app-data-left />
          } @error {}
        }
        <!-- What stands below the bills stays out of the first download. -->
        @defer (when showsRest(); prefetch when started()) {
          <app-overview-rest />
        } @error {
          <p class="footnote">{{ 'shell.noConnection' | t }}</p>
        }
      } @else {
        <app-sign-in-invitation />
      }
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class OverviewPage {
  protected readonly session = inject(SessionStore);
  protected readonly balance = inject(BalanceStore).balance;
  protected readonly bills = inject(BillsStore).list;

  protected readonly started = inject(ShellStore).started;
  private readonly hasTexts = signal(false);
  /** Waits for the first frame, so that its code does not compete with what that frame needs. */
  protected readonly showsRest = computed(() => this.started() && this.hasTexts());
  private readonly services = inject(ServicesStore);

  protected readonly needsNote = computed(() =>
    this.session.accounts().some(({ role, state }) => role !== 'owner' || state !== 'active'),
  );
  protected readonly sources = computed(() => [
    ...(this.session.may('read-bills') ? [this.balance, this.bills] : []),
    ...(this.session.signedIn() ? this.services.sources : []),
  ]);
  /** Saved bills are shown even without a saved balance, as on the first start after 1.0.0. */
  protected readonly shownSources = computed(() =>
    this.balance.value() ? [this.balance, this.bills] : [this.bills],
  );
  protected readonly shown = computed(() =>
    this.bills
      .items()
      .filter(({ status }, index) => index < LATEST_SHOWN || status !== 'paid')
      .slice(0, MOST_SHOWN),
  );

  constructor() {
    const ready = (): void => this.hasTexts.set(true);
    inject(Translator).load('services').then(ready, ready);
  }
}
