import { Injectable, signal } from '@angular/core';
import type { Failure } from '../failure';
import type { TextParams } from '../i18n/translator';

interface ToastAction {
  /** A text key. */
  label: string;
  run: () => void;
}

export interface Message {
  text: string | Failure;
  params?: TextParams;
  action?: ToastAction;
}

const SHOWN_MS = 6000;
const SHOWN_WITH_ACTION_MS = 10_000;

/** Short messages. `text` is a key, or a failure to put into words. Screen readers hear both kinds. */
@Injectable({ providedIn: 'root' })
export class Toasts {
  private timer: ReturnType<typeof setTimeout> | undefined;

  readonly shown = signal<Message | undefined>(undefined);
  readonly announced = signal<Message | undefined>(undefined);

  show(text: string | Failure, params?: TextParams, action?: ToastAction): void {
    clearTimeout(this.timer);
    this.shown.set({ text, params, action });
    this.timer = setTimeout(() => this.dismiss(), action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
  }

  /** For a change that sighted customers can see for themselves. */
  announce(text: string, params?: TextParams): void {
    this.announced.set({ text, params });
  }

  dismiss(): void {
    this.shown.set(undefined);
    this.announced.set(undefined);
  }
}
