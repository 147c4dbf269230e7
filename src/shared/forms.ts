import { afterNextRender, ElementRef, inject, Injector } from '@angular/core';
import type { AbstractControl, FormGroup, ValidationErrors, ValidatorFn } from '@angular/forms';
import { textLength } from '../utils/text-length';
import { RequestError } from './failure';
import { focusField, type IonField } from './focus';
import type { TextParams } from './i18n/translator';
import type { LengthLimit } from './limits';
import { action, type Action } from './action';

/** Forms whose fields show their errors: those that were submitted, and not reset since. */
export const submitted = new WeakSet<AbstractControl>();

/** What a validator returns for `<app-field>` to show. */
export function invalid(key: string, params?: TextParams): ValidationErrors {
  return { text: { key, params } };
}

/** Counts as the server does. For a password, whose spaces count, pass `(text) => text.length`. */
export function lengthWithin({ min, max }: LengthLimit, measure = textLength): ValidatorFn {
  return ({ value }: AbstractControl<string>) => {
    const length = measure(value);
    if (length < min)
      return min === 1 ? invalid('shell.required') : invalid('shell.tooShort', { count: min });
    return length > max ? invalid('shell.tooLong', { count: max }) : null;
  };
}

/** True when every one of the server's field errors found its control. */
function placeFieldErrors(form: FormGroup, error: unknown): boolean {
  const errors = (error instanceof RequestError && error.failure.problem?.errors) || [];
  const placed = errors.filter(({ field, message }) => {
    // An error in `to.2` belongs to the control `to`.
    const control = form.get(field.split(/[./[]/).find(Boolean) ?? '');
    control?.setErrors({ server: message });
    return control;
  });
  return errors.length > 0 && placed.length === errors.length;
}

/**
 * Sends a form once it is valid. The server's field errors appear beside their fields, the first bad
 * field takes the focus, and any other failure is left in `failure`. Call it in a field initialiser.
 */
export function submission<F extends FormGroup>(
  form: F,
  send: (value: ReturnType<F['getRawValue']>) => Promise<unknown>,
): Action {
  const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  const injector = inject(Injector);
  const focusFirstError = (): void => {
    afterNextRender(
      () => {
        const field = host.querySelector<IonField>(
          'app-field.invalid :is(ion-input, ion-textarea, ion-select)',
        );
        if (field) void focusField(field);
      },
      { injector },
    );
  };

  form.events.subscribe(() => {
    if (form.untouched) submitted.delete(form);
  });

  return action(async () => {
    form.markAllAsTouched();
    submitted.add(form);
    // This drops the server's earlier verdicts, which may no longer hold.
    for (const control of Object.values<AbstractControl>(form.controls)) control.updateValueAndValidity();
    if (form.invalid) return focusFirstError();
    try {
      await send(form.getRawValue() as ReturnType<F['getRawValue']>);
    } catch (error) {
      if (!placeFieldErrors(form, error)) throw error;
      focusFirstError();
    }
  });
}
