import { signal } from '@angular/core';
import { FormControl } from '@angular/forms';
import { problemCode } from '../../shared/failure';

/** The part of a sign-in form that appears only once the server has asked for a second factor. */
export class SecondStep {
  readonly asked = signal(false);
  // Only the server can tell whether it is needed: the username may have changed since it asked.
  readonly control = new FormControl('', { nonNullable: true });

  /** False when the form must now be sent again, with a code. */
  async attempt(signIn: (oneTimeCode: string | undefined) => Promise<void>): Promise<boolean> {
    try {
      await signIn(this.control.value.trim() || undefined);
      return true;
    } catch (error) {
      if (this.asked() || problemCode(error) !== 'second-factor-needed') throw error;
      this.asked.set(true);
      return false;
    }
  }
}
