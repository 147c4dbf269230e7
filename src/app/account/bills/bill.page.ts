import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  untracked,
} from '@angular/core';
import fileText from 'lucide-static/icons/file-text.svg';
import { action } from '../../../shared/action';
import { BRAND } from '../../../shared/brand';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Icon } from '../../../shared/ui/icon';
import { Page } from '../../../shared/ui/page';
import { DayPipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { AutopayStore } from '../../../store/account/autopay.store';
import { BillsStore } from '../../../store/account/bills.store';
import { PaymentsStore } from '../../../store/account/payments.store';
import { ServicesStore } from '../../../store/account/services.store';
import { openPaymentOf } from '../../../utils/checkouts';
import { PaymentRow } from '../payments/payment-row';
import { MovementRow } from '../statement/movement-row';
import { BillChanges } from './bill-changes';
import { BillConsole } from './bill-console';
import { BillLines } from './bill-lines';
import { BillOptions } from './bill-options';

const CHARGES = ['bill', 'credit-note', 'opening-balance'];

@Component({
  selector: 'app-bill-page',
  imports: [
    BillChanges,
    BillConsole,
    BillLines,
    BillOptions,
    DayPipe,
    FailureBanner,
    Icon,
    MovementRow,
    Page,
    PaymentRow,
    ResourceView,
    TextPipe,
  ],
  template: `
    @let bill = source().value();
    <app-page
      back="/account"
      [heading]="bill ? (bill.period | day: 'month') : ('bills.bill' | t)"
      [sources]="sources()"
    >
      <app-resource skeleton="console" [of]="source()">
        @if (bill) {
          <app-bill-console [bill]="bill" />
          <app-bill-options [bill]="bill" />
          <div class="rows">
            <button type="button" class="row" [attr.aria-busy]="pdf.busy()" (click)="pdf.run()">
              <app-icon [svg]="icons.fileText" />
              <span class="row-main">
                <span class="row-title toned" data-tone="accent">{{
                  (pdf.busy() ? 'bills.pdfOpening' : 'bills.pdf') | t
                }}</span>
                <span class="row-sub">{{ 'bills.numbered' | t: { number: bill.number } }}</span>
              </span>
            </button>
          </div>
          <app-failure class="pad" [of]="pdf.failure()" />
          <app-bill-changes [bill]="bill" />
          <app-bill-lines [bill]="bill" />
          @if (bill.payments.length + otherMovements().length > 0) {
            <h2 class="section-label">{{ 'bills.payments' | t }}</h2>
            <div class="rows">
              @for (payment of bill.payments; track payment.id) {
                <app-payment-row [payment]="payment" />
              }
              @for (movement of otherMovements(); track movement.id) {
                <app-movement-row [movement]="movement" />
              }
            </div>
          }
        }
      </app-resource>
    </app-page>
  `,
  styles: 'app-bill-options + .rows { margin-top: 16px; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class BillPage {
  readonly id = input.required<string>();

  private readonly bills = inject(BillsStore);
  private readonly payments = inject(PaymentsStore);

  protected readonly icons = { fileText };
  protected readonly source = computed(() => this.bills.bill(this.id()));
  private readonly autopay = inject(BRAND).features.autopay ? [inject(AutopayStore).autopay] : [];
  protected readonly sources = computed(() => [this.source(), ...this.autopay]);
  /** Money that moved other than by a payment in the app, which has a row of its own. */
  protected readonly otherMovements = computed(() =>
    (this.source().value()?.movements ?? []).filter(({ kind, paymentId }) =>
      paymentId ? kind !== 'payment' : !CHARGES.includes(kind),
    ),
  );
  protected readonly pdf = action(() => this.payments.openPdf(this.id()));

  constructor() {
    void inject(ServicesStore).connections.restore();
    // A browser that is back from the checkout starts here, as does a payment begun on another device.
    effect(() => {
      const { snapshot, loading } = this.source().state();
      if (loading || !snapshot || !openPaymentOf(snapshot.value)) return;
      untracked(() => {
        if (!this.payments.progressOf(this.id()).phase) void this.payments.follow(this.id());
      });
    });
  }
}
