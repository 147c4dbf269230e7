import { InjectionToken } from '@angular/core';
import { isPhone } from '../shared/platform';
import type { Backend } from './backend';
import { keychain, preferences } from './phone-backends';

function lazy(load: () => Promise<Backend>): Backend {
  return {
    get: async (name) => (await load()).get(name),
    set: async (name, text) => (await load()).set(name, text),
    remove: async (name) => (await load()).remove(name),
    names: async () => (await load()).names(),
  };
}

function webStorage(area: 'localStorage' | 'sessionStorage', prefix = ''): Backend {
  // Even reading `window.localStorage` throws where site data is blocked; this makes it a rejection.
  const use = <T>(action: (storage: Storage) => T): Promise<T> =>
    new Promise((resolve) => resolve(action(window[area])));
  return {
    get: (name) => use((storage) => storage.getItem(prefix + name)),
    set: (name, text) => use((storage) => storage.setItem(prefix + name, text)),
    remove: (name) => use((storage) => storage.removeItem(prefix + name)),
    names: () =>
      use((storage) =>
        Object.keys(storage)
          .filter((name) => name.startsWith(prefix))
          .map((name) => name.slice(prefix.length)),
      ),
    watch: (name, changed) => {
      if (area === 'localStorage')
        addEventListener('storage', ({ key }) => key === prefix + name && changed());
    },
  };
}

/** In a browser this writes what the Preferences plugin would, and hears of other tabs' changes. */
export const PREFERENCES = new InjectionToken<Backend>('Preferences', {
  factory: () => (isPhone() ? preferences : webStorage('localStorage', 'CapacitorStorage.')),
});

/** The plugin's web version is plain localStorage, which would keep tokens on a shared computer. */
export const SECURE_STORAGE = new InjectionToken<Backend>('Secure storage', {
  factory: () => (isPhone() ? keychain : webStorage('sessionStorage')),
});

export const CACHE_FILES = new InjectionToken<Backend>('Cache files', {
  factory: () => lazy(async () => (await import('./file-backend')).cacheFiles),
});
