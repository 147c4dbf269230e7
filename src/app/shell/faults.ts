import { Injectable, signal, untracked, type ErrorHandler } from '@angular/core';

/** As Chromium and Firefox, and as Safari, say it. */
const CODE_NOT_FETCHED = /dynamically imported module|Importing a module script failed/;

/** Turns whatever nothing else caught into the recoverable error screen. */
@Injectable({ providedIn: 'root' })
export class Faults implements ErrorHandler {
  /** `url` is the screen that could not be opened, usually because its code did not arrive. */
  readonly current = signal<{ url?: string } | undefined>(undefined);

  handleError(error: unknown): void {
    // Browsers report this when a list settles its layout over two frames. Nothing went wrong.
    if (error instanceof Error && error.message.includes('ResizeObserver loop')) return;
    // Ionic fetches small helpers as it goes, and does without them. A screen's code has `noteUnopened`.
    if (error instanceof TypeError && CODE_NOT_FETCHED.test(error.message)) return console.warn(error);
    console.error(error);
    // The error may come from the middle of rendering, where no signal may be written.
    queueMicrotask(() => this.current.update((fault) => fault ?? {}));
  }

  noteUnopened(url: string): void {
    untracked(() => this.current.set({ url }));
  }
}
