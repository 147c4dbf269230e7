import { computed, inject, Injectable, signal } from '@angular/core';
import { Lifecycle } from '../../services/device/lifecycle';
import { APP_LOCK } from '../../storage/keys/shell.keys';
import { MINUTE_MS } from '../../utils/dates';
import { Persistence } from '../cache/persistence';
import { SessionStore } from './session.store';

/** Long enough to fetch a code from another app. */
const GRACE_MS = MINUTE_MS;

/** Whether the app hides itself until the phone has recognised its owner: at a start, and after a while away. */
@Injectable({ providedIn: 'root' })
export class LockStore {
  private readonly session = inject(SessionStore);
  private readonly closed = signal(false);
  private leftAt: number | undefined;

  readonly enabled = inject(Persistence).value(APP_LOCK, false);
  readonly locked = computed(() => this.closed() && this.session.signedIn());

  constructor() {
    const { paused, resumed } = inject(Lifecycle);
    paused.subscribe(() => (this.leftAt ??= Date.now()));
    resumed.subscribe(() => {
      const away = Date.now() - (this.leftAt ?? Date.now());
      this.leftAt = undefined;
      // A clock that was turned back counts as a long time.
      if (this.enabled.value() && (away >= GRACE_MS || away < 0)) this.closed.set(true);
    });
    // The next session begins with the password.
    this.session.ended.subscribe(() => this.open());
  }

  /** After the session's. */
  async restore(): Promise<void> {
    this.closed.set(await this.enabled.load());
  }

  open(): void {
    // On Android the phone's prompt is another activity, and the time spent in it is no absence.
    this.leftAt = undefined;
    this.closed.set(false);
  }
}
