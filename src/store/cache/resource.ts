import { computed, signal, untracked, type Signal } from '@angular/core';
import { toFailure, type Failure } from '../../shared/failure';
import type { ResourceState, Snapshot, Source } from '../../shared/source';

export interface ResourceOptions<T> {
  /** While this holds, opening a screen or waking up fetches nothing. Pull to refresh always does. */
  isFresh?: (snapshot: Snapshot<T>) => boolean;
  /** While this holds and a screen shows the value, it is fetched again every 15 seconds. */
  isChanging?: (value: T) => boolean;
  /** Fills in what a copy saved by an earlier release lacks. */
  fromSaved?: (saved: T) => T;
  /** The part of the value that is kept on the device, if not all of it. */
  toSaved?: (value: T) => T;
}

export interface ResourceSetup<T> extends ResourceOptions<T> {
  fetch: () => Promise<T>;
  read: () => Promise<Snapshot<T> | undefined>;
  write: (snapshot: Snapshot<T>) => Promise<unknown>;
  remove: () => Promise<unknown>;
  /** When this changes, the resource forgets what it held. */
  epoch: Signal<number>;
  watched: Set<{ catchUp(): Promise<void> }>;
}

const UNTOUCHED: ResourceState<never> = { loading: true };
const WHILE_CHANGING_MS = 15_000;

/** The server says that this is no longer there, or no longer this person's to see. */
function isGone({ problem }: Failure): boolean {
  return problem?.code === 'not-found' || problem?.status === 403;
}

/** Shows the saved copy, refreshes it, and keeps it if the server cannot be asked. Made by `Cache`. */
export class Resource<T> implements Source<T> {
  private readonly held = signal<{ epoch: number; state: ResourceState<T> } | undefined>(undefined);
  private pending: { epoch: number; done: Promise<void> } | undefined;
  private attempts = 0;
  private watchers = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  readonly state = computed<ResourceState<T>>(() => {
    const held = this.held();
    return held?.epoch === this.setup.epoch() ? held.state : UNTOUCHED;
  });
  readonly value = computed(() => this.state().snapshot?.value);

  constructor(private readonly setup: ResourceSetup<T>) {}

  get isWatched(): boolean {
    return this.watchers > 0;
  }

  watch(): () => void {
    this.watchers++;
    this.setup.watched.add(this);
    void this.catchUp();
    return () => {
      if (--this.watchers === 0) this.setup.watched.delete(this);
      this.planRefresh();
    };
  }

  /** Shows the saved copy, without asking the server. */
  async restore(): Promise<void> {
    const epoch = untracked(this.setup.epoch);
    if (this.current().snapshot) return;
    const saved = await this.setup.read();
    const snapshot = saved && { ...saved, value: this.setup.fromSaved?.(saved.value) ?? saved.value };
    if (snapshot && epoch === this.setup.epoch() && !this.current().snapshot) {
      this.publish({ ...this.current(), snapshot, loading: this.pending !== undefined });
    }
  }

  /** Refreshes, unless what is held is still fresh. */
  async catchUp(): Promise<void> {
    if (this.setup.isFresh) {
      await this.restore();
      const { snapshot, failure } = this.current();
      if (snapshot && !failure && this.setup.isFresh(snapshot)) return;
    }
    const isJoining = this.pending !== undefined;
    await this.refresh();
    // That fetch began earlier, perhaps just before the connection came back.
    if (isJoining && this.isWatched && this.current().failure?.kind === 'offline') await this.refresh();
  }

  refresh(): Promise<void> {
    return this.pending?.epoch === untracked(this.setup.epoch) ? this.pending.done : this.reload();
  }

  /** For use after a write: a fetch that is already under way may not show it, so this starts anew. */
  reload(): Promise<void> {
    const epoch = untracked(this.setup.epoch);
    const attempt = ++this.attempts;
    const done = untracked(() => this.load(() => attempt === this.attempts && epoch === this.setup.epoch()));
    this.pending = { epoch, done };
    return done;
  }

  /** Takes a value that a write returned, in place of any fetch under way. */
  async set(value: T): Promise<void> {
    await this.replace({ value, fetchedAt: Date.now() });
  }

  /** Changes what is held, if anything is, and keeps its stamp. */
  async update(change: (value: T) => T): Promise<void> {
    const { snapshot, loading } = this.current();
    // A first fetch that is under way may have been answered before the change.
    if (!snapshot) return void (this.pending && this.reload());
    await this.replace({ ...snapshot, value: change(snapshot.value) });
    if (loading) void this.reload();
  }

  private async replace(snapshot: Snapshot<T>): Promise<void> {
    this.attempts++;
    this.pending = undefined;
    this.publish({ snapshot, loading: false });
    await this.save(snapshot);
  }

  private async save({ value, fetchedAt }: Snapshot<T>): Promise<void> {
    await this.setup.write({ value: this.setup.toSaved?.(value) ?? value, fetchedAt });
  }

  private async load(isLatest: () => boolean): Promise<void> {
    // The failure stays up meanwhile, so a stamp does not flicker while the app tries again.
    this.publish({ ...this.current(), loading: true });
    const [fetched] = await Promise.allSettled([this.setup.fetch(), this.restore()]);
    let state: ResourceState<T>;
    if (fetched.status === 'fulfilled') {
      const snapshot = { value: fetched.value, fetchedAt: Date.now() };
      if (isLatest()) await this.save(snapshot);
      state = { snapshot, loading: false };
    } else {
      const failure = toFailure(fetched.reason);
      if (isGone(failure) && isLatest()) await this.setup.remove();
      state = { snapshot: isGone(failure) ? undefined : this.current().snapshot, loading: false, failure };
    }
    if (!isLatest()) return this.pending?.epoch === this.setup.epoch() ? this.pending.done : undefined;
    this.pending = undefined;
    this.publish(state);
  }

  private current(): ResourceState<T> {
    return untracked(this.state);
  }

  private publish(state: ResourceState<T>): void {
    this.held.set({ epoch: untracked(this.setup.epoch), state });
    this.planRefresh();
  }

  private planRefresh(): void {
    clearTimeout(this.timer);
    const { snapshot, loading } = this.current();
    if (this.isWatched && snapshot && !loading && this.setup.isChanging?.(snapshot.value))
      this.timer = setTimeout(() => void this.refresh(), WHILE_CHANGING_MS);
  }
}
