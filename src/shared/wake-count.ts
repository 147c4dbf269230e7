import { InjectionToken, signal, type WritableSignal } from '@angular/core';

/** Goes up when the app is resumed or the connection comes back. */
export const WAKE_COUNT = new InjectionToken<WritableSignal<number>>('Wake count', {
  factory: () => signal(0),
});
