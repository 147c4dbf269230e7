import { ChangeDetectionStrategy, Component, input, type OnInit } from '@angular/core';
import { FormControl } from '@angular/forms';
import type { StaffMember, StaffRole } from '../../../src/shared/contract/staff';
import { Submission } from '../../shared/submission';
import { TEAM } from '../../shared/texts/team.texts';
import { Dialog } from '../../shared/ui/dialog';
import type { Versioned } from '../../shared/versioned';
import type { TeamStore } from '../../store/team.store';
import { RoleField } from './role-field';

@Component({
  selector: 'staff-role-dialog',
  imports: [Dialog, RoleField],
  template: `
    <staff-dialog [heading]="t.roleOf(member().value.name)" [submission]="save">
      <staff-role-field [control]="role" />
    </staff-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class RoleDialog implements OnInit {
  readonly store = input.required<TeamStore>();
  readonly member = input.required<Versioned<StaffMember>>();

  protected readonly t = TEAM;
  protected readonly role = new FormControl<StaffRole>('agent', { nonNullable: true });
  protected readonly save = new Submission(() => this.store().changeRole(this.member(), this.role.value));

  ngOnInit(): void {
    this.role.reset(this.member().value.role);
  }
}
