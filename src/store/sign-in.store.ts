import { inject, Injectable } from '@angular/core';
import { SessionApi } from '../services/api/session.api';
import { deviceName } from '../services/device/device-name';
import type { Credentials, ResetConfirmation } from '../shared/contract/session';
import { SessionStore } from './session.store';

/** The two ways into a session: a password, or a one-time code and a new password. */
@Injectable({ providedIn: 'root' })
export class SignInStore {
  private readonly api = inject(SessionApi);
  private readonly session = inject(SessionStore);

  /** Carries what was typed from one form to the other, where an address would keep it in the history. */
  typedUsername = '';

  async signIn(credentials: Credentials): Promise<void> {
    await this.session.begin(await this.api.signIn({ ...credentials, deviceName: deviceName() }));
  }

  requestCode(username: string): Promise<void> {
    return this.api.requestCode(username);
  }

  async setPassword(confirmation: ResetConfirmation): Promise<void> {
    await this.session.begin(await this.api.confirmCode({ ...confirmation, deviceName: deviceName() }));
  }

  takeTypedUsername(): string {
    const username = this.typedUsername;
    this.typedUsername = '';
    return username;
  }
}
