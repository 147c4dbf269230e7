import { FormControl, Validators, type ValidatorFn } from '@angular/forms';
import { addDays, dayOf } from '../../../src/utils/dates';
import { BRAND } from '../../shared/brand';
import { MONEY } from '../../shared/texts/money.texts';

const DEFAULT_DAYS = 30;

/** The controls of a first and a last day, which start as the last month. */
export function dayRangeControls(): Record<'from' | 'to', FormControl<string>> {
  const today = dayOf(Date.now(), BRAND.timeZone);
  const from = new FormControl(addDays(today, -DEFAULT_DAYS), {
    nonNullable: true,
    validators: Validators.required,
  });
  const notBeforeFrom: ValidatorFn = ({ value }) =>
    value && value < from.value ? { message: MONEY.endsBeforeStart } : null;
  const to = new FormControl(today, { nonNullable: true, validators: [Validators.required, notBeforeFrom] });
  from.valueChanges.subscribe(() => to.updateValueAndValidity());
  return { from, to };
}
