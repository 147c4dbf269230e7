import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { FormControl, FormGroup, Validators } from '@angular/forms';
import type { Order } from '../../../src/shared/contract/orders';
import { Submission } from '../../shared/submission';
import { COMMON } from '../../shared/texts/common.texts';
import { MONEY, orderLabel } from '../../shared/texts/money.texts';
import { reasonControl } from '../../shared/ui/confirm-dialog';
import { Dialog } from '../../shared/ui/dialog';
import { Field } from '../../shared/ui/field';
import type { MoneyStore } from '../../store/money.store';

/** Confirms a move or cancellation, which needs its day. */
@Component({
  selector: 'staff-confirm-day-dialog',
  imports: [Dialog, Field],
  template: `
    <staff-dialog [heading]="orderLabel(order())" [confirmLabel]="t.confirm" [submission]="confirm">
      <ul class="effects">
        <li>{{ t.confirmEffect(order().number) }}</li>
        <li>{{ t.networkUnchanged }}</li>
      </ul>
      <staff-field
        type="date"
        [control]="form.controls.effectiveOn"
        [label]="t.effectiveOn"
        [hint]="t.wantedOn(order().wantedOn)"
      />
      <staff-field [control]="form.controls.reason" [label]="common.reason" [hint]="common.reasonHint" />
    </staff-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ConfirmDayDialog {
  readonly order = input.required<Order>();
  readonly store = input.required<MoneyStore>();

  protected readonly t = MONEY;
  protected readonly common = COMMON;
  protected readonly orderLabel = orderLabel;
  protected readonly form = new FormGroup({
    effectiveOn: new FormControl('', {
      nonNullable: true,
      validators: (control) => Validators.required(control),
    }),
    reason: reasonControl(),
  });
  protected readonly confirm = new Submission(() => {
    const { effectiveOn, reason } = this.form.getRawValue();
    return this.store().settleOrder(this.order().id, { state: 'done', effectiveOn }, reason);
  }, this.form);
}
