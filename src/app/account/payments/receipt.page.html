@let payment = source().value();
<app-page
  back="/account/statement"
  [heading]="(payment && !payment.paidAt ? 'bills.receipt.attempt' : 'bills.receipt.title') | t"
  [sources]="[source()]"
>
  <app-resource skeleton="console" [of]="source()">
    @if (payment) {
      @let lamp = lampOf(payment);
      <section class="console">
        <h2 class="console-label">{{ 'bills.receipt.to' | t }}</h2>
        <app-console-amount [amount]="payment.amount" [currency]="payment.currency" />
        <p class="cluster">
          <span class="lamp" [attr.data-tone]="lamp.tone">{{ lamp.text | t }}</span>
          <span class="quiet">{{ payment.paidAt ?? payment.createdAt | instant }}</span>
        </p>
        @if (payment.underReview) {
          <p class="small">{{ 'bills.notice.underReview' | t }}</p>
        } @else if (payment.status !== 'paid' && payment.status !== 'open') {
          <p class="small">{{ 'bills.notice.' + payment.status | t }}</p>
        }
      </section>
      <dl class="rows">
        @if (payment.method; as method) {
          <div class="row">
            <dt>{{ 'bills.receipt.method' | t }}</dt>
            <dd>{{ method | paymentMethod }}</dd>
          </div>
        }
        @if (payment.refunded) {
          <div class="row">
            <dt>{{ 'bills.payment.refunded' | t }}</dt>
            <dd class="figure">{{ payment.refunded | money: payment.currency }}</dd>
          </div>
        }
        @if (payment.chargedBack) {
          <div class="row">
            <dt>{{ 'bills.payment.chargedBack' | t }}</dt>
            <dd class="figure">{{ payment.chargedBack | money: payment.currency }}</dd>
          </div>
        }
        <div class="row">
          <dt>{{ 'bills.receipt.reference' | t }}</dt>
          <dd class="figure">{{ payment.providerPaymentId }}</dd>
        </div>
      </dl>
      <div class="rows continued">
        @for (bill of payment.bills; track bill.id) {
          <a class="row" [routerLink]="['/account/bills', bill.id]">
            <span class="row-main">
              <span class="row-title">{{ 'bills.billFor' | t: { month: bill.period | day: 'month' } }}</span>
              <span class="row-sub figure">{{ bill.number }}</span>
            </span>
            <span class="row-end figure">{{ bill.amount | money: payment.currency }}</span>
          </a>
        }
      </div>
      <p class="footnote">{{ 'bills.receipt.hint' | t }}</p>
    }
  </app-resource>
</app-page>
