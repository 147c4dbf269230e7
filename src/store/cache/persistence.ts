import { computed, inject, Injectable, signal, untracked, type Signal } from '@angular/core';
import { Toasts } from '../../shared/ui/toasts';
import { DeviceStorage } from '../../storage/device-storage';
import type { StorageKey } from '../../storage/storage-key';
import { SessionStore } from '../shell/session.store';

/** What the customer made: favourites, reminders, drafts, settings. */
export interface Persisted<T> {
  /** The initial value until the saved one has been read. */
  readonly value: Signal<T>;
  /** Resolves with the saved value. */
  load(): Promise<T>;
  /** False when it could not be saved. The customer is told, and the value lasts while the app runs. */
  set(value: T): Promise<boolean>;
  /** Waits for the saved value first, so an early tap cannot overwrite it. */
  update(change: (value: T) => T): Promise<boolean>;
  clear(): Promise<boolean>;
}

const DEVICE_EPOCH = signal(0);

@Injectable({ providedIn: 'root' })
export class Persistence {
  private readonly storage = inject(DeviceStorage);
  private readonly session = inject(SessionStore);
  private readonly toasts = inject(Toasts);
  private readonly values = new Map<string, Persisted<unknown>>();

  /** The same key always gives the same value. A private one follows the session by itself. */
  value<T>(key: StorageKey<T>, initial: T): Persisted<T> {
    const persisted = (this.values.get(key.name) as Persisted<T> | undefined) ?? this.create(key, initial);
    this.values.set(key.name, persisted);
    return persisted;
  }

  private create<T>(key: StorageKey<T>, initial: T): Persisted<T> {
    const epoch = key.place === 'device' ? DEVICE_EPOCH : this.session.epoch;
    // Each epoch has a slot of its own, so what one customer typed never lands in another's.
    const slot = computed(() => {
      epoch();
      const held = signal(initial);
      const loaded = this.storage.read(key).then((saved) => held.set(saved ?? initial));
      return { held, loaded };
    });

    this.storage.watch(key, () => {
      const { held } = untracked(slot);
      void this.storage.read(key).then((saved) => held.set(saved ?? initial));
    });

    const change = async (next: (value: T) => T, save: (value: T) => Promise<boolean>): Promise<boolean> => {
      const mine = untracked(slot);
      await mine.loaded;
      if (mine !== slot() || (key.place === 'private' && !this.session.signedIn())) return false;
      mine.held.update(next);
      const saved = await save(mine.held());
      if (!saved) this.toasts.show('shell.saveFailed');
      return saved;
    };
    const write = (value: T): Promise<boolean> => this.storage.write(key, value);

    return {
      value: computed(() => slot().held()),
      load: async () => {
        await untracked(slot).loaded;
        return slot().held();
      },
      set: (value) => change(() => value, write),
      update: (next) => change(next, write),
      clear: () =>
        change(
          () => initial,
          () => this.storage.remove(key),
        ),
    };
  }
}
