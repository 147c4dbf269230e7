import { inject, Injectable, signal, untracked } from '@angular/core';
import { toFailure } from '../../shared/failure';
import { SessionStore } from '../shell/session.store';

const INTERVAL_MS = 3000;
const PATIENCE_MS = 60_000;

/** `stopped`: by `stop`, by a newer run for the same key, or by the session's end. */
export type PollOutcome = 'done' | 'timed-out' | 'stopped';

/** The one poller: asks at once, then every 3 seconds for up to 60. */
@Injectable({ providedIn: 'root' })
export class Poller {
  private readonly epoch = inject(SessionStore).epoch;
  private readonly runs = signal<Partial<Record<string, (outcome: PollOutcome) => void>>>({});

  /** Reads a signal. */
  isPolling(key: string): boolean {
    return this.runs()[key] !== undefined;
  }

  /** `isDone` that fails counts as "not yet". Running a key again starts its 60 seconds afresh. */
  run(key: string, isDone: () => Promise<boolean>): Promise<PollOutcome> {
    this.stop(key);
    const epoch = untracked(this.epoch);
    return new Promise((resolve) => {
      let asking = false;
      const finish = (outcome: PollOutcome): void => {
        if (untracked(this.runs)[key] !== finish) return;
        clearInterval(interval);
        clearTimeout(deadline);
        this.runs.update(({ [key]: _finished, ...others }) => others);
        resolve(epoch === untracked(this.epoch) ? outcome : 'stopped');
      };
      const ask = async (): Promise<void> => {
        if (epoch !== this.epoch()) return finish('stopped');
        if (asking) return;
        asking = true;
        try {
          if (await isDone()) finish('done');
        } catch (error) {
          if (toFailure(error).kind === 'signed-out') finish('stopped');
        } finally {
          asking = false;
        }
      };
      const interval = setInterval(() => void ask(), INTERVAL_MS);
      const deadline = setTimeout(() => finish('timed-out'), PATIENCE_MS);
      this.runs.update((runs) => ({ ...runs, [key]: finish }));
      void untracked(ask);
    });
  }

  stop(key: string): void {
    untracked(this.runs)[key]?.('stopped');
  }
}
