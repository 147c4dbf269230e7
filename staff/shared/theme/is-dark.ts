import { signal } from '@angular/core';

/** For what is drawn on a canvas, where the tokens do not reach by themselves. Set by `PreferencesStore`. */
export const isDark = signal(false);
