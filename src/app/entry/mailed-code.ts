import type { AbstractControl, ValidationErrors } from '@angular/forms';
import { invalid } from '../../shared/forms';
import { RESET_CODE_DIGITS } from '../../shared/limits';

/** People group the digits as they copy them. */
export function digitsOf(code: string): string {
  return code.replace(/[\s-]/g, '');
}

export function wholeCode({ value }: AbstractControl<string>): ValidationErrors | null {
  const digits = digitsOf(value);
  return /^\d+$/.test(digits) && digits.length === RESET_CODE_DIGITS
    ? null
    : invalid('entry.code.incomplete', { count: RESET_CODE_DIGITS });
}
