@let it = bill();
@let phase = progress().phase;
@let owes = isOwed();
<section class="console">
  <h2 class="console-label">{{ (owes ? 'bills.owed' : 'bills.total') | t }}</h2>
  <app-console-amount [amount]="owes ? it.owed : it.amount" [currency]="it.currency" />
  <p class="cluster" aria-live="polite">
    <span class="lamp" [attr.data-tone]="lamp().tone">{{ lamp().text | t }}</span>
    @if (!owes && receipts()[0]?.paidAt; as paidAt) {
      <span class="quiet">{{ paidAt | instant: 'long' }}</span>
    } @else if (!it.void && !it.amount.startsWith('-')) {
      <span class="quiet">{{ 'account.dueOn' | t: { day: it.dueDate | day } }}</span>
    }
  </p>
  @if (owes && it.owed !== it.amount) {
    <p class="quiet small">{{ 'bills.ofTotal' | t: { amount: it.amount | money: it.currency } }}</p>
  }

  @if (notice(); as notice) {
    <app-banner [tone]="notice.tone" [icon]="notice.tone === 'good' ? icons.circleCheck : undefined">
      {{
        notice.text
          | t: { amount: notice.amount ?? '0' | money: it.currency, day: it.dueDate | day: 'dayMonth' }
      }}
    </app-banner>
  } @else if (open()) {
    <p class="cluster waiting small" role="status">
      @if (phase === 'slow') {
        {{ 'bills.slow' | t }}
      } @else {
        <app-ring tone="waiting" [label]="'account.status.processing' | t" />
        {{ 'bills.confirming' | t }}
      }
    </p>
  }
  <app-failure [of]="owes ? progress().failure : undefined" />

  @if (owes) {
    @let payment = open();
    @if (payment?.checkoutUrl && payment) {
      <ion-button [attr.aria-busy]="phase === 'starting'" (click)="payments.continue(it.id, payment.id)">
        {{ 'account.continue' | t }}
      </ion-button>
    }
    <ion-button
      [fill]="it.autopay ? 'outline' : 'solid'"
      [disabled]="!!payment || it.autopay === 'on-its-way'"
      [attr.aria-busy]="phase === 'starting' && !payment"
      (click)="payments.pay(it)"
    >
      {{ 'account.pay' | t: { amount: it.owed | money: it.currency } }}
    </ion-button>
  } @else if (receipts().length === 1) {
    <ion-button fill="outline" [routerLink]="['/account/payments', receipts()[0]?.id]">{{
      'bills.viewReceipt' | t
    }}</ion-button>
  }
</section>
