import '@angular/compiler';
import {
  createEnvironmentInjector,
  DOCUMENT,
  importProvidersFrom,
  Injector,
  provideZonelessChangeDetection,
  RendererFactory2,
  runInInjectionContext,
  signal,
  type EnvironmentInjector,
  type Provider,
} from '@angular/core';
import { BrowserModule } from '@angular/platform-browser';
import { Subject } from 'rxjs';
import { vi } from 'vitest';
import { BRAND } from '../../src/shared/brand';
import { Translator } from '../../src/shared/i18n/translator';
import { CACHE_FILES, PREFERENCES, SECURE_STORAGE } from '../../src/storage/backends';
import { WAKE_UPS } from '../../src/store/cache/wake-ups';

export function memoryBackend() {
  const values = new Map<string, string>();
  return {
    values,
    get: async (name: string) => values.get(name) ?? null,
    set: async (name: string, text: string) => void values.set(name, text),
    remove: async (name: string) => void values.delete(name),
    names: async () => [...values.keys()],
  };
}

export function newDisk() {
  return { preferences: memoryBackend(), secure: memoryBackend(), files: memoryBackend() };
}

/** The app's real stores and services for a Vitest test, with no screen. The same `disk` again is a restart. */
export function startStores(disk = newDisk(), providers: Provider[] = []) {
  const wakeUps = new Subject<void>();
  vi.stubGlobal('navigator', {});
  const injector = createEnvironmentInjector(
    [
      importProvidersFrom(BrowserModule),
      provideZonelessChangeDetection(),
      // Nothing is drawn.
      { provide: DOCUMENT, useValue: {} },
      { provide: RendererFactory2, useValue: null },
      { provide: BRAND, useValue: { apiUrl: 'http://127.0.0.1' } },
      { provide: Translator, useValue: { language: signal('de') } },
      { provide: WAKE_UPS, useValue: wakeUps },
      { provide: PREFERENCES, useValue: disk.preferences },
      { provide: SECURE_STORAGE, useValue: disk.secure },
      { provide: CACHE_FILES, useValue: disk.files },
      ...providers,
    ],
    Injector.NULL as EnvironmentInjector,
  );
  const run = <T>(create: () => T) => runInInjectionContext(injector, create);
  return { get: injector.get.bind(injector) as EnvironmentInjector['get'], run, disk, wakeUps };
}

export function sessionOf(userId: string, expiresAt = '2999-01-01T00:00:00Z') {
  return { userId, accessToken: `token of ${userId}`, expiresAt };
}

export function problem(status: number, code: string) {
  return Response.json({ title: code, status, code, detail: code }, { status });
}

/** Replaces `fetch`. Until told otherwise, it is offline. */
export function stubServer() {
  const server = vi.fn<(url: string, init: RequestInit) => Promise<Response>>();
  vi.stubGlobal('fetch', server.mockRejectedValue(new TypeError('Failed to fetch')));
  return server;
}

export function deferred<T>() {
  let resolve!: (value: T) => void;
  const promise = new Promise<T>((settle) => (resolve = settle));
  return { promise, resolve };
}
