import { KeychainAccess } from '@aparajita/capacitor-secure-storage/dist/esm/definitions.js';
import { SecureStorageNative } from '@aparajita/capacitor-secure-storage/dist/esm/native.js';
import { registerPlugin } from '@capacitor/core';
import { Preferences } from '@capacitor/preferences';
import type { Backend } from './backends';

export const preferences: Backend = {
  get: async (key) => (await Preferences.get({ key })).value,
  set: (key, value) => Preferences.set({ key, value }),
  remove: (key) => Preferences.remove({ key }),
  names: async () => (await Preferences.keys()).keys,
};

// The plugin's entry point would fetch this class at the first call, which the first screen waits for.
const SecureStorage = new SecureStorageNative(registerPlugin('SecureStorage'));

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
