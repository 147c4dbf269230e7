import { InjectionToken, signal, type WritableSignal } from '@angular/core';

/** True once the first screen has been painted. What it can do without waits for this. */
export const APP_PAINTED = new InjectionToken<WritableSignal<boolean>>('App painted', {
  factory: () => signal(false),
});

/** True once code that nobody waits for may load too. */
export const APP_SETTLED = new InjectionToken<WritableSignal<boolean>>('App settled', {
  factory: () => signal(false),
});
