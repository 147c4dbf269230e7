import { Injectable, signal } from '@angular/core';

const TICK_MS = 15_000;

/** The time as a signal, for what goes stale on screen: "Open now", "5 minutes ago", a progress line. */
@Injectable({ providedIn: 'root' })
export class Clock {
  private readonly time = signal(Date.now());
  readonly now = this.time.asReadonly();

  constructor() {
    setInterval(() => this.tick(), TICK_MS);
  }

  /** Timers stand still in the background, so the shell calls this on resume. */
  tick(): void {
    this.time.set(Date.now());
  }
}
