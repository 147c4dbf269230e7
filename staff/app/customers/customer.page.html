@let summary = store.summary.value();
<staff-screen [heading]="summary?.details?.name ?? t.customer" [tabTitle]="t.customer">
  <span screenNote class="cluster">
    <span class="figure quiet">{{ store.username() }}</span>
    @if (summary && summary.details.state !== 'active') {
    <span class="lamp" data-tone="bad">{{ states[summary.details.state] }}</span>
    }
  </span>
  @if (session.may('system')) {
  <a screenActions routerLink="/team" [queryParams]="{ tab: 'audit', customer: store.username() }"
    >{{ t.auditLog }}</a
  >
  }
  <staff-loaded [query]="store.summary">
    @if (summary) {
    <staff-customer-actions [summary]="summary" />
    @for (outage of outages(); track outage.id) {
    <staff-notice tone="waiting">
      <span><strong>{{ t[outage.kind] }}:</strong> {{ outage.title }}</span>
      @if (outage.endsAt) {
      <span>{{ t.until(outage.endsAt | when: 'dayTime') }}</span>
      }
    </staff-notice>
    }
    <div class="page">
      <div class="stack">
        <div class="top">
          <section class="console" [attr.aria-label]="t.due">
            <h2 class="label">{{ t.due }}</h2>
            @for (balance of summary.balances; track balance.currency) {
            <p class="console-figure">{{ balance.due | money: balance.currency }}</p>
            <p class="cluster">
              @if (+balance.overdue > 0) {
              <span class="lamp" data-tone="bad"
                >{{ t.overdue }} {{ balance.overdue | money: balance.currency }}</span
              >
              } @if (+balance.credit > 0) {
              <span class="lamp" data-tone="good"
                >{{ t.credit }} {{ balance.credit | money: balance.currency }}</span
              >
              } @if (+balance.collecting > 0) {
              <span class="lamp">{{ t.collecting }} {{ balance.collecting | money: balance.currency }}</span>
              } @if (balance.checkouts.length > 0) {
              <span class="lamp" data-tone="waiting">{{ t.checkoutOpen }}</span>
              }
            </p>
            }
          </section>
          <staff-verify-panel [summary]="summary" />
        </div>
        <staff-ledger-panel [summary]="summary" />
        <staff-arrangements-panel />
        <staff-lines-panel />
      </div>
      <div class="stack">
        <staff-details-panel [summary]="summary" />
        <section class="panel">
          <header>
            <h2>{{ t.conversations }}</h2>
            @if (summary.conversations.next && session.may('support')) {
            <a routerLink="/conversations" [queryParams]="{ customer: store.username() }">{{ t.all }}</a>
            }
          </header>
          @if (summary.conversations.items.length > 0) {
          <staff-conversation-links [conversations]="summary.conversations.items" />
          } @else {
          <p class="pad quiet">{{ t.noConversations }}</p>
          }
        </section>
        <section class="panel">
          <h2>{{ t.devices }}</h2>
          <ul class="rows">
            @for (device of summary.devices; track device.id) {
            <li class="cluster">
              {{ device.name ?? t.unknownDevice }} @if (summary.household.length > 0) {
              <span class="quiet">{{ device.person }}</span>
              }
              <span class="end quiet small">{{ device.lastSeenAt | ago }}</span>
            </li>
            } @empty {
            <li class="quiet">{{ t.noDevices }}</li>
            }
          </ul>
        </section>
        <staff-timeline-panel />
      </div>
    </div>
    }
  </staff-loaded>
</staff-screen>
