import { ChangeDetectionStrategy, Component, CUSTOM_ELEMENTS_SCHEMA, inject, input } from '@angular/core';
import {
  FormControl,
  ReactiveFormsModule,
  type AbstractControl,
  type ValidationErrors,
} from '@angular/forms';
import { IonRadioGroup } from '@ionic/angular/ion-radio-group';
import { IonSelect } from '@ionic/angular/ion-select';
import { IonSelectOption } from '@ionic/angular/ion-select-option';
import { defineCustomElement as defineRadio } from '@ionic/core/components/ion-radio.js';
import type { Place } from '../../../shared/contract/household';
import { invalid } from '../../../shared/forms';
import { Field } from '../../../shared/ui/field';
import { TextPipe } from '../../../shared/ui/pipes';
import { ServicesStore } from '../../../store/account/services.store';

defineRadio();

interface PlaceControls {
  role: FormControl<Place['role']>;
  connectionId: FormControl<string>;
}

export function placeControls(): PlaceControls {
  const role = new FormControl<Place['role']>('member', { nonNullable: true });
  const lineIfMember = ({ value }: AbstractControl<string>): ValidationErrors | null =>
    role.value === 'member' && !value ? invalid('household.lineNeeded') : null;
  return { role, connectionId: new FormControl('', { nonNullable: true, validators: lineIfMember }) };
}

export function placeOf({ role, connectionId }: { role: Place['role']; connectionId: string }): Place {
  return role === 'member' ? { role, connectionId } : { role };
}

/** A role, and for a member their line. */
@Component({
  selector: 'app-place-fields',
  imports: [Field, IonRadioGroup, IonSelect, IonSelectOption, ReactiveFormsModule, TextPipe],
  schemas: [CUSTOM_ELEMENTS_SCHEMA],
  template: `
    <ion-radio-group [formControl]="controls().role" [attr.aria-label]="'household.roleLabel' | t">
      @for (role of roles; track role) {
        <ion-radio label-placement="end" justify="start" [value]="role">
          <span class="row-main">
            <span class="row-title">{{ 'household.role.' + role | t }}</span>
            <span class="row-sub">{{ 'household.roleText.' + role | t }}</span>
          </span>
        </ion-radio>
      }
    </ion-radio-group>
    @if (controls().role.value === 'member') {
      <app-field [label]="'household.line' | t">
        <ion-select [formControl]="controls().connectionId">
          @for (line of connections.value(); track line.id) {
            <ion-select-option [value]="line.id"
              >{{ line.displayNumber }} · {{ line.plan }}</ion-select-option
            >
          }
        </ion-select>
      </app-field>
    }
  `,
  styles: `
    ion-radio {
      display: block;
      padding: 12px;
      border: 1px solid var(--hairline);
      border-radius: 8px;
      background: var(--surface);
    }
    ion-radio + ion-radio {
      margin-top: 8px;
    }
    ion-radio[aria-checked='true'] {
      border-color: var(--accent);
    }
  `,
  host: { class: 'stack' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PlaceFields {
  readonly controls = input.required<PlaceControls>();

  protected readonly connections = inject(ServicesStore).connections;
  protected readonly roles = ['member', 'manager'] as const;
}
