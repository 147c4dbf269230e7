import type { Language } from '../../shared/contract/common';
import type { Session } from '../../shared/contract/session';
import { deviceKey, personalKey, crossAccountKey, type StorageKey } from '../storage-key';

export interface Settings {
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
  notifyOffers: boolean;
  notifyNews: boolean;
}

/** 1.0.0 saved no accounts, and had only the person's own. */
export interface SavedSession extends Omit<Session, 'accounts'> {
  accounts?: Session['accounts'];
  openAccountId?: string;
}

export interface Customer {
  name: string;
  username: string;
}

export const INSTALLED = deviceKey<boolean>('installed');
export const WELCOMED = deviceKey<boolean>('welcomed');
export const SETTINGS = deviceKey<Partial<Settings>>('settings');
export const HOTSPOT_USERNAME = personalKey<string>('hotspot-username');
export const APP_LOCK = crossAccountKey<boolean>('app-lock');
/** The hashes of the tokens whose sign-out the server has not heard of. They open nothing. */
export const UNHEARD_SIGN_OUTS = deviceKey<string[]>('unheard-sign-outs');
export const CUSTOMER = crossAccountKey<Customer | undefined>('customer');

/** Removed when the session ends, whichever way. */
export const SESSION: StorageKey<SavedSession> = { place: 'secret', name: 'session', version: 1 };
/** Whose private data the device holds. It outlasts an expired session, and goes at sign-out. */
export const OWNER: StorageKey<string> = { place: 'secret', name: 'owner', version: 1 };
