import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder } from '@angular/forms';
import type { MoreTime } from '../../../src/shared/contract/agreements';
import { Submission } from '../../shared/submission';
import { ARRANGEMENTS } from '../../shared/texts/arrangements.texts';
import { COMMON } from '../../shared/texts/common.texts';
import { reasonControl } from '../../shared/ui/confirm-dialog';
import { Dialog } from '../../shared/ui/dialog';
import { Field } from '../../shared/ui/field';
import { MoneyPipe, WhenPipe } from '../../shared/ui/pipes';
import type { CustomerStore } from '../../store/customer.store';

/** Stands for a later due date among the numbers of instalments. */
const ONE_DATE = 1;

@Component({
  selector: 'staff-grant-dialog',
  imports: [Dialog, Field, MoneyPipe, WhenPipe],
  template: `
    <staff-dialog
      [heading]="t.grant + ': ' + (offer().amount | money: offer().currency)"
      [confirmLabel]="t.grant"
      [submission]="grant"
    >
      <staff-field [control]="form.controls.instalments" [label]="t.kind" [choices]="choices()" />
      @if (!plan()) {
        <staff-field type="date" [control]="form.controls.dueDate" [label]="t.newDate" />
      }
      <staff-field [control]="form.controls.reason" [label]="common.reason" [hint]="common.reasonHint" />
      <ul class="effects" aria-live="polite">
        @for (each of plan()?.instalments; track each.dueDate) {
          <li>{{ each.dueDate | when: 'short' }}: {{ each.amount | money: offer().currency }}</li>
        } @empty {
          <li>{{ t.moves }}</li>
        }
        <li>{{ t.follows }}</li>
      </ul>
    </staff-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class GrantDialog {
  readonly store = input.required<CustomerStore>();
  readonly username = input.required<string>();
  readonly offer = input.required<MoreTime>();

  protected readonly t = ARRANGEMENTS;
  protected readonly common = COMMON;
  protected readonly form = inject(NonNullableFormBuilder).group({
    instalments: ONE_DATE,
    dueDate: '',
    reason: reasonControl(),
  });
  private readonly count = toSignal(this.form.controls.instalments.valueChanges, { initialValue: ONE_DATE });

  protected readonly choices = computed(() => [
    { value: ONE_DATE, label: ARRANGEMENTS.laterDate },
    ...this.offer().plans.map(({ instalments: { length } }) => ({
      value: length,
      label: ARRANGEMENTS.instalments(length),
    })),
  ]);
  protected readonly plan = computed(() =>
    this.offer().plans.find(({ instalments }) => instalments.length === this.count()),
  );

  protected readonly grant = new Submission(() => {
    const { instalments, dueDate, reason } = this.form.getRawValue();
    const wish = instalments === ONE_DATE ? { dueDate } : { instalments };
    return this.store().grantMoreTime(this.username(), { ...wish, amount: this.offer().amount }, reason);
  }, this.form);
}
