import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { FormControl, NonNullableFormBuilder, Validators } from '@angular/forms';
import type { StaffRole } from '../../../src/shared/contract/staff';
import { LIMITS } from '../../../src/shared/limits';
import { lengthWithin, Submission } from '../../shared/submission';
import { TEAM } from '../../shared/texts/team.texts';
import { Dialog } from '../../shared/ui/dialog';
import { Field } from '../../shared/ui/field';
import type { TeamStore } from '../../store/team.store';
import { RoleField } from './role-field';

@Component({
  selector: 'staff-invite-dialog',
  imports: [Dialog, Field, RoleField],
  template: `
    <staff-dialog [heading]="t.invite" [confirmLabel]="t.makeInvitation" [submission]="invite">
      <staff-field [control]="form.controls.name" [label]="t.name" />
      <staff-field type="email" [control]="form.controls.email" [label]="t.email" />
      <staff-role-field [control]="form.controls.role" />
    </staff-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class InviteDialog {
  readonly store = input.required<TeamStore>();

  protected readonly t = TEAM;
  protected readonly form = inject(NonNullableFormBuilder).group({
    name: ['', lengthWithin(LIMITS.staffName)],
    email: ['', [Validators.required, Validators.email]],
    role: new FormControl<StaffRole>('agent', { nonNullable: true }),
  });
  protected readonly invite = new Submission(() => this.store().invite(this.form.getRawValue()), this.form);
}
