@let payment = source().value();
<app-page
  back="/account/payments"
  [heading]="(payment && !payment.paidAt ? 'bills.receipt.attempt' : 'bills.receipt.title') | t"
  [sources]="[source()]"
>
  <app-resource skeleton="console" [of]="source()">
    @if (payment) {
      @let lamp = lampOf(payment);
      <section class="console">
        <h2 class="console-label">{{ 'bills.receipt.to' | t }}</h2>
        <p class="console-figure">{{ payment.amount | money: payment.currency }}</p>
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
            <dd>
              {{
                namedMethods.includes(method)
                  ? ('bills.method.' + method | t)
                  : (methodBrands[method] ?? method)
              }}
            </dd>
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
        <a class="row" [routerLink]="['/account/bills', payment.billId]">
          <span class="row-main">
            <span class="row-title">{{ 'bills.billFor' | t: { month: payment.period | day: 'month' } }}</span>
            <span class="row-sub figure">{{ payment.billNumber }}</span>
          </span>
        </a>
      </div>
      <p class="footnote">{{ 'bills.receipt.hint' | t }}</p>
    }
  </app-resource>
</app-page>
