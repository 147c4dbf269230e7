import { KeychainAccess, SecureStorage } from '@aparajita/capacitor-secure-storage';
import { Preferences } from '@capacitor/preferences';
import type { Backend } from './backend';

export const preferences: Backend = {
  get: async (key) => (await Preferences.get({ key })).value,
  set: (key, value) => Preferences.set({ key, value }),
  remove: (key) => Preferences.remove({ key }),
  names: async () => (await Preferences.keys()).keys,
};

export const keychain: Backend = {
  get: (key) => SecureStorage.getItem(key),
  async set(key, value) {
    // Keeps the item out of backups that could be restored to another phone.
    await SecureStorage.setDefaultKeychainAccess(KeychainAccess.whenUnlockedThisDeviceOnly);
    await SecureStorage.setItem(key, value);
  },
  remove: (key) => SecureStorage.removeItem(key),
  names: () => SecureStorage.keys(),
};
