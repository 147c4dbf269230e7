import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { FormGroup } from '@angular/forms';
import type { CustomerSummary } from '../../../src/shared/contract/customers';
import type { StaffPayment } from '../../../src/shared/contract/payments';
import { toDecimal } from '../../../src/utils/money';
import { Submission } from '../../shared/submission';
import { COMMON } from '../../shared/texts/common.texts';
import { LEDGER } from '../../shared/texts/ledger.texts';
import { reasonControl } from '../../shared/ui/confirm-dialog';
import { Dialog } from '../../shared/ui/dialog';
import { Field } from '../../shared/ui/field';
import { money } from '../../shared/ui/pipes';
import type { CustomerStore } from '../../store/customer.store';
import { SessionStore } from '../../store/session.store';
import { amountControl } from './amount-control';

@Component({
  selector: 'staff-refund-dialog',
  imports: [Dialog, Field],
  template: `
    <staff-dialog [heading]="t.refundHeading" [confirmLabel]="t.refund" [submission]="refund">
      <staff-field
        inputmode="decimal"
        [control]="amount.control"
        [label]="t.amount + ' (' + payment().currency + ')'"
        [hint]="limits()"
      />
      <staff-field [control]="form.controls.reason" [label]="common.reason" [hint]="common.reasonHint" />
      <ul class="effects" aria-live="polite">
        @for (effect of effects(); track $index) {
          <li>{{ effect }}</li>
        }
      </ul>
    </staff-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class RefundDialog {
  readonly store = input.required<CustomerStore>();
  readonly summary = input.required<CustomerSummary>();
  readonly payment = input.required<StaffPayment>();

  private readonly ceiling = inject(SessionStore).profile()?.refundCeiling;

  protected readonly t = LEDGER;
  protected readonly common = COMMON;
  protected readonly amount = amountControl(() => this.payment().currency);
  protected readonly form = new FormGroup({ amount: this.amount.control, reason: reasonControl() });
  private readonly decimal = computed(() => toDecimal(this.amount.minor() ?? 0, this.payment().currency));

  protected readonly limits = computed(() => {
    const { refundable, currency } = this.payment();
    const ceiling = this.ceiling === undefined ? '' : LEDGER.ceiling(money(this.ceiling));
    return `${LEDGER.refundable(money(refundable, currency))} ${ceiling}`;
  });

  protected readonly effects = computed(() => {
    const { currency } = this.payment();
    const { balances, details } = this.summary();
    const credit = balances.find((balance) => balance.currency === currency)?.credit ?? '0';
    return [
      LEDGER.goesBack(money(this.decimal(), currency), details.name),
      ...(Number(credit) > 0 ? [LEDGER.usesCredit(money(credit, currency))] : []),
      LEDGER.billStaysPaid,
    ];
  });

  protected readonly refund = new Submission(
    () =>
      this.store().refund(this.payment().id, {
        amount: this.decimal(),
        reason: this.form.getRawValue().reason,
      }),
    this.form,
  );
}
