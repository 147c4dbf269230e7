<staff-tabs
  [label]="t.money"
  [choices]="[
    { value: 'bills', label: t.bills },
    { value: 'payments', label: t.payments },
    { value: 'statement', label: t.statement },
  ]"
  [(value)]="store.view"
/>
@switch (store.view()) { @case ('bills') { @let bills = store.bills.items(); @let latest =
summary().latestBill;
<div [class.bills]="latest">
  <staff-loaded [query]="store.bills">
    <staff-table [label]="t.bills" [rows]="bills">
      <button
        *column="t.month; of: bills; let bill"
        class="month"
        type="button"
        [attr.aria-pressed]="bill.id === (store.chosenBillId() ?? latest?.id)"
        (click)="store.chosenBillId.set(bill.id)"
      >
        {{ bill.period | when: 'month' }}
      </button>
      <span *column="t.amount; of: bills; align: 'end'; let bill" class="figure"
        >{{ bill.amount | money: bill.currency }}</span
      >
      <ng-container *column="t.state; of: bills; let bill">
        @if (bill.status === 'paid') {
        <span class="quiet">{{ bill.void ? billStates.void : billStates.paid }}</span>
        } @else {
        <span class="lamp" [attr.data-tone]="billTones[bill.status]">{{ billStates[bill.status] }}</span>
        }
      </ng-container>
      <p class="pad quiet">{{ t.noBills }}</p>
    </staff-table>
  </staff-loaded>
  @if (store.chosenBillId()) {
  <staff-loaded [query]="store.chosenBill">
    @if (store.chosenBill.value(); as bill) {
    <staff-bill-view [bill]="bill" />
    }
  </staff-loaded>
  } @else if (latest) {
  <staff-bill-view [bill]="latest" />
  }
</div>
} @case ('payments') { @let payments = store.payments.items();
<staff-loaded [query]="store.payments">
  <staff-table [label]="t.payments" [rows]="payments">
    <span *column="t.date; of: payments; let payment" class="figure quiet"
      >{{ payment.paidAt ?? payment.createdAt | when: 'medium' }}</span
    >
    <span *column="t.reference; of: payments; let payment" class="figure"
      >{{ payment.providerPaymentId }}</span
    >
    <span
      *column="t.state; of: payments; let payment"
      class="lamp"
      [attr.data-tone]="paymentTones[payment.status]"
    >
      {{ paymentStates[payment.status] }}
    </span>
    <span *column="t.amount; of: payments; align: 'end'; let payment" class="figure"
      >{{ payment.amount | money: payment.currency }}</span
    >
    <span *column="t.refunded; of: payments; align: 'end'; let payment" class="figure">
      {{ payment.refunded ? (payment.refunded | money: payment.currency) : '' }}
    </span>
    <ng-container *column="common.actions; of: payments; align: 'end'; let payment">
      @if (payment.status === 'paid' && payment.refunded !== payment.amount) {
      <ion-button size="small" fill="clear" (click)="refund(payment)">{{ t.refund }}</ion-button>
      }
    </ng-container>
    <p class="pad quiet">{{ t.noPayments }}</p>
  </staff-table>
</staff-loaded>
} @case ('statement') { @let rows = store.statement.items();
<staff-loaded [query]="store.statement">
  <staff-table [label]="t.statement" [rows]="rows">
    <span *column="t.date; of: rows; let row" class="figure quiet">{{ row.date | when }}</span>
    <span *column="t.entry; of: rows; let row">{{ kinds[row.kind] }}</span>
    <span *column="t.reference; of: rows; let row" class="figure quiet"
      >{{ row.reference ?? row.bill?.number }}</span
    >
    <span *column="t.amount; of: rows; align: 'end'; let row" class="figure"
      >{{ row.amount | money: row.currency }}</span
    >
    <span *column="t.balance; of: rows; align: 'end'; let row" class="figure"
      >{{ row.balance | money: row.currency }}</span
    >
    <p class="pad quiet">{{ t.noEntries }}</p>
  </staff-table>
</staff-loaded>
} }
