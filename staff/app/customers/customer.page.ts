import { ChangeDetectionStrategy, Component, computed, effect, inject, untracked } from '@angular/core';
import { RouterLink } from '@angular/router';
import { noticeText } from '../../../src/utils/notices';
import { language } from '../../shared/language';
import { CUSTOMER } from '../../shared/texts/customer.texts';
import { ACCOUNT_STATES } from '../../shared/texts/search.texts';
import { Loaded } from '../../shared/ui/loaded';
import { Notice } from '../../shared/ui/notice';
import { AgoPipe, MoneyPipe, WhenPipe } from '../../shared/ui/pipes';
import { Screen } from '../../shared/ui/screen';
import { CustomerStore } from '../../store/customer.store';
import { SearchStore } from '../../store/search.store';
import { SessionStore } from '../../store/session.store';
import { ConversationLinks } from '../conversations/conversation-links';
import { ArrangementsPanel } from './arrangements-panel';
import { CustomerActions } from './customer-actions';
import { DetailsPanel } from './details-panel';
import { LedgerPanel } from './ledger-panel';
import { LinesPanel } from './lines-panel';
import { TimelinePanel } from './timeline-panel';
import { VerifyPanel } from './verify-panel';

@Component({
  selector: 'staff-customer',
  imports: [
    AgoPipe,
    ArrangementsPanel,
    ConversationLinks,
    CustomerActions,
    DetailsPanel,
    LedgerPanel,
    LinesPanel,
    Loaded,
    MoneyPipe,
    Notice,
    RouterLink,
    Screen,
    TimelinePanel,
    VerifyPanel,
    WhenPipe,
  ],
  providers: [CustomerStore],
  templateUrl: './customer.page.html',
  styleUrl: './customer.page.css',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class CustomerPage {
  protected readonly store = inject(CustomerStore);
  protected readonly session = inject(SessionStore);
  protected readonly t = CUSTOMER;
  protected readonly states = ACCOUNT_STATES;
  protected readonly outages = computed(() =>
    this.store.summary
      .value()
      ?.outages.map((notice) => ({ ...notice, title: noticeText(notice.title, language()) })),
  );

  constructor() {
    const search = inject(SearchStore);
    effect(() => {
      const details = this.store.summary.value()?.details;
      if (details) untracked(() => search.remember(details));
    });
  }
}
