import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { ReactiveFormsModule, type FormControl } from '@angular/forms';
import { IonRadio } from '@ionic/angular/ion-radio';
import { IonRadioGroup } from '@ionic/angular/ion-radio-group';
import type { StaffRole } from '../../../src/shared/contract/staff';
import { ROLES } from '../../shared/texts/common.texts';
import { ROLE_DUTIES, TEAM } from '../../shared/texts/team.texts';

@Component({
  selector: 'staff-role-field',
  imports: [IonRadio, IonRadioGroup, ReactiveFormsModule],
  template: `
    <ion-radio-group [attr.aria-label]="t.role" [formControl]="control()">
      @for (role of roles; track role) {
        <ion-radio labelPlacement="end" justify="start" [value]="role">
          <strong>{{ names[role] }}</strong>
          <div class="quiet small">{{ duties[role] }}</div>
        </ion-radio>
      }
    </ion-radio-group>
  `,
  styles: `
    ion-radio {
      padding: 4px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class RoleField {
  readonly control = input.required<FormControl<StaffRole>>();

  protected readonly t = TEAM;
  protected readonly names = ROLES;
  protected readonly duties = ROLE_DUTIES;
  protected readonly roles: StaffRole[] = ['agent', 'billing', 'editor', 'moderator', 'admin'];
}
