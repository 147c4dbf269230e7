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
            (it.instalment ? 'account.nextInstalment' : days() === 0 ? 'account.dueToday' : 'account.dueOn')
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
        (it.autopay ? 'account.autopaying' : 'account.collecting')
          | t: { amount: it.collecting | money: it.currency, day: day | day: 'dayMonth' }
      }}
    </p>
  } @else if (isSome(it.collecting)) {
    <p>{{ 'account.onItsWay' | t: { amount: it.collecting | money: it.currency } }}</p>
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
  @let instalment = it.checkouts.length > 0 ? undefined : it.instalment;
  @if (instalment || next === 'all') {
    <app-failure [of]="progress()?.failure" />
  }
  @if (instalment) {
    <ion-button [attr.aria-busy]="progress()?.phase === 'starting'" (click)="payAll(instalment.amount)">
      {{ 'account.payInstalment' | t: { amount: instalment.amount | money: it.currency } }}
    </ion-button>
  }
  @if (next === 'all') {
    <ion-button
      [fill]="instalment ? 'outline' : 'solid'"
      [attr.aria-busy]="progress()?.phase === 'starting'"
      (click)="payAll()"
    >
      {{ 'account.pay' | t: { amount: it.due | money: it.currency } }}
    </ion-button>
  } @else if (next) {
    <ion-button [fill]="instalment || it.checkouts.length > 0 ? 'outline' : 'solid'" (click)="pay(next)">
      {{
        (it.bills.length > 1 ? 'account.payFor' : 'account.pay')
          | t: { amount: next.owed | money: it.currency, month: next.period | day: 'month' }
      }}
    </ion-button>
  }
</section>
