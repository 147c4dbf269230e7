import type { Language } from '../../src/shared/contract/common';

export interface Preferences {
  language: Language;
  theme: 'system' | 'light' | 'dark';
  /** Whether `/` alone goes to the search box. Speech input can press it by accident. */
  slashSearches: boolean;
}

/** The customers' web app can read this storage, so nothing about a customer or a session may go here. */
const KEY = 'staff-preferences';

export function readPreferences(): Partial<Preferences> {
  try {
    return JSON.parse(localStorage.getItem(KEY) ?? '{}') as Partial<Preferences>;
  } catch {
    return {};
  }
}

export function writePreferences(preferences: Preferences): void {
  localStorage.setItem(KEY, JSON.stringify(preferences));
}
