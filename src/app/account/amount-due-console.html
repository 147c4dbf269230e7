<section class="console">
  @if (due(); as due) {
    @let bill = due.first;
    @let days = daysLeft(bill);
    @let late = bill.status === 'overdue';
    <div class="cluster">
      <div class="stack">
        <h2 class="console-label">{{ 'account.due' | t: { count: due.count } }}</h2>
        @for (total of due.totals; track total.currency) {
          <p class="console-figure">{{ total.amount | money: total.currency }}</p>
        }
        @if (bill.status === 'processing') {
          <p class="toned" data-tone="waiting">{{ 'account.underWay' | t }}</p>
        } @else {
          <p class="toned" [attr.data-tone]="late ? 'bad' : 'neutral'">
            {{
              (late ? 'account.wasDue' : days === 0 ? 'account.dueToday' : 'account.dueOn')
                | t: { day: bill.dueDate | day: 'dayMonth' }
            }}
          </p>
        }
      </div>
      @let count = late ? -days : days;
      @if (bill.status !== 'processing' && count > 0 && count < 100) {
        <app-ring
          [value]="late ? 1 : days / ringDays"
          [tone]="late ? 'bad' : 'accent'"
          [label]="(late ? 'account.daysLate' : 'account.daysLeft') | t: { count }"
        >
          <span class="figure" aria-hidden="true">{{ count }}</span>
          <span class="quiet" aria-hidden="true">{{ 'account.days' | t: { count } }}</span>
        </app-ring>
      }
    </div>
    @if (bill.status === 'processing') {
      <ion-button fill="outline" [routerLink]="['/account/bills', bill.id]">{{
        'account.viewPayment' | t
      }}</ion-button>
    } @else {
      <ion-button (click)="pay(bill)">
        {{
          (due.count > 1 ? 'account.payFor' : 'account.pay')
            | t: { amount: bill.owed | money: bill.currency, month: bill.period | day: 'month' }
        }}
      </ion-button>
    }
  } @else {
    <h2 class="console-label">{{ 'account.due' | t: { count: 1 } }}</h2>
    <p class="console-figure">{{ '0' | money: bills()[0]?.currency ?? brand.currency }}</p>
    @if (bills().length > 0) {
      <p class="lamp" data-tone="good">{{ 'account.settled' | t }}</p>
    } @else {
      <p class="quiet">{{ 'account.noBills' | t }}</p>
    }
  }
</section>
