import { Injectable } from '@angular/core';

/** What Android's back button does: the handler added last, such as an open dialog's, has it. */
@Injectable({ providedIn: 'root' })
export class BackHandlers {
  private handlers: (() => void)[] = [];

  /** Returns the function that removes it again. */
  add(handler: () => void): () => void {
    this.handlers.push(handler);
    return () => (this.handlers = this.handlers.filter((other) => other !== handler));
  }

  /** False when nothing wanted it. */
  run(): boolean {
    const handler = this.handlers.at(-1);
    handler?.();
    return handler !== undefined;
  }
}
