import { effect } from '@angular/core';
import { FormControl, type FormControlOptions } from '@angular/forms';

/** A control that shows what `read` gives, and hands what the person enters to `write`. Make it in an injection context. */
export function boundControl(
  read: () => string | undefined,
  write: (value: string) => void,
  updateOn?: FormControlOptions['updateOn'],
): FormControl<string> {
  const control = new FormControl('', { nonNullable: true, updateOn });
  effect(() => control.setValue(read() ?? '', { emitEvent: false }));
  control.valueChanges.subscribe((value) => value !== (read() ?? '') && write(value));
  return control;
}
