import type { AbstractControl, ValidationErrors } from '@angular/forms';
import { isMailAddress } from '../utils/mail-address';
import { invalid } from './forms';

export function emailAddress({ value }: AbstractControl<string>): ValidationErrors | null {
  return isMailAddress(value.trim()) ? null : invalid('household.notAnAddress');
}
