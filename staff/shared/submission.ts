import { signal } from '@angular/core';
import type { AbstractControl, ValidatorFn } from '@angular/forms';
import type { LengthLimit } from '../../src/shared/limits';
import { textLength } from '../../src/utils/text-length';
import { explain, problemOf } from './api-error';
import { COMMON } from './texts/common.texts';

/** A validator's error is `{ message }`, which `<staff-field>` shows. */
export function lengthWithin({ min, max }: LengthLimit): ValidatorFn {
  return (control) => {
    const length = textLength(String(control.value ?? '').trim());
    if (length < min) return { message: length === 0 ? COMMON.required : COMMON.tooShort(min) };
    return length > max ? { message: COMMON.tooLong(max) } : null;
  };
}

/** Work that a button or a form starts. It runs once at a time, and keeps why it failed. */
export class Submission<Result = unknown> {
  readonly busy = signal(false);
  readonly failure = signal<string | undefined>(undefined);
  private readonly refused: AbstractControl[] = [];

  constructor(
    private readonly work: () => Promise<Result>,
    readonly form?: AbstractControl,
  ) {}

  /** Undefined unless the work succeeded. */
  async run(): Promise<{ result: Result } | undefined> {
    if (this.busy() || !this.check()) return undefined;
    this.busy.set(true);
    this.failure.set(undefined);
    try {
      return { result: await this.work() };
    } catch (error) {
      if (!this.showBesideFields(error)) this.failure.set(explain(error));
      return undefined;
    } finally {
      this.busy.set(false);
    }
  }

  private check(): boolean {
    if (!this.form) return true;
    // The server's objections are to an earlier try.
    for (const field of this.refused.splice(0)) field.updateValueAndValidity();
    this.form.markAllAsTouched();
    return !this.form.invalid;
  }

  private showBesideFields(error: unknown): boolean {
    const errors = problemOf(error)?.errors ?? [];
    for (const { field, message } of errors) {
      const control = this.form?.get(field);
      control?.setErrors({ message });
      if (control) this.refused.push(control);
    }
    return errors.length > 0 && this.refused.length === errors.length;
  }
}
