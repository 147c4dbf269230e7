import { inject, Injectable } from '@angular/core';
import { SessionApi } from '../services/api/session.api';
import type { PasswordChange } from '../shared/contract/session';
import { problemCode } from '../shared/failure';
import { Cache } from './cache';

/** The customer's password, and the devices on which they are signed in. */
@Injectable({ providedIn: 'root' })
export class SecurityStore {
  private readonly api = inject(SessionApi);

  readonly devices = inject(Cache).resource('memory', async () => (await this.api.devices()).items);

  changePassword(change: PasswordChange): Promise<void> {
    return this.api.changePassword(change);
  }

  async signOutDevice(id: string): Promise<void> {
    await this.api.signOutDevice(id).catch((error: unknown) => {
      // It signed itself out meanwhile.
      if (problemCode(error) !== 'not-found') throw error;
    });
    await this.devices.update((devices) => devices.filter((device) => device.id !== id));
  }
}
