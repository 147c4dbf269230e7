import { FormControl } from '@angular/forms';
import { invalid } from '../../../shared/forms';
import { toDecimal } from '../../../utils/money';
import { readTypedAmount } from '../../../utils/typed-amount';

/** Empty means no limit. */
export function limitControl(currency: string): FormControl<string> {
  const validators = ({ value }: { value: string }): ReturnType<typeof invalid> | null =>
    value.trim() && !readTypedAmount(value, currency) ? invalid('autopay.badLimit') : null;
  return new FormControl('', { nonNullable: true, validators });
}

export function limitOf(typed: string, currency: string): string | null {
  const minor = readTypedAmount(typed, currency);
  return minor ? toDecimal(minor, currency) : null;
}
