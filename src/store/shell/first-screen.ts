import { inject } from '@angular/core';
import { DeviceStorage } from '../../storage/device-storage';
import { BALANCE, BILLS } from '../../storage/keys/bills.keys';
import {
  APP_LOCK,
  CUSTOMER,
  INSTALLED,
  OWNER,
  SESSION,
  SETTINGS,
  WELCOMED,
} from '../../storage/keys/shell.keys';
import { LockStore } from './lock.store';
import { SessionStore } from './session.store';
import { SettingsStore } from '../more/settings.store';

/** Reads what the first screen needs from the device, in one round. */
export async function restoreFirstScreen(): Promise<void> {
  inject(DeviceStorage).readAhead([
    SETTINGS,
    WELCOMED,
    INSTALLED,
    SESSION,
    OWNER,
    CUSTOMER,
    APP_LOCK,
    BALANCE,
    BILLS,
  ]);
  const lock = inject(LockStore);
  await Promise.all([inject(SettingsStore).restore(), inject(SessionStore).restore()]);
  await lock.restore();
}
