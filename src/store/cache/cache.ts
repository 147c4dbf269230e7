import { effect, inject, Injectable, signal, untracked } from '@angular/core';
import { dequal } from 'dequal/lite';
import { isYoungerThan, type Snapshot } from '../../shared/source';
import { WAKE_COUNT } from '../../shared/wake-count';
import { DeviceStorage } from '../../storage/device-storage';
import { memberKey, type StorageKey } from '../../storage/storage-key';
import { MINUTE_MS } from '../../utils/dates';
import { Resource, type ResourceOptions, type ResourceSetup } from './resource';
import { SessionStore } from '../shell/session.store';
import { WAKE_UPS } from './wake-ups';

/**
 * Where the last reply is kept: a `cacheKey` for public content, a `privateKey` for account data, or
 * memory. The last two are forgotten the moment a session begins or ends.
 */
export type Keeping<T> = StorageKey<T> | 'memory';

const PUBLIC_EPOCH = signal(0);
/** After a restart, "Last updated" may be earlier than the truth by up to this. */
const RESTAMP_MS = 15 * MINUTE_MS;
const MEMBERS_IN_MEMORY = 100;

/** The one way to hold server data. */
@Injectable({ providedIn: 'root' })
export class Cache {
  private readonly storage = inject(DeviceStorage);
  private readonly epoch = inject(SessionStore).epoch;
  private readonly watched = new Set<{ catchUp(): Promise<void> }>();

  constructor() {
    const wakeCount = inject(WAKE_COUNT);
    inject(WAKE_UPS).subscribe(() => {
      wakeCount.update((count) => count + 1);
      this.catchUp();
    });
    let seen = untracked(this.epoch);
    effect(() => {
      if (this.epoch() === seen) return;
      seen = this.epoch();
      untracked(() => this.catchUp());
    });
  }

  resource<T>(keeping: Keeping<T>, fetch: () => Promise<T>, options?: ResourceOptions<T>): Resource<T> {
    const key = keeping === 'memory' ? undefined : (keeping as StorageKey<Snapshot<T>>);
    const remove = async (): Promise<unknown> => key && this.storage.remove(key);
    const setup = { ...options, remove, watched: this.watched };
    if (key?.place === 'cache')
      return new Resource({ ...setup, ...this.inFile(key, fetch), epoch: PUBLIC_EPOCH });
    return new Resource({
      ...setup,
      fetch,
      read: async () => key && this.storage.read(key),
      write: async (snapshot) => key && this.storage.write(key, snapshot),
      epoch: this.epoch,
    });
  }

  /** A resource for each id, such as a bill or a channel's day. `DeviceStorage.prune` trims its files. */
  family<T>(
    keeping: Keeping<T>,
    fetch: (id: string) => Promise<T>,
    options?: ResourceOptions<T>,
  ): (id: string) => Resource<T> {
    return keyed((id) =>
      this.resource(keeping === 'memory' ? keeping : memberKey(keeping, id), () => fetch(id), options),
    );
  }

  /** Public lists are long and seldom change. An equal reply is neither drawn again nor, for a while, saved. */
  private inFile<T>(
    key: StorageKey<Snapshot<T>>,
    fetch: () => Promise<T>,
  ): Pick<ResourceSetup<T>, 'fetch' | 'read' | 'write'> {
    let saved: Snapshot<T> | undefined;
    return {
      fetch: async () => {
        const value = await fetch();
        return saved && dequal(value, saved.value) ? saved.value : value;
      },
      read: async () => {
        const snapshot = await this.storage.read(key);
        saved ??= snapshot;
        return snapshot;
      },
      write: async (snapshot) => {
        const isSaved = snapshot.value === saved?.value && isYoungerThan(RESTAMP_MS, saved);
        if (isSaved && (await this.storage.has(key))) return;
        // Noted at once, so that a reply which arrives during the write is compared with this one.
        saved = snapshot;
        if (!(await this.storage.write(key, snapshot)) && saved === snapshot) saved = undefined;
      },
    };
  }

  private catchUp(): void {
    for (const resource of this.watched) void resource.catchUp();
  }
}

/** Gives the same member for the same id, and lets go of those not asked for in a long while. */
export function keyed<M extends { isWatched: boolean }>(create: (id: string) => M): (id: string) => M {
  const members = new Map<string, M>();
  return (id) => {
    const member = members.get(id) ?? create(id);
    members.delete(id);
    for (const [oldId, old] of members) {
      if (members.size < MEMBERS_IN_MEMORY) break;
      if (!old.isWatched) members.delete(oldId);
    }
    members.set(id, member);
    return member;
  };
}
