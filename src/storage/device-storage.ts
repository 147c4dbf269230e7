import { inject, Injectable } from '@angular/core';
import type { Backend } from './backend';
import { CACHE_FILES, PREFERENCES, SECURE_STORAGE } from './backends';
import { INSTALLED, OWNER } from './keys/shell.keys';
import { KEPT_PREFIX, SHARED_PREFIX, WIPED_PREFIX, type StorageKey } from './storage-key';

interface Envelope<T> {
  version: number;
  owner?: string;
  value: T;
}

/** Everything that the app keeps on the device goes through here, by a key from `keys/`. */
@Injectable({ providedIn: 'root' })
export class DeviceStorage {
  private readonly preferences = inject(PREFERENCES);
  private readonly secure = inject(SECURE_STORAGE);
  private readonly files = inject(CACHE_FILES);
  private readonly queues = new Map<Backend, Promise<unknown>>();
  private readonly textsAhead = new Map<string, Promise<string | null>>();
  private customer: string | undefined;
  private share: string | undefined;

  /** Asks the device for all of these at once, where `read` would wait for each in turn. */
  readAhead(keys: StorageKey<unknown>[]): void {
    for (const key of keys) {
      const backend = this.backendOf(key);
      const text = this.turnOf(backend).then(() => backend.get(key.name));
      this.textsAhead.set(
        key.name,
        text.catch(() => null),
      );
    }
  }

  /** Never rejects: what is corrupt, outdated or another customer's reads as missing. */
  async read<T>(key: StorageKey<T>): Promise<T | undefined> {
    const owner = this.ownerOf(key);
    const name = this.nameOf(key);
    const ahead = this.textsAhead.get(name);
    this.textsAhead.delete(name);
    try {
      const text = await (ahead ?? this.inTurn(this.backendOf(key), (backend) => backend.get(name)));
      const envelope = JSON.parse(text ?? 'null') as Envelope<T> | null;
      return envelope?.version === key.version && envelope.owner === owner ? envelope.value : undefined;
    } catch {
      return undefined;
    }
  }

  /** False when the value could not be kept. */
  async write<T>(key: StorageKey<T>, value: T): Promise<boolean> {
    const owner = this.ownerOf(key);
    const name = this.nameOf(key);
    if (key.place === 'private' && owner === undefined) return false;
    const text = JSON.stringify({ version: key.version, owner, value } satisfies Envelope<T>);
    const writing = this.change(this.backendOf(key), (backend) =>
      backend.set(name, text).catch(async (error: unknown) => {
        // A browser's web storage has a quota of its own, which removing files does nothing for.
        if (key.place === 'cache' || error instanceof DOMException) throw error;
        // The disk may be full. Cached content can be fetched again, and this cannot.
        await this.removeWhere(this.files, (file) => !file.startsWith(KEPT_PREFIX));
        await backend.set(name, text);
      }),
    );
    return succeeds(writing);
  }

  async remove(key: StorageKey<unknown>): Promise<boolean> {
    if (key.place === 'private' && this.customer === undefined) return false;
    const name = this.nameOf(key);
    return succeeds(this.change(this.backendOf(key), (backend) => backend.remove(name)));
  }

  /** Calls back when another tab of the browser has changed the value. */
  watch(key: StorageKey<unknown>, changed: () => void): void {
    this.backendOf(key).watch?.(key.name, changed);
  }

  async has(key: StorageKey<unknown>): Promise<boolean> {
    const name = this.nameOf(key);
    return (await this.namesBeside(key)).includes(name);
  }

  /** The ids of a family's stored members. */
  async members(family: StorageKey<unknown>): Promise<string[]> {
    const prefix = `${this.nameOf(family)}/`;
    const names = await this.namesBeside(family);
    return names.filter((name) => name.startsWith(prefix)).map((name) => name.slice(prefix.length));
  }

  /** Removes the members of a family that `keep` turns down. */
  async prune(family: StorageKey<unknown>, keep: (id: string) => boolean): Promise<void> {
    const prefix = `${this.nameOf(family)}/`;
    await this.removeWhere(
      this.backendOf(family),
      (name) => name.startsWith(prefix) && !keep(name.slice(prefix.length)),
    );
  }

  /** The iOS keychain outlives uninstalling, so a new installation must not trust what it finds there. */
  async clearEarlierInstallation(): Promise<void> {
    if (await this.read(INSTALLED)) return;
    await this.removeWhere(this.secure, () => true);
    await this.write(INSTALLED, true);
  }

  /** Opens private data to this customer, after wiping what another left behind. */
  async unlock(customer: string): Promise<void> {
    const owner = await this.read(OWNER);
    if (owner !== undefined && owner !== customer) await this.wipe();
    if (owner !== customer) await this.write(OWNER, customer);
    this.customer = customer;
  }

  /** Private keys now lead to this share of another's account, or without one to the person's own account. */
  openShare(share: string | undefined): void {
    this.share = share;
  }

  /** Wipes what was saved from the shares that the person no longer has. */
  keepShares(shares: readonly string[]): Promise<void> {
    const kept = shares.map((share) => `${SHARED_PREFIX}${share}.`);
    return this.removeWhere(
      this.secure,
      (name) => name.startsWith(SHARED_PREFIX) && !kept.some((prefix) => name.startsWith(prefix)),
    );
  }

  /** Hides private data until its customer is back. */
  lock(): void {
    this.customer = undefined;
  }

  async wipe(): Promise<void> {
    this.lock();
    await this.removeWhere(this.secure, (name) => name.startsWith(WIPED_PREFIX) || name === OWNER.name);
  }

  private namesBeside(key: StorageKey<unknown>): Promise<string[]> {
    return this.inTurn(this.backendOf(key), (backend) => backend.names()).catch(() => []);
  }

  private nameOf({ place, name, inAllAccounts }: StorageKey<unknown>): string {
    return place === 'private' && this.share && !inAllAccounts
      ? `${SHARED_PREFIX}${this.share}.${name}`
      : name;
  }

  private ownerOf(key: StorageKey<unknown>): string | undefined {
    return key.place === 'private' ? this.customer : undefined;
  }

  private backendOf({ place }: StorageKey<unknown>): Backend {
    if (place === 'device') return this.preferences;
    return place === 'cache' ? this.files : this.secure;
  }

  private async removeWhere(from: Backend, matches: (name: string) => boolean): Promise<void> {
    const removing = this.change(from, async (backend) => {
      await Promise.allSettled((await backend.names()).filter(matches).map((name) => backend.remove(name)));
    });
    await succeeds(removing);
  }

  private change(backend: Backend, operation: (backend: Backend) => Promise<void>): Promise<void> {
    this.textsAhead.clear();
    return this.inTurn(backend, operation);
  }

  /** One operation at a time in each store, so that a slow write cannot land after a wipe. */
  private inTurn<T>(backend: Backend, operation: (backend: Backend) => Promise<T>): Promise<T> {
    const result = this.turnOf(backend).then(() => operation(backend));
    this.queues.set(backend, succeeds(result));
    return result;
  }

  private turnOf(backend: Backend): Promise<unknown> {
    return this.queues.get(backend) ?? Promise.resolve();
  }
}

function succeeds(operation: Promise<unknown>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}
