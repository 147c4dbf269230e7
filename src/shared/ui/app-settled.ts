import { InjectionToken, signal, type WritableSignal } from '@angular/core';

/** True once the first screen is up and code that nobody waits for may load. */
export const APP_SETTLED = new InjectionToken<WritableSignal<boolean>>('App settled', {
  factory: () => signal(false),
});
