import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NonNullableFormBuilder, Validators } from '@angular/forms';
import type { CustomerSummary } from '../../../src/shared/contract/customers';
import { dayOf } from '../../../src/utils/dates';
import { toDecimal, toMinor } from '../../../src/utils/money';
import { BRAND } from '../../shared/brand';
import { Submission } from '../../shared/submission';
import { COMMON } from '../../shared/texts/common.texts';
import { LEDGER } from '../../shared/texts/ledger.texts';
import { reasonControl } from '../../shared/ui/confirm-dialog';
import { Dialog } from '../../shared/ui/dialog';
import { Field } from '../../shared/ui/field';
import { money } from '../../shared/ui/pipes';
import type { CustomerStore } from '../../store/customer.store';
import { amountControl } from './amount-control';

/** Money that came another way, such as cash in a shop. */
@Component({
  selector: 'staff-payment-dialog',
  imports: [Dialog, Field],
  template: `
    <staff-dialog [heading]="t.record" [confirmLabel]="t.record" [submission]="record">
      <div class="columns">
        <staff-field
          inputmode="decimal"
          [control]="amount.control"
          [label]="t.amount + ' (' + balance().currency + ')'"
        />
        <staff-field type="date" [control]="form.controls.date" [label]="t.paidOn" />
      </div>
      <staff-field [control]="form.controls.reference" [label]="t.reference" [hint]="t.referenceHint" />
      <staff-field [control]="form.controls.method" [label]="t.method" />
      <staff-field [control]="form.controls.reason" [label]="common.reason" [hint]="common.reasonHint" />
      <ul class="effects" aria-live="polite">
        @for (effect of effects(); track $index) {
          <li>{{ effect }}</li>
        }
      </ul>
    </staff-dialog>
  `,
  styles: '.columns { --column: 10rem; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PaymentDialog {
  readonly store = input.required<CustomerStore>();
  readonly summary = input.required<CustomerSummary>();

  protected readonly t = LEDGER;
  protected readonly common = COMMON;
  /** The first currency in which something is due. */
  protected readonly balance = computed(() => {
    const { balances } = this.summary();
    return balances.find(({ due }) => Number(due) > 0) ?? { currency: BRAND.currency, due: '0' };
  });
  protected readonly amount = amountControl(() => this.balance().currency);
  protected readonly form = inject(NonNullableFormBuilder).group({
    amount: this.amount.control,
    date: [dayOf(Date.now(), BRAND.timeZone), Validators.required],
    reference: ['', Validators.required],
    method: '',
    reason: reasonControl(),
  });

  protected readonly effects = computed(() => {
    const { currency, due } = this.balance();
    const show = (minor: number): string => money(toDecimal(minor, currency), currency);
    const left = toMinor(due, currency) - (this.amount.minor() ?? 0);
    const falls = LEDGER.dueAfter(money(due, currency), show(Math.max(0, left)));
    return left < 0 ? [falls, LEDGER.restIsCredit(show(-left))] : [falls];
  });

  protected readonly record = new Submission(() => {
    const { date, reference, method, reason } = this.form.getRawValue();
    const { currency } = this.balance();
    const amount = toDecimal(this.amount.minor() ?? 0, currency);
    const payment = { amount, currency, date, reference, method: method.trim() || undefined };
    return this.store().recordPayment(this.summary().details.username, payment, reason);
  }, this.form);
}
