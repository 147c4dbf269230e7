import { Rejection } from '../bridge';

export class SecureStoragePlugin {
  readonly name = 'SecureStorage';
  /** By key, with the plugin's prefix. */
  readonly values = new Map<string, string>();
  /** As after a restore on Android: the data came back, but its Keystore key did not. */
  unreadable = false;

  readonly methods = {
    setSynchronizeKeychain: () => undefined,
    internalGetItem: ({ prefixedKey }) => {
      const data = this.values.get(prefixedKey) ?? null;
      if (data !== null && this.unreadable) throw new Rejection('An OS error occurred', 'osError');
      return { data };
    },
    internalSetItem: ({ prefixedKey, data }) => {
      if (typeof data !== 'string') throw new Rejection('The data is in an invalid format', 'invalidData');
      this.values.set(prefixedKey, data);
    },
    internalRemoveItem: ({ prefixedKey }) => ({ success: this.values.delete(prefixedKey) }),
    internalGetPrefixedKeys: ({ prefix }) => ({ keys: this.keysWith(prefix) }),
    internalClearItemsWithPrefix: ({ prefix }) => {
      for (const key of this.keysWith(prefix)) this.values.delete(key);
    },
  };

  private keysWith(prefix: string) {
    return [...this.values.keys()].filter((key) => key.startsWith(prefix));
  }
}
