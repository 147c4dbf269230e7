import { InjectionToken, signal, type WritableSignal } from '@angular/core';

/** The badge on the More tab and its News row. The news store sets it, and loads only later. */
export const UNREAD_NEWS = new InjectionToken<WritableSignal<number>>('Unread news', {
  factory: () => signal(0),
});
