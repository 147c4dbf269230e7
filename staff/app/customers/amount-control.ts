import { computed, type Signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { FormControl } from '@angular/forms';
import { LEDGER } from '../../shared/texts/ledger.texts';
import { readTypedAmount } from '../../../src/utils/typed-amount';

/** A field for money, and its minor units as they are typed. They are undefined while it holds no amount. */
export function amountControl(currency: () => string): {
  control: FormControl<string>;
  minor: Signal<number | undefined>;
} {
  const read = (typed: string): number | undefined =>
    typed ? readTypedAmount(typed, currency()) : undefined;
  const control = new FormControl('', {
    nonNullable: true,
    validators: ({ value }) => (read(value as string) ? null : { message: LEDGER.badAmount }),
  });
  const typed = toSignal(control.valueChanges, { initialValue: '' });
  return { control, minor: computed(() => read(typed())) };
}
