import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { FormGroup } from '@angular/forms';
import type { Order } from '../../../src/shared/contract/orders';
import { Submission } from '../../shared/submission';
import { COMMON } from '../../shared/texts/common.texts';
import { MONEY, orderLabel } from '../../shared/texts/money.texts';
import { reasonControl } from '../../shared/ui/confirm-dialog';
import { Dialog } from '../../shared/ui/dialog';
import { Field } from '../../shared/ui/field';
import type { MoneyStore } from '../../store/money.store';

@Component({
  selector: 'staff-fail-order-dialog',
  imports: [Dialog, Field],
  template: `
    <staff-dialog [heading]="orderLabel(order())" [confirmLabel]="t.fail" [danger]="true" [submission]="fail">
      <ul class="effects">
        <li>{{ t.failEffect }}</li>
        <li>{{ t.networkUnchanged }}</li>
      </ul>
      <staff-field [control]="form.controls.reason" [label]="t.failReason" [hint]="common.reasonHint" />
    </staff-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class FailOrderDialog {
  readonly order = input.required<Order>();
  readonly store = input.required<MoneyStore>();

  protected readonly t = MONEY;
  protected readonly common = COMMON;
  protected readonly orderLabel = orderLabel;
  protected readonly form = new FormGroup({ reason: reasonControl() });
  protected readonly fail = new Submission(() => {
    const { reason } = this.form.getRawValue();
    return this.store().settleOrder(this.order().id, { state: 'failed', reason }, reason);
  }, this.form);
}
