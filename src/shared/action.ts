import { signal, type Signal } from '@angular/core';
import { toFailure, type Failure } from './failure';

export interface Action<A extends unknown[] = []> {
  readonly busy: Signal<boolean>;
  /** Why the last run failed, until the next one. */
  readonly failure: Signal<Failure | undefined>;
  /** Ignored while it is running, so a double tap does it once. Never rejects. */
  run(...args: A): Promise<void>;
}

/** Something that the customer starts and waits for. */
export function action<A extends unknown[]>(perform: (...args: A) => Promise<unknown>): Action<A> {
  const busy = signal(false);
  const failure = signal<Failure | undefined>(undefined);
  return {
    busy,
    failure,
    async run(...args) {
      if (busy()) return;
      busy.set(true);
      failure.set(undefined);
      try {
        await perform(...args);
      } catch (error) {
        failure.set(toFailure(error));
      } finally {
        busy.set(false);
      }
    },
  };
}
