import type { Signal } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { debounceTime, map } from 'rxjs';

const PAUSE_MS = 250;

/** The trimmed text, once the typing pauses: for what goes to the server. */
export function afterTyping(text: Signal<string>, pauseMs = PAUSE_MS): Signal<string> {
  return toSignal(
    toObservable(text).pipe(
      debounceTime(pauseMs),
      map((typed) => typed.trim()),
    ),
    { initialValue: '' },
  );
}
