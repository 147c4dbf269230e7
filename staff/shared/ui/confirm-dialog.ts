import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { FormControl, FormGroup } from '@angular/forms';
import { LIMITS } from '../../../src/shared/limits';
import { lengthWithin, Submission } from '../submission';
import { COMMON } from '../texts/common.texts';
import { Dialog } from './dialog';
import { Field } from './field';

export interface Confirmation<Result = unknown> {
  heading: string;
  /** What will happen, one sentence each. */
  effects: string[];
  confirmLabel: string;
  danger?: boolean;
  /** Asks why, and hands the answer to `run`. */
  needsReason?: boolean;
  run: (reason: string) => Promise<Result>;
}

export function reasonControl(): FormControl<string> {
  return new FormControl('', { nonNullable: true, validators: lengthWithin(LIMITS.reason) });
}

@Component({
  selector: 'staff-confirm-dialog',
  imports: [Dialog, Field],
  template: `
    @let asked = confirmation();
    <staff-dialog
      [heading]="asked.heading"
      [confirmLabel]="asked.confirmLabel"
      [danger]="asked.danger ?? false"
      [submission]="submission()"
    >
      <ul class="effects">
        @for (effect of asked.effects; track effect) {
          <li>{{ effect }}</li>
        }
      </ul>
      @if (asked.needsReason) {
        <staff-field [control]="form.controls.reason" [label]="t.reason" [hint]="t.reasonHint" />
      }
    </staff-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ConfirmDialog {
  readonly confirmation = input.required<Confirmation>();

  protected readonly t = COMMON;
  protected readonly form = new FormGroup({ reason: reasonControl() });
  protected readonly submission = computed(() => {
    const { run, needsReason } = this.confirmation();
    return new Submission(() => run(this.form.getRawValue().reason), needsReason ? this.form : undefined);
  });
}
