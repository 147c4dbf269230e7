import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  signal,
  type OnInit,
} from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, Validators } from '@angular/forms';
import type { Correction, CustomerDetails } from '../../../src/shared/contract/details';
import { problemOf } from '../../shared/api-error';
import { Submission } from '../../shared/submission';
import { COMMON } from '../../shared/texts/common.texts';
import { ACTIONS } from '../../shared/texts/customer-actions.texts';
import { CUSTOMER, LANGUAGES } from '../../shared/texts/customer.texts';
import { reasonControl } from '../../shared/ui/confirm-dialog';
import { Dialog } from '../../shared/ui/dialog';
import { Field } from '../../shared/ui/field';
import type { Versioned } from '../../shared/versioned';
import type { CustomerStore } from '../../store/customer.store';

const FIELDS = ['name', 'email', 'address', 'postcode', 'city', 'language'] as const;

@Component({
  selector: 'staff-details-dialog',
  imports: [Dialog, Field],
  template: `
    <staff-dialog [heading]="actions.correct" [submission]="save" [disabled]="changed().length === 0">
      <staff-field [control]="form.controls.name" [label]="t.name" />
      <staff-field
        type="email"
        [control]="form.controls.email"
        [label]="t.email"
        [hint]="form.controls.email.disabled ? actions.verifyFirst : undefined"
      />
      <staff-field [control]="form.controls.address" [label]="t.address" />
      <div class="columns">
        <staff-field [control]="form.controls.postcode" [label]="t.postcode" />
        <staff-field [control]="form.controls.city" [label]="t.city" />
        <staff-field [control]="form.controls.language" [label]="t.language" [choices]="languages" />
      </div>
      <staff-field [control]="form.controls.reason" [label]="common.reason" [hint]="common.reasonHint" />
      <ul class="effects">
        @for (effect of effects(); track $index) {
          <li>{{ effect }}</li>
        }
      </ul>
    </staff-dialog>
  `,
  styles: '.columns { --column: 8rem; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class DetailsDialog implements OnInit {
  readonly store = input.required<CustomerStore>();
  readonly details = input.required<Versioned<CustomerDetails>>();

  private readonly saved = linkedSignal(this.details);

  protected readonly t = CUSTOMER;
  protected readonly actions = ACTIONS;
  protected readonly common = COMMON;
  protected readonly languages = [
    { value: '', label: CUSTOMER.usualLanguage },
    ...Object.entries(LANGUAGES).map(([value, label]) => ({ value, label })),
  ];
  private readonly wasOvertaken = signal(false);
  protected readonly form = inject(NonNullableFormBuilder).group({
    name: ['', Validators.required],
    email: '',
    address: '',
    postcode: '',
    city: '',
    language: '',
    reason: reasonControl(),
  });
  private readonly lastEdit = toSignal(this.form.valueChanges);

  protected readonly changed = computed(() => {
    this.lastEdit();
    const typed = this.form.getRawValue();
    return FIELDS.map((field) => ({
      field,
      before: this.saved().value[field] ?? '',
      after: typed[field].trim(),
    })).filter(({ before, after }) => before !== after);
  });

  protected readonly effects = computed(() => {
    const changed = this.changed();
    if (changed.length === 0) return [ACTIONS.unchanged];
    return [
      ...(this.wasOvertaken() ? [ACTIONS.takeTheirs] : []),
      ...changed.map(({ field, before, after }) => ACTIONS.becomes(CUSTOMER[field], before, after)),
      ...(changed.some(({ field, before }) => field === 'email' && before) ? [ACTIONS.oldAddressTold] : []),
      ACTIONS.stands,
    ];
  });

  protected readonly save = new Submission(async () => {
    const changes = Object.fromEntries(
      this.changed().map(({ field, after }) => [field, after || null]),
    ) as Correction;
    try {
      await this.store().correct(this.saved(), changes, this.form.getRawValue().reason);
    } catch (error) {
      if (problemOf(error)?.code === 'edited-meanwhile') await this.takeTheirChange();
      throw error;
    }
  }, this.form);

  ngOnInit(): void {
    this.fill(FIELDS);
    if (!this.store().mayChangeSignIn()) this.form.controls.email.disable();
  }

  private fill(fields: readonly (typeof FIELDS)[number][]): void {
    for (const field of fields) this.form.controls[field].setValue(this.saved().value[field] ?? '');
  }

  /** Keeps what this person typed. The effects then show what saving would replace. */
  private async takeTheirChange(): Promise<void> {
    const mine = this.changed().map(({ field }) => field);
    this.saved.set(await this.store().readDetails(this.saved().value.username));
    this.fill(FIELDS.filter((field) => !mine.includes(field)));
    this.wasOvertaken.set(true);
  }
}
