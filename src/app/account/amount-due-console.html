@let it = balance();
@let first = it.bills[0];
<section class="console">
  <div class="cluster">
    <div class="stack">
      <h2 class="console-label">{{ 'account.due' | t: { count: it.bills.length || 1 } }}</h2>
      <app-console-amount [amount]="it.due" [currency]="it.currency" />
      @if (first && isSome(it.overdue)) {
        <p class="toned" data-tone="bad">
          {{
            (it.overdue === it.due ? 'account.wasDue' : 'account.partWasDue')
              | t: { day: first.dueDate | day: 'dayMonth', amount: it.overdue | money: it.currency }
          }}
        </p>
      } @else if (first && days() >= 0) {
        <p class="quiet">
          {{
            (days() === 0 ? 'account.dueToday' : 'account.dueOn')
              | t: { day: first.dueDate | day: 'dayMonth' }
          }}
        </p>
      } @else if (!first && !isSome(it.collecting)) {
        @if (hasBills()) {
          <p class="lamp" data-tone="good">{{ 'account.settled' | t }}</p>
        } @else {
          <p class="quiet">{{ 'account.noBills' | t }}</p>
        }
      }
    </div>
    @let late = isSome(it.overdue);
    @let count = late ? -days() : days();
    @if (count > 0 && count < 100) {
      <app-ring
        [value]="late ? 1 : count / ringDays"
        [tone]="late ? 'bad' : 'accent'"
        [label]="(late ? 'account.daysLate' : 'account.daysLeft') | t: { count }"
      >
        <span class="figure" aria-hidden="true">{{ count }}</span>
        <span class="quiet" aria-hidden="true">{{ 'account.days' | t: { count } }}</span>
      </app-ring>
    }
  </div>
  @if (isSome(it.credit)) {
    <p class="toned" data-tone="good">
      {{ 'account.inCredit' | t: { amount: it.credit | money: it.currency } }}
    </p>
  }
  @if (it.collectOn; as day) {
    <p>
      {{
        'account.collecting' | t: { amount: it.collecting | money: it.currency, day: day | day: 'dayMonth' }
      }}
    </p>
  }
  @for (checkout of it.checkouts; track checkout.paymentId) {
    <p class="toned" data-tone="waiting">
      {{ 'account.checkout.' + checkout.state | t: { amount: checkout.amount | money: it.currency } }}
    </p>
    @if (checkout.state === 'unfinished' && first) {
      <ion-button (click)="continue(checkout)">{{ 'account.continue' | t }}</ion-button>
    } @else {
      <ion-button fill="outline" [routerLink]="['/account/bills', checkout.billIds[0]]">{{
        'account.viewPayment' | t
      }}</ion-button>
    }
  }
  @let next = payable();
  @if (next === 'all') {
    <app-failure [of]="progress()?.failure" />
    <ion-button [attr.aria-busy]="progress()?.phase === 'starting'" (click)="payAll()">
      {{ 'account.pay' | t: { amount: it.due | money: it.currency } }}
    </ion-button>
  } @else if (next) {
    <ion-button [fill]="it.checkouts.length > 0 ? 'outline' : 'solid'" (click)="pay(next)">
      {{
        (it.bills.length > 1 ? 'account.payFor' : 'account.pay')
          | t: { amount: next.owed | money: it.currency, month: next.period | day: 'month' }
      }}
    </ion-button>
  }
</section>
