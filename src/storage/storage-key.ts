/**
 * A key's place decides its fate. What sign-out wipes shares one prefix, so it goes even when the
 * feature that wrote it was never loaded.
 */
export interface StorageKey<T> {
  readonly place: 'device' | 'private' | 'personal' | 'secret' | 'cache';
  readonly name: string;
  /** A value of another version reads as missing, so raising it for what customers made needs a conversion. */
  readonly version: number;
  /** A private key belongs to the open account, unless it is the person's in all of them. */
  readonly inAllAccounts?: true;
  /** Never set; it carries the value's type. */
  readonly type?: T;
}

export const WIPED_PREFIX = 'private.';
/** Stands before the private keys of an account that is not the person's own. */
export const SHARED_PREFIX = `${WIPED_PREFIX}shared.`;
export const KEPT_PREFIX = 'kept-';

/** Preferences. Stays at sign-out: settings, favourites, reminders, read marks. */
export function deviceKey<T>(name: string, version = 1): StorageKey<T> {
  return { place: 'device', name: `device.${name}`, version };
}

/**
 * Secure storage, bound to the signed-in person and the open account. Hidden while the session is expired.
 * Wiped at sign-out, when another person signs in, and when their place in that account changes.
 */
export function privateKey<T>(name: string, version = 1): StorageKey<T> {
  return { place: 'private', name: WIPED_PREFIX + name, version };
}

/** A private key that stays the same when the person opens another account, such as the mail token. */
export function crossAccountKey<T>(name: string, version = 1): StorageKey<T> {
  return { ...privateKey<T>(name, version), inAllAccounts: true };
}

/** Wiped like a private key, but a guest can use it too. */
export function personalKey<T>(name: string, version = 1): StorageKey<T> {
  return { place: 'personal', name: WIPED_PREFIX + name, version };
}

/** Public content in a cache file. Stays at sign-out, but is given up when the disk is full. */
export function cacheKey<T>(name: string, version = 1): StorageKey<T> {
  return { place: 'cache', name, version };
}

/** Beside the cache files, but never given up: it cannot be fetched again. */
export function keptFileKey<T>(name: string, version = 1): StorageKey<T> {
  return cacheKey(KEPT_PREFIX + name, version);
}

/** One member of a family of keys, such as the draft for one discussion. */
export function memberKey<T>(family: StorageKey<T>, id: string): StorageKey<T> {
  return { ...family, name: `${family.name}/${id}` };
}
