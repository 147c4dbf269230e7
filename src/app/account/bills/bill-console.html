@let it = bill();
@let phase = progress().phase;
@let settled = it.status === 'paid';
<section class="console">
  <h2 class="console-label">{{ (settled ? 'bills.total' : 'bills.owed') | t }}</h2>
  <p class="console-figure">{{ (settled ? it.amount : it.owed) | money: it.currency }}</p>
  <p class="cluster" aria-live="polite">
    <span class="lamp" [attr.data-tone]="lamp().tone">{{ lamp().text | t }}</span>
    @if (settled && receipt()?.paidAt; as paidAt) {
      <span class="quiet">{{ paidAt | instant: 'long' }}</span>
    } @else {
      <span class="quiet">{{ 'account.dueOn' | t: { day: it.dueDate | day } }}</span>
    }
  </p>

  @if (notice(); as notice) {
    <app-banner [tone]="notice.tone" [icon]="notice.tone === 'good' ? icons.circleCheck : undefined">
      {{
        notice.text
          | t
            : {
                overpaid: it.overpaid ?? '0' | money: it.currency,
                amount: open()?.amount ?? '0' | money: it.currency,
              }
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
  <app-failure [of]="settled ? undefined : progress().failure" />

  @if (!settled) {
    @if (open()?.checkoutUrl) {
      <ion-button [attr.aria-busy]="phase === 'starting'" (click)="payments.pay(it)">
        {{ 'bills.continue' | t }}
      </ion-button>
    }
    <ion-button
      [disabled]="!!open()"
      [attr.aria-busy]="phase === 'starting' && !open()"
      (click)="payments.pay(it)"
    >
      {{ 'account.pay' | t: { amount: it.owed | money: it.currency } }}
    </ion-button>
  } @else if (receipt(); as receipt) {
    <ion-button fill="outline" [routerLink]="['/account/payments', receipt.id]">{{
      'bills.viewReceipt' | t
    }}</ion-button>
  }
</section>
